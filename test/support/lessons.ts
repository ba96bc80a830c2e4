import { LESSONS } from '../../src/domain/academy/curriculum';
import { loadLessonContent } from '../../src/domain/academy/lesson-content';
import { formatContentText } from '../../src/domain/units/content-text';
import { recordLessonScore } from '../../src/services/database/lesson-progress';
import { pressButton, pressControl } from './render-app';
import { METRIC_LOCALE } from './test-device';

export const FULL_MARKS = Object.fromEntries(LESSONS.map(({ id }) => [id, 5]));

export async function seedLessonScores(services, scoresByLessonId) {
  for (const lesson of LESSONS.filter(({ id }) => id in scoresByLessonId)) {
    await recordLessonScore(services, lesson, scoresByLessonId[lesson.id]);
  }
}

export async function answerQuestion(option) {
  await pressControl('radio', formatContentText(option, METRIC_LOCALE));
  await pressButton('Check answer');
}

/** Takes the test of the open lesson, and answers its first `score` questions correctly. */
export async function takeLessonTest(lessonId, score) {
  await pressControl('tab', 'Test');
  for (const [index, { answer, distractors }] of loadLessonContent(lessonId).questions.entries()) {
    await answerQuestion(index < score ? answer : distractors[0]);
    await pressButton(/Next question|See your score/);
  }
}
