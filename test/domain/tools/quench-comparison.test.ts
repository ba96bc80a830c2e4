import * as fc from 'fast-check';
import { findSteel } from '../../../src/domain/steels/steel-library';
import { compareQuenchMedia, getOutcomeTone } from '../../../src/domain/tools/quench-comparison';
import { INPUT_ARBITRARIES, PROPERTY_SEED } from '../../support/calculator-inputs';

function getOutcome(steelId, thicknessMm, medium) {
  const { outcomes } = compareQuenchMedia({ steel: findSteel(steelId), thicknessMm }).result;
  return outcomes.find((outcome) => outcome.medium === medium);
}

test.each([
  ['1084', 4, 'fast_oil', 'cleared_nose'],
  ['1084', 4, 'air', 'slow_cooling'],
  ['1084', 12, 'fast_oil', 'thick_section'],
  ['1018', 4, 'brine', 'low_carbon'],
])('%s at %d mm in %s gives %s', (steelId, thicknessMm, medium, expectedReason) => {
  expect(getOutcome(steelId, thicknessMm, medium).prediction.reason).toBe(expectedReason);
});

test.each([
  ['1084', 'fast_oil', 'moderate'],
  ['o1', 'fast_oil', 'high'],
  ['o1', 'brine', 'very_high'],
  ['a2', 'air', 'very_low'],
])('%s in %s has a %s crack risk', (steelId, medium, expectedRisk) => {
  expect(getOutcome(steelId, 4, medium).crackRisk).toBe(expectedRisk);
});

test('a quench that hardens but may crack is shown as a warning', () => {
  expect(getOutcomeTone(getOutcome('o1', 4, 'water'))).toBe('warning');
});

test('a medium hardens exactly when it cools within the drawn limit', () => {
  const property = fc.property(INPUT_ARBITRARIES.quench, (input) => {
    const { result } = compareQuenchMedia(input);
    fc.pre(result !== null && result.criticalCoolingSeconds !== null);
    expect(result.outcomes.map(({ prediction }) => prediction.verdict === 'hardened')).toEqual(
      result.outcomes.map(({ coolingSeconds }) => coolingSeconds <= result.criticalCoolingSeconds),
    );
  });

  fc.assert(property, { seed: PROPERTY_SEED });
});
