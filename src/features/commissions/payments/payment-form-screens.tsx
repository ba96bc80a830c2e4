import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormScreen } from '../../../components/form/form-screen';
import { RecordLoader } from '../../../components/query-view';
import { useServiceMutation, useServiceQuery } from '../../../context/service-queries';
import { useToday } from '../../../context/today-context';
import type { Commission } from '../../../domain/commissions/commission';
import { type Payment, paymentInputSchema } from '../../../domain/commissions/payment';
import { calculateBalance } from '../../../domain/commissions/totals';
import {
  createPayment,
  deletePayment,
  findPayment,
  updatePayment,
} from '../../../services/database/payments';
import { useCommission } from '../commission-queries';
import { PaymentFields } from './payment-fields';

export function NewPaymentScreen(): ReactNode {
  const { projectId = '' } = useLocalSearchParams<{ projectId?: string }>();
  return (
    <RecordLoader query={useCommission(projectId)} noun="piece">
      {(commission) => <NewPaymentForm commission={commission} />}
    </RecordLoader>
  );
}

function NewPaymentForm({ commission }: { commission: Commission }): ReactNode {
  const { project, tax, payments } = commission;
  const { balanceCents } = calculateBalance(project.estimateLines, tax, payments);
  const isDeposit = payments.length === 0 && project.status !== 'done';
  const form = useForm({
    resolver: zodResolver(paymentInputSchema),
    defaultValues: {
      kind: isDeposit ? 'deposit' : 'payment',
      date: useToday(),
      amountCents: null,
      note: '',
    },
  });
  const savePayment = useServiceMutation(createPayment);
  return (
    <FormScreen
      title="New payment"
      form={form}
      saveLabel="Save payment"
      onSave={(input) => savePayment(project.id, input)}
    >
      <PaymentFields balanceCents={balanceCents} />
    </FormScreen>
  );
}

export function EditPaymentScreen(): ReactNode {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  const paymentQuery = useServiceQuery(['payment', paymentId], (services) =>
    findPayment(services, paymentId),
  );
  return (
    <RecordLoader query={paymentQuery} noun="payment">
      {(payment) => <EditPaymentForm payment={payment} />}
    </RecordLoader>
  );
}

function EditPaymentForm({ payment }: { payment: Payment }): ReactNode {
  const form = useForm({ resolver: zodResolver(paymentInputSchema), defaultValues: payment });
  const savePayment = useServiceMutation(updatePayment);
  return (
    <FormScreen
      title="Edit payment"
      form={form}
      saveLabel="Save payment"
      onSave={(input) => savePayment(payment, input)}
      deletion={{ noun: 'payment', deleteRecord: (services) => deletePayment(services, payment) }}
    >
      <PaymentFields />
    </FormScreen>
  );
}
