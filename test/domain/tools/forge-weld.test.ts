import { findSteel, STEELS } from '../../../src/domain/steels/steel-library';
import {
  getForgeWeldWindow,
  listWeldDifficulties,
  selectFlux,
} from '../../../src/domain/tools/forge-weld';

function listDifficulties(...steelIds) {
  const steels = steelIds.map(findSteel);
  return listWeldDifficulties(steels, getForgeWeldWindow(...steels));
}

test('1018 with 52100 ends at the welding maximum of 52100, and is 50 °C wide', () => {
  const maxTemperatureC = findSteel('52100').weldingRangeC.max;

  expect(getForgeWeldWindow(findSteel('1018'), findSteel('52100'))).toEqual({
    minTemperatureC: maxTemperatureC - 50,
    maxTemperatureC,
  });
});

test('overlapping ranges give their intersection', () => {
  expect(getForgeWeldWindow(findSteel('1084'), findSteel('1045'))).toEqual({
    minTemperatureC: 1200,
    maxTemperatureC: 1260,
  });
});

test('1084 with AEB-L has no window', () => {
  expect(getForgeWeldWindow(findSteel('1084'), findSteel('aeb-l'))).toBeNull();
});

test('no window in the library exceeds the maximum of either steel', () => {
  const weldableSteels = STEELS.filter(({ weldingRangeC }) => weldingRangeC !== null);
  const pairs = weldableSteels.flatMap((first) => weldableSteels.map((second) => [first, second]));

  const burningPairs = pairs.filter((pair) =>
    pair.some(
      ({ weldingRangeC }) => getForgeWeldWindow(...pair).maxTemperatureC > weldingRangeC.max,
    ),
  );

  expect(burningPairs).toEqual([]);
});

test('every steel without a welding range has the chromium that is given as the reason', () => {
  expect(
    STEELS.filter(
      ({ weldingRangeC, composition }) => weldingRangeC === null && !(composition.Cr > 3),
    ),
  ).toEqual([]);
});

test.each([
  [1199, 'borax'],
  [1200, 'anhydrous_borax'],
])('a window from %d °C takes %s', (minTemperatureC, expectedFlux) => {
  expect(selectFlux({ minTemperatureC, maxTemperatureC: 1300 })).toBe(expectedFlux);
});

test('ranges that do not overlap name the steel that sets the limit', () => {
  expect(listDifficulties('1018', '52100')).toEqual([
    expect.stringContaining('52100 sets the limit'),
  ]);
});

test('5160 to itself is difficult because of its chromium', () => {
  expect(listDifficulties('5160', '5160')).toEqual([expect.stringContaining('chromium')]);
});

test('1084 with 15N20 has no difficulty', () => {
  expect(listDifficulties('1084', '15n20')).toEqual([]);
});
