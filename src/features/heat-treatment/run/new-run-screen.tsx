import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordLoader } from '../../../components/query-view';
import { startRun } from '../../../services/runs';
import { BatchForm } from '../form/batch-form';
import { HeatTreatmentFields } from '../form/heat-treatment-fields';
import { useBatchDraft } from '../heat-treatment-queries';

export function NewRunScreen(): ReactNode {
  return (
    <RecordLoader query={useBatchDraft()} noun="piece">
      {(draft) => (
        <BatchForm
          title="New timed run"
          draft={draft}
          saveLabel="Begin run"
          writeBatch={startRun}
          onSaved={(runId) => router.replace(`/runs/${runId}`)}
        >
          <HeatTreatmentFields purpose="run" />
        </BatchForm>
      )}
    </RecordLoader>
  );
}
