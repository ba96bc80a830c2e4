import { formatContentText } from '../units/content-text';
import { formatReferenceRange, formatReferenceTemperature } from '../units/format-quantity';
import type { Range, UnitOptions } from '../units/units';
import type { Hardening, Steel } from './steel';
import { getExtent, HARDNESS_BAND_HRC } from './tempering';

/** Returns whole HRC without the unit: `58–62`, or `59` when both ends round alike. */
export function formatHardnessRange({ min, max }: Range): string {
  return [...new Set([Math.round(min), Math.round(max)])].join('–');
}

export function formatHardnessBand(hardnessHrc: number): string {
  const band = { min: hardnessHrc - HARDNESS_BAND_HRC, max: hardnessHrc + HARDNESS_BAND_HRC };
  return `${formatHardnessRange(band)} HRC`;
}

/** Returns the temperatures that have data: `149–260 °C and 538 °C`. */
export function formatTemperingCoverage(hardening: Hardening, options: UnitOptions): string {
  return hardening.temperingSegments
    .map((segment) => getExtent(segment, 'temperatureC'))
    .map((rangeC) =>
      rangeC.min === rangeC.max
        ? formatReferenceTemperature(rangeC.min, options)
        : formatReferenceRange(rangeC, options),
    )
    .join(' and ');
}

/** Returns the conditions and caveats of the tempering figures, or `''` when there are none. */
export function describeTemperingBasis(steel: Steel, options: UnitOptions): string {
  const { hardening, estimatedFigures, notes } = steel;
  if (!hardening) return '';
  return [
    estimatedFigures.includes('temperingCurve') && 'An estimate: test a coupon.',
    hardening.temperingSegments.flat().length === 1 && 'Only one tested temper is known.',
    describeHardeningCondition(hardening, options),
    notes.tempering && formatContentText(notes.tempering, options),
  ]
    .filter(Boolean)
    .join(' ');
}

/** In air-hardening steels, the austenitizing temperature sets how much carbon dissolves. */
function describeHardeningCondition(hardening: Hardening, options: UnitOptions): string | null {
  const { acceptedMedia, austenitizingTemperatureC, coldTreatmentTemperatureC } = hardening;
  if (!acceptedMedia.includes('air')) return null;
  const condition = `Holds only when hardened from ${formatReferenceTemperature(austenitizingTemperatureC, options)}`;
  if (coldTreatmentTemperatureC === null) return `${condition}.`;
  return `${condition}, with a cold treatment at ${formatReferenceTemperature(coldTreatmentTemperatureC, options)}.`;
}
