import { type Lesson, type LessonId, LESSONS, type Level, LEVELS } from './curriculum';

export const MAX_SCORE = 5;
export const PASSING_SCORE = 3;

/** A lesson whose test was never taken has no entry. */
export type BestScores = Partial<Record<LessonId, number>>;

export function getBestScore(lesson: Lesson, bestScores: BestScores): number {
  return bestScores[lesson.id] ?? 0;
}

export function isPassingScore(score: number): boolean {
  return score >= PASSING_SCORE;
}

export function isLessonPassed(lesson: Lesson, bestScores: BestScores): boolean {
  return isPassingScore(getBestScore(lesson, bestScores));
}

/** Lists the lessons of lower levels that must still be passed before `level` opens. */
export function listBlockingLessons(level: Level, bestScores: BestScores): Lesson[] {
  return LESSONS.filter((lesson) => lesson.level < level && !isLessonPassed(lesson, bestScores));
}

export function isLevelUnlocked(level: Level, bestScores: BestScores): boolean {
  return listBlockingLessons(level, bestScores).length === 0;
}

/** Returns the first lesson that is not passed, which is always unlocked. */
export function findNextLesson(bestScores: BestScores): Lesson | null {
  return LESSONS.find((lesson) => !isLessonPassed(lesson, bestScores)) ?? null;
}

export function findNewlyUnlockedLevel(
  previousScores: BestScores,
  currentScores: BestScores,
): Level | null {
  return (
    LEVELS.find(
      (level) => isLevelUnlocked(level, currentScores) && !isLevelUnlocked(level, previousScores),
    ) ?? null
  );
}
