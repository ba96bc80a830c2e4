import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import { groupOwnSteels, listResultPoints } from '../../../src/domain/steels/steel-results';
import { createHardeningSteps } from '../../support/journal-fixtures';
import { createTemperedFields } from '../../support/steel-fixtures';

const { readings } = createTemperedFields(200, [61]);
const createTemperStep = (temperatureC) => createHoldStep('temper', { temperatureC });

test('plots a reading at the hottest temper', () => {
  const steps = [...createHardeningSteps(), createTemperStep(220), createTemperStep(190)];
  expect(listResultPoints({ steps, readings })).toEqual([{ temperatureC: 220, hardnessHrc: 61 }]);
});

test('ignores a temper that precedes the last quench', () => {
  const steps = [createTemperStep(650), ...createHardeningSteps(), createTemperStep(190)];
  expect(listResultPoints({ steps, readings })).toEqual([{ temperatureC: 190, hardnessHrc: 61 }]);
});

test.each([
  ['no temper', []],
  [
    'a temper judged by colour',
    [createTemperStep(190), createHoldStep('temper', { judgedBy: 'colour' })],
  ],
])('plots nothing after %s', (_, temperSteps) => {
  expect(
    listResultPoints({ steps: [...createHardeningSteps(), ...temperSteps], readings }),
  ).toEqual([]);
});

test.each([
  { method: 'rockwell', condition: 'as_quenched', hardnessHrc: 65 },
  { method: 'file', condition: 'tempered', result: 'skates' },
])('does not plot a $condition $method reading', (reading) => {
  expect(listResultPoints({ ...createTemperedFields(200, []), readings: [reading] })).toEqual([]);
});

test('groups spellings under the most used one', () => {
  expect(
    groupOwnSteels([
      { text: 'leaf-spring', recordCount: 1, lastDate: '2027-01-10' },
      { text: 'Leaf spring', recordCount: 2, lastDate: '2026-05-01' },
    ]),
  ).toEqual([
    {
      name: 'Leaf spring',
      spellings: ['Leaf spring', 'leaf-spring'],
      recordCount: 3,
      lastDate: '2027-01-10',
    },
  ]);
});
