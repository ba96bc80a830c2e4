import {
  fillFields,
  pressButton,
  renderApp,
  screen,
  selectMenuAction,
} from '../../support/render-app';
import { seedBar, seedConsumable, seedHammer, seedSupplier } from '../../support/shop-fixtures';
import { countRows, createTestDevice } from '../../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

describe('a new supplier', () => {
  beforeEach(async () => {
    await renderApp(services, '/suppliers');
    await pressButton('Add a supplier');
  });

  test('opens the website example.com as https', async () => {
    await fillFields({ Name: 'Northgate Steel', Website: 'example.com' });
    await pressButton('Save supplier');
    await pressButton(/Northgate Steel/);
    await pressButton(/Open website/);

    expect(services.openUrl).toHaveBeenCalledWith('https://example.com');
  });

  test('is refused with the website tel:123', async () => {
    await fillFields({ Name: 'Northgate Steel', Website: 'tel:123' });
    await pressButton('Save supplier');

    expect(screen.getByText(/^That is not a web address/)).toBeOnTheScreen();
    expect(await countRows(device, 'suppliers')).toBe(0);
  });
});

describe('a supplier', () => {
  beforeEach(async () => {
    const supplierId = await seedSupplier(services, { phone: '(202) 555-0142' });
    await seedBar(services, { supplierId });
    await seedConsumable(services, { supplierId });
    await seedHammer(services);
    await renderApp(services, '/suppliers');
    await pressButton(/Northgate Steel/);
  });

  test('lists only what is bought there', () => {
    expect(screen.getAllByText(/^(Flux|1084 flat bar)$/)).toHaveLength(2);
    expect(screen.queryByText('Cross-peen')).toBeNull();
  });

  test('can be called', async () => {
    await pressButton(/^Call/);
    expect(services.openUrl).toHaveBeenCalledWith('tel:2025550142');
  });

  test('says so when the device cannot call', async () => {
    services.openUrl.mockRejectedValue(new Error('No activity handles tel:'));
    await pressButton(/^Call/);
    expect(screen.getByText('Could not open it')).toBeOnTheScreen();
  });

  test('can be edited', async () => {
    await selectMenuAction('Edit supplier');
    await fillFields({ Name: 'Southgate Steel' });
    await pressButton('Save supplier');

    expect(screen.getByRole('heading', { name: 'Southgate Steel' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await selectMenuAction('Delete supplier');
    await pressButton('Delete');

    expect(screen.getByText('No suppliers yet')).toBeOnTheScreen();
  });
});
