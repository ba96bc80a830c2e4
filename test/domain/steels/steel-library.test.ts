import { searchSteels, suggestSteels } from '../../../src/domain/steels/steel-library';

test.each([
  ['01', 'O1'],
  ['0-1', 'O1'],
  ['o1', 'O1'],
  ['AEBL', 'AEB-L'],
  ['aeb l', 'AEB-L'],
  ['80CRV2', '80CrV2'],
  ['1.2842', 'O2'],
  ['St37', 'S235JR'],
  ['AISI 1095', '1095'],
  ['magna', 'MagnaCut'],
])('the query %s finds %s first', (query, expectedGrade) => {
  expect(searchSteels(query)[0].grade).toBe(expectedGrade);
});

test('1080 never finds 1084', () => {
  expect(searchSteels('1080').map(({ grade }) => grade)).toEqual(['1080']);
});

test('a leaf spring is not assumed to be a library steel', () => {
  expect([...searchSteels('leaf spring'), ...suggestSteels('leaf spring')]).toEqual([]);
});

test('suggests the grade for a misspelt name', () => {
  expect(suggestSteels('magnakut')[0].grade).toBe('MagnaCut');
});
