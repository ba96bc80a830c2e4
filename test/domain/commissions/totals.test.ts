import { calculateEarnings } from '../../../src/domain/commissions/earnings';
import { calculateBalance, getAmountRows } from '../../../src/domain/commissions/totals';
import { createLine, createPaymentInput, DOLLARS, VAT } from '../../support/commission-fixtures';

describe('calculateBalance', () => {
  test('adds 8.65 of tax to 45.50 at 19 %', () => {
    expect(calculateBalance([createLine(1, 4550)], VAT, [])).toMatchObject({
      taxCents: 865,
      totalCents: 5415,
    });
  });

  test('subtracts payments and adds refunds back', () => {
    const payments = [createPaymentInput(4000), createPaymentInput(1500, { kind: 'refund' })];
    expect(calculateBalance([createLine(1, 10_000)], null, payments)).toMatchObject({
      paidCents: 2500,
      balanceCents: 7500,
    });
  });
});

describe('getAmountRows', () => {
  test('returns only the total without tax, rounding or payments', () => {
    expect(getAmountRows([createLine(2, 500)], null, [], DOLLARS)).toMatchObject([
      { label: 'Total', amountCents: 1000 },
    ]);
  });

  test('adds a rounding row when 49.98 and 23.18 total 73.15', () => {
    const lines = [createLine(2.5, 1999), createLine(1.5, 1545)];
    expect(getAmountRows(lines, null, [], DOLLARS)).toMatchObject([
      { label: 'Rounding', amountCents: -1 },
      { label: 'Total', amountCents: 7315 },
    ]);
  });

  test('labels a negative balance as overpaid', () => {
    const rows = getAmountRows([createLine(1, 500)], null, [createPaymentInput(600)], DOLLARS);
    expect(rows.at(-1)).toMatchObject({ label: 'Balance (overpaid)', amountCents: -100 });
  });
});

describe('calculateEarnings', () => {
  const lines = [createLine(1, 5000), createLine(4, 6000, { kind: 'labour' })];

  test('divides the price less materials by the logged hours', () => {
    expect(calculateEarnings(lines, 300).hourlyEarningsCents).toBe(4800);
  });

  test('takes a discount out of the earnings, not out of the materials', () => {
    expect(calculateEarnings([...lines, createLine(1, -4000)], 300)).toMatchObject({
      materialCents: 5000,
      earningsCents: 20_000,
    });
  });

  test('returns no hourly figure without logged time', () => {
    expect(calculateEarnings(lines, 0).hourlyEarningsCents).toBeNull();
  });
});
