import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import { listWarnings } from '../../../src/domain/heat-treatment/warnings';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { convertToCelsius } from '../../../src/domain/units/units';
import {
  createHardeningSteps,
  createQuenchStep,
  IMPERIAL,
  METRIC,
} from '../../support/journal-fixtures';

const TEMPER = createHoldStep('temper', { temperatureC: 200 });

function listCodes(steelId, steps, readings = []) {
  return listWarnings({ steel: findSteel(steelId), steps, readings }, METRIC).map(
    ({ code }) => code,
  );
}

test.each([
  ['austenitizing_temperature', '1084', [...createHardeningSteps(846), TEMPER]],
  ['crack_risk', 'o1', [createQuenchStep('water'), TEMPER]],
  ['embrittlement', '1084', [createHoldStep('temper', { temperatureC: 290 })]],
  ['air_hardening', 'a2', [createHoldStep('normalize')]],
  ['untempered', null, [TEMPER, createQuenchStep('canola')]],
  ['warm_cold_treatment', 'aeb-l', [createHoldStep('cold_treatment', { temperatureC: 160 })]],
])('warns of %s for steel %s', (expectedCode, steelId, steps) => {
  expect(listCodes(steelId, steps)).toEqual([expectedCode]);
});

test('judges only the last austenitize step', () => {
  expect(
    listCodes('1084', [...createHardeningSteps(900), ...createHardeningSteps(815), TEMPER]),
  ).toEqual([]);
});

test.each([
  ['tempered', ['hardness']],
  ['as_quenched', []],
])('65 HRC %s raises %j', (condition, expectedCodes) => {
  expect(listCodes('1084', [], [{ method: 'rockwell', condition, hardnessHrc: 65 }])).toEqual(
    expectedCodes,
  );
});

test('states the ±30 °C tolerance as ±54 °F', () => {
  const [warning] = listWarnings(
    { steel: findSteel('1084'), steps: createHardeningSteps(870), readings: [] },
    IMPERIAL,
  );
  expect(warning.message).toBe('Hotter than the 1445–1553 °F usual for 1084.');
});

test('states only whole degrees that are within the tolerance', () => {
  const steps = createHardeningSteps(convertToCelsius(1920, 'imperial'), 'plate');
  const [warning] = listWarnings({ steel: findSteel('aeb-l'), steps, readings: [] }, IMPERIAL);
  expect(warning.message).toBe('Colder than the 1921–2028 °F usual for AEB-L.');
});

test.each([480, 700])('warns of embrittlement at its stated limit of %i °F', (temperatureF) => {
  const steps = [{ ...TEMPER, temperatureC: convertToCelsius(temperatureF, 'imperial') }];
  expect(listWarnings({ steel: findSteel('1084'), steps, readings: [] }, IMPERIAL)).toMatchObject([
    { message: '1084 loses toughness when tempered at about 480–700 °F.' },
  ]);
});
