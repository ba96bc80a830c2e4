import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card, ListCard } from '../../../components/card';
import { ChoiceField } from '../../../components/form/choice-field';
import { DateField } from '../../../components/form/date-field';
import { NumberField } from '../../../components/form/number-field';
import { TextField } from '../../../components/form/text-field';
import { ActionRow } from '../../../components/list-row';
import { useFormatter } from '../../../context/use-formatter';
import {
  PAYMENT_AMOUNT_RULE,
  PAYMENT_KIND_LABELS,
  type PaymentDraft,
} from '../../../domain/commissions/payment';

/** A positive `balanceCents` is offered as the amount. */
export function PaymentFields({ balanceCents = 0 }: { balanceCents?: number }): ReactNode {
  const { control, setValue } = useFormContext<PaymentDraft>();
  const { formatMoney } = useFormatter();
  const isRefund = useWatch({ control, name: 'kind' }) === 'refund';
  return (
    <>
      <Card>
        <ChoiceField control={control} name="kind" label="Type" options={PAYMENT_KIND_LABELS} />
        <NumberField
          control={control}
          name="amountCents"
          label="Amount"
          rule={PAYMENT_AMOUNT_RULE}
        />
        {balanceCents > 0 && !isRefund && (
          <ActionRow
            icon={CheckCheck}
            label={`Whole balance, ${formatMoney(balanceCents)}`}
            onPress={() =>
              setValue('amountCents', balanceCents, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </Card>
      <ListCard>
        <DateField control={control} name="date" label="Date" />
      </ListCard>
      <Card>
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="Cash, bank transfer…"
          hint="Not printed on the quote."
        />
      </Card>
    </>
  );
}
