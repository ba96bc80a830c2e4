import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation } from '../../../context/service-queries';
import {
  type ConsumableDraft,
  type ConsumableInput,
  consumableInputSchema,
  EMPTY_CONSUMABLE_DRAFT,
} from '../../../domain/shop/consumable';
import { createConsumable, updateConsumable } from '../../../services/database/consumables';
import { EMPTY_CONSUMABLE_FILTER, useConsumableFilter } from '../shop-filter-stores';
import { useConsumable } from '../shop-queries';
import { ConsumableFields } from './consumable-fields';

export function NewConsumableScreen(): ReactNode {
  const saveConsumable = useServiceMutation(createConsumable);

  async function saveAndResetFilter(input: ConsumableInput): Promise<void> {
    await saveConsumable(input);
    useConsumableFilter.setState(EMPTY_CONSUMABLE_FILTER);
  }

  return (
    <ConsumableForm
      title="New consumable"
      initialValues={EMPTY_CONSUMABLE_DRAFT}
      onSave={saveAndResetFilter}
    />
  );
}

export function EditConsumableScreen(): ReactNode {
  const { consumableId } = useLocalSearchParams<{ consumableId: string }>();
  const saveConsumable = useServiceMutation(updateConsumable);
  return (
    <RecordLoader query={useConsumable(consumableId)} noun="consumable">
      {(consumable) => (
        <ConsumableForm
          title="Edit consumable"
          initialValues={consumable}
          onSave={(input) => saveConsumable(consumable.id, input)}
        />
      )}
    </RecordLoader>
  );
}

type ConsumableFormProps = {
  title: string;
  initialValues: ConsumableDraft;
  onSave: (input: ConsumableInput) => Promise<void>;
};

function ConsumableForm({ title, initialValues, onSave }: ConsumableFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(consumableInputSchema),
    defaultValues: initialValues,
  });
  return (
    <FormScreen title={title} form={form} saveLabel="Save consumable" onSave={onSave}>
      <ConsumableFields />
    </FormScreen>
  );
}
