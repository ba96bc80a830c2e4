import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { type ServiceFunction, useServiceMutation } from '../../../context/service-queries';
import { type Batch, type BatchDraft, batchFormSchema } from '../../../domain/heat-treatment/batch';

type BatchFormProps<Result> = {
  title: string;
  draft: BatchDraft;
  saveLabel: string;
  writeBatch: ServiceFunction<[Batch], Result>;
  onSaved?: (result: Result) => void;
  children: ReactNode;
};

export function BatchForm<Result>({
  draft,
  writeBatch,
  ...screenProps
}: BatchFormProps<Result>): ReactNode {
  const form = useForm({ resolver: zodResolver(batchFormSchema), defaultValues: draft });
  return <FormScreen {...screenProps} form={form} onSave={useServiceMutation(writeBatch)} />;
}
