import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Column, Row } from '../../../components/layout';
import { navigateBack } from '../../../components/navigate-back';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { type Lesson, type Level, listLevelLessons } from '../../../domain/academy/curriculum';
import {
  type BestScores,
  findNewlyUnlockedLevel,
  findNextLesson,
  isPassingScore,
} from '../../../domain/academy/progress';
import { calculateScore, listQuizItems, type Quiz } from '../../../domain/academy/quiz';
import { formatScoreMessage } from '../../../domain/academy/score-message';
import { joinDetails } from '../../../domain/text';
import { AnswerSummary } from './answer-summary';
import { ScoreRing } from './score-ring';

export type QuizResult = { quiz: Quiz; previousBestScores: BestScores };

type ScoreScreenProps = {
  lesson: Lesson;
  result: QuizResult;
  bestScores: BestScores;
  onRetake: () => void;
  onReread: () => void;
};

export function ScoreScreen({
  lesson,
  result: { quiz, previousBestScores },
  bestScores,
  onRetake,
  onReread,
}: ScoreScreenProps): ReactNode {
  const score = calculateScore(quiz);
  const isPassed = isPassingScore(score);
  const unlockedLevel = findNewlyUnlockedLevel(previousBestScores, bestScores);
  return (
    <Screen
      variant="modal"
      title={lesson.title}
      isScrollable={false}
      footer={
        <Row align="stretch">
          <Button label="Retake" variant="secondary" onPress={onRetake} />
          {isPassed ? (
            <ContinueButton nextLesson={findNextLesson(bestScores)} />
          ) : (
            <Button label="Read it again" isFlexible onPress={onReread} />
          )}
        </Row>
      }
    >
      <ScrollPane>
        <Column align="center" gap="sm">
          <ScoreRing score={score} />
          <Text role="heading" variant="title">
            {isPassed ? 'Passed' : 'Not this time'}
          </Text>
          <Text color="textSecondary" align="center">
            {formatScoreMessage(score, previousBestScores[lesson.id])}
          </Text>
        </Column>
        {unlockedLevel !== null && <UnlockedLevelBanner level={unlockedLevel} />}
        <Section title="Your answers">
          {listQuizItems(quiz).map((item) => (
            <AnswerSummary key={item.question.prompt} item={item} shouldShowPrompt />
          ))}
        </Section>
      </ScrollPane>
    </Screen>
  );
}

function UnlockedLevelBanner({ level }: { level: Level }): ReactNode {
  const titles = listLevelLessons(level).map(({ title }) => title);
  return <Banner tone="success" title={`Level ${level} is open`} message={joinDetails(titles)} />;
}

function ContinueButton({ nextLesson }: { nextLesson: Lesson | null }): ReactNode {
  if (nextLesson === null) return <Button label="Done" isFlexible onPress={navigateBack} />;
  return (
    <Button
      label="Next lesson"
      isFlexible
      onPress={() => router.replace(`/lessons/${nextLesson.id}`)}
    />
  );
}
