import { z } from 'zod';
import { applyStockShape, BAR_SHAPES } from '../bar-stock';
import { createDimensionsSchema, EMPTY_DIMENSIONS, LENGTH_RULE } from '../dimensions';
import { estimateLineSchema } from '../estimate';
import { localDateSchema } from '../local-date';
import { EMPTY_STEEL_CHOICE, steelChoiceSchema } from '../steels/steel-choice';
import type { ProjectStatus } from './project-status';

export const PROJECT_TYPES = ['knife', 'axe', 'tool', 'ornamental', 'other'] as const;
export type ProjectType = (typeof PROJECT_TYPES)[number];

export const PROJECT_TYPE_LABELS: Record<ProjectType, string> = {
  knife: 'Knife',
  axe: 'Axe',
  tool: 'Tool',
  ornamental: 'Ornamental',
  other: 'Other',
};

export const projectFieldsSchema = z.object({
  name: z.string().trim().min(1, 'Give the piece a name.'),
  type: z.enum(PROJECT_TYPES),
  steel: steelChoiceSchema,
  technique: z.string().trim(),
  target: createDimensionsSchema(LENGTH_RULE),
  stock: createDimensionsSchema(LENGTH_RULE),
  stockShape: z.enum(BAR_SHAPES),
  deadline: localDateSchema.nullable(),
  notes: z.string().trim(),
  clientName: z.string().trim(),
  clientContact: z.string().trim(),
  clientBrief: z.string().trim(),
  estimateLines: z.array(estimateLineSchema),
});
export type ProjectInput = z.infer<typeof projectFieldsSchema>;

export const projectInputSchema = z.preprocess(
  (input: ProjectInput) => ({ ...input, stock: applyStockShape(input.stockShape, input.stock) }),
  projectFieldsSchema,
);

export const EMPTY_PROJECT_INPUT: ProjectInput = {
  name: '',
  type: 'knife',
  steel: EMPTY_STEEL_CHOICE,
  technique: '',
  target: EMPTY_DIMENSIONS,
  stock: EMPTY_DIMENSIONS,
  stockShape: 'flat',
  deadline: null,
  notes: '',
  clientName: '',
  clientContact: '',
  clientBrief: '',
  estimateLines: [],
};

/** What a list row shows of a project. */
export type ProjectSummary = Pick<
  ProjectInput,
  'name' | 'type' | 'steel' | 'deadline' | 'clientName'
> & {
  id: string;
  serialNumber: number;
  status: ProjectStatus;
  coverFileName: string | null;
  stageCount: number;
  completedStageCount: number;
};

export type Project = ProjectInput & ProjectSummary;

export function hasClientDetails(project: ProjectInput): boolean {
  const texts = [project.clientName, project.clientContact, project.clientBrief];
  return texts.some((text) => text !== '') || project.estimateLines.length > 0;
}
