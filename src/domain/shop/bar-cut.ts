import Big from 'big.js';
import { z } from 'zod';
import { getSteelLineLabel } from '../commissions/line-suggestions';
import { LENGTH_RULE } from '../dimensions';
import { EMPTY_PROJECT_INPUT, projectFieldsSchema, type ProjectInput } from '../projects/project';
import { findSteel } from '../steels/steel-library';
import { createRequiredNumberSchema } from '../units/number-rule';
import { getItemName, type ItemInput } from './inventory-item';

/** A cut this close to the bar's length takes the whole bar. It absorbs the rounding of a displayed length. */
const WHOLE_BAR_TOLERANCE_MM = 0.5;

export const CUT_TOO_LONG_MESSAGE = 'That is longer than the bar.';

const barCutFieldsSchema = projectFieldsSchema.pick({ name: true, type: true }).extend({
  lengthMm: createRequiredNumberSchema(LENGTH_RULE),
  shouldAddEstimateLine: z.boolean(),
});
export type BarCutDraft = z.input<typeof barCutFieldsSchema>;
export type BarCutInput = z.output<typeof barCutFieldsSchema>;

/** A steel that cannot harden starts as ornamental work, whose stages have no heat treatment. */
export function createBarCutDraft({ steel }: ItemInput): BarCutDraft {
  const isLowCarbon = findSteel(steel.id)?.hardening === null;
  return {
    name: '',
    type: isLowCarbon ? 'ornamental' : EMPTY_PROJECT_INPUT.type,
    lengthMm: null,
    shouldAddEstimateLine: false,
  };
}

/** `priceCents` is the part's share of the bar's price, by length. */
type BarPart = { lengthMm: number; priceCents: number | null };
/** `remainder` is null when the piece is the whole bar. */
export type BarCut = { piece: BarPart; remainder: BarPart | null };

export function createBarCutSchema(bar: ItemInput): typeof barCutFieldsSchema {
  return barCutFieldsSchema.extend({
    lengthMm: barCutFieldsSchema.shape.lengthMm.refine(
      (lengthMm) => planBarCut(bar, lengthMm) !== null,
      CUT_TOO_LONG_MESSAGE,
    ),
  });
}

/** Returns null for an item that has no length or no bar left. */
export function getCuttableLengthMm({ quantity, stock }: ItemInput): number | null {
  return quantity > 0 ? stock.lengthMm : null;
}

/** Returns null when one bar cannot supply `cutLengthMm`. */
export function planBarCut(bar: ItemInput, cutLengthMm: number): BarCut | null {
  const barLengthMm = getCuttableLengthMm(bar);
  if (barLengthMm === null || cutLengthMm > barLengthMm + WHOLE_BAR_TOLERANCE_MM) return null;

  const { unitPriceCents } = bar;
  const remainderLengthMm = Big(barLengthMm).minus(cutLengthMm).toNumber();
  if (remainderLengthMm <= WHOLE_BAR_TOLERANCE_MM) {
    return { piece: { lengthMm: barLengthMm, priceCents: unitPriceCents }, remainder: null };
  }
  const [piecePriceCents, remainderPriceCents] = splitPrice(
    unitPriceCents,
    cutLengthMm,
    barLengthMm,
  );
  return {
    piece: { lengthMm: cutLengthMm, priceCents: piecePriceCents },
    remainder: { lengthMm: remainderLengthMm, priceCents: remainderPriceCents },
  };
}

function splitPrice(
  barPriceCents: number | null,
  cutLengthMm: number,
  barLengthMm: number,
): [piecePriceCents: number | null, remainderPriceCents: number | null] {
  if (barPriceCents === null) return [null, null];
  const piecePriceCents = Big(barPriceCents).times(cutLengthMm).div(barLengthMm).round().toNumber();
  return [piecePriceCents, barPriceCents - piecePriceCents];
}

/** The bars of one item share a length, so the rest of one bar among several becomes a new item. */
export function applyBarCut(
  bar: ItemInput,
  { remainder }: BarCut,
): { updatedBar: ItemInput; offcut: ItemInput | null } {
  const uncutBars = { ...bar, quantity: bar.quantity - 1 };
  if (remainder === null) return { updatedBar: uncutBars, offcut: null };

  const shortenedBar = {
    ...bar,
    quantity: 1,
    stock: { ...bar.stock, lengthMm: remainder.lengthMm },
    unitPriceCents: remainder.priceCents,
  };
  if (uncutBars.quantity === 0) return { updatedBar: shortenedBar, offcut: null };
  return {
    updatedBar: uncutBars,
    offcut: { ...shortenedBar, name: `${getItemName(bar)}, offcut` },
  };
}

export function buildCutProjectInput(
  bar: ItemInput,
  { piece }: BarCut,
  input: BarCutInput,
): ProjectInput {
  const millHeatText = bar.millHeatNumber === '' ? '' : `, mill heat ${bar.millHeatNumber}`;
  return {
    ...EMPTY_PROJECT_INPUT,
    name: input.name,
    type: input.type,
    steel: bar.steel,
    stockShape: bar.stockShape,
    stock: { ...bar.stock, lengthMm: piece.lengthMm },
    notes: `Cut from ${getItemName(bar)}${millHeatText}.`,
    estimateLines:
      input.shouldAddEstimateLine && piece.priceCents !== null
        ? [
            {
              kind: 'material',
              label: getSteelLineLabel(bar.steel),
              quantity: 1,
              unit: '',
              unitCostCents: piece.priceCents,
            },
          ]
        : [],
  };
}
