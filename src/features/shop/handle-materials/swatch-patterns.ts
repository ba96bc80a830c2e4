import type { PathProps } from 'react-native-svg';
import type { SwatchPattern } from '../../../domain/shop/handle-materials';

const IRREGULAR_OFFSETS = [-6, 3, 14, 21, 35, 44, 50, 63, 72, 85, 93, 104];
const BURL_EYES = [
  [20, 22],
  [62, 14],
  [84, 44],
  [46, 52],
  [14, 70],
  [70, 82],
  [36, 90],
] as const;

/** Joins one subpath for each multiple of `spacing`, from one edge of the view box to beyond the other. */
function repeatPath(spacing: number, buildSubpath: (offset: number) => string): string {
  return Array.from({ length: Math.ceil(100 / spacing) + 1 }, (_, index) =>
    buildSubpath(index * spacing),
  ).join('');
}

function buildEyesPath(radius: number): string {
  const radii = `${radius} ${radius * 0.75}`;
  return BURL_EYES.map(
    ([x, y]) =>
      `M${x - radius} ${y}a${radii} ${x} 1 0 ${2 * radius} 0a${radii} ${x} 1 0 ${-2 * radius} 0`,
  ).join('');
}

/** The strokes that draw each figure over its base colour, in a view box of 100 × 100. */
export const PATTERN_STROKES: Record<SwatchPattern, PathProps[]> = {
  grain: [
    {
      d: 'M41 104C43 66 55 62 58 104M33 104C36 26 60 22 66 104M25 104C28 -14 66 -18 74 104M18 104C19 50 24 20 34 -4M81 104C80 50 74 20 64 -4M10 104C10 50 14 20 21 -4M89 104C89 50 85 20 78 -4M3 104C2 50 5 20 9 -4M97 104C97 50 95 20 91 -4',
      strokeWidth: 2.2,
      opacity: 0.65,
    },
    {
      d: repeatPath(6, (x) => `M${x} ${-(x % 17)}V104`),
      strokeWidth: 0.8,
      strokeDasharray: '7 9 3 12',
      opacity: 0.45,
    },
  ],
  curl: [
    {
      d: IRREGULAR_OFFSETS.map((y) => `M-4 ${y}q18 ${(y % 5) - 7} 36 -1t36 2t36 -2`).join(''),
      strokeWidth: 4,
      opacity: 0.5,
    },
    { d: repeatPath(11, (x) => `M${x} 0q3 25 0 50t0 50`), strokeWidth: 0.8, opacity: 0.45 },
  ],
  streak: [
    {
      d: 'M12 -4C26 30 2 62 18 104M48 -4C66 26 34 58 56 104M88 -4C98 36 72 66 86 104',
      strokeWidth: 7,
      opacity: 0.7,
    },
    {
      d: IRREGULAR_OFFSETS.map((x) => `M${x} -4c16 32 ${-8 - (x % 9)} 64 6 108`).join(''),
      strokeWidth: 1.6,
      opacity: 0.65,
    },
  ],
  burl: [
    { d: buildEyesPath(5), strokeWidth: 18, opacity: 0.22 },
    {
      d: repeatPath(
        7,
        (y) => `M${-4 - (y % 11)} ${y}q9 ${-8 - (y % 9)} 19 -2t17 3t22 -5t16 4t23 -3t22 2`,
      ),
      strokeWidth: 1.4,
      opacity: 0.5,
    },
    { d: buildEyesPath(4.5), strokeWidth: 2, strokeDasharray: '14 4', opacity: 0.6 },
    {
      d: buildEyesPath(9),
      strokeWidth: 3.2,
      strokeDasharray: '0.5 9 1.5 17',
      strokeLinecap: 'round',
      opacity: 0.85,
    },
  ],
  weave: [
    {
      d: 'M8 -4C30 30 30 70 8 104M40 -4C58 30 58 70 40 104M72 -4C88 30 88 70 72 104',
      strokeWidth: 9,
      opacity: 0.2,
    },
    {
      d: repeatPath(6, (y) => `M${-(y % 12) / 2} ${y}H104`),
      strokeWidth: 2,
      strokeDasharray: '3.5 2.5',
      opacity: 0.55,
    },
    { d: repeatPath(6, (x) => `M${x} 0V100`), strokeWidth: 0.8, opacity: 0.3 },
  ],
  contour: [
    { d: repeatPath(17, (y) => `M-4 ${y - 8}c22 -4 26 18 52 18s32 -24 56 -20`), strokeWidth: 6.5 },
  ],
  twill: [
    {
      d: repeatPath(10, (y) => `M${-y} ${y + 5}H104`),
      strokeWidth: 9,
      strokeDasharray: '20 20',
      opacity: 0.7,
    },
    { d: repeatPath(10, (y) => `M${-y} ${y + 5}H104`), strokeWidth: 2.5, strokeDasharray: '20 20' },
  ],
  groove: [
    {
      d: IRREGULAR_OFFSETS.map((x) => `M${x} ${-4 - (x % 23)}q5 22 0 44t1 44t-1 44`).join(''),
      strokeWidth: 5.5,
      strokeDasharray: '30 8 12 7 2 8',
      strokeLinecap: 'round',
      opacity: 0.85,
    },
    {
      d: repeatPath(9, (x) => `M${x} ${-(x % 13)}q-4 28 0 56t0 60`),
      strokeWidth: 1.5,
      strokeDasharray: '16 6',
      opacity: 0.45,
    },
  ],
  stack: [
    { d: 'M9 0q6 50 0 100M40 0q6 50 0 100M79 0q6 50 0 100', strokeWidth: 10, opacity: 0.35 },
    { d: IRREGULAR_OFFSETS.map((x) => `M${x} 0q6 50 0 100`).join(''), strokeWidth: 1.8 },
    { d: 'M0 28H100', stroke: '#FFFFFF', strokeWidth: 16, opacity: 0.12 },
  ],
};
