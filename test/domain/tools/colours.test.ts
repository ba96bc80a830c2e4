import { findSteel } from '../../../src/domain/steels/steel-library';
import { findSwatch, interpolateColour } from '../../../src/domain/tools/colour-scale';
import { getHeatColourName, HEAT_SWATCHES } from '../../../src/domain/tools/heat-colours';
import { getTemperBandRange, TEMPER_BANDS } from '../../../src/domain/tools/temper-colours';
import { listWorkingHeats } from '../../../src/domain/tools/working-heats';

test('the heat scale has 12 swatches', () => {
  expect(HEAT_SWATCHES).toHaveLength(12);
});

test.each([
  [400, 'Black heat: still burns'],
  [429, 'Black heat: still burns'],
  [430, 'Faint red'],
  [815, 'Cherry'],
  [1000, 'Orange'],
  [1300, 'White'],
])('steel at %d °C is named %s', (temperatureC, expectedName) => {
  expect(getHeatColourName(temperatureC)).toBe(expectedName);
});

test.each([
  [50, '#000010'],
  [150, '#400020'],
  [250, '#800030'],
])('a scale from 100 to 200 °C gives %d °C the colour %s', (temperatureC, expectedColour) => {
  const scale = [
    { temperatureC: 100, colour: '#000010' },
    { temperatureC: 200, colour: '#800030' },
  ];

  expect(interpolateColour(scale, temperatureC)).toBe(expectedColour);
});

test('eight temper bands end at 330 °C', () => {
  expect(TEMPER_BANDS.map((band) => getTemperBandRange(band).max)).toEqual([
    220, 240, 250, 270, 290, 310, 320, 330,
  ]);
});

test.each([
  [200, 'Pale straw'],
  [275, 'Purple'],
  [330, 'Grey blue'],
])('a temper at %d °C is named %s', (temperatureC, expectedName) => {
  expect(findSwatch(TEMPER_BANDS, temperatureC).name).toBe(expectedName);
});

test('a mild steel has no hardening heat', () => {
  expect(listWorkingHeats(findSteel('1018')).map(({ label }) => label)).not.toContain('Harden');
});

test('the magnet lets go below the hardening heat of 1084', () => {
  expect(listWorkingHeats(findSteel('1084')).slice(0, 2)).toMatchObject([
    { label: 'Magnet lets go' },
    { label: 'Harden', rangeC: { min: 815, max: 815 } },
  ]);
});
