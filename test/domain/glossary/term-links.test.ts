import { findGlossaryTerm } from '../../../src/domain/glossary/glossary';
import { splitTermLinks } from '../../../src/domain/glossary/term-links';

test('a bare link shows the name of its term in lower case', () => {
  expect(splitTermLinks('A [[cold-shut]] grows.')).toEqual([
    { text: 'A ', term: null },
    { text: 'cold shut', term: findGlossaryTerm('cold-shut') },
    { text: ' grows.', term: null },
  ]);
});

test('a link shows its own words when it has them', () => {
  expect(splitTermLinks('[[cold-shut|Folds]]')).toEqual([
    { text: 'Folds', term: findGlossaryTerm('cold-shut') },
  ]);
});

test('a link to an unknown term is plain text', () => {
  expect(splitTermLinks('[[missing|Folds]]')).toEqual([{ text: 'Folds', term: null }]);
});
