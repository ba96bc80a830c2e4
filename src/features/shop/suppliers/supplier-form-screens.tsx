import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../../components/card';
import { FormScreen } from '../../../components/form/form-screen';
import { TextField } from '../../../components/form/text-field';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation } from '../../../context/service-queries';
import {
  EMPTY_SUPPLIER_INPUT,
  type SupplierInput,
  supplierInputSchema,
} from '../../../domain/shop/supplier';
import { createSupplier, updateSupplier } from '../../../services/database/suppliers';
import { useSupplier } from '../shop-queries';

export function NewSupplierScreen(): ReactNode {
  const saveSupplier = useServiceMutation(createSupplier);
  return (
    <SupplierForm title="New supplier" initialValues={EMPTY_SUPPLIER_INPUT} onSave={saveSupplier} />
  );
}

export function EditSupplierScreen(): ReactNode {
  const { supplierId } = useLocalSearchParams<{ supplierId: string }>();
  const saveSupplier = useServiceMutation(updateSupplier);
  return (
    <RecordLoader query={useSupplier(supplierId)} noun="supplier">
      {(supplier) => (
        <SupplierForm
          title="Edit supplier"
          initialValues={supplier}
          onSave={(input) => saveSupplier(supplier.id, input)}
        />
      )}
    </RecordLoader>
  );
}

type SupplierFormProps = {
  title: string;
  initialValues: SupplierInput;
  onSave: (input: SupplierInput) => Promise<unknown>;
};

function SupplierForm({ title, initialValues, onSave }: SupplierFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(supplierInputSchema),
    defaultValues: initialValues,
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form} saveLabel="Save supplier" onSave={onSave}>
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        <TextField
          control={control}
          name="goods"
          label="What they sell"
          placeholder="Blade steel, belts, propane…"
        />
      </Card>
      <Card>
        <TextField
          control={control}
          name="website"
          label="Website"
          placeholder="example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField control={control} name="phone" label="Phone" inputMode="tel" />
      </Card>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Who to ask for, opening hours, account number…"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
