import type { ReactNode } from 'react';
import { QueryView } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { LEVELS } from '../../../domain/academy/curriculum';
import { useBestScores } from '../use-best-scores';
import { CompetencyCard } from './competency-card';
import { LevelSection } from './level-section';
import { ReferenceLinks } from './reference-links';

/** The daily tip is its own feature, so the route supplies `tipCard`. */
export function AcademyScreen({ tipCard }: { tipCard: ReactNode }): ReactNode {
  return (
    <Screen variant="tab" title="Academy">
      {tipCard}
      <ReferenceLinks />
      <QueryView query={useBestScores()}>
        {(bestScores) => (
          <>
            <CompetencyCard bestScores={bestScores} />
            {LEVELS.map((level) => (
              <LevelSection key={level} level={level} bestScores={bestScores} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
