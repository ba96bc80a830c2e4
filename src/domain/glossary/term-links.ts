import { findGlossaryTerm, type GlossaryTerm } from './glossary';

/** `term` is null for plain text. */
export type TextSegment = { text: string; term: GlossaryTerm | null };

const TERM_LINK = /\[\[(.+?)\]\]/;

/**
 * Splits bundled text at its `[[term-id]]` and `[[term-id|shown words]]` links. The first form shows
 * the term's name in lower case, so a link that needs a capital takes the second.
 */
export function splitTermLinks(text: string): TextSegment[] {
  // `split` puts each captured link at an odd index.
  return text
    .split(TERM_LINK)
    .map((part, index) => (index % 2 === 1 ? parseTermLink(part) : { text: part, term: null }))
    .filter((segment) => segment.text !== '');
}

function parseTermLink(link: string): TextSegment {
  const [termId = '', shownText] = link.split('|');
  const term = findGlossaryTerm(termId);
  return { text: shownText ?? term?.name.toLowerCase() ?? termId, term };
}
