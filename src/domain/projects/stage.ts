import { z } from 'zod';
import type { LocalDate } from '../local-date';

/** The stable key by which a stage affects the status, whatever its title. */
export const STAGE_PHASES = ['making', 'finishing', 'final'] as const;
export type StagePhase = (typeof STAGE_PHASES)[number];

export type Stage = {
  id: string;
  title: string;
  phase: StagePhase;
  completedDate: LocalDate | null;
};

export const stageTitleSchema = z.string().trim().min(1, 'Give the stage a name.');
