import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/card';
import { Row } from '../../components/layout';
import { Text } from '../../components/text';
import { SPACING } from '../../components/theme';
import {
  RECORD_CATEGORIES,
  RECORD_CATEGORY_LABELS,
  type RecordCounts,
} from '../../domain/backup/record-counts';

type RecordCountsCardProps = { currentCounts: RecordCounts; nextCounts: RecordCounts };

/** Compares the journal with what will replace it. Pieces always show; another category only when it has records. */
export function RecordCountsCard({ currentCounts, nextCounts }: RecordCountsCardProps): ReactNode {
  const categories = RECORD_CATEGORIES.filter(
    (category) => category === 'projects' || currentCounts[category] + nextCounts[category] > 0,
  );
  return (
    <Card style={styles.card}>
      <Row gap="xs" aria-hidden>
        <Text variant="caption" color="textSecondary" isFlexible>
          On this phone
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.count}>
          Now
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.count}>
          After
        </Text>
      </Row>
      <Divider />
      {categories.map((category) => (
        <CountRow
          key={category}
          label={RECORD_CATEGORY_LABELS[category]}
          currentCount={currentCounts[category]}
          nextCount={nextCounts[category]}
        />
      ))}
    </Card>
  );
}

type CountRowProps = { label: string; currentCount: number; nextCount: number };

function CountRow({ label, currentCount, nextCount }: CountRowProps): ReactNode {
  return (
    <Row
      gap="xs"
      role="group"
      aria-label={`${label}: ${currentCount} now, ${nextCount} after`}
      accessible
    >
      <Text isFlexible>{label}</Text>
      <Text variant="section" color="textSecondary" style={styles.count}>
        {currentCount}
      </Text>
      <Text
        variant="section"
        color={nextCount < currentCount ? 'danger' : 'text'}
        style={styles.count}
      >
        {nextCount}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  count: { minWidth: 52, textAlign: 'right' },
});
