import type { ReactNode } from 'react';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { ScrollPane } from '../../../components/scroll-pane';
import type { Lesson } from '../../../domain/academy/curriculum';
import type { Quiz } from '../../../domain/academy/quiz';
import { QuestionPage } from '../quiz/question-page';
import { MistakesPage } from './mistakes-page';
import {
  LESSON_PAGES,
  type LessonPage,
  updateOpenLesson,
  useOpenLesson,
} from './open-lesson-store';
import { PageTabs } from './page-tabs';
import { ProcedurePage } from './procedure-page';
import { TheoryPage } from './theory-page';

type LessonPagerProps = { lesson: Lesson; onFinishQuiz: (quiz: Quiz) => void };

export function LessonPager({ lesson, onFinishQuiz }: LessonPagerProps): ReactNode {
  const { page, quiz } = useOpenLesson(lesson.id);

  function selectPage(nextPage: LessonPage): void {
    updateOpenLesson(lesson.id, { page: nextPage });
  }

  return (
    <Screen
      variant="modal"
      title={lesson.title}
      isScrollable={false}
      footer={page !== 'Test' && <PageButtons page={page} onSelect={selectPage} />}
    >
      <PageTabs selectedPage={page} onSelect={selectPage} />
      {page === 'Test' ? (
        <QuestionPage
          key={quiz.completedItems.length}
          quiz={quiz}
          onChange={(nextQuiz) => updateOpenLesson(lesson.id, { quiz: nextQuiz })}
          onFinish={() => onFinishQuiz(quiz)}
        />
      ) : (
        <ScrollPane key={page}>
          {page === 'Theory' && <TheoryPage lesson={lesson} />}
          {page === 'Steps' && <ProcedurePage lessonId={lesson.id} />}
          {page === 'Mistakes' && <MistakesPage lessonId={lesson.id} />}
        </ScrollPane>
      )}
    </Screen>
  );
}

type PageButtonsProps = { page: LessonPage; onSelect: (page: LessonPage) => void };

function PageButtons({ page, onSelect }: PageButtonsProps): ReactNode {
  const pageIndex = LESSON_PAGES.indexOf(page);
  const previousPage = LESSON_PAGES[pageIndex - 1];
  const nextPage = LESSON_PAGES[pageIndex + 1];
  return (
    <Row align="stretch">
      {previousPage && (
        <Button label="Back" variant="secondary" onPress={() => onSelect(previousPage)} />
      )}
      {nextPage && (
        <Button
          label={`Next: ${nextPage.toLowerCase()}`}
          isFlexible
          onPress={() => onSelect(nextPage)}
        />
      )}
    </Row>
  );
}
