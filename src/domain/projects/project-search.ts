import Fuse from 'fuse.js';
import { getSteelName } from '../steels/steel-choice';
import { findSteel, normalizeGrade } from '../steels/steel-library';
import { normalizeSearchText, splitSearchTerms } from '../text';
import type { ProjectSummary } from './project';

const MAX_FUZZY_MATCH_COUNT = 20;
/** Bounds the work of a fuzzy search when a long text is pasted. */
const MAX_FUZZY_PATTERN_LENGTH = 64;
const SERIAL_NUMBER_QUERY = /^(?:#|n[or]\.?)\s*(\d+)$/;

export type ProjectQuery = { serialNumber: number } | { terms: string[] };

export function buildProjectSearchText(
  project: Pick<ProjectSummary, 'name' | 'clientName' | 'steel' | 'serialNumber'>,
): string {
  const steelName = getSteelName(project.steel);
  // Smiths type O1 as 01 and AEB-L as AEBL.
  const compactGrade = findSteel(project.steel.id) ? normalizeGrade(steelName) : '';
  return normalizeSearchText(
    [project.name, project.clientName, steelName, compactGrade, project.serialNumber].join(' '),
  );
}

/** `#14` and `No. 14` ask for one serial number; any other query is a list of substrings. */
export function parseProjectQuery(query: string): ProjectQuery {
  const serialDigits = SERIAL_NUMBER_QUERY.exec(normalizeSearchText(query).trim())?.[1];
  return serialDigits ? { serialNumber: Number(serialDigits) } : { terms: splitSearchTerms(query) };
}

/** Numbers are never matched fuzzily: 1080 is not 1084, and No. 14 is not No. 15. */
export function isFuzzySearchable(query: string): boolean {
  return query.trim() !== '' && !/\d/.test(query);
}

/** Returns each pair of adjacent characters. A misspelling keeps most of the intended pairs. */
export function listQueryBigrams(query: string): string[] {
  // The spaces give the first and last letters a pair of their own, which short words need.
  const characters = [...` ${getFuzzyPattern(query)} `];
  return characters.slice(1).map((character, index) => `${characters[index]}${character}`);
}

export function findSimilarProjectIds(
  candidates: { id: string; searchText: string }[],
  query: string,
): string[] {
  const index = new Fuse(candidates, {
    keys: ['searchText'],
    threshold: 0.4,
    ignoreLocation: true,
  });
  return index
    .search(getFuzzyPattern(query), { limit: MAX_FUZZY_MATCH_COUNT })
    .map(({ item }) => item.id);
}

function getFuzzyPattern(query: string): string {
  return normalizeSearchText(query).trim().slice(0, MAX_FUZZY_PATTERN_LENGTH);
}
