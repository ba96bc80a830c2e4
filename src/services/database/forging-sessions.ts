import { eq } from 'drizzle-orm';
import type { ForgingSession, ForgingSessionInput } from '../../domain/projects/forging-session';
import type { Services } from '../services';
import type { Transaction } from './database';
import { runProjectTransaction } from './project-activity';
import { forgingSessions } from './schema/forging-sessions';

/** Lists a project's sessions in chronological order. */
export function listForgingSessions(
  { database }: Services,
  projectId: string,
): Promise<ForgingSession[]> {
  return database.runTransaction((transaction) =>
    transaction
      .select()
      .from(forgingSessions)
      .where(eq(forgingSessions.projectId, projectId))
      .orderBy(forgingSessions.date, forgingSessions.createdAt),
  );
}

export function findForgingSession(
  { database }: Services,
  sessionId: string,
): Promise<ForgingSession | null> {
  return database.runTransaction(async (transaction) => {
    const [session] = await transaction
      .select()
      .from(forgingSessions)
      .where(eq(forgingSessions.id, sessionId));
    return session ?? null;
  });
}

export function createForgingSession(
  services: Services,
  projectId: string,
  input: ForgingSessionInput,
): Promise<void> {
  return runProjectTransaction(services, projectId, (transaction) =>
    insertForgingSession(transaction, services, projectId, input),
  );
}

export async function insertForgingSession(
  transaction: Transaction,
  services: Services,
  projectId: string,
  input: ForgingSessionInput,
): Promise<void> {
  await transaction.insert(forgingSessions).values({
    ...input,
    id: services.generateId(),
    projectId,
    createdAt: services.getCurrentTime(),
  });
}

export function updateForgingSession(
  services: Services,
  session: ForgingSession,
  input: ForgingSessionInput,
): Promise<void> {
  return runProjectTransaction(services, session.projectId, async (transaction) => {
    await transaction.update(forgingSessions).set(input).where(eq(forgingSessions.id, session.id));
  });
}

export function deleteForgingSession(services: Services, session: ForgingSession): Promise<void> {
  return runProjectTransaction(services, session.projectId, async (transaction) => {
    await transaction.delete(forgingSessions).where(eq(forgingSessions.id, session.id));
  });
}
