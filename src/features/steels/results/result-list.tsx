import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '../../../components/banner';
import { Chip, ChipScroller } from '../../../components/chip';
import { Column } from '../../../components/layout';
import { QueryView } from '../../../components/query-view';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { SPACING } from '../../../components/theme';
import { VirtualList } from '../../../components/virtual-list';
import { isHardenable } from '../../../domain/steels/steel';
import type { SteelChoice } from '../../../domain/steels/steel-choice';
import { findSteel } from '../../../domain/steels/steel-library';
import { formatCount } from '../../../domain/text';
import {
  MAX_PLOTTED_RECORD_COUNT,
  type SteelResultFilter,
  type SteelResultSummary,
} from '../../../services/database/steel-results';
import { TemperingCard } from '../chart/tempering-card';
import { useReachedHardnesses, useSteelResults, useSteelResultSummary } from '../steel-queries';
import { NoSteelResults } from './no-steel-results';
import { ResultCard } from './result-card';

/** Every record of a library or free-text steel, under the plot of its readings. */
export function ResultList({
  steel,
  footer,
}: {
  steel: SteelChoice;
  footer?: ReactElement;
}): ReactNode {
  const [selectedHrc, setSelectedHrc] = useState<number | null>(null);
  const hardnessesHrc = useReachedHardnesses(steel).data ?? [];
  // Editing a record can remove the selected hardness.
  const hardnessHrc = hardnessesHrc.find((reachedHrc) => reachedHrc === selectedHrc) ?? null;

  return (
    <>
      {hardnessesHrc.length > 0 && (
        <ChipScroller>
          {[null, ...hardnessesHrc].map((chipHrc) => (
            <Chip
              key={String(chipHrc)}
              label={chipHrc === null ? 'All' : `${chipHrc} HRC`}
              isSelected={chipHrc === hardnessHrc}
              onPress={() => setSelectedHrc(chipHrc)}
            />
          ))}
        </ChipScroller>
      )}
      <FilteredResults key={String(hardnessHrc)} filter={{ steel, hardnessHrc }} footer={footer} />
    </>
  );
}

type FilteredResultsProps = { filter: SteelResultFilter; footer?: ReactElement };

function FilteredResults({ filter, footer }: FilteredResultsProps): ReactNode {
  const summaryQuery = useSteelResultSummary(filter.steel);
  const resultsQuery = useSteelResults(filter);
  if (summaryQuery.data?.recordCount === 0) return <NoSteelResults />;
  return (
    <QueryView query={summaryQuery}>
      {(summary) => (
        <QueryView query={resultsQuery}>
          {(results) => (
            <VirtualList
              data={results}
              pagedQuery={resultsQuery}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ResultCard result={item} />}
              ListHeaderComponent={
                filter.hardnessHrc === null ? (
                  <Overview steel={filter.steel} summary={summary} />
                ) : null
              }
              ListFooterComponent={footer}
              ListFooterComponentStyle={styles.footer}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}

type OverviewProps = { steel: SteelChoice; summary: SteelResultSummary };

function Overview({ steel, summary: { points, recordCount } }: OverviewProps): ReactNode {
  const librarySteel = findSteel(steel.id);
  const hasCurve = librarySteel !== null && isHardenable(librarySteel);
  return (
    <Column style={styles.overview}>
      <TemperingCard
        series={hasCurve ? [{ steel: librarySteel, color: 'accent' }] : []}
        readings={points}
      />
      {points.length === 0 && (
        <Notice
          tone="textSecondary"
          message="Record a tempering temperature and an HRC reading after it, and it is plotted here."
        />
      )}
      {points.length > 0 && recordCount > MAX_PLOTTED_RECORD_COUNT && (
        <Notice
          tone="textSecondary"
          message={`The chart plots at most your ${MAX_PLOTTED_RECORD_COUNT} newest tested records.`}
        />
      )}
      <Section
        title="My results"
        accessory={
          <Text variant="caption" color="textSecondary">
            {formatCount(recordCount, 'heat treatment')}
          </Text>
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
