import { test as baseTest, expect } from '@playwright/test';

export { expect };

/** Fails a test that logs an error or a warning, or that requests anything but localhost. */
export const test = baseTest.extend({
  isConsoleErrorExpected: [false, { option: true }],
  page: async ({ page, baseURL, isConsoleErrorExpected }, runTest) => {
    const consoleProblems = [];
    const externalUrls = [];
    page.on('pageerror', (error) => consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) consoleProblems.push(message.text());
    });
    await page.context().route(
      (url) => url.origin !== baseURL,
      (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      },
    );

    await runTest(page);

    expect(externalUrls).toEqual([]);
    if (!isConsoleErrorExpected) expect(consoleProblems).toEqual([]);
  },
});

/** A string `name` must match exactly; pass a regular expression to match a part. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

export async function selectMenuAction(page, label) {
  await pressButton(page, 'More actions');
  await pressButton(page, label);
}

export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = page
      .getByLabel(label, { exact: true })
      .and(page.locator('input, textarea'))
      .filter({ visible: true });
    // A closing sheet takes the focus back, which drops the text.
    await expect(async () => {
      await field.fill(text);
      await expect(field).toHaveValue(text, { timeout: 500 });
    }).toPass({ timeout: 20_000 });
  }
}

/** Screens under the top one stay in the page, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}
