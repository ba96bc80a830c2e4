import { type BarSection, calculateBarMassGrams, calculateSectionAreaMm2 } from '../bar-stock';
import { isValidNumber } from '../units/number-rule';
import {
  type Calculation,
  getSectionHeightMm,
  isValidSection,
  LOSS_RULE,
  SIZE_OR_ZERO_RULE,
} from './input-rules';
import { type Bar, isValidBar } from './steel-mass';

export const FORGED_FORM_LABELS = { bar: 'Bar', chisel: 'Chisel taper', point: 'Point' };
export type ForgedForm = keyof typeof FORGED_FORM_LABELS;

export type StartingStockInput = {
  form: ForgedForm;
  /** For a taper, the section at its thick end. */
  finishedBar: Bar;
  /** Ignored when `form` is `bar`. */
  tipThicknessMm: number;
  stockSection: BarSection;
  allowancePercent: number;
};

/** The tip's size over the thick end's. */
export type Taper = { widthRatio: number; heightRatio: number };
export const NO_TAPER: Taper = { widthRatio: 1, heightRatio: 1 };

export type StartingStock = {
  cutLengthMm: number;
  cutMassGrams: number;
  taper: Taper;
  isUpsettingNeeded: boolean;
};

export function calculateStartingStock(
  input: StartingStockInput,
): Calculation<StartingStockInput, StartingStock> {
  const { form, finishedBar, tipThicknessMm, stockSection, allowancePercent } = input;
  const isValid =
    isValidBar(finishedBar) &&
    isValidSection(stockSection) &&
    isValidNumber(allowancePercent, LOSS_RULE) &&
    (form === 'bar' || isValidNumber(tipThicknessMm, SIZE_OR_ZERO_RULE));
  if (!isValid) return { result: null };

  const taper = getTaper(input);
  if (taper.heightRatio > 1) {
    return { result: null, errors: { tipThicknessMm: 'Cannot be more than the thick end.' } };
  }
  const areaRatio = calculateSectionAreaMm2(finishedBar) / calculateSectionAreaMm2(stockSection);
  const exactLengthMm = finishedBar.lengthMm * areaRatio * calculateVolumeFraction(taper);
  const cutLengthMm = exactLengthMm * (1 + allowancePercent / 100);
  const cutMassGrams = calculateBarMassGrams(stockSection, cutLengthMm);
  return { result: { cutLengthMm, cutMassGrams, taper, isUpsettingNeeded: areaRatio > 1 } };
}

function getTaper({ form, finishedBar, tipThicknessMm }: StartingStockInput): Taper {
  if (form === 'bar') return NO_TAPER;
  const heightRatio = tipThicknessMm / getSectionHeightMm(finishedBar);
  return { widthRatio: form === 'point' ? heightRatio : 1, heightRatio };
}

/** The prismoidal formula: the volume of a straight taper over that of the untapered bar. */
function calculateVolumeFraction({ widthRatio, heightRatio }: Taper): number {
  return (2 + widthRatio + heightRatio + 2 * widthRatio * heightRatio) / 6;
}
