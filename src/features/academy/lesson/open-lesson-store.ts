import { useState } from 'react';
import { createScreenStore } from '../../../context/screen-store';
import type { LessonId } from '../../../domain/academy/curriculum';
import { loadLessonContent } from '../../../domain/academy/lesson-content';
import { createQuiz, type Quiz } from '../../../domain/academy/quiz';

export const LESSON_PAGES = ['Theory', 'Steps', 'Mistakes', 'Test'] as const;
export type LessonPage = (typeof LESSON_PAGES)[number];

type OpenLesson = { page: LessonPage; quiz: Quiz };

/** Outlives the screen, so that a lesson closed halfway reopens on its page with its answers. */
const useOpenLessonStore = createScreenStore<Partial<Record<LessonId, Partial<OpenLesson>>>>({});

export function useOpenLesson(lessonId: LessonId): OpenLesson {
  const [newQuiz] = useState(() => createQuiz(loadLessonContent(lessonId).questions, Math.random));
  return { page: 'Theory', quiz: newQuiz, ...useOpenLessonStore((lessons) => lessons[lessonId]) };
}

export function updateOpenLesson(lessonId: LessonId, changes: Partial<OpenLesson>): void {
  useOpenLessonStore.setState((lessons) => ({ [lessonId]: { ...lessons[lessonId], ...changes } }));
}

export function resetOpenLesson(lessonId: LessonId): void {
  useOpenLessonStore.setState({ [lessonId]: undefined });
}
