import Fuse from 'fuse.js';
import type { ContentTopic } from '../content-topic';
import { normalizeSearchText, splitSearchTerms } from '../text';
import { GLOSSARY_TERMS, type GlossaryTerm } from './glossary';

const MAX_SUGGESTION_COUNT = 8;

export type GlossaryFilter = { query: string; topic: ContentTopic | null };

type SearchEntry = { term: GlossaryTerm; nameKey: string; aliasKeys: string[] };

/** In alphabetical order. The keys are ASCII, so they need no locale-aware comparison. */
const SEARCH_ENTRIES: SearchEntry[] = GLOSSARY_TERMS.map((term) => ({
  term,
  nameKey: createSearchKey(term.name),
  aliasKeys: term.aliases.map(createSearchKey),
})).sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));

/** Makes `Cold shut`, `cold-shut` and `coldshut` equal. */
function createSearchKey(text: string): string {
  return normalizeSearchText(text).replace(/[\s'.,?-]/g, '');
}

function listTopicEntries(topic: ContentTopic | null): SearchEntry[] {
  return SEARCH_ENTRIES.filter(({ term }) => topic === null || term.topic === topic);
}

/** Returns substring matches, best first. An empty query returns every term, alphabetically. */
export function searchGlossary({ query, topic }: GlossaryFilter): GlossaryTerm[] {
  const entries = listTopicEntries(topic);
  const key = createSearchKey(query);
  if (key === '') return entries.map(({ term }) => term);

  const words = splitSearchTerms(query);
  const matches = [
    ...entries.filter(({ nameKey, aliasKeys }) => nameKey === key || aliasKeys.includes(key)),
    ...entries.filter(({ nameKey }) => nameKey.startsWith(key)),
    ...entries.filter(({ nameKey }) => nameKey.includes(key)),
    ...entries.filter(({ aliasKeys }) => aliasKeys.some((aliasKey) => aliasKey.includes(key))),
    ...entries.filter(({ term }) => hasEveryWord(term, words)),
  ];
  return [...new Set(matches)].map(({ term }) => term);
}

function hasEveryWord({ name, definition }: GlossaryTerm, words: string[]): boolean {
  const text = `${name} ${definition}`.toLowerCase();
  return words.every((word) => text.includes(word));
}

/** Returns fuzzy matches of names and aliases. It is too slow to run on every keystroke. */
export function suggestGlossaryTerms({ query, topic }: GlossaryFilter): GlossaryTerm[] {
  const index = new Fuse(listTopicEntries(topic), {
    keys: [{ name: 'nameKey', weight: 2 }, 'aliasKeys'],
    threshold: 0.35,
  });
  return index
    .search(createSearchKey(query), { limit: MAX_SUGGESTION_COUNT })
    .map(({ item }) => item.term);
}
