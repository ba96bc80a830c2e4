import {
  getDefaultThicknessMm,
  type HeatTreatmentDefaults,
} from '../domain/heat-treatment/heat-treatment';
import { REFERENCE_THICKNESS_MM } from '../domain/heat-treatment/quench-medium';
import { EMPTY_STEEL_CHOICE } from '../domain/steels/steel-choice';
import { listForgingSessions } from './database/forging-sessions';
import { findProject } from './database/projects';
import type { Services } from './services';

/** Returns what a new heat treatment takes from its project. `projectId` is `''` when there is none. */
export async function getHeatTreatmentDefaults(
  services: Services,
  projectId: string,
): Promise<HeatTreatmentDefaults> {
  const project = await findProject(services, projectId);
  if (!project)
    return { projectId: '', steel: EMPTY_STEEL_CHOICE, thicknessMm: REFERENCE_THICKNESS_MM };
  const sessions = await listForgingSessions(services, projectId);
  return {
    projectId,
    steel: project.steel,
    thicknessMm: getDefaultThicknessMm(project.target, sessions),
  };
}
