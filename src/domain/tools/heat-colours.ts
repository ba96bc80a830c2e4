import type { Range } from '../units/units';
import { type ColourScale, findSwatch, interpolateColour } from './colour-scale';

export const HEAT_RANGE_C: Range = { min: 400, max: 1300 };

/** Steel stops attracting a magnet between its eutectoid and the Curie point of iron. */
export const MAGNET_RANGE_C: Range = { min: 730, max: 770 };

/** The glow of steel in a dim shop: Chapman's bands (1972), with the wide ones subdivided. */
export const HEAT_SWATCHES: ColourScale = [
  { temperatureC: 430, name: 'Faint red', colour: '#2E0503' },
  { temperatureC: 595, name: 'Very dark red', colour: '#690C05' },
  { temperatureC: 705, name: 'Dark red', colour: '#9C1506' },
  { temperatureC: 760, name: 'Dark cherry', colour: '#BB1E07' },
  { temperatureC: 815, name: 'Cherry', colour: '#D92E0A' },
  { temperatureC: 870, name: 'Bright cherry', colour: '#ED440D' },
  { temperatureC: 930, name: 'Orange red', colour: '#FA6011' },
  { temperatureC: 980, name: 'Orange', colour: '#FF7E1B' },
  { temperatureC: 1040, name: 'Light orange', colour: '#FF9F2E' },
  { temperatureC: 1095, name: 'Yellow', colour: '#FFC247' },
  { temperatureC: 1200, name: 'Light yellow', colour: '#FFE58F' },
  { temperatureC: 1300, name: 'White', colour: '#FFFDEB' },
];

/** The swatches, led by steel that does not glow. It spans `HEAT_RANGE_C`. */
export const HEAT_SCALE: ColourScale = [
  { temperatureC: HEAT_RANGE_C.min, name: 'Black heat: still burns', colour: '#1C1817' },
  ...HEAT_SWATCHES,
];

/** Returns six-digit hex. */
export function getHeatColour(temperatureC: number): string {
  'worklet';
  return interpolateColour(HEAT_SCALE, temperatureC);
}

export function getHeatColourName(temperatureC: number): string {
  'worklet';
  return findSwatch(HEAT_SCALE, temperatureC).name;
}
