import type { ContentLink } from '../content-link';
import type { LessonId } from './curriculum';

export type TheorySection = { heading: string; paragraphs: string[]; exercise: string };
type ProcedureStep = { title: string; text: string; drawingDescription: string };
export type Mistake = { title: string; appearance: string; cause: string; cure: string };
export type Question = {
  prompt: string;
  answer: string;
  distractors: string[];
  explanation: string;
};

/** Running text may hold unit markup, and theory paragraphs may also hold glossary links. */
export type LessonContent = {
  summary: string;
  theory: TheorySection[];
  procedure: { title: string; steps: ProcedureStep[] };
  mistakes: Mistake[];
  questions: Question[];
  links: ContentLink[];
  steelIds: string[];
};

/** Each `require` runs on first use, so start-up evaluates no lesson. */
const CONTENT_LOADERS: Record<LessonId, () => LessonContent> = {
  1: () => require('../content/lessons/01-know-your-steel.json'),
  2: () => require('../content/lessons/02-reading-the-heat.json'),
  3: () => require('../content/lessons/03-drawing-out-and-tapers.json'),
  4: () => require('../content/lessons/04-your-first-hardening.json'),
  5: () => require('../content/lessons/05-blade-geometry.json'),
  6: () => require('../content/lessons/06-normalizing-tempering-and-testing.json'),
  7: () => require('../content/lessons/07-handles.json'),
  8: () => require('../content/lessons/08-scrolls-twists-and-joinery.json'),
  9: () => require('../content/lessons/09-alloy-tool-and-stainless-steels.json'),
  10: () => require('../content/lessons/10-forge-welding-and-damascus.json'),
  11: () => require('../content/lessons/11-axes.json'),
  12: () => require('../content/lessons/12-shop-economics.json'),
};

export function loadLessonContent(lessonId: LessonId): LessonContent {
  return CONTENT_LOADERS[lessonId]();
}
