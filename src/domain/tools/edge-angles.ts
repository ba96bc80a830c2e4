export type EdgeAngle = {
  purpose: string;
  description: string;
  /** Per side. */
  angleDegrees: number;
  bevelCount: 1 | 2;
};

export const CHEF_KNIFE_EDGE: EdgeAngle = {
  purpose: 'Chef’s knife',
  description: 'Hard steel on a board',
  angleDegrees: 17,
  bevelCount: 2,
};

export const EDGE_ANGLES: EdgeAngle[] = [
  {
    purpose: 'Fillet knife',
    description: 'Slicing, never chopping',
    angleDegrees: 15,
    bevelCount: 2,
  },
  CHEF_KNIFE_EDGE,
  {
    purpose: 'Kitchen knife',
    description: 'Everyday use, softer steel',
    angleDegrees: 20,
    bevelCount: 2,
  },
  {
    purpose: 'Pocket or hunting knife',
    description: 'Rope, hide and card',
    angleDegrees: 22,
    bevelCount: 2,
  },
  {
    purpose: 'Chopper or cleaver',
    description: 'More if it meets bone',
    angleDegrees: 25,
    bevelCount: 2,
  },
  {
    purpose: 'Survival knife',
    description: 'Batoning and rough work',
    angleDegrees: 30,
    bevelCount: 2,
  },
  {
    purpose: 'Axe or hatchet',
    description: 'Convex; more for splitting',
    angleDegrees: 18,
    bevelCount: 2,
  },
  { purpose: 'Paring chisel', description: 'Hand pressure only', angleDegrees: 20, bevelCount: 1 },
  { purpose: 'Bench chisel', description: 'Light mallet work', angleDegrees: 25, bevelCount: 1 },
  {
    purpose: 'Mortise chisel',
    description: 'Up to 35° in hardwood',
    angleDegrees: 30,
    bevelCount: 1,
  },
];

export function getIncludedAngle({ angleDegrees, bevelCount }: EdgeAngle): number {
  return angleDegrees * bevelCount;
}
