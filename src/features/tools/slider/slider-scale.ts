import type { Range } from '../../../domain/units/units';

/** The stops of a slider, in the stored unit: `min`, then every `step` up to `max`. */
export type SliderScale = Range & { step: number };

export function clampToRange(value: number, { min, max }: Range): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Returns the nearest stop, without the float error that would make two equal sizes differ. */
export function snapToScale(value: number, scale: SliderScale): number {
  'worklet';
  const stepCount = Math.round((clampToRange(value, scale) - scale.min) / scale.step);
  return Number((scale.min + stepCount * scale.step).toFixed(6));
}

/** Returns the thumb's position from 0 to 1. NaN, an empty field, is 0. */
export function getScaleFraction(value: number, range: Range): number {
  'worklet';
  if (Number.isNaN(value)) return 0;
  return (clampToRange(value, range) - range.min) / (range.max - range.min);
}
