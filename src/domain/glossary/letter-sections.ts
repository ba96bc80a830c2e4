import type { GlossaryTerm } from './glossary';

/** A string is the letter that heads a section. */
export type GlossaryRow = GlossaryTerm | string;

export function insertLetterHeadings(sortedTerms: GlossaryTerm[]): GlossaryRow[] {
  return sortedTerms.flatMap((term, index) => {
    const letter = term.name.charAt(0);
    return sortedTerms[index - 1]?.name.startsWith(letter) ? [term] : [letter, term];
  });
}
