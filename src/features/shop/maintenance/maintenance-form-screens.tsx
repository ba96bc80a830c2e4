import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormContext } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { ChoiceField } from '../../../components/form/choice-field';
import { DateField } from '../../../components/form/date-field';
import { FormScreen } from '../../../components/form/form-screen';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation } from '../../../context/service-queries';
import { useToday } from '../../../context/today-context';
import {
  COST_RULE,
  type InventoryItem,
  ITEM_CONDITION_LABELS,
} from '../../../domain/shop/inventory-item';
import {
  type MaintenanceEntry,
  type MaintenanceInput,
  maintenanceInputSchema,
  newMaintenanceInputSchema,
} from '../../../domain/shop/maintenance';
import {
  createMaintenanceEntry,
  deleteMaintenanceEntry,
  updateMaintenanceEntry,
} from '../../../services/database/maintenance';
import { useItem, useMaintenanceEntry } from '../shop-queries';

export function NewMaintenanceScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return (
    <RecordLoader query={useItem(itemId)} noun="item">
      {(item) => <NewMaintenanceForm item={item} />}
    </RecordLoader>
  );
}

function NewMaintenanceForm({ item }: { item: InventoryItem }): ReactNode {
  const form = useForm({
    resolver: zodResolver(newMaintenanceInputSchema),
    defaultValues: { date: useToday(), action: '', costCents: null, itemCondition: item.condition },
  });
  const saveEntry = useServiceMutation(createMaintenanceEntry);
  return (
    <FormScreen
      title="New maintenance"
      form={form}
      saveLabel="Save maintenance"
      onSave={(input) => saveEntry(item.id, input)}
    >
      <MaintenanceFields />
      <Card>
        <ChoiceField
          control={form.control}
          name="itemCondition"
          label="Condition now"
          options={ITEM_CONDITION_LABELS}
        />
      </Card>
    </FormScreen>
  );
}

export function EditMaintenanceScreen(): ReactNode {
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  return (
    <RecordLoader query={useMaintenanceEntry(entryId)} noun="entry">
      {(entry) => <EditMaintenanceForm entry={entry} />}
    </RecordLoader>
  );
}

function EditMaintenanceForm({ entry }: { entry: MaintenanceEntry }): ReactNode {
  const form = useForm<MaintenanceInput>({
    resolver: zodResolver(maintenanceInputSchema),
    defaultValues: entry,
  });
  const saveEntry = useServiceMutation(updateMaintenanceEntry);
  return (
    <FormScreen
      title="Edit maintenance"
      form={form}
      saveLabel="Save maintenance"
      onSave={(input) => saveEntry(entry.id, input)}
      deletion={{
        noun: 'entry',
        deleteRecord: (services) => deleteMaintenanceEntry(services, entry.id),
      }}
    >
      <MaintenanceFields />
    </FormScreen>
  );
}

function MaintenanceFields(): ReactNode {
  const { control } = useFormContext<MaintenanceInput>();
  return (
    <>
      <Card>
        <TextField
          control={control}
          name="action"
          label="What you did"
          placeholder="New handle, dressed the face…"
          multiline
        />
        <NumberField
          control={control}
          name="costCents"
          label="Cost"
          placeholder="Optional"
          rule={COST_RULE}
        />
      </Card>
      <ListCard>
        <DateField control={control} name="date" label="Date" />
      </ListCard>
    </>
  );
}
