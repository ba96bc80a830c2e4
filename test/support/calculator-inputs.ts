import * as fc from 'fast-check';
import { BAR_SHAPES } from '../../src/domain/bar-stock';
import { FUELS } from '../../src/domain/fuel-rate';
import { STEELS } from '../../src/domain/steels/steel-library';
import { MAX_DAMASCUS_STEP_COUNT, PIECE_COUNT_RANGE } from '../../src/domain/tools/damascus';

export const PROPERTY_SEED = 1084;

/** Mostly in range, often at a limit, and sometimes anything that a field can hold. */
function createNumberArbitrary(min, max) {
  return fc.oneof(
    {
      weight: 8,
      arbitrary: fc
        .integer({ min: 0, max: 1000 })
        .map((step) => min + (max - min) * (step / 1000) ** 4),
    },
    { weight: 4, arbitrary: fc.constantFrom(min, max) },
    { weight: 1, arbitrary: fc.oneof(fc.constantFrom(NaN, 0, -1, Number.MIN_VALUE), fc.double()) },
  );
}

const size = createNumberArbitrary(0.01, 12_000);
const sizeOrZero = createNumberArbitrary(0, 12_000);
const loss = createNumberArbitrary(0, 60);
const minutes = createNumberArbitrary(6, 60_000);
const price = createNumberArbitrary(0, 1e9);
const mass = createNumberArbitrary(0, 1e6);
const bar = fc.record({
  shape: fc.constantFrom(...BAR_SHAPES),
  lengthMm: size,
  widthMm: size,
  thicknessMm: size,
});
const damascusStep = fc.oneof(
  fc.constant({ type: 'fold' }),
  fc.record({ type: fc.constant('stack'), pieceCount: fc.integer(PIECE_COUNT_RANGE) }),
);

export const INPUT_ARBITRARIES = {
  steelMass: fc.record({ bar, densityGramsPerCm3: createNumberArbitrary(1, 23) }),
  stockRemoval: fc.record({
    method: fc.constantFrom('mass', 'size'),
    massBeforeGrams: mass,
    massAfterGrams: mass,
    barBefore: bar,
    barAfter: bar,
  }),
  startingStock: fc.record({
    form: fc.constantFrom('bar', 'chisel', 'point'),
    finishedBar: bar,
    tipThicknessMm: sizeOrZero,
    stockSection: bar,
    allowancePercent: loss,
  }),
  damascus: fc.record({
    startingLayerCount: createNumberArbitrary(2, 200).map(Math.round),
    steps: fc.array(damascusStep, { maxLength: MAX_DAMASCUS_STEP_COUNT }),
    finishedBar: bar,
    lossPerWeldPercent: loss,
  }),
  bevel: fc.record({
    grind: fc.constantFrom('flat', 'full_flat', 'hollow', 'convex'),
    spineThicknessMm: size,
    bladeWidthMm: size,
    bevelWidthMm: size,
    edgeThicknessMm: sizeOrZero,
    wheelDiameterMm: size,
  }),
  fuel: fc.record({
    fuel: fc.constantFrom(...FUELS),
    method: fc.constantFrom('rate', 'container'),
    unitsPerHour: createNumberArbitrary(0, 100),
    unitPriceCents: price,
    containerMassGrams: createNumberArbitrary(100, 2e6),
    containerPriceCents: price,
    containerMinutes: minutes,
    durationMinutes: minutes,
  }),
  quench: fc.record({ steel: fc.constantFrom(...STEELS), thicknessMm: size }),
  ring: fc.record({
    measuredSide: fc.constantFrom('inside', 'outside'),
    diameterMm: size,
    barThicknessMm: size,
    allowanceMm: sizeOrZero,
  }),
  scroll: fc.record({
    spiral: fc.constantFrom('logarithmic', 'archimedean'),
    heightMm: size,
    eyeDiameterMm: size,
    turnCount: createNumberArbitrary(1, 6),
    barThicknessMm: size,
    tailLengthMm: sizeOrZero,
  }),
  barSpacing: fc.record({ openingMm: size, barWidthMm: size, maxGapMm: size }),
};

/** Lists every NaN or Infinity in plain data, as a number or inside a string. */
export function listNonFiniteValues(value) {
  if (typeof value === 'object' && value !== null)
    return Object.values(value).flatMap(listNonFiniteValues);
  const isPrimitive = typeof value === 'number' || typeof value === 'string';
  return isPrimitive && /NaN|Infinity/.test(String(value)) ? [value] : [];
}
