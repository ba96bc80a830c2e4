import { z } from 'zod';
import { localDateSchema } from '../local-date';
import { createRequiredNumberSchema, type NumberRule } from '../units/number-rule';
import { MONEY } from '../units/quantities';

export const PAYMENT_KINDS = ['deposit', 'payment', 'refund'] as const;
export type PaymentKind = (typeof PAYMENT_KINDS)[number];

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  deposit: 'Deposit',
  payment: 'Payment',
  refund: 'Refund',
};

export const PAYMENT_AMOUNT_RULE: NumberRule = {
  quantity: MONEY,
  min: 0,
  isMinExclusive: true,
  max: 1e10,
  isInteger: true,
};

export const paymentInputSchema = z.object({
  kind: z.enum(PAYMENT_KINDS),
  date: localDateSchema,
  amountCents: createRequiredNumberSchema(PAYMENT_AMOUNT_RULE),
  note: z.string().trim(),
});
export type PaymentDraft = z.input<typeof paymentInputSchema>;
export type PaymentInput = z.output<typeof paymentInputSchema>;
export type Payment = PaymentInput & { id: string; projectId: string };

/** Negative for a refund. */
export function getSignedAmountCents({ kind, amountCents }: PaymentInput): number {
  return kind === 'refund' ? -amountCents : amountCents;
}
