import * as fc from 'fast-check';
import { calculateBarSpacing } from '../../../src/domain/tools/bar-spacing';
import { getBounds } from '../../../src/domain/tools/polyline';
import { calculateRing } from '../../../src/domain/tools/ring';
import { calculateScroll } from '../../../src/domain/tools/scroll';
import { INPUT_ARBITRARIES, PROPERTY_SEED } from '../../support/calculator-inputs';

describe('ring', () => {
  const INPUT = { measuredSide: 'inside', diameterMm: 100, barThicknessMm: 10, allowanceMm: 0 };

  test.each([
    [{}, 345.6],
    [{ measuredSide: 'outside', diameterMm: 120 }, 345.6],
    [{ allowanceMm: 10 }, 355.6],
  ])('10 mm bar around 100 mm, with %j, takes %d mm', (changes, expectedMm) => {
    expect(calculateRing({ ...INPUT, ...changes }).result.cutLengthMm).toBeCloseTo(expectedMm, 1);
  });

  test('a bar that fills the outside diameter is an error', () => {
    expect(
      calculateRing({ ...INPUT, measuredSide: 'outside', barThicknessMm: 50 }).errors,
    ).toHaveProperty('barThicknessMm');
  });
});

describe('scroll', () => {
  const INPUT = {
    spiral: 'archimedean',
    heightMm: 120,
    eyeDiameterMm: 16,
    turnCount: 2,
    barThicknessMm: 4,
    tailLengthMm: 0,
  };

  // Closed-form arc lengths of two turns from a radius of 10 mm to one of 50 mm.
  test.each([
    ['archimedean', 93.82, 379.53],
    ['logarithmic', 86.76, 314.87],
  ])('a two-turn %s scroll %d mm tall takes %d mm', (spiral, heightMm, expectedMm) => {
    expect(calculateScroll({ ...INPUT, spiral, heightMm }).result.cutLengthMm).toBeCloseTo(
      expectedMm,
      0,
    );
  });

  test('the centre line is one bar thickness lower than the scroll', () => {
    expect(getBounds(calculateScroll(INPUT).result.centreLine).height).toBeCloseTo(116);
  });

  test('the tail adds its own length', () => {
    const { result } = calculateScroll({ ...INPUT, tailLengthMm: 80 });

    expect(result.cutLengthMm - calculateScroll(INPUT).result.cutLengthMm).toBeCloseTo(80);
  });

  test('overlapping turns are an error', () => {
    expect(calculateScroll({ ...INPUT, turnCount: 6, barThicknessMm: 12 }).errors).toHaveProperty(
      'turnCount',
    );
  });

  test('an eye as large as the scroll is an error', () => {
    expect(calculateScroll({ ...INPUT, eyeDiameterMm: 120 }).errors).toHaveProperty('heightMm');
  });
});

describe('bar spacing', () => {
  test.each([
    [4200, 12, 120, 31, 119.6],
    [320, 10, 100, 2, 100],
    [49 * 25.4, 12.7, 101.6, 10, 101.6],
    [90, 12, 100, 0, 90],
  ])(
    '%d mm with %d mm bars and gaps up to %d mm takes %d bars, %d mm apart',
    (openingMm, barWidthMm, maxGapMm, barCount, gapMm) => {
      expect(calculateBarSpacing({ openingMm, barWidthMm, maxGapMm }).result).toMatchObject({
        barCount,
        gapMm: expect.closeTo(gapMm, 1),
      });
    },
  );

  test('centres are measured from the face of the post', () => {
    expect(
      calculateBarSpacing({ openingMm: 320, barWidthMm: 10, maxGapMm: 100 }).result.centresMm,
    ).toEqual([105, 215]);
  });

  test('a bar wider than the opening is an error', () => {
    expect(
      calculateBarSpacing({ openingMm: 150, barWidthMm: 200, maxGapMm: 100 }).errors,
    ).toHaveProperty('barWidthMm');
  });

  test('no gap exceeds the maximum', () => {
    const property = fc.property(INPUT_ARBITRARIES.barSpacing, (input) => {
      const { result } = calculateBarSpacing(input);
      fc.pre(result !== null);
      expect(result.gapMm).toBeLessThan(input.maxGapMm + 0.001);
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 1000 });
  });
});
