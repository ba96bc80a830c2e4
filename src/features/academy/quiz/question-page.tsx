import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { ContentText } from '../../../components/content-text';
import { Column } from '../../../components/layout';
import { ScrollPane } from '../../../components/scroll-pane';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { useServices } from '../../../context/services-context';
import { useFormatter } from '../../../context/use-formatter';
import {
  advanceQuiz,
  isAnswered,
  isAnsweredCorrectly,
  listQuizItems,
  type Quiz,
  type QuizItem,
  submitAnswer,
} from '../../../domain/academy/quiz';
import { AnswerOption } from './answer-option';
import { AnswerSummary } from './answer-summary';

type QuestionPageProps = { quiz: Quiz; onChange: (quiz: Quiz) => void; onFinish: () => void };

export function QuestionPage({ quiz, onChange, onFinish }: QuestionPageProps): ReactNode {
  const { playHaptic } = useServices();
  const [selectedOption, setSelectedOption] = useState<string | null>(null);
  const item = quiz.currentItem;
  const isLastQuestion = quiz.remainingItems.length === 0;

  function checkAnswer(): void {
    if (selectedOption === null) return;
    const answeredQuiz = submitAnswer(quiz, selectedOption);
    playHaptic(isAnsweredCorrectly(answeredQuiz.currentItem) ? 'success' : 'warning');
    onChange(answeredQuiz);
  }

  return (
    <>
      <ScrollPane>
        <Column gap="xs">
          <Text
            variant="caption"
            color="accent"
          >{`Question ${quiz.completedItems.length + 1} of ${listQuizItems(quiz).length}`}</Text>
          <ContentText role="heading" variant="heading" text={item.question.prompt} />
        </Column>
        {isAnswered(item) ? (
          <AnswerFeedback item={item} />
        ) : (
          <Column role="radiogroup" aria-label="Answers" gap="sm">
            {item.options.map((option) => (
              <AnswerOption
                key={option}
                text={option}
                isSelected={option === selectedOption}
                onPress={() => setSelectedOption(option)}
              />
            ))}
          </Column>
        )}
      </ScrollPane>
      <View style={styles.footer}>
        {isAnswered(item) ? (
          <Button
            label={isLastQuestion ? 'See your score' : 'Next question'}
            onPress={isLastQuestion ? onFinish : () => onChange(advanceQuiz(quiz))}
          />
        ) : (
          <Button label="Check answer" isDisabled={selectedOption === null} onPress={checkAnswer} />
        )}
      </View>
    </>
  );
}

function AnswerFeedback({ item }: { item: QuizItem }): ReactNode {
  const { formatContentText } = useFormatter();
  const isCorrect = isAnsweredCorrectly(item);
  return (
    <Column role="alert">
      <AnswerSummary item={item} />
      <Banner
        tone={isCorrect ? 'success' : 'danger'}
        title={isCorrect ? 'Right' : 'Not quite'}
        message={formatContentText(item.question.explanation)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ footer: { paddingBottom: SPACING.md } });
