import steelSources from '../../../src/domain/content/steel-sources.json';
import { getLibrarySchedule } from '../../../src/domain/heat-treatment/library-schedule';
import { predictHeatTreatment } from '../../../src/domain/heat-treatment/verdict';
import { listWarnings } from '../../../src/domain/heat-treatment/warnings';
import { steelSchema } from '../../../src/domain/steels/steel';
import { searchSteels, STEELS } from '../../../src/domain/steels/steel-library';
import { isInRange } from '../../../src/domain/units/units';
import { IMPERIAL, METRIC } from '../../support/journal-fixtures';

/** User records store these ids. */
const RELEASED_IDS = `1018 a36 s235jr wrought-iron 1045 1060 1075 1080 1084 1095 26c3 shirogami-2
  aogami-2 15n20 80crv2 52100 4140 4340 8670 cruforgev 5160 6150 9260 w1 w2 l6 o1 o2 a2 d2 s7 h13 m2
  cpm-3v aeb-l 14c28n 12c27 nitro-v 440c 154cm n690 s30v s35vn magnacut`.split(/\s+/);

test('keeps every released id', () => {
  expect(STEELS.map(({ id }) => id)).toEqual(expect.arrayContaining(RELEASED_IDS));
});

test('has no duplicate id', () => {
  expect(new Set(STEELS.map(({ id }) => id)).size).toBe(STEELS.length);
});

describe.each(STEELS)('$grade', (steel) => {
  test('matches the schema', () => {
    expect(steelSchema.parse(steel)).toEqual(steel);
  });

  test('cites at least one source', () => {
    expect(steel.sourceIds).not.toEqual([]);
  });

  test('cites only listed sources', () => {
    expect(Object.keys(steelSources)).toEqual(expect.arrayContaining(steel.sourceIds));
  });

  test('has hardening figures exactly when it has at least 0.3 % carbon', () => {
    expect(steel.hardening !== null).toBe(steel.composition.C >= 0.3);
  });

  test('is the first search result for its own grade', () => {
    expect(searchSteels(steel.grade)[0]).toBe(steel);
  });

  test('is the first search result for each of its equivalents', () => {
    expect(steel.equivalents.filter((name) => searchSteels(name)[0] !== steel)).toEqual([]);
  });
});

describe.each(STEELS.filter(({ hardening }) => hardening))('the schedule of $grade', (steel) => {
  test.each([METRIC, IMPERIAL])('hardens 3 mm in $unitSystem units', ({ unitSystem }) => {
    const record = { steel, thicknessMm: 3, steps: getLibrarySchedule(steel, unitSystem) };
    expect(predictHeatTreatment(record)).toEqual({ verdict: 'hardened', reason: 'cleared_nose' });
  });

  test.each([METRIC, IMPERIAL])('raises no warning in $unitSystem units', (options) => {
    const steps = getLibrarySchedule(steel, options.unitSystem);
    expect(listWarnings({ steel, steps, readings: [] }, options)).toEqual([]);
  });

  test('lists its tempering points by rising temperature', () => {
    const temperaturesC = steel.hardening.temperingSegments
      .flat()
      .map((point) => point.temperatureC);
    expect(temperaturesC).toEqual(
      [...new Set(temperaturesC)].sort((first, second) => first - second),
    );
  });

  test('uses an accepted medium', () => {
    expect(steel.hardening.acceptedMedia).toContain(steel.hardening.defaultMedium);
  });

  test('tempers inside the usual range', () => {
    expect(isInRange(steel.hardening.temperTemperatureC, steel.hardening.temperingRangeC)).toBe(
      true,
    );
  });
});
