import symptoms from '../content/troubleshooting.json';
import type { ContentLink } from '../content-link';

export type SymptomId =
  | 'file-bites'
  | 'warped'
  | 'cracked'
  | 'weld-opened'
  | 'edge-chips'
  | 'edge-rolls'
  | 'burnt'
  | 'taper-split'
  | 'faint-pattern'
  | 'handle-loose';

export type Cause = { title: string; sign: string; cure: string };

export type Symptom = {
  id: SymptomId;
  title: string;
  summary: string;
  /** Whether the piece can be saved, and how. */
  outlook: { tone: 'success' | 'warning' | 'danger'; title: string; message: string };
  firstCheck: string;
  /** In the order in which a smith should rule them out. */
  causes: Cause[];
  links: ContentLink[];
};

/** The content tests validate the file. */
export const SYMPTOMS = symptoms as Symptom[];

export function findSymptom(symptomId: string): Symptom | null {
  return SYMPTOMS.find(({ id }) => id === symptomId) ?? null;
}
