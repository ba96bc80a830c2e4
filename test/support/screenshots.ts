import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './browser';

/** Longer than a sheet's fade. */
const SETTLE_DELAY_MS = 450;

/** Writes screenshots/<theme>/<name>.png, and fails on a serious accessibility finding in that state. */
export async function saveScreenshot(page, name) {
  await page.waitForFunction(() => document.body.innerText.trim() !== '');
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: `screenshots/${test.info().project.name}/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 160)}`));
  expect.soft(findings, `Accessibility of ${name}`).toEqual([]);
  expect.soft(await listSmallTargets(page), `Small targets of ${name}`).toEqual([]);
}

/** Leaves out links, which stand inside sentences. */
function listSmallTargets(page) {
  const roleSelectors = ['button', 'radio', 'checkbox', 'tab', 'switch', 'slider'].map(
    (role) => `[role=${role}]`,
  );
  const controls = page
    .locator(['input', 'textarea', ...roleSelectors].join())
    .filter({ visible: true });
  return controls.evaluateAll((elements) =>
    elements
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 48)
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}

export async function scrollDown(page, distance = 650) {
  await page.mouse.move(24, 450);
  await page.mouse.wheel(0, distance);
}
