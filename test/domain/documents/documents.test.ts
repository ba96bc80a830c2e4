import Big from 'big.js';
import { array, assert, integer, property, tuple } from 'fast-check';
import { renderBuildCard } from '../../../src/domain/documents/build-card-document';
import { createFileName } from '../../../src/domain/documents/file-name';
import { getPageSize } from '../../../src/domain/documents/page-size';
import { renderQuote } from '../../../src/domain/documents/quote-document';
import {
  createBuildRecord,
  createCommission,
  createLine,
  createPaymentInput,
  DOLLARS,
  EUROS,
  VAT,
} from '../../support/commission-fixtures';

const A4 = getPageSize('DE');

/** Returns the class and the data cells of each table row that has an amount. */
function parseAmountRows(markup) {
  return [...markup.matchAll(/<tr(?: class="(\w+)")?>(.*?)<\/tr>/gs)]
    .map(([, type, content]) => ({
      type,
      cells: [...content.matchAll(/<td.*?>(.*?)<\/td>/gs)].map(([, text]) => text),
    }))
    .filter(({ cells }) => cells.at(-1)?.includes('$'));
}

function parseCents(text) {
  return Number(text.replace('−', '-').replace(/[$,.]/g, ''));
}

describe('a printed quote adds up', () => {
  const lineArbitrary = tuple(
    integer({ min: 1, max: 5000 }),
    integer({ min: 1, max: 64 }),
    integer({ min: -50_000, max: 5_000_000 }),
  ).map(([numerator, denominator, unitCostCents]) =>
    createLine(numerator / denominator, unitCostCents),
  );
  const paymentArbitrary = integer({ min: 1, max: 1e7 }).map((amountCents) =>
    createPaymentInput(amountCents),
  );
  const rowsArbitrary = tuple(array(lineArbitrary, { minLength: 1 }), array(paymentArbitrary)).map(
    ([lines, payments]) =>
      parseAmountRows(renderQuote(createCommission(lines, { tax: VAT, payments }), DOLLARS)),
  );

  test('across each line', () => {
    assert(
      property(rowsArbitrary, ([{ cells }]) => {
        const [, quantity, unitPrice, amount] = cells;
        const productCents = Big(quantity).times(parseCents(unitPrice)).round(0, Big.roundHalfUp);
        expect(productCents.eq(parseCents(amount))).toBe(true);
      }),
    );
  });

  test('down to each subtotal, total and balance', () => {
    expect.hasAssertions();
    assert(
      property(rowsArbitrary, (rows) => {
        let sumCents = 0;
        for (const { type, cells } of rows) {
          const amountCents = parseCents(cells.at(-1));
          if (type === 'subtotal' || type === 'total') expect(amountCents).toBe(sumCents);
          else sumCents += amountCents;
        }
      }),
    );
  });
});

describe('a quote', () => {
  const payments = [createPaymentInput(2000, { note: 'Paid late' })];
  const markup = renderQuote(
    createCommission([createLine(2.5, 1820, { unit: 'kg' })], { tax: VAT, payments }),
    EUROS,
  );

  test.each([
    ['workshop', 'Alder Creek Forge'],
    ['client', 'Orchard Lane Nursery'],
    ['number', 'Q-0007'],
    ['validity', '14 Feb 2027'],
    ['brief', 'walnut handle'],
    ['quantity', '2,5 kg'],
    ['tax', '8,65 €'],
    ['total', '54,15 €'],
    ['deposit', '−20,00 €'],
    ['balance', '34,15 €'],
    ['terms', 'due on collection'],
  ])('prints its %s', (_, expectedText) => {
    expect(markup).toContain(expectedText);
  });

  test('omits the notes of payments', () => {
    expect(markup).not.toContain('Paid late');
  });
});

test('a build card has no prices', () => {
  const record = createBuildRecord({ project: { estimateLines: [createLine(1, 4550)] } });
  expect(renderBuildCard(record, null, A4, EUROS)).not.toMatch(/€|45,50/);
});

test.each([
  ['quote', (project) => renderQuote(createCommission([], { project }), EUROS)],
  ['build card', (project) => renderBuildCard(createBuildRecord({ project }), null, A4, EUROS)],
])('a %s escapes markup in the project name', (_, renderMarkup) => {
  const markup = renderMarkup({ name: '<b>A & B</b>' });
  expect(markup).toContain('&#60;b&#62;A &#38; B&#60;/b&#62;');
  expect(markup).not.toContain('<b>');
});

test.each([
  ['US', 612],
  ['CA', 612],
  ['GB', 595],
  [null, 595],
])('region %s gets a page %d pt wide', (regionCode, expectedWidth) => {
  expect(getPageSize(regionCode).width).toBe(expectedWidth);
});

test.each([
  ['Q-0007 Gartentür 3/16" #2', 'q-0007-gartentur-3-16-2.pdf'],
  ['Q-0007 ../../包丁', 'q-0007.pdf'],
])('the title %s gives the file name %s', (title, expectedName) => {
  expect(createFileName(title, 'pdf')).toBe(expectedName);
});
