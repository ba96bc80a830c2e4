import { eq } from 'drizzle-orm';
import type { Lesson } from '../../domain/academy/curriculum';
import { type BestScores, isPassingScore } from '../../domain/academy/progress';
import type { Services } from '../services';
import { lessonProgress } from './schema/lesson-progress';

export function getBestScores({ database }: Services): Promise<BestScores> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.select().from(lessonProgress);
    return Object.fromEntries(rows.map(({ lessonId, bestScore }) => [lessonId, bestScore]));
  });
}

/** Keeps the best score and the time of the first pass. */
export function recordLessonScore(
  { database, getCurrentTime }: Services,
  lesson: Lesson,
  score: number,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const [previous] = await transaction
      .select()
      .from(lessonProgress)
      .where(eq(lessonProgress.lessonId, lesson.id));
    const progress = {
      bestScore: Math.max(score, previous?.bestScore ?? 0),
      completedAt: previous?.completedAt ?? (isPassingScore(score) ? getCurrentTime() : null),
    };
    await transaction
      .insert(lessonProgress)
      .values({ lessonId: lesson.id, level: lesson.level, ...progress })
      .onConflictDoUpdate({ target: lessonProgress.lessonId, set: progress });
  });
}
