import { eq } from 'drizzle-orm';
import type { ForgingSessionInput } from '../../domain/projects/forging-session';
import {
  applyLiveSessionAction,
  createLiveSession,
  type LiveSession,
  type LiveSessionAction,
} from '../../domain/projects/live-session';
import type { Services } from '../services';
import { insertForgingSession } from './forging-sessions';
import { runProjectTransaction } from './project-activity';
import { liveSessions } from './schema/live-sessions';
import { projects } from './schema/projects';

export type NamedLiveSession = { session: LiveSession; projectName: string };

export function listLiveSessions({ database }: Services): Promise<NamedLiveSession[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select({ session: liveSessions, projectName: projects.name })
      .from(liveSessions)
      .innerJoin(projects, eq(projects.id, liveSessions.projectId))
      .orderBy(liveSessions.startedAt),
  );
}

/** Keeps the project's live session when it already has one. */
export function startLiveSession(
  { database, getCurrentTime }: Services,
  projectId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction
      .insert(liveSessions)
      .values(createLiveSession(projectId, getCurrentTime()))
      .onConflictDoNothing();
  });
}

/** Applies `action` to the stored row, not to the screen's copy, so that fast taps all count. */
export function updateLiveSession(
  { database, getCurrentTime }: Services,
  projectId: string,
  action: LiveSessionAction,
): Promise<void> {
  const isProjectSession = eq(liveSessions.projectId, projectId);
  return database.runTransaction(async (transaction) => {
    const [session] = await transaction.select().from(liveSessions).where(isProjectSession);
    if (!session) throw new Error(`Live session not found: projectId=${projectId}`);
    await transaction
      .update(liveSessions)
      .set(applyLiveSessionAction(session, action, getCurrentTime()))
      .where(isProjectSession);
  });
}

/** Replaces the live session with its record. */
export function finishLiveSession(
  services: Services,
  projectId: string,
  input: ForgingSessionInput,
): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    await insertForgingSession(transaction, services, projectId, input);
    await transaction.delete(liveSessions).where(eq(liveSessions.projectId, projectId));
  });
}

export function discardLiveSession({ database }: Services, projectId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.delete(liveSessions).where(eq(liveSessions.projectId, projectId));
  });
}
