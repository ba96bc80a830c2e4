import { fillFields, pressButton, renderApp, screen } from '../../support/render-app';
import { seedBar } from '../../support/shop-fixtures';
import { createTestDevice, setDatabaseReadOnly } from '../../support/test-device';

test.each([
  ['/inventory/new', { Name: 'Top shelf' }, 'Save item'],
  [
    '/inventory/[itemId]/cuts/new',
    { Name: 'Hunter', 'Length to cut': '300' },
    'Cut and start the piece',
  ],
  ['/inventory/[itemId]/maintenance/new', { 'What you did': 'Oiled' }, 'Save maintenance'],
  ['/consumables/new', { Name: 'Flux', Quantity: '2' }, 'Save consumable'],
  ['/suppliers/new', { Name: 'Scrapyard' }, 'Save supplier'],
])(
  '%s keeps its input and shows the error when the write fails',
  async (route, textsByLabel, saveLabel) => {
    const device = await createTestDevice();
    await renderApp(device.services, route.replace('[itemId]', await seedBar(device.services)));
    await fillFields(textsByLabel);
    await setDatabaseReadOnly(device);

    await pressButton(saveLabel);

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    for (const [label, text] of Object.entries(textsByLabel)) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    }
  },
);
