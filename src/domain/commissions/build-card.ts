import { formatDimensions, hasAnyDimension } from '../dimensions';
import { formatStep } from '../heat-treatment/format-step';
import {
  formatReading,
  getFinalReading,
  type HardnessReading,
} from '../heat-treatment/hardness-reading';
import type { HeatTreatment } from '../heat-treatment/heat-treatment';
import { type HeatTreatmentStep, STEP_TYPE_LABELS } from '../heat-treatment/step';
import { formatFullDate, type LocalDate } from '../local-date';
import { getSteelName } from '../steels/steel-choice';
import { findSteel } from '../steels/steel-library';
import type { UnitOptions } from '../units/units';
import { getCareNotes } from './care-notes';
import type { Commission } from './commission';
import type { Fact } from './fact';

export type BuildRecord = Pick<Commission, 'project' | 'sessions' | 'workshop'> & {
  /** The newest first. */
  heatTreatments: HeatTreatment[];
  finishedDate: LocalDate | null;
};

/** The text of a build card, which its screen and its PDF share. */
export type BuildCard = { facts: Fact[]; steps: Fact[]; careNotes: string[] };

export function createBuildCard(record: BuildRecord, options: UnitOptions): BuildCard {
  const { project, heatTreatments, finishedDate } = record;
  const [newestHeatTreatment] = heatTreatments;
  const steel =
    getSteelName(project.steel) === '' && newestHeatTreatment
      ? newestHeatTreatment.steel
      : project.steel;
  const facts = [
    { label: 'Steel', value: getSteelName(steel) },
    ...getHardnessFacts(newestHeatTreatment?.readings ?? [], options),
    ...getSizeFacts(record, options),
    { label: 'Technique', value: project.technique },
    { label: 'Finished', value: finishedDate === null ? '' : formatFullDate(finishedDate) },
  ];
  return {
    facts: facts.filter(({ value }) => value !== ''),
    steps: getFinalSteps(heatTreatments).map((step) => ({
      label: STEP_TYPE_LABELS[step.type],
      value: formatStep(step, options),
    })),
    careNotes: getCareNotes(findSteel(steel.id), project.type),
  };
}

/** A file test gives no figure, and an as-quenched figure must not pass for the final one. */
function getHardnessFacts(readings: HardnessReading[], options: UnitOptions): Fact[] {
  const reading = getFinalReading(readings);
  if (reading?.method !== 'rockwell') return [];
  const label = reading.condition === 'tempered' ? 'Measured hardness' : 'Before tempering';
  return [{ label, value: formatReading(reading, options) }];
}

function getSizeFacts({ project, sessions }: BuildRecord, options: UnitOptions): Fact[] {
  if (hasAnyDimension(project.target)) {
    return [{ label: 'Size', value: formatDimensions(project.target, options) }];
  }
  const session = sessions.findLast(({ dimensions }) => hasAnyDimension(dimensions));
  if (!session) return [];
  return [{ label: 'Size as forged', value: formatDimensions(session.dimensions, options) }];
}

/** Hardening again undoes what came before, so the steps start at the last record with a quench. */
function getFinalSteps(heatTreatments: HeatTreatment[]): HeatTreatmentStep[] {
  const chronologicalRecords = [...heatTreatments].reverse();
  const lastQuenchIndex = chronologicalRecords.findLastIndex(({ steps }) =>
    steps.some(({ type }) => type === 'quench'),
  );
  return chronologicalRecords.slice(Math.max(0, lastQuenchIndex)).flatMap(({ steps }) => steps);
}
