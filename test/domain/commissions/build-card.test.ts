import { createBuildCard } from '../../../src/domain/commissions/build-card';
import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import { createBuildRecord } from '../../support/commission-fixtures';
import { createHardeningSteps, METRIC, STEEL_1084 } from '../../support/journal-fixtures';

const TEMPERED_READING = { method: 'rockwell', condition: 'tempered', hardnessHrc: 60.5 };
const AS_QUENCHED_READING = { method: 'rockwell', condition: 'as_quenched', hardnessHrc: 65 };
const HARDENING = { steel: STEEL_1084, steps: createHardeningSteps(), readings: [] };
const TEMPERING = { ...HARDENING, steps: [createHoldStep('temper', { temperatureC: 200 })] };

/** `heatTreatments` lists the newest first. */
function createCard(heatTreatments, project = {}) {
  return createBuildCard(createBuildRecord({ heatTreatments, project }), METRIC);
}

function getHardnessFacts(heatTreatments) {
  return createCard(heatTreatments).facts.filter(({ value }) => value.includes('HRC'));
}

describe('hardness', () => {
  test('is the tempered reading', () => {
    expect(
      getHardnessFacts([{ ...HARDENING, readings: [TEMPERED_READING, AS_QUENCHED_READING] }]),
    ).toEqual([{ label: 'Measured hardness', value: '60.5 HRC' }]);
  });

  test('is never estimated from the steps', () => {
    expect(getHardnessFacts([TEMPERING, HARDENING])).toEqual([]);
  });

  test('is labelled when it was measured only before tempering', () => {
    expect(getHardnessFacts([{ ...HARDENING, readings: [AS_QUENCHED_READING] }])).toEqual([
      { label: 'Before tempering', value: '65 HRC' },
    ]);
  });

  test('is omitted when the piece was heat treated again after the reading', () => {
    expect(getHardnessFacts([TEMPERING, { ...HARDENING, readings: [TEMPERED_READING] }])).toEqual(
      [],
    );
  });
});

test('lists the steps from the last hardening on', () => {
  const failedHardening = { ...HARDENING, steps: createHardeningSteps(700, 'air') };
  expect(createCard([TEMPERING, HARDENING, failedHardening]).steps).toEqual([
    { label: 'Austenitize', value: '815 °C' },
    { label: 'Quench', value: 'Fast oil' },
    { label: 'Temper', value: '200 °C' },
  ]);
});

test('takes the steel from the heat treatment when the project names none', () => {
  const { facts } = createCard([HARDENING], { steel: { id: null, text: '' } });
  expect(facts).toContainEqual({ label: 'Steel', value: '1084' });
});

test.each([
  ['1084', /not stainless/],
  ['d2', /not stainless/],
  ['aeb-l', /Stainless steel resists rust/],
  ['s235jr', /Ironwork rusts/],
  [null, /one that can rust/],
])('gives steel %s its own care notes', (steelId, expectedNote) => {
  expect(createCard([], { steel: { id: steelId, text: '' } }).careNotes[0]).toMatch(expectedNote);
});
