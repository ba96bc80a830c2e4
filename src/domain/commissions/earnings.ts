import { calculateEstimateCents, type EstimateLine } from '../estimate';

export type Earnings = {
  /** Before tax, which is not the smith's money. */
  priceCents: number;
  materialCents: number;
  earningsCents: number;
  /** Null without logged time. */
  hourlyEarningsCents: number | null;
};

export function calculateEarnings(lines: EstimateLine[], loggedMinutes: number): Earnings {
  const priceCents = calculateEstimateCents(lines);
  // A discount lowers the price, not what the materials cost.
  const materialCents = calculateEstimateCents(
    lines.filter(({ kind, unitCostCents }) => kind === 'material' && unitCostCents > 0),
  );
  const earningsCents = priceCents - materialCents;
  const hourlyEarningsCents =
    loggedMinutes > 0 ? Math.round((earningsCents * 60) / loggedMinutes) : null;
  return { priceCents, materialCents, earningsCents, hourlyEarningsCents };
}
