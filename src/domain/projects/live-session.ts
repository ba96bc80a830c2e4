import { z } from 'zod';
import { getLocalDate } from '../local-date';
import { createEmptySessionInput, type ForgingSessionInput } from './forging-session';

export const heatOffsetsSchema = z.array(z.number().nonnegative());

/** Holds instants, not a running counter, so the time keeps counting while the app is killed. */
export type LiveSession = {
  projectId: string;
  startedAt: number;
  /** The forge time at each heat, in order. */
  heatOffsetsMs: number[];
  /** The forge time up to the last pause. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAt: number | null;
};

export type LiveSessionAction = 'add_heat' | 'undo_heat' | 'pause' | 'resume';

export function createLiveSession(projectId: string, currentTime: number): LiveSession {
  return {
    projectId,
    startedAt: currentTime,
    heatOffsetsMs: [],
    accumulatedMs: 0,
    resumedAt: currentTime,
  };
}

export function getForgeTimeMs(
  { accumulatedMs, resumedAt }: LiveSession,
  currentTime: number,
): number {
  // The phone's clock may have been set back.
  return accumulatedMs + (resumedAt === null ? 0 : Math.max(0, currentTime - resumedAt));
}

export function applyLiveSessionAction(
  session: LiveSession,
  action: LiveSessionAction,
  currentTime: number,
): LiveSession {
  const forgeTimeMs = getForgeTimeMs(session, currentTime);
  const resumedAt = session.resumedAt ?? currentTime;
  switch (action) {
    // A heat means that the forge is lit again, so it also ends a pause.
    case 'add_heat':
      return { ...session, resumedAt, heatOffsetsMs: [...session.heatOffsetsMs, forgeTimeMs] };
    case 'undo_heat':
      return { ...session, heatOffsetsMs: session.heatOffsetsMs.slice(0, -1) };
    case 'pause':
      return { ...session, accumulatedMs: forgeTimeMs, resumedAt: null };
    case 'resume':
      return { ...session, resumedAt };
  }
}

export function convertToSessionInput(
  session: LiveSession,
  currentTime: number,
): ForgingSessionInput {
  return {
    ...createEmptySessionInput(getLocalDate(session.startedAt)),
    heatCount: session.heatOffsetsMs.length,
    durationMinutes: Math.max(1, Math.round(getForgeTimeMs(session, currentTime) / 60_000)),
  };
}
