import { applyBarCut, createBarCutDraft, planBarCut } from '../../../src/domain/shop/bar-cut';
import { BAR } from '../../support/shop-fixtures';

function cutLength(bar, lengthMm) {
  return applyBarCut(bar, planBarCut(bar, lengthMm));
}

test('shortens a single bar in place', () => {
  expect(cutLength(BAR, 300)).toMatchObject({
    updatedBar: { quantity: 1, stock: { lengthMm: 700 } },
    offcut: null,
  });
});

test('takes one of several bars and keeps its remainder as an offcut', () => {
  expect(cutLength({ ...BAR, quantity: 3, millHeatNumber: 'H1' }, 300)).toMatchObject({
    updatedBar: { quantity: 2, stock: { lengthMm: 1000 }, unitPriceCents: 3000 },
    offcut: {
      name: '1084 flat bar, offcut',
      quantity: 1,
      stock: { lengthMm: 700 },
      millHeatNumber: 'H1',
    },
  });
});

test.each([
  [3, 2],
  [1, 0],
])(
  'cutting a whole bar turns quantity %d into %d, with no offcut',
  (quantity, expectedQuantity) => {
    expect(cutLength({ ...BAR, quantity }, 1000)).toEqual({
      updatedBar: { ...BAR, quantity: expectedQuantity },
      offcut: null,
    });
  },
);

test.each([39.37, 39.3701])(
  'takes the whole 1000 mm bar for its rounded length of %d in',
  (lengthInches) => {
    expect(planBarCut(BAR, lengthInches * 25.4)).toMatchObject({
      piece: { lengthMm: 1000 },
      remainder: null,
    });
  },
);

test('subtracts lengths in exact decimals', () => {
  const bar = { ...BAR, stock: { ...BAR.stock, lengthMm: 1219.2 } };
  expect(planBarCut(bar, 304.8).remainder.lengthMm).toBe(914.4);
});

test('splits the price by length without gaining a cent', () => {
  expect(planBarCut({ ...BAR, unitPriceCents: 1001 }, 500)).toMatchObject({
    piece: { priceCents: 501 },
    remainder: { priceCents: 500 },
  });
});

test.each([
  ['a shorter bar', { stock: { ...BAR.stock, lengthMm: 299 } }],
  ['several bars that are each shorter', { quantity: 5, stock: { ...BAR.stock, lengthMm: 200 } }],
  ['used-up stock', { quantity: 0 }],
  ['a bar with no length', { stock: { ...BAR.stock, lengthMm: null } }],
])('refuses to cut 300 mm from %s', (_description, fields) => {
  expect(planBarCut({ ...BAR, ...fields }, 300)).toBeNull();
});

test.each([
  ['s235jr', 'ornamental'],
  ['1084', 'knife'],
  [null, 'knife'],
])('a cut from steelId=%s defaults to type=%s', (id, expectedType) => {
  expect(createBarCutDraft({ ...BAR, steel: { id, text: '' } }).type).toBe(expectedType);
});
