import Fuse from 'fuse.js';
import alloySteels from '../content/steels/alloy.json';
import carbonSteels from '../content/steels/carbon.json';
import springSteels from '../content/steels/spring.json';
import stainlessSteels from '../content/steels/stainless.json';
import toolSteels from '../content/steels/tool.json';
import { normalizeSearchText } from '../text';
import type { Steel, SteelFamily } from './steel';

const MAX_SUGGESTION_COUNT = 3;

/** The content tests validate these files against `steelSchema`, so start-up does not. */
export const STEELS = [
  ...carbonSteels,
  ...alloySteels,
  ...springSteels,
  ...toolSteels,
  ...stainlessSteels,
] as Steel[];

const STEELS_BY_ID = new Map(STEELS.map((steel) => [steel.id, steel]));
const SEARCH_ENTRIES = STEELS.map((steel) => ({
  steel,
  grade: normalizeGrade(steel.grade),
  aliases: steel.aliases.map(normalizeGrade),
}));

export function findSteel(steelId: string | null | undefined): Steel | null {
  return STEELS_BY_ID.get(steelId ?? '') ?? null;
}

/** For an id that is a constant in the code. */
export function getSteel(steelId: string): Steel {
  const steel = findSteel(steelId);
  if (!steel) throw new Error(`Unknown library steelId=${steelId}`);
  return steel;
}

export function listFamilySteels(family: SteelFamily): Steel[] {
  return STEELS.filter((steel) => steel.family === family);
}

/** Makes `O1`, `0-1` and `AISI o1` equal. */
export function normalizeGrade(text: string): string {
  return normalizeSearchText(text)
    .replace(/[\s.,#/_–-]/g, '')
    .replace(/^(aisi|sae|astm|din)(?=.)/, '')
    .replace(/^o(?=\d|$)/, '0');
}

/** Matches grades and aliases exactly, then by prefix. Never fuzzy: 1080 is not 1084. */
export function searchSteels(query: string): Steel[] {
  const key = normalizeGrade(query);
  const matches = [
    ...SEARCH_ENTRIES.filter(({ grade, aliases }) => grade === key || aliases.includes(key)),
    ...SEARCH_ENTRIES.filter(({ grade }) => grade.startsWith(key)),
    ...SEARCH_ENTRIES.filter(({ aliases }) => aliases.some((alias) => alias.startsWith(key))),
  ];
  return [...new Set(matches)].map(({ steel }) => steel);
}

/** Returns fuzzy matches, for "Did you mean" only. */
export function suggestSteels(query: string): Steel[] {
  // The neighbours of a numeric grade share all but its last digit: 1085 suggests 1080 and 1084.
  if (/^\d{4,}$/.test(query.trim())) return searchSteels(query.trim().slice(0, -1));
  const index = new Fuse(SEARCH_ENTRIES, { keys: ['grade', 'aliases'], threshold: 0.3 });
  return index
    .search(normalizeGrade(query), { limit: MAX_SUGGESTION_COUNT })
    .map(({ item }) => item.steel);
}
