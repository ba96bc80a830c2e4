import { test } from '../support/browser';
import { saveScreenshot } from '../support/screenshots';

for (const [name, url] of Object.entries({
  'shell-database-failure': '/?fail=open',
  'shell-read-failure': '/?fail=read',
  'shell-unknown-route': '/nowhere',
  'shell-record-not-found': '/projects/deleted',
})) {
  test(name, async ({ page }) => {
    await page.goto(url);
    await saveScreenshot(page, name);
  });
}

test.describe(() => {
  test.use({ isConsoleErrorExpected: true });

  test('error boundary', async ({ page }) => {
    await page.goto('/?fail=render');
    await saveScreenshot(page, 'shell-crash');
  });
});
