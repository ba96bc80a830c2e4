import { pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice, US_LOCALE } from '../support/test-device';

test('a hazard opens on a fresh install, in the user’s units', async () => {
  await renderApp((await createTestDevice({ locale: US_LOCALE })).services, '/safety');

  await pressButton(/^Galvanized and plated steel/);

  expect(screen.getByText(/Zinc boils at 1665\s°F/)).toBeOnTheScreen();
});

test('the emergency list opens the steps for an oil fire', async () => {
  await renderApp((await createTestDevice()).services, '/safety');
  await pressButton('In an emergency');

  await pressButton('The oil is on fire');

  expect(screen.getByText(/^Never use water/)).toBeOnTheScreen();
});

test('an unknown hazard shows the not-found state', async () => {
  await renderApp((await createTestDevice()).services, '/safety/missing');

  expect(screen.getByText('This page is not here')).toBeOnTheScreen();
});
