import { getSteelName, type SteelChoice } from '../steels/steel-choice';
import { normalizeGrade } from '../steels/steel-library';

export function hasSteel(choice: SteelChoice): boolean {
  return getSteelName(choice) !== '';
}

/** Free text matches whatever its case, accents and spacing: `Leaf-spring` is `leaf spring`. */
export function isSameSteel(first: SteelChoice, second: SteelChoice): boolean {
  if (first.id !== null || second.id !== null) return first.id === second.id;
  return normalizeGrade(first.text) === normalizeGrade(second.text);
}

/** True when both choices name a steel, and not the same one. */
export function isOtherSteel(first: SteelChoice, second: SteelChoice): boolean {
  return hasSteel(first) && hasSteel(second) && !isSameSteel(first, second);
}
