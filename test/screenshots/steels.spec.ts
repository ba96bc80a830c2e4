import { fillFields, pressButton, pressControl, test } from '../support/browser';
import { saveScreenshot, scrollDown } from '../support/screenshots';

const SEARCH_LABEL = 'Search grades and other names';

async function saveScrolledScreenshots(page, name, screenCount) {
  for (let index = 1; index <= screenCount; index += 1) {
    await saveScreenshot(page, `${name}-${index}`);
    await scrollDown(page, page.viewportSize().height - 180);
  }
}

test('steel list', async ({ page }) => {
  await page.goto('/steels');
  await saveScreenshot(page, 'steels');
  await pressControl(page, 'radio', 'My steels');
  await saveScreenshot(page, 'steels-own-empty');
  await fillFields(page, { [SEARCH_LABEL]: '1085' });
  await saveScreenshot(page, 'steels-suggestions');
  await fillFields(page, { [SEARCH_LABEL]: 'rebar' });
  await saveScreenshot(page, 'steels-no-results');
});

test('steel detail', async ({ page }) => {
  await page.goto('/steels/o1');
  await saveScrolledScreenshots(page, 'steel', 4);
  for (const steelId of ['154cm', 'wrought-iron', 'missing']) {
    await page.goto(`/steels/${steelId}`);
    await saveScreenshot(page, `steel-${steelId}`);
  }
});

test('my results', async ({ page }) => {
  await page.goto('/steels/1084?sample');
  await saveScrolledScreenshots(page, 'steel-with-results', 2);
  await pressButton(page, /All \d+ results/);
  await saveScreenshot(page, 'steel-results');
  await pressControl(page, 'radio', '62 HRC');
  await saveScreenshot(page, 'steel-results-filtered');
  await page.goto('/steels?sample');
  await pressControl(page, 'radio', 'My steels');
  await saveScreenshot(page, 'steels-own');
  await pressButton(page, /15N20 damascus/);
  await saveScreenshot(page, 'steel-own');
  await pressButton(page, 'Back');
  await pressButton(page, /Leaf spring/);
  await saveScreenshot(page, 'steel-own-file-test');
});

test('my results without records', async ({ page }) => {
  await page.goto('/steels/own?name=Rebar');
  await saveScreenshot(page, 'steel-own-no-records');
  await page.goto('/steels/1095?fail=read');
  await saveScreenshot(page, 'steel-read-failure');
});

test('steel comparison', async ({ page }) => {
  await page.goto('/steels/compare');
  await saveScrolledScreenshots(page, 'steel-compare', 2);
});

test('unknown steel', async ({ page }) => {
  await page.goto('/steels/unknown');
  await saveScrolledScreenshots(page, 'steel-unknown', 3);
  await pressControl(page, 'radio', 'A few forks');
  await saveScreenshot(page, 'steel-unknown-answered');
});

test('schedules', async ({ page }) => {
  await page.goto('/tools/schedules');
  await saveScreenshot(page, 'schedules');
});

test('temper for hardness', async ({ page }) => {
  await page.goto('/tools/temper-for-hardness');
  await saveScreenshot(page, 'temper');
  for (const [name, text] of Object.entries({
    'not-advised': '55',
    'no-figure': '68',
    invalid: '0',
  })) {
    await fillFields(page, { 'Target hardness': text });
    await saveScreenshot(page, `temper-${name}`);
  }
  await page.goto('/tools/temper-for-hardness?steelId=m2');
  await fillFields(page, { 'Target hardness': '64' });
  await saveScreenshot(page, 'temper-secondary-hardening');
  await page.goto('/tools/temper-for-hardness?steelId=1018');
  await saveScreenshot(page, 'temper-mild-steel');
});

test.describe(() => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 640 } });

  test('steels on a narrow phone in imperial units', async ({ page }) => {
    await page.goto('/steels');
    await saveScreenshot(page, 'narrow-steels');
    await page.goto('/steels/4140');
    await saveScrolledScreenshots(page, 'narrow-steel', 4);
    await page.goto('/steels/compare?firstId=shirogami-2&secondId=magnacut');
    await saveScrolledScreenshots(page, 'narrow-steel-compare', 2);
    await page.goto('/tools/schedules');
    await pressControl(page, 'radio', 'Stainless');
    await saveScreenshot(page, 'narrow-schedules');
    await page.goto('/tools/temper-for-hardness?steelId=aeb-l');
    await pressControl(page, 'radio', 'Find hardness');
    await saveScreenshot(page, 'narrow-temper');
  });
});
