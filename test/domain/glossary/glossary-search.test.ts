import { GLOSSARY_TERMS } from '../../../src/domain/glossary/glossary';
import { searchGlossary, suggestGlossaryTerms } from '../../../src/domain/glossary/glossary-search';
import { insertLetterHeadings } from '../../../src/domain/glossary/letter-sections';

test.each([
  ['cold shut', 'cold-shut'],
  [' COLD-SHUT ', 'cold-shut'],
  ['coldshut', 'cold-shut'],
  ['marten', 'martensite'],
  ['temper', 'tempering'],
  ['scale', 'scale'],
  ['repousse', 'repousse'],
  ["dragon's breath", 'dragons-breath'],
  ['dragons breath', 'dragons-breath'],
  ['vise', 'leg-vice'],
  ['normalising', 'normalizing'],
  ['hrc', 'rockwell-hardness'],
  ['g-10', 'g10'],
  ['velvet grey', 'grain'],
])('searching for %j ranks %s first', (query, expectedId) => {
  expect(searchGlossary({ query, topic: null })[0].id).toBe(expectedId);
});

test('substring search returns nothing for a misspelling', () => {
  expect(searchGlossary({ query: 'martinsite', topic: null })).toEqual([]);
});

test('a topic limits the matches', () => {
  const terms = searchGlossary({ query: 'edge', topic: 'axes' });
  expect(new Set(terms.map(({ topic }) => topic))).toEqual(new Set(['axes']));
});

test.each([
  ['martinsite', 'martensite'],
  ['anealing', 'annealing'],
  ['ricaso', 'ricasso'],
  ['damascas', 'damascus'],
  ['cold shuts', 'cold-shut'],
])('the first suggestion for %j is %s', (query, expectedId) => {
  expect(suggestGlossaryTerms({ query, topic: null })[0].id).toBe(expectedId);
});

test('an empty query returns every term', () => {
  expect(searchGlossary({ query: '', topic: null })).toHaveLength(GLOSSARY_TERMS.length);
});

test('each initial letter heads one section, in alphabetical order', () => {
  const rows = insertLetterHeadings(searchGlossary({ query: '', topic: null }));
  const expectedLetters = [...new Set(GLOSSARY_TERMS.map(({ name }) => name[0]))].sort();
  expect(rows.filter((row) => typeof row === 'string')).toEqual(expectedLetters);
});
