import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { ListRow } from '../../../components/list-row';
import { QueryView } from '../../../components/query-view';
import { Section } from '../../../components/section';
import type { SteelResultSummary } from '../../../services/database/steel-results';
import { ResultCard } from './result-card';

type LatestResultsProps = { steelId: string; summaryQuery: UseQueryResult<SteelResultSummary> };

/** The newest records of a library steel. Renders nothing until it has one. */
export function LatestResults({ steelId, summaryQuery }: LatestResultsProps): ReactNode {
  if (summaryQuery.isPending) return null;
  return (
    <QueryView query={summaryQuery}>
      {({ recordCount, latestResults }) =>
        recordCount > 0 && (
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
        )
      }
    </QueryView>
  );
}
