import { fillFields, pressButton, renderApp, screen } from '../support/render-app';
import { createTestDevice } from '../support/test-device';

test('check 6: a flat bar of 300 × 40 × 6 mm weighs 565.2 g at the default density', async () => {
  await renderApp((await createTestDevice()).services, '/tools');

  await pressButton(/^Steel mass/);
  await fillFields({ 'Bar length': '300', 'Bar width': '40', 'Bar thickness': '6' });

  expect(screen.getByText('565.2 g')).toBeOnTheScreen();
});
