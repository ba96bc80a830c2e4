import type { Range } from '../units/units';
import type { Hardening, TemperingPoint } from './steel';
import { getExtent, HARDNESS_BAND_HRC } from './tempering';

/** How far past the usual tempering range a chart follows the curve. */
const CONTEXT_C = 40;
const MIN_SPAN_C = 80;
const MARGIN_FRACTION = 0.05;

/**
 * Drops the hot end of the curve, so that spring tempers do not squeeze the usual range.
 * The curve still reaches past every one of `overlaidPoints` where it has data.
 */
export function getChartedSegments(
  hardening: Hardening,
  overlaidPoints: TemperingPoint[],
): TemperingPoint[][] {
  const limitC = Math.max(
    hardening.temperingRangeC.max + CONTEXT_C,
    ...overlaidPoints.map(({ temperatureC }) => temperatureC),
  );
  return hardening.temperingSegments
    .map((segment) =>
      segment.filter((point, index) => (segment[index - 1] ?? point).temperatureC <= limitC),
    )
    .filter((segment) => segment.length > 0);
}

/** Returns axes that hold `points` and their hardness band. Neither axis has zero length. */
export function getChartAxes(points: TemperingPoint[]): { rangeC: Range; rangeHrc: Range } {
  const extentC = getExtent(points, 'temperatureC');
  const extentHrc = getExtent(points, 'hardnessHrc');
  const spanC = extentC.max - extentC.min;
  const marginC = Math.max(spanC * MARGIN_FRACTION, (MIN_SPAN_C - spanC) / 2);
  return {
    rangeC: { min: extentC.min - marginC, max: extentC.max + marginC },
    rangeHrc: { min: extentHrc.min - HARDNESS_BAND_HRC, max: extentHrc.max + HARDNESS_BAND_HRC },
  };
}
