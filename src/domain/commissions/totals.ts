import { calculateEstimateCents, type PricedLine } from '../estimate';
import { formatFullDate } from '../local-date';
import type { FormatOptions } from '../units/format-quantity';
import { getSignedAmountCents, type PaymentInput, type PaymentKind } from './payment';
import { calculateTaxCents, formatTax, type Tax } from './tax';

export type Balance = {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
  paidCents: number;
  /** Negative when the client has paid too much. */
  balanceCents: number;
};

/** A `term` adds to the running sum of the rows above it; a `subtotal` or `total` states that sum. */
export type AmountRow = { type: 'term' | 'subtotal' | 'total'; label: string; amountCents: number };

const PAYMENT_ROW_LABELS: Record<PaymentKind, string> = {
  deposit: 'Deposit paid',
  payment: 'Paid',
  refund: 'Refunded',
};

export function calculateBalance(
  lines: PricedLine[],
  tax: Tax | null,
  payments: PaymentInput[],
): Balance {
  const subtotalCents = calculateEstimateCents(lines);
  const taxCents = calculateTaxCents(subtotalCents, tax?.ratePercent ?? 0);
  const totalCents = subtotalCents + taxCents;
  const paidCents = payments.reduce((sum, payment) => sum + getSignedAmountCents(payment), 0);
  return { subtotalCents, taxCents, totalCents, paidCents, balanceCents: totalCents - paidCents };
}

/** Returns the rows that lead from the lines' rounded amounts to the total and, with `payments`, to the balance. */
export function getAmountRows(
  lines: PricedLine[],
  tax: Tax | null,
  payments: PaymentInput[],
  options: FormatOptions,
): AmountRow[] {
  const { subtotalCents, taxCents, totalCents, balanceCents } = calculateBalance(
    lines,
    tax,
    payments,
  );
  const roundingCents =
    subtotalCents - lines.reduce((sum, line) => sum + calculateEstimateCents([line]), 0);

  const rows: AmountRow[] = [];
  if (roundingCents !== 0) {
    rows.push({ type: 'term', label: 'Rounding', amountCents: roundingCents });
  }
  if (tax) {
    rows.push(
      { type: 'subtotal', label: 'Subtotal', amountCents: subtotalCents },
      { type: 'term', label: formatTax(tax, options), amountCents: taxCents },
    );
  }
  rows.push({ type: 'total', label: 'Total', amountCents: totalCents });
  if (payments.length > 0) {
    const label = balanceCents < 0 ? 'Balance (overpaid)' : 'Balance due';
    rows.push(...payments.map(getPaymentRow), { type: 'total', label, amountCents: balanceCents });
  }
  return rows;
}

function getPaymentRow(payment: PaymentInput): AmountRow {
  return {
    type: 'term',
    label: `${PAYMENT_ROW_LABELS[payment.kind]} ${formatFullDate(payment.date)}`,
    amountCents: -getSignedAmountCents(payment),
  };
}
