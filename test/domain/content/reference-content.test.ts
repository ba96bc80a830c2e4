import { CONTENT_TOPICS } from '../../../src/domain/content-topic';
import { TIPS } from '../../../src/domain/daily-tip/tips';
import { getRelatedTerms, GLOSSARY_TERMS } from '../../../src/domain/glossary/glossary';
import { HAZARDS, SAFETY_CHECKLIST } from '../../../src/domain/safety/safety';
import { normalizeSearchText } from '../../../src/domain/text';
import { SYMPTOMS } from '../../../src/domain/troubleshooting/symptoms';
import {
  listBrokenScreenLinks,
  listBrokenTermLinks,
  listStrings,
  listUnconvertedTexts,
} from '../../support/content-checks';

function listDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function convertToKebabCase(name) {
  return normalizeSearchText(name).replaceAll("'", '').replace(/\W+/g, '-');
}

describe.each([
  ['glossary', GLOSSARY_TERMS],
  ['tips', TIPS],
  ['safety', [HAZARDS, SAFETY_CHECKLIST]],
  ['troubleshooting', SYMPTOMS],
])('%s text', (_, content) => {
  test('has no figure outside the unit markup', () => {
    expect(listUnconvertedTexts(content)).toEqual([]);
  });

  test('links only to terms in the glossary', () => {
    expect(listBrokenTermLinks(content)).toEqual([]);
  });

  test('has no empty string', () => {
    expect(listStrings(content)).not.toContain('');
  });
});

test.each([
  ['glossary terms', 'id', GLOSSARY_TERMS],
  ['glossary terms', 'definition', GLOSSARY_TERMS],
  ['tips', 'id', TIPS],
  ['tips', 'title', TIPS],
  ['tips', 'body', TIPS],
  ['hazards', 'id', HAZARDS],
  ['symptoms', 'id', SYMPTOMS],
])('no two %s have the same %s', (_, field, entries) => {
  expect(listDuplicates(entries.map((entry) => entry[field]))).toEqual([]);
});

test.each([
  ['glossary terms', GLOSSARY_TERMS],
  ['tips', TIPS],
])('%s cover exactly the content topics', (_, entries) => {
  expect(new Set(entries.map(({ topic }) => topic))).toEqual(new Set(CONTENT_TOPICS));
});

test('fields that are shown as plain text hold no markup', () => {
  const plainTexts = listStrings([
    GLOSSARY_TERMS.map(({ name }) => name),
    TIPS.map(({ title, links }) => [title, links]),
    HAZARDS.map(({ title, summary, emergency }) => [title, summary, emergency]),
    SYMPTOMS.map(({ title, summary, outlook, links }) => [title, summary, outlook, links]),
    SYMPTOMS.flatMap(({ causes }) => causes.map(({ title }) => title)),
  ]);
  expect(plainTexts.filter((text) => /[{[]/.test(text))).toEqual([]);
});

test('tips and symptoms link only to screens that exist', () => {
  const links = [...TIPS, ...SYMPTOMS].flatMap((entry) => entry.links);
  expect(listBrokenScreenLinks(links)).toEqual([]);
});

describe('glossary', () => {
  test('has at least 300 terms', () => {
    expect(GLOSSARY_TERMS.length).toBeGreaterThanOrEqual(300);
  });

  test('uses the kebab-case of each name as its id', () => {
    expect(GLOSSARY_TERMS.filter(({ id, name }) => id !== convertToKebabCase(name))).toEqual([]);
  });

  test('gives no name or alias to two terms', () => {
    const names = GLOSSARY_TERMS.flatMap(({ name, aliases }) => [name, ...aliases]);
    expect(listDuplicates(names.map(convertToKebabCase))).toEqual([]);
  });

  test('gives every term a related term', () => {
    expect(GLOSSARY_TERMS.filter(({ relatedIds }) => relatedIds.length === 0)).toEqual([]);
  });

  test('relates a term only to other terms that exist', () => {
    const invalidTerms = GLOSSARY_TERMS.filter(
      (term) =>
        term.relatedIds.includes(term.id) || getRelatedTerms(term).length < term.relatedIds.length,
    );
    expect(invalidTerms).toEqual([]);
  });

  test('has no term link inside a definition', () => {
    expect(GLOSSARY_TERMS.filter(({ definition }) => definition.includes('[['))).toEqual([]);
  });
});

test('there are at least 122 tips', () => {
  expect(TIPS.length).toBeGreaterThanOrEqual(122);
});

test('consecutive tips have different topics', () => {
  expect(TIPS.filter((tip, index) => tip.topic === TIPS[index - 1]?.topic)).toEqual([]);
});

test.each(SYMPTOMS)('symptom $id has at least four causes', ({ causes }) => {
  expect(causes.length).toBeGreaterThanOrEqual(4);
});
