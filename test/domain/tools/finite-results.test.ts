import * as fc from 'fast-check';
import { calculateBarSpacing } from '../../../src/domain/tools/bar-spacing';
import { calculateBevel } from '../../../src/domain/tools/bevel';
import { calculateDamascus } from '../../../src/domain/tools/damascus';
import { calculateFuelCost } from '../../../src/domain/tools/fuel-cost';
import { compareQuenchMedia } from '../../../src/domain/tools/quench-comparison';
import { calculateRing } from '../../../src/domain/tools/ring';
import { calculateScroll } from '../../../src/domain/tools/scroll';
import { calculateStartingStock } from '../../../src/domain/tools/starting-stock';
import { calculateSteelMass } from '../../../src/domain/tools/steel-mass';
import { calculateStockRemoval } from '../../../src/domain/tools/stock-removal';
import {
  INPUT_ARBITRARIES,
  listNonFiniteValues,
  PROPERTY_SEED,
} from '../../support/calculator-inputs';

test.each([
  ['steelMass', calculateSteelMass],
  ['stockRemoval', calculateStockRemoval],
  ['startingStock', calculateStartingStock],
  ['damascus', calculateDamascus],
  ['bevel', calculateBevel],
  ['fuel', calculateFuelCost],
  ['quench', compareQuenchMedia],
  ['ring', calculateRing],
  ['scroll', calculateScroll],
  ['barSpacing', calculateBarSpacing],
])('no %s result holds NaN or Infinity', (name, calculate) => {
  const property = fc.property(INPUT_ARBITRARIES[name], (input) => {
    const { result } = calculate(input);
    fc.pre(result !== null);
    expect(listNonFiniteValues(result)).toEqual([]);
  });

  fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});
