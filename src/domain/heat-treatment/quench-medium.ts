/** In order of severity, the most severe first. */
export const QUENCH_MEDIA = [
  'brine',
  'water',
  'fast_oil',
  'medium_oil',
  'canola',
  'plate',
  'air',
] as const;
export type QuenchMedium = (typeof QUENCH_MEDIA)[number];

export const QUENCH_MEDIUM_LABELS: Record<QuenchMedium, string> = {
  brine: 'Brine',
  water: 'Water',
  fast_oil: 'Fast oil',
  medium_oil: 'Medium oil',
  canola: 'Canola',
  plate: 'Plate',
  air: 'Air',
};

export const REFERENCE_THICKNESS_MM = 4;

/** Newtonian cooling time constants at the reference thickness. */
const TIME_CONSTANT_SECONDS: Record<QuenchMedium, number> = {
  brine: 1.5,
  water: 2,
  fast_oil: 4,
  medium_oil: 7,
  canola: 9,
  plate: 20,
  air: 120,
};

/** π² times the thermal diffusivity of austenite, 5.3 mm²/s. */
const CONDUCTION_MM2_PER_SECOND = 52;

/** Sums surface cooling, which grows with thickness, and conduction from the core. */
export function calculateTimeConstantSeconds(medium: QuenchMedium, thicknessMm: number): number {
  const surfaceSeconds = (TIME_CONSTANT_SECONDS[medium] * thicknessMm) / REFERENCE_THICKNESS_MM;
  const conductionSeconds =
    (thicknessMm * (thicknessMm - REFERENCE_THICKNESS_MM)) / CONDUCTION_MM2_PER_SECOND;
  return surfaceSeconds + conductionSeconds;
}

export function isMoreSevereThanAll(medium: QuenchMedium, otherMedia: QuenchMedium[]): boolean {
  return otherMedia.every((other) => TIME_CONSTANT_SECONDS[medium] < TIME_CONSTANT_SECONDS[other]);
}

/** Returns the phrase that follows "quench": `in fast oil`, `between plates`. */
export function getQuenchPhrase(medium: QuenchMedium): string {
  return medium === 'plate' ? 'between plates' : `in ${QUENCH_MEDIUM_LABELS[medium].toLowerCase()}`;
}
