import * as fc from 'fast-check';
import { calculateBevel } from '../../src/domain/tools/bevel';
import {
  buildBevelPath,
  buildFlatPath,
  getBladeSection,
} from '../../src/features/tools/bevel/section-geometry';
import {
  INPUT_ARBITRARIES,
  listNonFiniteValues,
  PROPERTY_SEED,
} from '../support/calculator-inputs';

const validInput = INPUT_ARBITRARIES.bevel.filter((input) => calculateBevel(input).result !== null);

test('no cross section holds NaN or Infinity', () => {
  const property = fc.property(validInput, (input) => {
    const section = getBladeSection(input);
    expect(listNonFiniteValues([buildFlatPath(section), buildBevelPath(section)])).toEqual([]);
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});

test('the cross section is drawn at the calculated angle', () => {
  const property = fc.property(validInput, (input) => {
    const { halfSpine, halfEdge, shoulderY, edgeY } = getBladeSection(input);
    const drawnDegrees = (Math.atan2(halfSpine - halfEdge, edgeY - shoulderY) * 180) / Math.PI;
    expect(drawnDegrees).toBeCloseTo(calculateBevel(input).result.anglePerSideDegrees, 3);
  });

  fc.assert(property, { seed: PROPERTY_SEED });
});
