import { readdirSync, readFileSync } from 'node:fs';
import { COMPETENCIES, LESSONS } from '../../../src/domain/academy/curriculum';
import { loadLessonContent } from '../../../src/domain/academy/lesson-content';
import { MAX_SCORE } from '../../../src/domain/academy/progress';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { formatContentText } from '../../../src/domain/units/content-text';
import {
  listBrokenScreenLinks,
  listBrokenTermLinks,
  listStrings,
  listUnconvertedTexts,
} from '../../support/content-checks';
import { METRIC_LOCALE } from '../../support/test-device';

const ALL_CONTENT = LESSONS.map(({ id }) => loadLessonContent(id));
const ALL_QUESTIONS = ALL_CONTENT.flatMap(({ questions }) => questions);

function listDrawingLabels() {
  const directory = 'src/features/academy/drawings/scenes';
  return readdirSync(directory).flatMap((fileName) =>
    readFileSync(`${directory}/${fileName}`, 'utf8').match(/(?<=text=")[^"]+/g),
  );
}

test('lessons are numbered 1 to 12', () => {
  expect(LESSONS.map(({ id }) => id)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
});

test('every radar axis has a lesson', () => {
  expect(new Set(LESSONS.flatMap(({ competencies }) => competencies))).toEqual(
    new Set(COMPETENCIES),
  );
});

test('no question is repeated', () => {
  expect(new Set(ALL_QUESTIONS.map(({ prompt }) => prompt)).size).toBe(ALL_QUESTIONS.length);
});

test.each([
  ['longest', Math.max],
  ['shortest', Math.min],
])('the right answer is not usually the %s', (_, selectLength) => {
  const guessableQuestions = ALL_QUESTIONS.filter(({ answer, distractors }) => {
    const lengths = [answer, ...distractors].map(
      (option) => formatContentText(option, METRIC_LOCALE).length,
    );
    return lengths[0] === selectLength(...lengths);
  });
  expect(guessableQuestions.length / ALL_QUESTIONS.length).toBeLessThan(0.4);
});

test('no figure is left outside the unit markup', () => {
  expect(listUnconvertedTexts([ALL_CONTENT, listDrawingLabels()])).toEqual([]);
});

test('every temperature in a drawing is also in the text', () => {
  const text = listStrings(ALL_CONTENT).join(' ');
  const temperatures = listDrawingLabels()
    .join(' ')
    .match(/\{-?\d+C\}/g);
  expect(temperatures.filter((temperature) => !text.includes(temperature))).toEqual([]);
});

describe.each(LESSONS)('lesson $id', ({ id }) => {
  const content = loadLessonContent(id);

  test('has 500 to 800 words of theory', () => {
    const wordCount = formatContentText(listStrings(content.theory).join(' '), METRIC_LOCALE).split(
      ' ',
    ).length;
    expect(wordCount).toBeGreaterThanOrEqual(500);
    expect(wordCount).toBeLessThanOrEqual(800);
  });

  test('has three to six steps', () => {
    expect([3, 4, 5, 6]).toContain(content.procedure.steps.length);
  });

  test('has at least four mistakes', () => {
    expect(content.mistakes.length).toBeGreaterThanOrEqual(4);
  });

  test('has five questions, each with four distinct options', () => {
    const optionCounts = content.questions.map(
      ({ answer, distractors }) => new Set([answer, ...distractors]).size,
    );
    expect(optionCounts).toEqual(Array(MAX_SCORE).fill(4));
  });

  test('has no empty text', () => {
    expect(listStrings(content)).not.toContain('');
  });

  test('links only to terms in the glossary', () => {
    expect(listBrokenTermLinks(content)).toEqual([]);
  });

  test('links only to steels in the library', () => {
    expect(content.steelIds.filter((steelId) => findSteel(steelId) === null)).toEqual([]);
  });

  test('links only to routes that exist', () => {
    expect(listBrokenScreenLinks(content.links)).toEqual([]);
  });
});
