export const LEVELS = [1, 2, 3] as const;
export type Level = (typeof LEVELS)[number];

const LEVEL_NAMES: Record<Level, string> = { 1: 'Apprentice', 2: 'Journeyman', 3: 'Master' };

/** The radar's axes, clockwise from the top. */
export const COMPETENCIES = [
  'Steels',
  'Heat treatment',
  'Geometry',
  'Handles',
  'Decorative',
  'Economics',
] as const;
export type Competency = (typeof COMPETENCIES)[number];

export type LessonId = 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9 | 10 | 11 | 12;
export type Lesson = { id: LessonId; level: Level; title: string; competencies: Competency[] };

/** Progress rows store these ids: never renumber a lesson. */
export const LESSONS: Lesson[] = [
  { id: 1, level: 1, title: 'Know your steel', competencies: ['Steels'] },
  { id: 2, level: 1, title: 'Reading the heat', competencies: ['Heat treatment'] },
  { id: 3, level: 1, title: 'Drawing out and tapers', competencies: ['Geometry'] },
  { id: 4, level: 1, title: 'Your first hardening', competencies: ['Heat treatment'] },
  { id: 5, level: 2, title: 'Blade geometry', competencies: ['Geometry'] },
  {
    id: 6,
    level: 2,
    title: 'Normalizing, tempering and testing',
    competencies: ['Heat treatment'],
  },
  { id: 7, level: 2, title: 'Handles', competencies: ['Handles'] },
  { id: 8, level: 2, title: 'Scrolls, twists and joinery', competencies: ['Decorative'] },
  { id: 9, level: 3, title: 'Alloy, tool and stainless steels', competencies: ['Steels'] },
  { id: 10, level: 3, title: 'Forge welding and damascus', competencies: ['Decorative'] },
  { id: 11, level: 3, title: 'Axes', competencies: ['Geometry', 'Handles'] },
  { id: 12, level: 3, title: 'Shop economics', competencies: ['Economics'] },
];

export function findLesson(lessonId: number): Lesson | null {
  return LESSONS.find(({ id }) => id === lessonId) ?? null;
}

export function listLevelLessons(level: Level): Lesson[] {
  return LESSONS.filter((lesson) => lesson.level === level);
}

export function formatLevel(level: Level): string {
  return `Level ${level} · ${LEVEL_NAMES[level]}`;
}
