/** Returns a repeatable pseudo-random fraction in [0, 1), so that a drawing never flickers. */
export function getScatter(index: number, seed: number): number {
  const value = Math.sin(index * 127.1 + seed * 311.7) * 43758.5453;
  return value - Math.floor(value);
}
