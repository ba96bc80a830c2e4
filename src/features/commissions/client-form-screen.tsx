import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ClientFields } from '../../components/form/client-fields';
import { FormScreen } from '../../components/form/form-screen';
import { RecordLoader } from '../../components/query-view';
import { useServiceMutation } from '../../context/service-queries';
import { useSettings } from '../../context/settings-context';
import { useFuelRate } from '../../context/use-fuel-rate';
import {
  clientFormSchema,
  type Commission,
  getClientDraft,
} from '../../domain/commissions/commission';
import { getLineSuggestions } from '../../domain/commissions/line-suggestions';
import { getWorkshopTax } from '../../domain/commissions/workshop-details';
import { updateClientDetails } from '../../services/database/client-details';
import { useCommission } from './commission-queries';
import { TaxFields } from './estimate/tax-fields';

export function ClientFormScreen(): ReactNode {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  return (
    <RecordLoader query={useCommission(projectId)} noun="piece">
      {(commission) => <ClientForm commission={commission} />}
    </RecordLoader>
  );
}

function ClientForm({ commission }: { commission: Commission }): ReactNode {
  const { unitSystem } = useSettings();
  const { data: fuelRate = null } = useFuelRate();
  const form = useForm({
    resolver: zodResolver(clientFormSchema),
    defaultValues: getClientDraft(commission),
  });
  const saveClientDetails = useServiceMutation(updateClientDetails);
  return (
    <FormScreen
      title="Client and estimate"
      form={form}
      saveLabel="Save"
      onSave={(input) => saveClientDetails(commission.project.id, input)}
    >
      <ClientFields lineSuggestions={getLineSuggestions(commission, fuelRate, unitSystem)} />
      <TaxFields workshopTax={getWorkshopTax(commission.workshop)} />
    </FormScreen>
  );
}
