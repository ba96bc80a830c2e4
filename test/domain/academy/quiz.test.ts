import {
  advanceQuiz,
  calculateScore,
  createQuiz,
  submitAnswer,
} from '../../../src/domain/academy/quiz';

const QUESTIONS = [
  { prompt: 'First', answer: 'a', distractors: ['b', 'c', 'd'], explanation: '' },
  { prompt: 'Second', answer: 'e', distractors: ['f', 'g', 'h'], explanation: '' },
];
const quiz = createQuiz(QUESTIONS, () => 0);

test('orders the options by the random source', () => {
  const randomValues = [0.6, 0.9, 0.1, 0.3];
  const { currentItem } = createQuiz([QUESTIONS[0]], () => randomValues.shift());
  expect(currentItem.options).toEqual(['c', 'd', 'a', 'b']);
});

test('scores one point for each right answer', () => {
  expect(calculateScore(submitAnswer(advanceQuiz(submitAnswer(quiz, 'b')), 'e'))).toBe(1);
});

test('ignores a second answer to the same question', () => {
  expect(calculateScore(submitAnswer(submitAnswer(quiz, 'b'), 'a'))).toBe(0);
});

test('does not advance past an unanswered question', () => {
  expect(advanceQuiz(quiz).currentItem.question.prompt).toBe('First');
});
