import { COMPETENCIES, type Competency, type Lesson, LESSONS } from './curriculum';
import { type BestScores, getBestScore, isLevelUnlocked, MAX_SCORE } from './progress';

export type CompetencyScore = { competency: Competency; percent: number };
export type KnowledgeGap = CompetencyScore & { lesson: Lesson };

/** Averages the best scores on each axis. An untaken lesson counts as 0. */
export function calculateCompetencyScores(bestScores: BestScores): CompetencyScore[] {
  return COMPETENCIES.map((competency) => {
    const lessons = listCompetencyLessons(competency);
    const totalScore = lessons.reduce((sum, lesson) => sum + getBestScore(lesson, bestScores), 0);
    return { competency, percent: (100 * totalScore) / (lessons.length * MAX_SCORE) };
  });
}

/** Returns the lowest axis, with the earlier lesson breaking a tie, or null at full marks. */
export function findBiggestGap(bestScores: BestScores): KnowledgeGap | null {
  const gaps = calculateCompetencyScores(bestScores).flatMap((score) => {
    const lesson = findLessonToImprove(score.competency, bestScores);
    return lesson ? [{ ...score, lesson }] : [];
  });
  gaps.sort(
    (first, second) => first.percent - second.percent || first.lesson.id - second.lesson.id,
  );
  return gaps[0] ?? null;
}

/** Prefers the weakest unlocked lesson of the axis to its first locked one. */
function findLessonToImprove(competency: Competency, bestScores: BestScores): Lesson | undefined {
  const improvableLessons = listCompetencyLessons(competency).filter(
    (lesson) => getBestScore(lesson, bestScores) < MAX_SCORE,
  );
  const unlockedLessons = improvableLessons
    .filter(({ level }) => isLevelUnlocked(level, bestScores))
    .sort((first, second) => getBestScore(first, bestScores) - getBestScore(second, bestScores));
  return unlockedLessons[0] ?? improvableLessons[0];
}

function listCompetencyLessons(competency: Competency): Lesson[] {
  return LESSONS.filter(({ competencies }) => competencies.includes(competency));
}
