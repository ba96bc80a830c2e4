import { expect, getVisibleText, pressButton, test } from '../support/browser';

test('a running hold keeps its end time across a reload', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-15T10:00:00');
  await page.goto('/recipes?sample');
  for (const name of [
    /Fine-grain hunter/,
    'Timed run',
    /^Piece/,
    /Drop-point hunter/,
    'Begin run',
    'Start timer',
  ])
    await pressButton(page, name);
  await getVisibleText(page, 'End early').waitFor();

  await page.clock.setFixedTime('2027-01-15T10:04:00');
  await page.reload();

  await expect(getVisibleText(page, '6:00')).toBeVisible();
});
