import type { Range } from '../units/units';
import type { ColourScale, Swatch } from './colour-scale';

export type TemperBand = Swatch & { uses: string };

export const TEMPER_RANGE_C: Range = { min: 200, max: 330 };

/** The oxide colours of bright carbon steel. */
export const TEMPER_BANDS: ColourScale<TemperBand> = [
  {
    temperatureC: 200,
    name: 'Pale straw',
    colour: '#EFDFA9',
    uses: 'Most knives, razors, scrapers',
  },
  {
    temperatureC: 220,
    name: 'Straw',
    colour: '#DFBB66',
    uses: 'Camp knives, axes, chisels, hammers',
  },
  {
    temperatureC: 240,
    name: 'Dark straw',
    colour: '#C4913F',
    uses: 'Choppers, drawknives, punches',
  },
  { temperatureC: 250, name: 'Brown', colour: '#A4652F', uses: 'Shears, twist drills' },
  { temperatureC: 270, name: 'Purple', colour: '#7C3F72', uses: 'Cold chisels, centre punches' },
  { temperatureC: 290, name: 'Dark blue', colour: '#364294', uses: 'Screwdrivers, light springs' },
  { temperatureC: 310, name: 'Light blue', colour: '#5585BC', uses: 'Springs, wood saws' },
  {
    temperatureC: 320,
    name: 'Grey blue',
    colour: '#869FB6',
    uses: 'Heavy springs, never an edge',
  },
];

export function getTemperBandRange(band: TemperBand): Range {
  const nextBand = TEMPER_BANDS.find(({ temperatureC }) => temperatureC > band.temperatureC);
  return { min: band.temperatureC, max: nextBand?.temperatureC ?? TEMPER_RANGE_C.max };
}
