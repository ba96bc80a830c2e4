import {
  type Steel,
  STEEL_FAMILIES,
  STEEL_FAMILY_LABELS,
  type SteelFamily,
} from '../../../domain/steels/steel';
import {
  listFamilySteels,
  normalizeGrade,
  searchSteels,
  suggestSteels,
} from '../../../domain/steels/steel-library';
import type { OwnSteel } from '../../../domain/steels/steel-results';

export type SteelListItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'library'; steel: Steel }
  | { type: 'own'; ownSteel: OwnSteel }
);

export function listAllItems(ownSteels: OwnSteel[]): SteelListItem[] {
  return [...STEEL_FAMILIES.flatMap(listFamilyItems), ...listOwnItems(ownSteels)];
}

export function listFamilyItems(family: SteelFamily): SteelListItem[] {
  return listLibraryItems(`${STEEL_FAMILY_LABELS[family]} steels`, listFamilySteels(family));
}

export function listOwnItems(ownSteels: OwnSteel[]): SteelListItem[] {
  return prependHeading(
    'My steels',
    ownSteels.map((ownSteel) => ({ key: `own:${ownSteel.name}`, type: 'own', ownSteel })),
  );
}

/** Lists the matches of `query`, or fuzzy suggestions under their own heading when it has none. */
export function listSearchItems(query: string, ownSteels: OwnSteel[]): SteelListItem[] {
  const key = normalizeGrade(query);
  const matches = [
    ...listLibraryItems('Library', searchSteels(query)),
    ...listOwnItems(ownSteels.filter(({ name }) => normalizeGrade(name).includes(key))),
  ];
  if (matches.length > 0) return matches;
  return listLibraryItems('Not in the library. Did you mean:', suggestSteels(query));
}

function listLibraryItems(title: string, steels: Steel[]): SteelListItem[] {
  return prependHeading(
    title,
    steels.map((steel) => ({ key: `library:${steel.id}`, type: 'library', steel })),
  );
}

function prependHeading(title: string, items: SteelListItem[]): SteelListItem[] {
  return items.length === 0 ? [] : [{ key: `heading:${title}`, type: 'heading', title }, ...items];
}
