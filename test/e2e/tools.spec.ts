import { expect, getVisibleText, test } from '../support/browser';

test.use({ hasTouch: true });

/** Playwright's touchscreen only taps, so the swipe goes through the DevTools protocol. */
async function swipeFromCentre(page, locator, distanceX, distanceY) {
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction) => [
    {
      x: box.x + box.width / 2 + fraction * distanceX,
      y: box.y + box.height / 2 + fraction * distanceY,
    },
  ];

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= 20; step += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(step / 20),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a sideways swipe moves the heat slider', async ({ page }) => {
  await page.goto('/tools/heat-colours');

  await swipeFromCentre(page, page.getByRole('slider'), -150, 0);

  await expect(getVisibleText(page, 'Black heat: still burns')).toBeVisible();
});

test('an upward swipe from the heat slider scrolls and leaves its value', async ({ page }) => {
  await page.goto('/tools/heat-colours');

  await swipeFromCentre(page, page.getByRole('slider'), 10, -300);

  await expect(getVisibleText(page, 'Faint red')).toBeInViewport();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', '815 °C, Cherry');
});
