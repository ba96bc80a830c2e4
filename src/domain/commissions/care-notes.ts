import type { ProjectType } from '../projects/project';
import type { Steel } from '../steels/steel';

type CareCategory = 'stainless' | 'hardenable' | 'low_carbon' | 'unknown';

const STEEL_NOTES: Record<CareCategory, string[]> = {
  stainless: [
    'Stainless steel resists rust but is not proof against it. Rinse off salt and acids, then dry it.',
    'Keep it away from bleach, which pits the surface.',
  ],
  hardenable: [
    'This steel is not stainless. Dry it after use, and oil it lightly before you put it away.',
    'A grey or blue patina is normal. Rub off orange rust with fine steel wool and oil.',
  ],
  low_carbon: [
    'Ironwork rusts where its finish wears through. Renew wax or oil once a year, and touch up chipped paint.',
    'Rub off any rust with fine steel wool, then seal the spot.',
  ],
  unknown: [
    'Treat this steel as one that can rust. Keep it dry, and protect it with a little oil or wax.',
    'Rub off any rust with fine steel wool and oil.',
  ],
};

const TYPE_NOTES: Record<ProjectType, string[]> = {
  knife: [
    'Wash it by hand, never in a dishwasher. On a kitchen knife, use only food-safe oil.',
    'Do not pry with it. Sharpen it on a stone, and store it out of a leather sheath.',
  ],
  axe: [
    'Check that the head is tight before each use, and oil the handle once a year.',
    'Keep the edge out of the ground, and never strike the head with steel.',
  ],
  tool: ['Wear eye protection, and dress any chipped or mushroomed end before you use it again.'],
  ornamental: [
    'Outdoors, check the joints and fixings each spring, and let no water stand in them.',
  ],
  other: [],
};

export function getCareNotes(steel: Steel | null, projectType: ProjectType): string[] {
  return [...STEEL_NOTES[getCareCategory(steel)], ...TYPE_NOTES[projectType]];
}

function getCareCategory(steel: Steel | null): CareCategory {
  if (steel === null) return 'unknown';
  if (steel.family === 'stainless') return 'stainless';
  return steel.hardening ? 'hardenable' : 'low_carbon';
}
