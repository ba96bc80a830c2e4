import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../../components/query-view';
import {
  type Batch,
  createDraftFromRecords,
  splitBatch,
} from '../../../domain/heat-treatment/batch';
import type { HeatTreatment } from '../../../domain/heat-treatment/heat-treatment';
import {
  createHeatTreatments,
  updateHeatTreatment,
} from '../../../services/database/heat-treatments';
import type { Services } from '../../../services/services';
import { getBatchRoute } from '../batch/batch-route';
import { useBatchDraft, useHeatTreatment } from '../heat-treatment-queries';
import { BatchForm } from './batch-form';
import { HeatTreatmentFields } from './heat-treatment-fields';

export function NewHeatTreatmentScreen(): ReactNode {
  return (
    <RecordLoader query={useBatchDraft()} noun="piece">
      {(draft) => (
        <BatchForm
          title="New heat treatment"
          draft={draft}
          saveLabel="Save heat treatment"
          writeBatch={(services, batch) => createHeatTreatments(services, splitBatch(batch))}
          onSaved={(ids) =>
            router.replace(ids.length === 1 ? `/heat-treatments/${ids[0]}` : getBatchRoute(ids))
          }
        >
          <HeatTreatmentFields purpose="new_record" />
        </BatchForm>
      )}
    </RecordLoader>
  );
}

export function EditHeatTreatmentScreen(): ReactNode {
  const { heatTreatmentId } = useLocalSearchParams<{ heatTreatmentId: string }>();
  return (
    <RecordLoader query={useHeatTreatment(heatTreatmentId)} noun="heat treatment">
      {({ heatTreatment }) => (
        <BatchForm
          title="Edit heat treatment"
          draft={createDraftFromRecords(heatTreatment, [])}
          saveLabel="Save heat treatment"
          writeBatch={(services, batch) => updateRecord(services, heatTreatment, batch)}
        >
          <HeatTreatmentFields purpose="saved_record" />
        </BatchForm>
      )}
    </RecordLoader>
  );
}

function updateRecord(services: Services, stored: HeatTreatment, batch: Batch): Promise<void> {
  const [input] = splitBatch(batch);
  if (!input) throw new RangeError(`Form has no item: heatTreatmentId=${stored.id}`);
  return updateHeatTreatment(services, stored, input);
}
