import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useReportedMutation } from '../../../components/dialogs/use-reported-mutation';
import { NotFound, RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { findLesson, type Lesson } from '../../../domain/academy/curriculum';
import { type BestScores, isLevelUnlocked } from '../../../domain/academy/progress';
import { calculateScore, type Quiz } from '../../../domain/academy/quiz';
import { recordLessonScore } from '../../../services/database/lesson-progress';
import { type QuizResult, ScoreScreen } from '../quiz/score-screen';
import { useBestScores } from '../use-best-scores';
import { LessonPager } from './lesson-pager';
import { LockedLessonScreen } from './locked-lesson-screen';
import { type LessonPage, resetOpenLesson, updateOpenLesson } from './open-lesson-store';

export function LessonScreen(): ReactNode {
  const { lessonId } = useLocalSearchParams<{ lessonId: string }>();
  const bestScoresQuery = useBestScores();
  const lesson = findLesson(Number(lessonId));
  if (lesson === null) {
    return (
      <Screen isScrollable={false}>
        <NotFound noun="lesson" />
      </Screen>
    );
  }
  return (
    <RecordLoader query={bestScoresQuery} noun="lesson">
      {(bestScores) =>
        isLevelUnlocked(lesson.level, bestScores) ? (
          <UnlockedLesson key={lesson.id} lesson={lesson} bestScores={bestScores} />
        ) : (
          <LockedLessonScreen lesson={lesson} bestScores={bestScores} />
        )
      }
    </RecordLoader>
  );
}

function UnlockedLesson({
  lesson,
  bestScores,
}: {
  lesson: Lesson;
  bestScores: BestScores;
}): ReactNode {
  const [result, setResult] = useState<QuizResult | null>(null);
  const saveScore = useReportedMutation(recordLessonScore);

  async function finishQuiz(quiz: Quiz): Promise<void> {
    const isSaved = await saveScore(lesson, calculateScore(quiz));
    if (!isSaved) return;
    setResult({ quiz, previousBestScores: bestScores });
    resetOpenLesson(lesson.id);
  }

  function reopenLesson(page: LessonPage): void {
    updateOpenLesson(lesson.id, { page });
    setResult(null);
  }

  if (result === null) return <LessonPager lesson={lesson} onFinishQuiz={finishQuiz} />;
  return (
    <ScoreScreen
      lesson={lesson}
      result={result}
      bestScores={bestScores}
      onRetake={() => reopenLesson('Test')}
      onReread={() => reopenLesson('Theory')}
    />
  );
}
