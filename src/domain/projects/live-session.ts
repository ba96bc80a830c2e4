import { z } from 'zod';
import { getLocalDate } from '../local-date';
import { createEmptySessionInput, type ForgingSessionInput } from './forging-session';

/** A longer interval without a heat means that the session was left running. */
const MAX_HEAT_INTERVAL_MS = 2 * 60 * 60_000;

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

/** Sums the intervals of forge time that exceed `MAX_HEAT_INTERVAL_MS`. */
export function getIdleTimeMs(session: LiveSession, currentTime: number): number {
  const offsetsMs = [...session.heatOffsetsMs, getForgeTimeMs(session, currentTime)];
  return offsetsMs
    .map((offsetMs, index) => offsetMs - (offsetsMs[index - 1] ?? 0))
    .filter((intervalMs) => intervalMs > MAX_HEAT_INTERVAL_MS)
    .reduce((totalMs, intervalMs) => totalMs + intervalMs, 0);
}

export function convertToSessionInput(
  session: LiveSession,
  currentTime: number,
): ForgingSessionInput {
  const workTimeMs = getForgeTimeMs(session, currentTime) - getIdleTimeMs(session, currentTime);
  return {
    ...createEmptySessionInput(getLocalDate(session.startedAt)),
    heatCount: session.heatOffsetsMs.length,
    durationMinutes: Math.max(1, Math.round(workTimeMs / 60_000)),
  };
}
