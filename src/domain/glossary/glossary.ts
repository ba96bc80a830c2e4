import axeTerms from '../content/glossary/axes.json';
import bladeTerms from '../content/glossary/blades.json';
import businessTerms from '../content/glossary/business.json';
import finishingTerms from '../content/glossary/finishing.json';
import forgingTerms from '../content/glossary/forging.json';
import handleTerms from '../content/glossary/handles.json';
import heatTreatmentTerms from '../content/glossary/heat-treatment.json';
import metallurgyTerms from '../content/glossary/metallurgy.json';
import ornamentalTerms from '../content/glossary/ornamental.json';
import safetyTerms from '../content/glossary/safety.json';
import steelTerms from '../content/glossary/steels.json';
import toolTerms from '../content/glossary/tools.json';
import weldingTerms from '../content/glossary/welding.json';
import type { ContentTopic } from '../content-topic';

export type GlossaryTerm = {
  /** The kebab-case of `name`. */
  id: string;
  name: string;
  /** Other spellings and neighbouring words that a search finds the term by. */
  aliases: string[];
  topic: ContentTopic;
  /** Holds unit markup, but no term links. */
  definition: string;
  relatedIds: string[];
};

/** The content tests validate these files. Inline requires defer loading them until first use. */
export const GLOSSARY_TERMS = [
  ...axeTerms,
  ...bladeTerms,
  ...businessTerms,
  ...finishingTerms,
  ...forgingTerms,
  ...handleTerms,
  ...heatTreatmentTerms,
  ...metallurgyTerms,
  ...ornamentalTerms,
  ...safetyTerms,
  ...steelTerms,
  ...toolTerms,
  ...weldingTerms,
] as GlossaryTerm[];

const TERMS_BY_ID = new Map(GLOSSARY_TERMS.map((term) => [term.id, term]));

export function findGlossaryTerm(termId: string): GlossaryTerm | null {
  return TERMS_BY_ID.get(termId) ?? null;
}

export function getRelatedTerms(term: GlossaryTerm): GlossaryTerm[] {
  return term.relatedIds.flatMap((termId) => findGlossaryTerm(termId) ?? []);
}
