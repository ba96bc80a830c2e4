import * as fc from 'fast-check';
import { isHardenable } from '../../../src/domain/steels/steel';
import { getSteel, listFamilySteels, STEELS } from '../../../src/domain/steels/steel-library';
import { answerTargetHardness, answerTemperature } from '../../../src/domain/steels/temper-answer';
import {
  estimateTemperedHardness,
  evaluateLibraryTemper,
  isAdvised,
  listTemperOptions,
} from '../../../src/domain/steels/tempering';
import { getChartAxes, getChartedSegments } from '../../../src/domain/steels/tempering-chart';
import { describeTemperingBasis } from '../../../src/domain/steels/tempering-text';
import { parseTemperature } from '../../../src/domain/units/parse-quantity';
import { UNIT_SYSTEMS } from '../../../src/domain/units/units';
import { IMPERIAL, METRIC } from '../../support/journal-fixtures';

const HARDENABLE_STEELS = STEELS.filter(isHardenable);
const steelArbitrary = fc.constantFrom(...HARDENABLE_STEELS);
const hardnessArbitrary = fc.integer({ min: 200, max: 720 }).map((tenths) => tenths / 10);
const PROPERTY_OPTIONS = { seed: 204, numRuns: 3000 };

describe('estimateTemperedHardness', () => {
  test('interpolates linearly between two points', () => {
    expect(estimateTemperedHardness(getSteel('o2'), 225)).toBe(60.5);
  });

  test.each([
    ['below the data', 'o2', 140],
    ['above the data', 'o2', 401],
    ['across a gap', 'magnacut', 400],
    ['beside a lone point', 'nitro-v', 205],
    ['for mild steel', '1018', 200],
    ['for NaN', '1084', NaN],
  ])('returns null %s', (_, steelId, temperatureC) => {
    expect(estimateTemperedHardness(getSteel(steelId), temperatureC)).toBeNull();
  });

  test.each([
    ['300', 64.6],
    ['400', 60],
  ])('takes %s °F as the end point that is shown with that figure', (text, expectedHrc) => {
    const temperatureC = parseTemperature(text, IMPERIAL).value;
    expect(estimateTemperedHardness(getSteel('aeb-l'), temperatureC)).toBe(expectedHrc);
  });
});

describe('answerTargetHardness', () => {
  test('interpolates the temperature', () => {
    expect(answerTargetHardness(getSteel('o2'), 60.5, METRIC).best.temperatureC).toBe(225);
  });

  test('prefers the advised side of a secondary hardening peak and lists the other', () => {
    expect(answerTargetHardness(getSteel('m2'), 64, METRIC)).toMatchObject({
      best: { temperatureC: 573, zone: 'usual' },
      alternatives: [{ temperatureC: 510, zone: 'below_range' }],
    });
  });

  test('lists each point of a plateau', () => {
    const options = listTemperOptions(getSteel('a2').hardening, 58, 'metric');
    expect(options.map(({ temperatureC }) => temperatureC)).toEqual([371, 427, 482]);
  });

  test.each([
    ['1084', 55, /not advised: at about 250–370 °C, 1084 loses toughness/],
    ['o1', 64, /not advised: it is below the 177–245 °C usual for O1/],
    ['1084', 45, /above the 150–245 °C usual for 1084/],
    ['w2', 67, /cover 149–316 °C, giving 55–65 HRC/],
  ])('explains %s at %d HRC', (steelId, targetHrc, expectedText) => {
    expect(answerTargetHardness(getSteel(steelId), targetHrc, METRIC).explanation).toMatch(
      expectedText,
    );
  });
});

test('answerTemperature names both sides of a gap', () => {
  expect(answerTemperature(getSteel('magnacut'), 400, IMPERIAL).explanation).toMatch(
    /300–500 °F and 1000 °F/,
  );
});

describe.each([METRIC, IMPERIAL])('in $unitSystem units', (options) => {
  test.each(HARDENABLE_STEELS)(
    'the library hardness of $grade leads to a usual temper',
    (steel) => {
      const targetHrc = Math.round(evaluateLibraryTemper(steel, options.unitSystem).hardnessHrc);
      expect(answerTargetHardness(steel, targetHrc, options).best.zone).toBe('usual');
    },
  );
});

test.each(listFamilySteels('stainless'))(
  'states the heat and cold treatment behind the figures of $grade',
  (steel) => {
    expect(describeTemperingBasis(steel, METRIC)).toMatch(
      new RegExp(`hardened from ${steel.hardening.austenitizingTemperatureC} °C.*cold treatment`),
    );
  },
);

test('every listed temper gives its target hardness back', () => {
  fc.assert(
    fc.property(
      steelArbitrary,
      hardnessArbitrary,
      fc.constantFrom(...UNIT_SYSTEMS),
      (steel, targetHrc, unitSystem) => {
        for (const { temperatureC } of listTemperOptions(steel.hardening, targetHrc, unitSystem)) {
          expect(Math.abs(estimateTemperedHardness(steel, temperatureC) - targetHrc)).toBeLessThan(
            0.7,
          );
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('never advises a temper below the usual range or inside the embrittlement range', () => {
  fc.assert(
    fc.property(steelArbitrary, hardnessArbitrary, ({ hardening }, targetHrc) => {
      const { temperingRangeC, embrittlementRangeC } = hardening;
      const unsafeOptions = listTemperOptions(hardening, targetHrc, 'metric').filter(
        ({ temperatureC }) =>
          temperatureC < temperingRangeC.min ||
          (embrittlementRangeC &&
            temperatureC >= embrittlementRangeC.min &&
            temperatureC <= embrittlementRangeC.max),
      );
      expect(unsafeOptions.filter(isAdvised)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

describe('the tempering chart', () => {
  test('stops soon after the usual range', () => {
    const [points] = getChartedSegments(getSteel('1084').hardening, []);
    expect(points.at(-1).temperatureC).toBe(288);
  });

  test('follows the curve past a hotter reading', () => {
    const [points] = getChartedSegments(getSteel('1084').hardening, [
      { temperatureC: 400, hardnessHrc: 48 },
    ]);
    expect(points.at(-1).temperatureC).toBe(427);
  });

  test('has finite axes of positive length for any readings', () => {
    const readingsArbitrary = fc.array(
      fc.record({
        temperatureC: fc.integer({ min: 0, max: 1400 }),
        hardnessHrc: hardnessArbitrary,
      }),
      { maxLength: 2 },
    );
    fc.assert(
      fc.property(steelArbitrary, readingsArbitrary, ({ hardening }, readings) => {
        const axes = getChartAxes([...getChartedSegments(hardening, readings).flat(), ...readings]);
        const lengths = Object.values(axes).map(({ min, max }) => max - min);
        expect(lengths.filter((length) => Number.isFinite(length) && length > 0)).toHaveLength(2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
