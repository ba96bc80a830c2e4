import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/banner';
import { Button } from '../../../components/button';
import { Row } from '../../../components/layout';
import { navigateBack } from '../../../components/navigate-back';
import { RecordLoader } from '../../../components/query-view';
import { Screen } from '../../../components/screen';
import { TEMPER_REMINDER } from '../../../domain/heat-treatment/run-instructions';
import { findUntemperedQuenchIndex } from '../../../domain/heat-treatment/warnings';
import { findSteel } from '../../../domain/steels/steel-library';
import { formatCount } from '../../../domain/text';
import type { HeatTreatmentDetail } from '../../../services/database/heat-treatments';
import { HeatTreatmentGroupCard } from '../list/heat-treatment-group-card';
import { StepsCard } from '../steps-card';
import { type BatchDetails, getBatchRoute, useRouteBatch } from './batch-route';

/** Shows the records that a batch or a finished run has just saved. */
export function SavedBatchScreen(): ReactNode {
  return (
    <RecordLoader query={useRouteBatch()} noun="heat treatment">
      {(details) => (
        <Screen
          title={`${formatCount(details.length, 'record')} saved`}
          footer={<BatchButtons details={details} />}
        >
          {details.some(isUntempered) && <Banner tone="warning" {...TEMPER_REMINDER} />}
          {details.map(({ project, heatTreatment }) => (
            <HeatTreatmentGroupCard
              key={heatTreatment.id}
              group={{ project, heatTreatments: [heatTreatment] }}
            />
          ))}
          <StepsCard
            steel={details[0].heatTreatment.steel}
            steps={details[0].heatTreatment.steps}
          />
        </Screen>
      )}
    </RecordLoader>
  );
}

function BatchButtons({ details }: { details: BatchDetails }): ReactNode {
  const ids = details.map(({ heatTreatment }) => heatTreatment.id);
  return (
    <Row gap="sm">
      <Button
        icon={Gauge}
        label="Add hardness"
        variant="secondary"
        isFlexible
        onPress={() => router.navigate(getBatchRoute(ids, '/edit'))}
      />
      <Button label="Done" isFlexible onPress={navigateBack} />
    </Row>
  );
}

function isUntempered({ heatTreatment: { steel, steps } }: HeatTreatmentDetail): boolean {
  return findUntemperedQuenchIndex(findSteel(steel.id), steps) >= 0;
}
