import { z } from 'zod';
import {
  DUST_HAZARD_LABELS,
  HANDLE_FAMILIES,
  HANDLE_MATERIALS,
  HANDLE_PROPERTIES,
  listHandleMaterials,
  SWATCH_PATTERNS,
} from '../../../src/domain/shop/handle-materials';

const colorSchema = z.string().regex(/^#[\dA-F]{6}$/);
const materialSchema = z.strictObject({
  name: z.string().min(1),
  family: z.enum(HANDLE_FAMILIES),
  ratings: z.record(z.enum(HANDLE_PROPERTIES), z.int().min(1).max(5)),
  bestUses: z.string().min(1),
  dustHazard: z.enum(Object.keys(DUST_HAZARD_LABELS)),
  dustNote: z.string().min(1),
  swatch: z.strictObject({
    pattern: z.enum(SWATCH_PATTERNS),
    baseColor: colorSchema,
    figureColor: colorSchema,
  }),
});

test('every material has five ratings, its uses, a dust hazard and a swatch', () => {
  expect(z.array(materialSchema).safeParse(HANDLE_MATERIALS).error).toBeUndefined();
});

test('has at least 20 materials', () => {
  expect(HANDLE_MATERIALS.length).toBeGreaterThanOrEqual(20);
});

test('names each material once', () => {
  expect(new Set(HANDLE_MATERIALS.map(({ name }) => name)).size).toBe(HANDLE_MATERIALS.length);
});

test.each(HANDLE_FAMILIES)('filters to the family %s', (family) => {
  const materials = listHandleMaterials({ family, sortKey: 'name' });
  expect(new Set(materials.map((material) => material.family))).toEqual(new Set([family]));
});

test.each([
  ['name', 'African blackwood'],
  ['wetGrip', 'Canvas Micarta'],
  ['cost', 'Ash'],
])('sorting by %s puts %s first', (sortKey, expectedName) => {
  expect(listHandleMaterials({ family: null, sortKey })[0].name).toBe(expectedName);
});
