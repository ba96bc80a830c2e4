import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/badge';
import { Icon } from '../../components/icon';
import { Chevron, ListRow } from '../../components/list-row';
import { Text } from '../../components/text';
import type { Lesson } from '../../domain/academy/curriculum';
import {
  type BestScores,
  findNextLesson,
  isLevelUnlocked,
  isPassingScore,
  MAX_SCORE,
} from '../../domain/academy/progress';

type LessonRowProps = { lesson: Lesson; bestScores: BestScores };

export function LessonRow({ lesson, bestScores }: LessonRowProps): ReactNode {
  return (
    <ListRow
      title={lesson.title}
      leading={
        <Text variant="section" color="textSecondary" style={styles.number}>
          {lesson.id}
        </Text>
      }
      trailing={<LessonStatus lesson={lesson} bestScores={bestScores} />}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
    />
  );
}

function LessonStatus({ lesson, bestScores }: LessonRowProps): ReactNode {
  const score = bestScores[lesson.id];
  if (!isLevelUnlocked(lesson.level, bestScores)) {
    return (
      <View role="img" aria-label="Locked">
        <Icon icon={Lock} color="textSecondary" size={18} />
      </View>
    );
  }
  if (score !== undefined) {
    return (
      <Badge
        label={`${score}/${MAX_SCORE}`}
        color={isPassingScore(score) ? 'success' : 'warning'}
      />
    );
  }
  return findNextLesson(bestScores) === lesson ? (
    <Badge label="Start" color="accent" />
  ) : (
    <Chevron />
  );
}

const styles = StyleSheet.create({ number: { minWidth: 20, flexShrink: 0 } });
