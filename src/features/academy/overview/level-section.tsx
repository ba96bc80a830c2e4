import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { Icon } from '../../../components/icon';
import { Row } from '../../../components/layout';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { formatLevel, type Level, listLevelLessons } from '../../../domain/academy/curriculum';
import { type BestScores, isLessonPassed, isLevelUnlocked } from '../../../domain/academy/progress';
import { LessonRow } from '../lesson-row';

type LevelSectionProps = { level: Level; bestScores: BestScores };

export function LevelSection({ level, bestScores }: LevelSectionProps): ReactNode {
  const lessons = listLevelLessons(level);
  const passedCount = lessons.filter((lesson) => isLessonPassed(lesson, bestScores)).length;
  const isUnlocked = isLevelUnlocked(level, bestScores);
  return (
    <Section
      title={formatLevel(level)}
      accessory={
        <Row gap="xs">
          {!isUnlocked && <Icon icon={Lock} color="textSecondary" size={14} />}
          <Text variant="caption" color="textSecondary">
            {isUnlocked
              ? `${passedCount} of ${lessons.length} passed`
              : `Pass level ${level - 1} to open`}
          </Text>
        </Row>
      }
    >
      <ListCard>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} bestScores={bestScores} />
        ))}
      </ListCard>
    </Section>
  );
}
