import { EMPTY_DIMENSIONS } from '../../src/domain/dimensions';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { EMPTY_PROJECT_INPUT } from '../../src/domain/projects/project';
import { createForgingSession } from '../../src/services/database/forging-sessions';
import { createHeatTreatments } from '../../src/services/database/heat-treatments';
import { createProject } from '../../src/services/database/projects';

export const METRIC = { unitSystem: 'metric', decimalSeparator: '.' };
export const METRIC_COMMA = { unitSystem: 'metric', decimalSeparator: ',' };
export const IMPERIAL = { unitSystem: 'imperial', decimalSeparator: '.' };

export const STEEL_1084 = { id: '1084', text: '' };

export function createQuenchStep(medium, startTemperatureC = null) {
  return { type: 'quench', medium, startTemperatureC };
}

export function createHardeningSteps(temperatureC = 815, medium = 'fast_oil') {
  return [createHoldStep('austenitize', { temperatureC }), createQuenchStep(medium)];
}

/** Returns the id of a 1084 knife with a target of 200 × 35 × 4 mm. */
export function seedProject(services, fields = {}) {
  const target = { lengthMm: 200, widthMm: 35, thicknessMm: 4 };
  return createProject(services, {
    ...EMPTY_PROJECT_INPUT,
    name: 'Hunter',
    steel: STEEL_1084,
    target,
    ...fields,
  });
}

export function seedForgingSession(services, projectId, fields = {}) {
  return createForgingSession(services, projectId, {
    date: '2027-01-14',
    kind: 'forge',
    heatCount: 12,
    durationMinutes: null,
    dimensions: EMPTY_DIMENSIONS,
    behaviours: [],
    note: '',
    ...fields,
  });
}

/** Returns the id of a record of 4 mm of 1084, quenched in fast oil from 815 °C. */
export async function seedHeatTreatment(services, projectId, fields = {}) {
  const input = {
    projectId,
    steel: STEEL_1084,
    thicknessMm: 4,
    date: '2027-01-14',
    steps: createHardeningSteps(),
    readings: [],
    note: '',
    ...fields,
  };
  const [heatTreatmentId] = await createHeatTreatments(services, [input]);
  return heatTreatmentId;
}
