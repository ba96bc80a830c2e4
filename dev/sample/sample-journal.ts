import { getLibrarySchedule } from '../../src/domain/heat-treatment/library-schedule';
import { EMPTY_PROJECT_INPUT } from '../../src/domain/projects/project';
import { findSteel } from '../../src/domain/steels/steel-library';
import { createForgingSession } from '../../src/services/database/forging-sessions';
import { createHeatTreatments } from '../../src/services/database/heat-treatments';
import { insertPhotoRow, listPhotos, setPhotoCaption } from '../../src/services/database/photos';
import { createProject, setProjectAbandoned } from '../../src/services/database/projects';
import { listStages, setStageCompleted } from '../../src/services/database/stages';
import { getHeatTreatmentDefaults } from '../../src/services/heat-treatment-defaults';
import { storePhotoFile } from '../../src/services/photo-files';
import type { Services } from '../../src/services/services';
import { drawSamplePhotos } from './sample-photos';
import { SAMPLE_PROJECTS, type SampleProject } from './sample-projects';
import { getOffsetDate, shiftClock } from './sample-time';
import { localizeSample } from './sample-units';

const MINUTES_PER_HEAT = 5;

/** Returns each project's id by its name. */
export async function seedSampleJournal(services: Services): Promise<Map<string, string>> {
  const projectIds = new Map<string, string>();
  for (const sample of localizeSample(services, SAMPLE_PROJECTS)) {
    const deadline =
      sample.deadlineDayOffset === undefined
        ? null
        : getOffsetDate(services, sample.deadlineDayOffset);
    const pastServices = shiftClock(services, -sample.idleDayCount);
    const projectId = await createProject(pastServices, {
      ...EMPTY_PROJECT_INPUT,
      ...sample.input,
      deadline,
    });
    await seedProjectHistory(pastServices, projectId, sample);
    projectIds.set(sample.input.name, projectId);
  }
  return projectIds;
}

async function seedProjectHistory(
  services: Services,
  projectId: string,
  sample: SampleProject,
): Promise<void> {
  const { sessions = [], heatTreatments = [], completedStageCount } = sample;
  if (sample.hasPhotos) await seedPhotos(services, projectId);

  for (const [index, session] of sessions.entries()) {
    const date = getOffsetDate(services, 2 * (index - sessions.length));
    await createForgingSession(services, projectId, {
      kind: 'forge',
      date,
      durationMinutes: MINUTES_PER_HEAT * (session.heatCount ?? 0),
      behaviours: [],
      note: '',
      ...session,
    });
  }
  for (const [index, heatTreatment] of heatTreatments.entries()) {
    const defaults = await getHeatTreatmentDefaults(services, projectId);
    const steel = findSteel(defaults.steel.id);
    const date = getOffsetDate(services, index + 1 - heatTreatments.length);
    await createHeatTreatments(services, [
      {
        ...defaults,
        date,
        steps: steel ? getLibrarySchedule(steel, services.locale.unitSystem) : [],
        readings: [],
        note: '',
        ...heatTreatment,
      },
    ]);
  }
  const completedStages = (await listStages(services, projectId)).slice(0, completedStageCount);
  for (const [index, stage] of completedStages.entries()) {
    await setStageCompleted(
      shiftClock(services, index + 1 - completedStageCount),
      projectId,
      stage.id,
      true,
    );
  }
  if (sample.isAbandoned) await setProjectAbandoned(services, projectId, true);
}

async function seedPhotos(services: Services, projectId: string): Promise<void> {
  const samplePhotos = drawSamplePhotos();
  for (const [index, { uri, caption }] of samplePhotos.entries()) {
    await insertPhotoRow(
      shiftClock(services, 3 * (index - samplePhotos.length)),
      projectId,
      await storePhotoFile(services, uri),
    );
    const [newestPhoto] = await listPhotos(services, projectId);
    if (newestPhoto) await setPhotoCaption(services, newestPhoto.id, caption);
  }
}
