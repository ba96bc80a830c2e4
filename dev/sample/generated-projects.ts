import { and, eq, lt } from 'drizzle-orm';
import { getLibrarySchedule } from '../../src/domain/heat-treatment/library-schedule';
import { getLocalDate } from '../../src/domain/local-date';
import { EMPTY_PROJECT_INPUT, type ProjectType } from '../../src/domain/projects/project';
import { getSteel, STEELS } from '../../src/domain/steels/steel-library';
import type { Transaction } from '../../src/services/database/database';
import { recordProjectActivity } from '../../src/services/database/project-activity';
import { insertProject } from '../../src/services/database/projects';
import { forgingSessions } from '../../src/services/database/schema/forging-sessions';
import { heatTreatments } from '../../src/services/database/schema/heat-treatments';
import { photos } from '../../src/services/database/schema/photos';
import { stages } from '../../src/services/database/schema/projects';
import type { Services } from '../../src/services/services';
import { createSize, createTemperedReading } from './sample-projects';

const SESSION_COUNT = 10;
const HEAT_TREATMENT_COUNT = 2;
const PHOTO_ROW_COUNT = 5;
/** Puts 5,000 projects into about ten years. */
const PROJECT_INTERVAL_MS = 17 * 60 * 60 * 1000;

const STYLES = ['Walnut', 'Brut de forge', 'Etched', 'Heavy', 'Small', 'Birch', 'Polished'];
const PIECES: [string, ProjectType][] = [
  ['hunter', 'knife'],
  ['hatchet', 'axe'],
  ['santoku', 'knife'],
  ['hot chisel', 'tool'],
  ['puukko', 'knife'],
  ['door knocker', 'ornamental'],
  ['seax', 'knife'],
  ['fire steel', 'other'],
];
const CLIENTS = ['', 'Harbour Bistro', '', 'Spring market', 'Café Zoë'];
const HARDENABLE_STEELS = STEELS.filter((steel) => steel.hardening !== null);
/** A third of the projects use it. */
const USUAL_STEEL = getSteel('1084');
/** A tenth of the projects use one of them. */
const OWN_STEEL_NAMES = ['Leaf spring', 'Old file', 'Farrier’s rasp', 'Saw blade'];

/**
 * Writes projects with 10 sessions, 2 heat treatments and 5 photo rows each. The photos have no
 * files. Index 0 is the newest, so the first page holds the same work at any `projectCount`.
 */
export function seedGeneratedProjects(services: Services, projectCount: number): Promise<void> {
  const currentTime = services.getCurrentTime();
  return services.database.runTransaction(async (transaction) => {
    for (let index = projectCount - 1; index >= 0; index -= 1) {
      const createdAt = currentTime - (index + 1) * PROJECT_INTERVAL_MS;
      await insertGeneratedProject(
        transaction,
        { ...services, getCurrentTime: () => createdAt },
        index,
      );
    }
  });
}

async function insertGeneratedProject(
  transaction: Transaction,
  services: Services,
  index: number,
): Promise<void> {
  const createdAt = services.getCurrentTime();
  const date = getLocalDate(createdAt);
  const steel = index % 3 === 0 ? USUAL_STEEL : getCyclicItem(HARDENABLE_STEELS, index);
  const steelChoice =
    index % 10 === 9
      ? { id: null, text: getCyclicItem(OWN_STEEL_NAMES, Math.floor(index / 10)) }
      : { id: steel.id, text: '' };
  const [noun, type] = getCyclicItem(PIECES, index);
  const projectId = await insertProject(transaction, services, {
    ...EMPTY_PROJECT_INPUT,
    name: `${getCyclicItem(STYLES, index)} ${noun}`,
    type,
    steel: steelChoice,
    clientName: getCyclicItem(CLIENTS, index),
    stock: createSize(150, 28, 7),
    target: createSize(205, 38, 4),
  });

  function createRows<Row>(
    rowCount: number,
    createRow: (rowIndex: number) => Row,
  ): (Row & { id: string; projectId: string; date: string; createdAt: number })[] {
    return Array.from({ length: rowCount }, (_, rowIndex) => ({
      ...createRow(rowIndex),
      id: services.generateId(),
      projectId,
      date,
      createdAt: createdAt + rowIndex,
    }));
  }

  await transaction.insert(forgingSessions).values(
    createRows(SESSION_COUNT, (rowIndex) => ({
      kind: 'forge' as const,
      durationMinutes: 45,
      heatCount: 4 + ((index + rowIndex) % 12),
      dimensions: createSize(155 + 5 * rowIndex, 29 + rowIndex, 6.5 - rowIndex / 4),
      behaviours: [],
      note: '',
    })),
  );
  await transaction.insert(heatTreatments).values(
    createRows(HEAT_TREATMENT_COUNT, (rowIndex) => ({
      steelId: steelChoice.id,
      steelText: steelChoice.text,
      thicknessMm: 4,
      steps: getLibrarySchedule(steel, 'metric'),
      readings: [
        createTemperedReading((steel.hardening?.workingHardnessHrc.min ?? 0) + rowIndex + 1),
      ],
      note: '',
    })),
  );
  await transaction.insert(photos).values(
    createRows(PHOTO_ROW_COUNT, () => ({
      fileName: `${services.generateId()}.jpg`,
      caption: '',
      isCover: false,
    })),
  );
  await transaction
    .update(stages)
    .set({ completedDate: date })
    .where(and(eq(stages.projectId, projectId), lt(stages.sortIndex, 4 + (index % 9))));
  await recordProjectActivity(transaction, projectId, createdAt);
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}
