import { calculateDamascus, getLayerThicknessParts } from '../../../src/domain/tools/damascus';
import { calculateStartingStock } from '../../../src/domain/tools/starting-stock';
import { calculateSteelMass, DENSITY_RULE } from '../../../src/domain/tools/steel-mass';
import { calculateStockRemoval } from '../../../src/domain/tools/stock-removal';
import { IMPERIAL, METRIC, METRIC_COMMA } from '../../support/journal-fixtures';

const FLAT_BAR = { shape: 'flat', lengthMm: 300, widthMm: 40, thicknessMm: 6 };
const ROUND_BAR = { shape: 'round', lengthMm: 300, widthMm: 20, thicknessMm: NaN };
const SQUARE_BAR = { ...ROUND_BAR, shape: 'square' };

describe('steel mass', () => {
  test.each([
    [FLAT_BAR, 565.2],
    [ROUND_BAR, 739.8],
    [SQUARE_BAR, 942],
  ])('%j weighs %d g', (bar, expectedGrams) => {
    expect(calculateSteelMass({ bar, densityGramsPerCm3: 7.85 }).result.massGrams).toBeCloseTo(
      expectedGrams,
      1,
    );
  });

  test.each([NaN, 0, -5, 12_001])('a length of %d mm gives no result', (lengthMm) => {
    expect(
      calculateSteelMass({ bar: { ...FLAT_BAR, lengthMm }, densityGramsPerCm3: 7.85 }).result,
    ).toBeNull();
  });

  test.each([
    ['7,85', METRIC_COMMA],
    ['0.2836', IMPERIAL],
    ['7.85 g/cm3', IMPERIAL],
  ])('a density typed as %s is 7.85 g/cm³', (text, options) => {
    expect(DENSITY_RULE.quantity.parseText(text, options).value).toBeCloseTo(7.85, 2);
  });
});

describe('stock removal', () => {
  test.each([
    [400, 240, 40],
    [400, 400, 0],
    [400, 0, 100],
  ])(
    '%d g ground to %d g removes %d percent',
    (massBeforeGrams, massAfterGrams, expectedPercent) => {
      expect(
        calculateStockRemoval({ method: 'mass', massBeforeGrams, massAfterGrams }).result
          .removedPercent,
      ).toBe(expectedPercent);
    },
  );

  test('halving the thickness removes half of the mass', () => {
    const { result } = calculateStockRemoval({
      method: 'size',
      barBefore: FLAT_BAR,
      barAfter: { ...FLAT_BAR, thicknessMm: 3 },
    });

    expect(result.removedGrams).toBeCloseTo(282.6, 1);
  });

  test('a starting mass of zero gives no result', () => {
    expect(
      calculateStockRemoval({ method: 'mass', massBeforeGrams: 0, massAfterGrams: 0 }).result,
    ).toBeNull();
  });

  test('a bar that grew is an error', () => {
    expect(
      calculateStockRemoval({ method: 'size', barBefore: FLAT_BAR, barAfter: SQUARE_BAR }).errors,
    ).toHaveProperty('barAfter');
  });
});

describe('starting stock', () => {
  const INPUT = {
    form: 'bar',
    finishedBar: SQUARE_BAR,
    stockSection: SQUARE_BAR,
    tipThicknessMm: 0,
    allowancePercent: 0,
  };

  test('10 in of 3/8 square takes 7.16 in of 1/2 round', () => {
    const { result } = calculateStartingStock({
      ...INPUT,
      finishedBar: { shape: 'square', lengthMm: 254, widthMm: 9.525 },
      stockSection: { shape: 'round', widthMm: 12.7 },
    });

    expect(result.cutLengthMm / 25.4).toBeCloseTo(7.16, 2);
  });

  test.each([
    ['chisel', 0, 150],
    ['point', 0, 100],
    ['chisel', 10, 225],
    ['point', 10, 175],
  ])(
    'a 300 mm %s with a %d mm tip takes %d mm of the same 20 mm bar',
    (form, tipThicknessMm, expectedMm) => {
      expect(
        calculateStartingStock({ ...INPUT, form, tipThicknessMm }).result.cutLengthMm,
      ).toBeCloseTo(expectedMm);
    },
  );

  test('an allowance of 10 percent adds a tenth', () => {
    expect(
      calculateStartingStock({ ...INPUT, allowancePercent: 10 }).result.cutLengthMm,
    ).toBeCloseTo(330);
  });

  test('stock lighter than the finished section needs upsetting', () => {
    expect(
      calculateStartingStock({ ...INPUT, stockSection: ROUND_BAR }).result.isUpsettingNeeded,
    ).toBe(true);
  });

  test('a tip thicker than the thick end is an error', () => {
    expect(
      calculateStartingStock({ ...INPUT, form: 'point', tipThicknessMm: 21 }).errors,
    ).toHaveProperty('tipThicknessMm');
  });
});

describe('damascus', () => {
  const INPUT = {
    startingLayerCount: 5,
    steps: [{ type: 'fold' }],
    finishedBar: FLAT_BAR,
    lossPerWeldPercent: 10,
  };

  test('5 layers cut in three and stacked four times give 405', () => {
    const steps = Array(4).fill({ type: 'stack', pieceCount: 3 });

    expect(calculateDamascus({ ...INPUT, steps }).result.layerCount).toBe(405);
  });

  test('one fold of 5 layers divides the finished thickness by 10', () => {
    expect(calculateDamascus(INPUT).result.layerThicknessMm).toBeCloseTo(0.6);
  });

  test('the loss compounds over the first weld and each step', () => {
    expect(calculateDamascus(INPUT).result.startingMassGrams).toBeCloseTo(565.2 / 0.81, 1);
  });

  test.each([
    [0.0254, METRIC, { value: '25.4', unit: 'µm' }],
    [0.0254, IMPERIAL, { value: '1', unit: 'thou' }],
    [1e-9, METRIC, { value: '< 0.01', unit: 'µm' }],
  ])('a layer of %d mm is shown in %j as %j', (thicknessMm, options, expectedParts) => {
    expect(getLayerThicknessParts(thicknessMm, options)).toEqual(expectedParts);
  });
});
