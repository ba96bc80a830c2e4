import { readFile } from 'node:fs/promises';
import { drawSamplePhotos } from '../../dev/sample/sample-photos';
import { EMPTY_WORKSHOP_DETAILS } from '../../src/domain/commissions/workshop-details';
import { renderBuildCard } from '../../src/domain/documents/build-card-document';
import { getPageSize } from '../../src/domain/documents/page-size';
import { renderQuote } from '../../src/domain/documents/quote-document';
import { getLibrarySchedule } from '../../src/domain/heat-treatment/library-schedule';
import { createHoldStep } from '../../src/domain/heat-treatment/step';
import { EMPTY_PROJECT_INPUT } from '../../src/domain/projects/project';
import { findSteel } from '../../src/domain/steels/steel-library';
import { expect, pressButton, pressControl, test } from '../support/browser';
import {
  createBuildRecord,
  createCommission,
  createLine,
  createPaymentInput,
  DOLLARS,
  EUROS,
  VAT,
  WORKSHOP,
} from '../support/commission-fixtures';

/** WebKit prints 1.25 CSS pixels to the point, and Chromium 1.33. */
const WEBKIT_PRINT_SCALE = 16 / 15;
const LONG_NAME = 'Pattern-welded Viking broad seax with a bog oak and reindeer antler handle';
const LONG_BRIEF = Array(12)
  .fill(
    'Two leaves with a latch that opens from either side. Match the scrolls of the old railing, and keep every gap narrow enough for the dog. '.repeat(
      3,
    ),
  )
  .join('\n\n');
const GATE_LINES = [
  createLine(2.5, 1999, { label: 'Flat bar 20 × 6', unit: 'm' }),
  createLine(1.5, 1545, {
    label: 'Hot-dip galvanizing, then two coats of graphite paint on both faces',
    unit: 'm²',
  }),
  createLine(7.25, 5500, { label: 'Forging and fitting', unit: 'h' }),
];

/** Writes the PDF to the test's output directory, and returns its page count. */
async function printPdf(page, markup, { width, height }, scale = 1) {
  await page.setContent(markup);
  const path = test.info().outputPath('document.pdf');
  const pdf = await page.pdf({ path, width: `${width / 72}in`, height: `${height / 72}in`, scale });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

async function drawJpegBase64(page) {
  await page.setContent(`<img alt="Knife" src="${drawSamplePhotos().at(-1).uri}" />`);
  return (await page.getByRole('img').screenshot({ type: 'jpeg' })).toString('base64');
}

for (const [regionCode, options] of Object.entries({ US: DOLLARS, DE: EUROS })) {
  const pageSize = getPageSize(regionCode);

  test.describe(`${regionCode} quote`, () => {
    const printQuote = (page, commission) =>
      printPdf(page, renderQuote(commission, options), pageSize);

    test('with one line takes one page', async ({ page }) => {
      const lines = [createLine(1, 38_500, { label: 'Knife and sheath' })];
      expect(await printQuote(page, createCommission(lines))).toBe(1);
    });

    test('with a deposit takes one page', async ({ page }) => {
      const fields = { tax: VAT, payments: [createPaymentInput(20_000)] };
      expect(await printQuote(page, createCommission(GATE_LINES, fields))).toBe(1);
    });

    test('with sixty lines continues on further pages', async ({ page }) => {
      const lines = Array(20).fill(GATE_LINES).flat();
      const fields = { tax: VAT, payments: [createPaymentInput(300_000)] };
      expect(await printQuote(page, createCommission(lines, fields))).toBeGreaterThan(2);
    });

    test('with a long brief takes two pages', async ({ page }) => {
      const project = { name: LONG_NAME, clientBrief: LONG_BRIEF };
      expect(await printQuote(page, createCommission(GATE_LINES, { project }))).toBe(2);
    });
  });

  test.describe(`${regionCode} build card`, () => {
    const heatTreatment = {
      steps: getLibrarySchedule(findSteel('1084'), options.unitSystem),
      readings: [{ method: 'rockwell', condition: 'tempered', hardnessHrc: 60.5 }],
    };
    const record = createBuildRecord({
      heatTreatments: [heatTreatment],
      finishedDate: '2027-01-15',
    });

    test('with a photo takes one page', async ({ page }) => {
      const markup = renderBuildCard(record, await drawJpegBase64(page), pageSize, options);
      expect(await printPdf(page, markup, pageSize)).toBe(1);
    });

    test('without a photo takes one page', async ({ page }) => {
      const markup = renderBuildCard(record, null, pageSize, options);
      expect(await printPdf(page, markup, pageSize)).toBe(1);
    });

    test('with eight steps takes one page at the scale of iOS', async ({ page }) => {
      const jpegBase64 = await drawJpegBase64(page);
      const cycles = [950, 930, 910, 890].map((temperatureC) =>
        createHoldStep('normalize', { temperatureC }),
      );
      const longRecord = createBuildRecord({
        ...record,
        project: { name: LONG_NAME, technique: 'Three twisted bars and a welded edge' },
        heatTreatments: [{ ...heatTreatment, steps: [...cycles, ...heatTreatment.steps] }],
        workshop: { ...WORKSHOP, markJpegBase64: jpegBase64 },
      });
      const markup = renderBuildCard(longRecord, jpegBase64, pageSize, options);
      expect(await printPdf(page, markup, pageSize, WEBKIT_PRINT_SCALE)).toBe(1);
    });
  });
}

test.describe('without workshop details or a client', () => {
  const pageSize = getPageSize('DE');
  const fields = {
    workshop: EMPTY_WORKSHOP_DETAILS,
    project: { ...EMPTY_PROJECT_INPUT, name: 'Gate hook', type: 'ornamental' },
  };

  test('a quote takes one page', async ({ page }) => {
    const markup = renderQuote(createCommission(GATE_LINES, fields), EUROS);
    expect(await printPdf(page, markup, pageSize)).toBe(1);
  });

  test('a build card takes one page', async ({ page }) => {
    const markup = renderBuildCard(createBuildRecord(fields), null, pageSize, EUROS);
    expect(await printPdf(page, markup, pageSize)).toBe(1);
  });
});

test('the preview downloads the quote that a phone would print', async ({ page }) => {
  await page.goto('/?sample');
  await pressButton(page, /Garden gate/);
  await pressControl(page, 'tab', 'Client');
  await pressButton(page, /^Quote/);

  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Share PDF');

  expect(await readFile(await (await downloadPromise).path(), 'utf8')).toContain('$310.51');
});

test('markup in a project name is rendered as text', async ({ page }) => {
  const project = { name: '<b>A & B</b>' };
  await page.setContent(renderQuote(createCommission(GATE_LINES, { project }), EUROS));
  await expect(page.getByRole('heading', { level: 3 })).toHaveText('<b>A & B</b>');
});
