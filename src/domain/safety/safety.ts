import safetyContent from '../content/safety.json';

export type HazardId =
  | 'carbon-monoxide'
  | 'coated-steel'
  | 'quench-oil'
  | 'burns'
  | 'eyes'
  | 'machines'
  | 'dust'
  | 'gas-forge'
  | 'chemicals'
  | 'noise-and-heat';

export type Emergency = { title: string; steps: string[] };

export type Hazard = {
  id: HazardId;
  title: string;
  summary: string;
  danger: string;
  precautions: string[];
  emergency: Emergency;
};

export const SAFETY_CHECKLIST: string[] = safetyContent.checklist;

/** The content tests validate the file. */
export const HAZARDS = safetyContent.hazards as Hazard[];

export function findHazard(hazardId: string): Hazard | null {
  return HAZARDS.find(({ id }) => id === hazardId) ?? null;
}
