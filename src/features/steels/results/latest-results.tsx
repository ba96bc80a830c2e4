import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Card, ListCard } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import type { SteelResultSummary } from '../../../services/database/steel-results';
import { ResultCard } from './result-card';

type LatestResultsProps = { steelId: string; summaryQuery: UseQueryResult<SteelResultSummary> };

/** The newest records of a library steel. Renders nothing until it has one. */
export function LatestResults({ steelId, summaryQuery }: LatestResultsProps): ReactNode {
  if (summaryQuery.isLoadingError) {
    return (
      <Card>
        <Notice tone="danger" message="Could not read your own results for this steel." />
        <Button label="Retry" variant="secondary" onPress={summaryQuery.refetch} />
      </Card>
    );
  }
  if (!summaryQuery.data || summaryQuery.data.recordCount === 0) return null;

  const { recordCount, latestResults } = summaryQuery.data;
  return (
    <Section title="My results">
      {latestResults.map((result) => (
        <ResultCard key={result.id} result={result} />
      ))}
      {recordCount > latestResults.length && (
        <ListCard>
          <ListRow
            title={`All ${recordCount} results`}
            subtitle="Find a recipe by the hardness it gave"
            onPress={() => router.navigate(`/steels/${steelId}/results`)}
          />
        </ListCard>
      )}
    </Section>
  );
}
