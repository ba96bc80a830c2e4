import { existsSync } from 'node:fs';
import { findGlossaryTerm } from '../../src/domain/glossary/glossary';
import { HAZARDS } from '../../src/domain/safety/safety';
import { STEELS } from '../../src/domain/steels/steel-library';
import { SYMPTOMS } from '../../src/domain/troubleshooting/symptoms';
import { formatContentText } from '../../src/domain/units/content-text';
import { METRIC_LOCALE, US_LOCALE } from './test-device';

const METRIC_FIGURE = /[{}]|°C|\d ?(mm|cm|m|g|kg)\b|metre|litre|Celsius/;
const IMPERIAL_FIGURE = /[{}]|°F|[./]\d+ in\b|\d in[.,]|\d ?["″]|\binch|\blb\b|gallon|Fahrenheit/;
const DYNAMIC_ROUTES = [
  ...STEELS.map(({ id }) => `/steels/${id}`),
  ...HAZARDS.map(({ id }) => `/safety/${id}`),
  ...SYMPTOMS.map(({ id }) => `/troubleshooting/${id}`),
];

/** Returns every string nested in `content`. */
export function listStrings(content) {
  return typeof content === 'string' ? [content] : Object.values(content).flatMap(listStrings);
}

/** Returns the texts that show a user a figure in the other unit system, or unresolved markup. */
export function listUnconvertedTexts(content) {
  return listStrings(content).filter(
    (text) =>
      METRIC_FIGURE.test(formatContentText(text, US_LOCALE)) ||
      IMPERIAL_FIGURE.test(formatContentText(text, METRIC_LOCALE)),
  );
}

export function listBrokenTermLinks(content) {
  return listStrings(content)
    .flatMap((text) => text.match(/(?<=\[\[)[^|\]]+/g) ?? [])
    .filter((termId) => findGlossaryTerm(termId) === null);
}

export function listBrokenScreenLinks(links) {
  return links.filter(({ route }) => !hasRouteFile(route) && !DYNAMIC_ROUTES.includes(route));
}

function hasRouteFile(route) {
  return existsSync(`src/app${route}.tsx`) || existsSync(`src/app${route}/index.tsx`);
}
