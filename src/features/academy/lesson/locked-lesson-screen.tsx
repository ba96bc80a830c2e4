import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { IconMedallion } from '../../../components/empty-state';
import { Column } from '../../../components/layout';
import { Screen } from '../../../components/screen';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import type { Lesson } from '../../../domain/academy/curriculum';
import { loadLessonContent } from '../../../domain/academy/lesson-content';
import {
  type BestScores,
  listBlockingLessons,
  MAX_SCORE,
  PASSING_SCORE,
} from '../../../domain/academy/progress';
import { LessonRow } from '../lesson-row';

type LockedLessonScreenProps = { lesson: Lesson; bestScores: BestScores };

export function LockedLessonScreen({ lesson, bestScores }: LockedLessonScreenProps): ReactNode {
  return (
    <Screen variant="modal" title={lesson.title}>
      <Column align="center">
        <IconMedallion icon={Lock} color="textSecondary" />
        <Text
          role="heading"
          variant="heading"
          align="center"
        >{`Opens at level ${lesson.level}`}</Text>
        <Text color="textSecondary" align="center">
          {loadLessonContent(lesson.id).summary}
        </Text>
      </Column>
      <Section title={`Score ${PASSING_SCORE}/${MAX_SCORE} in these first`}>
        <ListCard>
          {listBlockingLessons(lesson.level, bestScores).map((blockingLesson) => (
            <LessonRow key={blockingLesson.id} lesson={blockingLesson} bestScores={bestScores} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
