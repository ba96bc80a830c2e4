import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { EMPTY_PROJECT_INPUT } from '../../src/domain/projects/project';
import { createLibraryChoice } from '../../src/domain/steels/steel-choice';
import { createHeatTreatments } from '../../src/services/database/heat-treatments';
import { createProject } from '../../src/services/database/projects';
import type { Services } from '../../src/services/services';
import { createTemperedReading } from './sample-projects';
import { getOffsetDate, shiftClock } from './sample-time';
import { localizeSample } from './sample-units';

const COUPON_AGE_DAYS = 90;

const COUPONS = [
  { steel: createLibraryChoice('1084'), temperC: 165, hardnessesHrc: [63.5] },
  { steel: createLibraryChoice('1084'), temperC: 190, hardnessesHrc: [61.5, 62] },
  { steel: createLibraryChoice('1084'), temperC: 220, hardnessesHrc: [60.5] },
  { steel: createLibraryChoice('1084'), temperC: 235, hardnessesHrc: [58] },
  { steel: { id: null, text: '1084/15N20 damascus' }, temperC: 180, hardnessesHrc: [62] },
  { steel: { id: null, text: '1084/15N20 damascus' }, temperC: 200, hardnessesHrc: [60] },
  { steel: { id: null, text: '1084 15n20 Damascus' }, temperC: 220, hardnessesHrc: [58.5] },
];

/** Adds a set of test coupons, each tempered at a different heat. */
export async function seedSample(services: Services): Promise<void> {
  const pastServices = shiftClock(services, -COUPON_AGE_DAYS);
  const projectId = await createProject(pastServices, {
    ...EMPTY_PROJECT_INPUT,
    name: 'Tempering coupons',
    type: 'other',
  });
  for (const [index, { steel, temperC, hardnessesHrc }] of COUPONS.entries()) {
    await createHeatTreatments(pastServices, [
      localizeSample(services, {
        projectId,
        steel,
        thicknessMm: 3,
        date: getOffsetDate(pastServices, -index),
        steps: [
          createHoldStep('austenitize', { temperatureC: 815, holdMinutes: 10 }),
          { type: 'quench', medium: 'fast_oil', startTemperatureC: null },
          createHoldStep('temper', { temperatureC: temperC, holdMinutes: 60, cycleCount: 2 }),
        ],
        readings: hardnessesHrc.map(createTemperedReading),
        note: '',
      }),
    ]);
  }
}
