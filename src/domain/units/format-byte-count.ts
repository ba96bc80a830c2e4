import { formatNumber } from './format-quantity';
import type { UnitOptions } from './units';

/** Uses powers of 1000, as a phone's storage settings do. */
export function getByteCountParts(
  byteCount: number,
  { decimalSeparator }: UnitOptions,
): { value: string; unit: string } {
  if (byteCount >= 1e9)
    return { value: formatNumber(byteCount / 1e9, 1, decimalSeparator), unit: 'GB' };
  if (byteCount >= 1e6)
    return { value: formatNumber(byteCount / 1e6, 1, decimalSeparator), unit: 'MB' };
  return { value: String(Math.ceil(byteCount / 1e3)), unit: 'kB' };
}

export function formatByteCount(byteCount: number, options: UnitOptions): string {
  const { value, unit } = getByteCountParts(byteCount, options);
  return `${value} ${unit}`;
}
