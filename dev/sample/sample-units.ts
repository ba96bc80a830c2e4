import { MM_PER_INCH, roundReferenceTemperature } from '../../src/domain/units/units';
import type { Services } from '../../src/services/services';

/** In an imperial locale, rounds each length and temperature of `sample` to what a smith would type. */
export function localizeSample<Sample>({ locale }: Services, sample: Sample): Sample {
  if (locale.unitSystem === 'metric') return sample;
  return JSON.parse(JSON.stringify(sample), (key, value) => {
    if (typeof value !== 'number') return value;
    if (key === 'temperatureC') return roundReferenceTemperature(value, 'imperial');
    return key.endsWith('Mm') ? roundToInchFraction(value) : value;
  });
}

function roundToInchFraction(lengthMm: number): number {
  const stepMm = MM_PER_INCH / getInchDenominator(lengthMm);
  return Math.round(lengthMm / stepMm) * stepMm;
}

function getInchDenominator(lengthMm: number): number {
  if (lengthMm < 6) return 32;
  return lengthMm < 75 ? 16 : 4;
}
