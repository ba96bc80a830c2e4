import type { ReactNode } from 'react';
import { RecordLoader } from '../../../components/query-view';
import { createDraftFromRecords } from '../../../domain/heat-treatment/batch';
import { updateBatchResults } from '../../../services/database/heat-treatments';
import { BatchForm } from '../form/batch-form';
import { BatchItemCard } from '../form/batch-item-fields';
import { type BatchDetails, useRouteBatch } from './batch-route';

/** Edits the thickness, readings and note of several saved records in one form. */
export function BatchResultsScreen(): ReactNode {
  return (
    <RecordLoader query={useRouteBatch()} noun="heat treatment">
      {(details) => <BatchResultsForm details={details} />}
    </RecordLoader>
  );
}

function BatchResultsForm({ details }: { details: BatchDetails }): ReactNode {
  const records = details.map(({ heatTreatment }) => heatTreatment);
  const ids = records.map(({ id }) => id);
  const draft = createDraftFromRecords(details[0].heatTreatment, records.slice(1));
  return (
    <BatchForm
      title="Hardness and notes"
      draft={draft}
      saveLabel="Save results"
      writeBatch={(services, { items }) => updateBatchResults(services, ids, items)}
    >
      {draft.items.map((item, itemIndex) => (
        <BatchItemCard key={item.projectId} item={item} itemIndex={itemIndex} hasReadings />
      ))}
    </BatchForm>
  );
}
