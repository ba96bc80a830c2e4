import * as fc from 'fast-check';
import { calculateCoolingSeconds, getNose } from '../../../src/domain/heat-treatment/cooling-curve';
import {
  calculateTimeConstantSeconds,
  QUENCH_MEDIA,
} from '../../../src/domain/heat-treatment/quench-medium';
import { predictQuench } from '../../../src/domain/heat-treatment/verdict';
import { STEELS } from '../../../src/domain/steels/steel-library';

test('the curve enters the drawn nose exactly when the verdict is not hardened', () => {
  const steelArbitrary = fc.constantFrom(...STEELS.filter(({ hardening }) => hardening));
  fc.assert(
    fc.property(
      steelArbitrary,
      fc.constantFrom(...QUENCH_MEDIA),
      fc.integer({ min: 1, max: 60 }),
      (steel, medium, thicknessMm) => {
        const startC = steel.hardening.austenitizingTemperatureC;
        const timeConstantSeconds = calculateTimeConstantSeconds(medium, thicknessMm);
        const isNoseEntered = getNose(steel.hardening, startC).outline.some(
          ({ temperatureC, timeSeconds }) =>
            calculateCoolingSeconds(startC, timeConstantSeconds, temperatureC) > timeSeconds,
        );
        const { verdict } = predictQuench({
          steel,
          medium,
          thicknessMm,
          austenitizingTemperatureC: startC,
          quenchStartTemperatureC: null,
        });
        expect(isNoseEntered).toBe(verdict !== 'hardened');
      },
    ),
    { seed: 727, numRuns: 2000 },
  );
});
