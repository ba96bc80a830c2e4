import handleMaterials from '../content/handle-materials.json';

export const HANDLE_FAMILIES = [
  'wood',
  'stabilized',
  'composite',
  'antler_and_horn',
  'stacked',
] as const;
export type HandleFamily = (typeof HANDLE_FAMILIES)[number];

export const HANDLE_FAMILY_LABELS: Record<HandleFamily, string> = {
  wood: 'Wood',
  stabilized: 'Stabilized',
  composite: 'Composite',
  antler_and_horn: 'Antler, horn, bone',
  stacked: 'Leather and bark',
};

export const HANDLE_PROPERTIES = [
  'stability',
  'toughness',
  'wetGrip',
  'workability',
  'cost',
] as const;
export type HandleProperty = (typeof HANDLE_PROPERTIES)[number];

export const HANDLE_PROPERTY_LABELS: Record<HandleProperty, string> = {
  stability: 'Stability',
  toughness: 'Toughness',
  wetGrip: 'Wet grip',
  workability: 'Workability',
  cost: 'Cost',
};
export const MAX_HANDLE_RATING = 5;

export const DUST_HAZARD_LABELS = {
  irritant: 'Irritant dust',
  harmful: 'Harmful dust',
  severe: 'Very harmful dust',
};
export type DustHazard = keyof typeof DUST_HAZARD_LABELS;

export const SWATCH_PATTERNS = [
  'grain',
  'curl',
  'streak',
  'burl',
  'weave',
  'contour',
  'twill',
  'groove',
  'stack',
] as const;
export type SwatchPattern = (typeof SWATCH_PATTERNS)[number];
export type Swatch = { pattern: SwatchPattern; baseColor: string; figureColor: string };

export type HandleMaterial = {
  name: string;
  family: HandleFamily;
  /** From 1 to MAX_HANDLE_RATING. Model-labelled, not measured. A higher cost is more expensive. */
  ratings: Record<HandleProperty, number>;
  bestUses: string;
  dustHazard: DustHazard;
  dustNote: string;
  swatch: Swatch;
};

export type HandleListOptions = { family: HandleFamily | null; sortKey: HandleProperty | 'name' };

/** A content test validates the file, so start-up does not. */
export const HANDLE_MATERIALS = handleMaterials as HandleMaterial[];

/** Lists the best first: the highest rating, or the lowest cost. Ties are in name order. */
export function listHandleMaterials({ family, sortKey }: HandleListOptions): HandleMaterial[] {
  const materials = HANDLE_MATERIALS.filter(
    (material) => family === null || material.family === family,
  ).sort((first, second) => first.name.localeCompare(second.name));
  if (sortKey === 'name') return materials;
  const direction = sortKey === 'cost' ? 1 : -1;
  return materials.sort(
    (first, second) => direction * (first.ratings[sortKey] - second.ratings[sortKey]),
  );
}
