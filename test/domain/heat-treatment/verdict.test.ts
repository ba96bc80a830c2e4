import { findDisagreement } from '../../../src/domain/heat-treatment/measured-outcome';
import { createHoldStep } from '../../../src/domain/heat-treatment/step';
import { predictHeatTreatment, predictQuench } from '../../../src/domain/heat-treatment/verdict';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { createHardeningSteps, createQuenchStep, STEEL_1084 } from '../../support/journal-fixtures';

test.each`
  steelId    | medium        | thicknessMm | heatC   | startC  | verdict          | reason
  ${null}    | ${'fast_oil'} | ${4}        | ${815}  | ${null} | ${'unknown'}     | ${'unknown_steel'}
  ${'1018'}  | ${'brine'}    | ${4}        | ${null} | ${null} | ${'missed_nose'} | ${'low_carbon'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${null} | ${null} | ${'unknown'}     | ${'missing_input'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${815}  | ${726}  | ${'missed_nose'} | ${'underheated'}
  ${'aeb-l'} | ${'plate'}    | ${3}        | ${815}  | ${null} | ${'missed_nose'} | ${'underheated'}
  ${'1084'}  | ${'air'}      | ${4}        | ${815}  | ${null} | ${'missed_nose'} | ${'slow_cooling'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${784}  | ${null} | ${'partial'}     | ${'underheated'}
  ${'1045'}  | ${'water'}    | ${40}       | ${830}  | ${null} | ${'partial'}     | ${'thick_section'}
  ${'1095'}  | ${'canola'}   | ${4}        | ${800}  | ${null} | ${'partial'}     | ${'slow_cooling'}
  ${'5160'}  | ${'air'}      | ${4}        | ${830}  | ${null} | ${'partial'}     | ${'slow_cooling'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${876}  | ${null} | ${'hardened'}    | ${'overheated'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${875}  | ${null} | ${'hardened'}    | ${'cleared_nose'}
  ${'1084'}  | ${'fast_oil'} | ${4}        | ${785}  | ${727}  | ${'hardened'}    | ${'cleared_nose'}
`(
  'returns $verdict/$reason for $thicknessMm mm of $steelId in $medium from $heatC °C',
  ({ steelId, medium, thicknessMm, heatC, startC, verdict, reason }) => {
    const input = {
      steel: findSteel(steelId),
      medium,
      thicknessMm,
      austenitizingTemperatureC: heatC,
      quenchStartTemperatureC: startC,
    };
    expect(predictQuench(input)).toEqual({ verdict, reason });
  },
);

test.each([
  [
    'an anneal after the quench',
    [...createHardeningSteps(), createHoldStep('anneal')],
    'missing_input',
  ],
  [
    'a heat with no quench',
    [createHoldStep('austenitize', { temperatureC: 815 })],
    'missing_input',
  ],
  [
    'a heat judged by magnet',
    [createHoldStep('austenitize', { judgedBy: 'magnet' }), createQuenchStep('fast_oil')],
    'missing_input',
  ],
  [
    'a good quench after a failed one',
    [...createHardeningSteps(815, 'air'), ...createHardeningSteps()],
    'cleared_nose',
  ],
])('judges %s by its last steps', (_description, steps, expectedReason) => {
  expect(predictHeatTreatment({ steel: STEEL_1084, thicknessMm: 4, steps }).reason).toBe(
    expectedReason,
  );
});

describe('findDisagreement', () => {
  function createRecord(medium, reading, extraSteps = []) {
    return {
      steel: STEEL_1084,
      thicknessMm: 4,
      steps: [...createHardeningSteps(815, medium), ...extraSteps],
      readings: [reading],
    };
  }

  test('reports a hard reading against a failed estimate', () => {
    const reading = { method: 'rockwell', condition: 'tempered', hardnessHrc: 60 };
    expect(findDisagreement(createRecord('air', reading))).toEqual({
      reading,
      isMeasuredHard: true,
    });
  });

  test('reports a biting file against a hardened estimate', () => {
    const reading = { method: 'file', condition: 'as_quenched', result: 'bites' };
    expect(findDisagreement(createRecord('fast_oil', reading))).toEqual({
      reading,
      isMeasuredHard: false,
    });
  });

  test.each([
    ['4140', { temperatureC: 540 }, 38],
    ['1084', { judgedBy: 'colour' }, 52],
  ])('accepts that %s tempered at %j reads %i HRC', (steelId, temper, hardnessHrc) => {
    const reading = { method: 'rockwell', condition: 'tempered', hardnessHrc };
    const steps = [...createHardeningSteps(840), createHoldStep('temper', temper)];
    const steel = { id: steelId, text: '' };
    expect(findDisagreement({ steel, thicknessMm: 4, steps, readings: [reading] })).toBeNull();
  });

  test('reports a reading that is softer than its temper explains', () => {
    const reading = { method: 'rockwell', condition: 'tempered', hardnessHrc: 50 };
    const temper = createHoldStep('temper', { temperatureC: 200 });
    expect(findDisagreement(createRecord('fast_oil', reading, [temper]))).toEqual({
      reading,
      isMeasuredHard: false,
    });
  });

  test('does not blame the quench for a spring temper', () => {
    const reading = { method: 'rockwell', condition: 'tempered', hardnessHrc: 46 };
    expect(
      findDisagreement(
        createRecord('fast_oil', reading, [createHoldStep('temper', { temperatureC: 430 })]),
      ),
    ).toBeNull();
  });
});
