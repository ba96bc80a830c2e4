import { calculateBevel, calculateSagittaMm } from '../../../src/domain/tools/bevel';

const INPUT = {
  grind: 'flat',
  spineThicknessMm: 4,
  edgeThicknessMm: 0.5,
  bevelWidthMm: 10,
  bladeWidthMm: 35,
  wheelDiameterMm: 250,
};

test.each([
  ['flat', 9.93],
  ['hollow', 9.93],
  ['convex', 9.93],
  ['full_flat', 2.86],
])('a %s grind from 4 mm to 0.5 mm is %d° per side', (grind, expectedDegrees) => {
  expect(calculateBevel({ ...INPUT, grind }).result.anglePerSideDegrees).toBeCloseTo(
    expectedDegrees,
    2,
  );
});

test('a full flat grind ignores its hidden fields', () => {
  expect(
    calculateBevel({ ...INPUT, grind: 'full_flat', bevelWidthMm: NaN, wheelDiameterMm: NaN })
      .result,
  ).not.toBeNull();
});

test.each([
  ['an edge as thick as the spine', { edgeThicknessMm: 4 }, 'edgeThicknessMm'],
  ['a bevel wider than the blade', { bevelWidthMm: 36 }, 'bevelWidthMm'],
  ['a wheel smaller than the bevel', { grind: 'hollow', wheelDiameterMm: 8 }, 'wheelDiameterMm'],
  [
    'hollows that meet',
    { grind: 'hollow', bevelWidthMm: 30, wheelDiameterMm: 100 },
    'wheelDiameterMm',
  ],
])('%s is an error at its field', (description, changes, expectedField) => {
  expect(calculateBevel({ ...INPUT, ...changes })).toEqual({
    result: null,
    errors: { [expectedField]: expect.any(String) },
  });
});

test('a 250 mm wheel sinks a 10 mm bevel 0.1 mm below its chord', () => {
  expect(calculateSagittaMm({ ...INPUT, grind: 'hollow' })).toBeCloseTo(-0.103, 3);
});

test('an undercut hollow is thinnest behind the edge', () => {
  const { result } = calculateBevel({ ...INPUT, grind: 'hollow', bevelWidthMm: 25 });

  expect(result.minThicknessMm).toBeCloseTo(0.38, 2);
});
