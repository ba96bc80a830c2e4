import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation, useServiceQuery } from '../../../context/service-queries';
import {
  type WorkshopDetails,
  workshopDetailsSchema,
} from '../../../domain/commissions/workshop-details';
import { getWorkshopDetails, saveWorkshopDetails } from '../../../services/workshop-details';
import { WorkshopFields } from './workshop-fields';

export function WorkshopFormScreen(): ReactNode {
  const workshopQuery = useServiceQuery(['workshopDetails'], getWorkshopDetails);
  return (
    <RecordLoader query={workshopQuery} noun="workshop">
      {(workshop) => <WorkshopForm workshop={workshop} />}
    </RecordLoader>
  );
}

function WorkshopForm({ workshop }: { workshop: WorkshopDetails }): ReactNode {
  const form = useForm({ resolver: zodResolver(workshopDetailsSchema), defaultValues: workshop });
  const saveDetails = useServiceMutation(saveWorkshopDetails);
  return (
    <FormScreen title="Workshop details" form={form} saveLabel="Save details" onSave={saveDetails}>
      <WorkshopFields />
    </FormScreen>
  );
}
