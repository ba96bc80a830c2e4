import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, CardHeader, Divider } from '../../../components/card';
import { Column } from '../../../components/layout';
import { ListRow } from '../../../components/list-row';
import { SPACING } from '../../../components/theme';
import {
  calculateCompetencyScores,
  findBiggestGap,
  type KnowledgeGap,
} from '../../../domain/academy/competency';
import { type BestScores, isLevelUnlocked } from '../../../domain/academy/progress';
import { joinDetails } from '../../../domain/text';
import { RadarChart } from './radar-chart';

export function CompetencyCard({ bestScores }: { bestScores: BestScores }): ReactNode {
  const gap = findBiggestGap(bestScores);
  return (
    <Card style={styles.card}>
      <CardHeader title="What you know" detail={formatGapSummary(gap, bestScores)} />
      <RadarChart scores={calculateCompetencyScores(bestScores)} />
      <Column gap="xs">
        <Divider />
        {gap ? (
          <GapLessonRow gap={gap} bestScores={bestScores} />
        ) : (
          <ListRow title="Full marks in every lesson" subtitle="The rest is learnt at the anvil." />
        )}
      </Column>
    </Card>
  );
}

type GapLessonRowProps = { gap: KnowledgeGap; bestScores: BestScores };

function GapLessonRow({ gap: { competency, lesson }, bestScores }: GapLessonRowProps): ReactNode {
  return (
    <ListRow
      title={`Lesson ${lesson.id}: ${lesson.title}`}
      subtitle={joinDetails([
        `Next for ${competency.toLowerCase()}`,
        !isLevelUnlocked(lesson.level, bestScores) && `opens at level ${lesson.level}`,
      ])}
      onPress={() => router.navigate(`/lessons/${lesson.id}`)}
    />
  );
}

function formatGapSummary(gap: KnowledgeGap | null, bestScores: BestScores): string {
  if (Object.keys(bestScores).length === 0) return 'No tests taken yet';
  return gap ? `Biggest gap: ${gap.competency.toLowerCase()}` : 'No gaps';
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
