import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/card';
import { ActionRow, Chevron, ListRow } from '../../../components/list-row';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { useToday } from '../../../context/today-context';
import { useFormatter } from '../../../context/use-formatter';
import {
  getSignedAmountCents,
  type Payment,
  PAYMENT_KIND_LABELS,
} from '../../../domain/commissions/payment';
import { formatShortDate } from '../../../domain/local-date';
import { joinDetails } from '../../../domain/text';

type PaymentsSectionProps = { projectId: string; payments: Payment[] };

export function PaymentsSection({ projectId, payments }: PaymentsSectionProps): ReactNode {
  return (
    <Section title="Payments">
      <ListCard>
        {payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
        <ActionRow
          icon={Plus}
          label="Add payment"
          onPress={() => router.navigate({ pathname: '/payments/new', params: { projectId } })}
        />
      </ListCard>
    </Section>
  );
}

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { formatMoney } = useFormatter();
  const today = useToday();
  return (
    <ListRow
      title={PAYMENT_KIND_LABELS[payment.kind]}
      subtitle={joinDetails([formatShortDate(payment.date, today), payment.note])}
      trailing={
        <>
          <Text>{formatMoney(getSignedAmountCents(payment))}</Text>
          <Chevron />
        </>
      }
      onPress={() => router.navigate(`/payments/${payment.id}/edit`)}
    />
  );
}
