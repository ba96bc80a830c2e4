import { eq } from 'drizzle-orm';
import type { Project, ProjectInput } from '../../domain/projects/project';
import { buildProjectSearchText } from '../../domain/projects/project-search';
import { getStageTemplate, isUnmodifiedTemplate } from '../../domain/projects/stage-templates';
import type { Services } from '../services';
import { incrementCounter } from './counters';
import type { Transaction } from './database';
import { deleteEmptyRuns } from './empty-runs';
import { replaceEstimateLines, selectEstimateLines } from './estimate-lines';
import { runProjectTransaction } from './project-activity';
import { PROJECT_SUMMARY_COLUMNS } from './project-list';
import { photos } from './schema/photos';
import { projects } from './schema/projects';
import { replaceStages, selectStages } from './stages';

type InputColumns = Omit<ProjectInput, 'steel' | 'estimateLines'> &
  Pick<typeof projects.$inferSelect, 'steelId' | 'steelText' | 'searchText'>;

export function findProject({ database }: Services, projectId: string): Promise<Project | null> {
  return database.runTransaction((transaction) => selectProject(transaction, projectId));
}

export async function selectProject(
  transaction: Transaction,
  projectId: string,
): Promise<Project | null> {
  const { technique, target, stock, stockShape, notes, clientContact, clientBrief } = projects;
  const [project] = await transaction
    .select({
      ...PROJECT_SUMMARY_COLUMNS,
      technique,
      target,
      stock,
      stockShape,
      notes,
      clientContact,
      clientBrief,
    })
    .from(projects)
    .where(eq(projects.id, projectId));
  if (!project) return null;
  return { ...project, estimateLines: await selectEstimateLines(transaction, projectId) };
}

/** Returns the new project's id. */
export function createProject(services: Services, input: ProjectInput): Promise<string> {
  return services.database.runTransaction((transaction) =>
    insertProject(transaction, services, input),
  );
}

export async function insertProject(
  transaction: Transaction,
  services: Services,
  input: ProjectInput,
): Promise<string> {
  const id = services.generateId();
  const createdAt = services.getCurrentTime();
  const serialNumber = await incrementCounter(transaction, 'project_serial_number');
  await transaction.insert(projects).values({
    ...getInputColumns(input, serialNumber),
    id,
    serialNumber,
    isAbandoned: false,
    status: 'planned',
    createdAt,
    updatedAt: createdAt,
  });
  await replaceStages(transaction, services, id, getStageTemplate(input.type));
  await replaceEstimateLines(transaction, id, input.estimateLines);
  return id;
}

export function updateProject(
  services: Services,
  projectId: string,
  input: ProjectInput,
): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    const stored = await selectProject(transaction, projectId);
    if (!stored) throw new Error(`Project not found: projectId=${projectId}`);

    await transaction
      .update(projects)
      .set(getInputColumns(input, stored.serialNumber))
      .where(eq(projects.id, projectId));
    await replaceEstimateLines(transaction, projectId, input.estimateLines);
    const isTypeChanged = input.type !== stored.type;
    if (
      isTypeChanged &&
      isUnmodifiedTemplate(await selectStages(transaction, projectId), stored.type)
    ) {
      await replaceStages(transaction, services, projectId, getStageTemplate(input.type));
    }
  });
}

export function setProjectAbandoned(
  services: Services,
  projectId: string,
  isAbandoned: boolean,
): Promise<void> {
  return runProjectTransaction(services, projectId, async (transaction) => {
    await transaction.update(projects).set({ isAbandoned }).where(eq(projects.id, projectId));
  });
}

/** Deletes the project with its children, and returns the file names of its photos. */
export function deleteProjectRows({ database }: Services, projectId: string): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const photoRows = await transaction
      .select({ fileName: photos.fileName })
      .from(photos)
      .where(eq(photos.projectId, projectId));
    await transaction.delete(projects).where(eq(projects.id, projectId));
    await deleteEmptyRuns(transaction);
    return photoRows.map(({ fileName }) => fileName);
  });
}

function getInputColumns(input: ProjectInput, serialNumber: number): InputColumns {
  const { steel, estimateLines, ...columns } = input;
  return {
    ...columns,
    steelId: steel.id,
    steelText: steel.text,
    searchText: buildProjectSearchText({ ...input, serialNumber }),
  };
}
