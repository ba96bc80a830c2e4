import { LESSONS } from '../../src/domain/academy/curriculum';
import type { BestScores } from '../../src/domain/academy/progress';
import { recordLessonScore } from '../../src/services/database/lesson-progress';
import type { Services } from '../../src/services/services';

/** Two levels are passed, so every lesson can be opened. */
const SAMPLE_SCORES: BestScores = { 1: 5, 2: 4, 3: 3, 4: 5, 5: 4, 6: 4, 7: 3, 8: 5, 9: 4, 10: 2 };

export async function seedSample(services: Services): Promise<void> {
  for (const lesson of LESSONS) {
    const score = SAMPLE_SCORES[lesson.id];
    if (score !== undefined) await recordLessonScore(services, lesson, score);
  }
}
