import type { Question } from './lesson-content';

export type QuizItem = { question: Question; options: string[]; submittedOption: string | null };

/** One run through a lesson's test. */
export type Quiz = {
  completedItems: QuizItem[];
  currentItem: QuizItem;
  remainingItems: QuizItem[];
};

/** `getRandom` returns a number in [0, 1), as `Math.random` does. */
export function createQuiz(questions: Question[], getRandom: () => number): Quiz {
  const [currentItem, ...remainingItems] = questions.map((question) => ({
    question,
    options: shuffleOptions([question.answer, ...question.distractors], getRandom),
    submittedOption: null,
  }));
  if (currentItem === undefined) throw new Error('createQuiz requires questions.length > 0');
  return { completedItems: [], currentItem, remainingItems };
}

/** The first answer to a question is final. */
export function submitAnswer(quiz: Quiz, option: string): Quiz {
  if (isAnswered(quiz.currentItem)) return quiz;
  return { ...quiz, currentItem: { ...quiz.currentItem, submittedOption: option } };
}

/** Stays on a question that is unanswered or the last. */
export function advanceQuiz(quiz: Quiz): Quiz {
  const [currentItem, ...remainingItems] = quiz.remainingItems;
  if (currentItem === undefined || !isAnswered(quiz.currentItem)) return quiz;
  return {
    completedItems: [...quiz.completedItems, quiz.currentItem],
    currentItem,
    remainingItems,
  };
}

export function listQuizItems(quiz: Quiz): QuizItem[] {
  return [...quiz.completedItems, quiz.currentItem, ...quiz.remainingItems];
}

export function isAnswered(item: QuizItem): boolean {
  return item.submittedOption !== null;
}

export function isAnsweredCorrectly(item: QuizItem): boolean {
  return item.submittedOption === item.question.answer;
}

export function calculateScore(quiz: Quiz): number {
  return listQuizItems(quiz).filter(isAnsweredCorrectly).length;
}

function shuffleOptions(options: string[], getRandom: () => number): string[] {
  return options
    .map((option) => ({ option, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ option }) => option);
}
