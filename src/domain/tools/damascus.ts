import { calculateBarMassGrams } from '../bar-stock';
import { formatNumber } from '../units/format-quantity';
import { isValidNumber, type NumberRule } from '../units/number-rule';
import { UNITLESS } from '../units/quantities';
import { MM_PER_INCH, type UnitOptions } from '../units/units';
import { type Calculation, getSectionHeightMm, LOSS_RULE } from './input-rules';
import type { ScaledUnits } from './scaled-quantity';
import { type Bar, isValidBar } from './steel-mass';

export const STARTING_LAYER_RULE: NumberRule = {
  quantity: UNITLESS,
  min: 2,
  max: 200,
  isInteger: true,
};
export const PIECE_COUNT_RANGE = { min: 2, max: 8 };
export const MAX_DAMASCUS_STEP_COUNT = 12;

const LAYER_UNITS: ScaledUnits = {
  metric: { symbol: 'µm', size: 1 / 1000 },
  imperial: { symbol: 'thou', size: MM_PER_INCH / 1000 },
};
const MIN_SHOWN_LAYER_THICKNESS = 0.01;

export type DamascusStep = { type: 'fold' } | { type: 'stack'; pieceCount: number };

export type DamascusInput = {
  startingLayerCount: number;
  steps: DamascusStep[];
  finishedBar: Bar;
  lossPerWeldPercent: number;
};
export type Damascus = {
  layerCount: number;
  layerThicknessMm: number;
  weldCount: number;
  startingMassGrams: number;
};

export function countLayers(startingLayerCount: number, steps: DamascusStep[]): number {
  return steps.reduce(
    (layerCount, step) => layerCount * (step.type === 'fold' ? 2 : step.pieceCount),
    startingLayerCount,
  );
}

export function calculateDamascus(input: DamascusInput): Calculation<DamascusInput, Damascus> {
  const { startingLayerCount, steps, finishedBar, lossPerWeldPercent } = input;
  const isValid =
    isValidNumber(startingLayerCount, STARTING_LAYER_RULE) &&
    isValidBar(finishedBar) &&
    isValidNumber(lossPerWeldPercent, LOSS_RULE);
  if (!isValid) return { result: null };

  const layerCount = countLayers(startingLayerCount, steps);
  // The starting stack is welded once before the first step.
  const weldCount = steps.length + 1;
  const yieldFraction = (1 - lossPerWeldPercent / 100) ** weldCount;
  return {
    result: {
      layerCount,
      layerThicknessMm: getSectionHeightMm(finishedBar) / layerCount,
      weldCount,
      startingMassGrams: calculateBarMassGrams(finishedBar, finishedBar.lengthMm) / yieldFraction,
    },
  };
}

export function getLayerThicknessParts(
  thicknessMm: number,
  { unitSystem, decimalSeparator }: UnitOptions,
): { value: string; unit: string } {
  const { symbol, size } = LAYER_UNITS[unitSystem];
  const thickness = thicknessMm / size;
  if (thickness < MIN_SHOWN_LAYER_THICKNESS) {
    return {
      value: `< ${formatNumber(MIN_SHOWN_LAYER_THICKNESS, 2, decimalSeparator)}`,
      unit: symbol,
    };
  }
  return { value: formatNumber(thickness, thickness < 1 ? 2 : 1, decimalSeparator), unit: symbol };
}
