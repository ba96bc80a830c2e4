import { fireEvent } from 'expo-router/testing-library';
import { findItem } from '../../../src/services/database/inventory-items';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../../support/render-app';
import { BAR, seedBar, seedHammer, seedMaintenanceEntry } from '../../support/shop-fixtures';
import { countRows, createTestDevice, US_LOCALE } from '../../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
});

describe('a new item', () => {
  beforeEach(() => renderApp(services, '/inventory/new'));

  test('shows 739.8 g for a round bar of Ø20 × 300 mm', async () => {
    await pressControl('radio', 'Round');
    await fillFields({ 'Stock length': '300', 'Stock diameter': '20' });
    await pressButton('Save item');

    expect(screen.getByText('739.8 g')).toBeOnTheScreen();
  });

  test('needs a name when it is a tool', async () => {
    await pressControl('radio', 'Tongs');
    await pressButton('Save item');

    expect(screen.getByText('Give it a name.')).toBeOnTheScreen();
  });

  test('is not blocked by an invalid bar field that its category hides', async () => {
    await fillFields({ 'Stock length': 'abc' });
    await pressControl('radio', 'Tongs');
    await fillFields({ Name: 'Wolf jaw' });
    await pressButton('Save item');

    expect(screen.getByRole('heading', { name: 'Wolf jaw' })).toBeOnTheScreen();
  });

  test('can name a new supplier', async () => {
    await pressButton('Supplier: Choose');
    await fillFields({ 'Search, or name a new one': 'Scrapyard' });
    await pressButton('Add “Scrapyard”');
    await pressButton('Save item');

    expect(screen.getByRole('button', { name: /^Scrapyard/ })).toBeOnTheScreen();
  });
});

test('editing only the name in imperial units keeps the dimensions exact', async () => {
  const { services: imperialServices } = await createTestDevice({ locale: US_LOCALE });
  const itemId = await seedBar(imperialServices);
  await renderApp(imperialServices, `/inventory/${itemId}`);

  await selectMenuAction('Edit item');
  await fillFields({ Name: 'Top shelf' });
  await pressButton('Save item');

  expect(await findItem(imperialServices, itemId)).toEqual({
    ...BAR,
    id: itemId,
    name: 'Top shelf',
  });
});

test('an item can be deleted', async () => {
  await seedHammer(services);
  await renderApp(services, '/inventory');

  await pressButton(/Cross-peen/);
  await selectMenuAction('Delete item');
  await pressButton('Delete');

  expect(screen.getByText('Nothing on the rack yet')).toBeOnTheScreen();
});

test.each([
  ['a category', () => pressControl('radio', 'Hammer 1')],
  ['a search', () => fillFields({ 'Search inventory': 'PEEN' })],
])('%s narrows the list', async (_description, applyFilter) => {
  await seedBar(services);
  await seedHammer(services);
  await renderApp(services, '/inventory');

  await applyFilter();

  expect(screen.getByText('Cross-peen')).toBeOnTheScreen();
  expect(screen.queryByText('1084 flat bar')).toBeNull();
});

describe('cutting a piece', () => {
  beforeEach(async () => {
    await renderApp(services, `/inventory/${await seedBar(services)}`);
    await pressButton('Cut a piece');
    await fillFields({ Name: 'Hunter', 'Length to cut': '30 cm' });
  });

  test('opens the new project', async () => {
    await pressButton('Cut and start the piece');
    expect(screen.getByText('No. 1 · 1084')).toBeOnTheScreen();
  });

  test('shortens the bar once when the button is pressed twice', async () => {
    const cutButton = screen.getByRole('button', { name: 'Cut and start the piece' });
    fireEvent.press(cutButton);
    fireEvent.press(cutButton);
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getByText('700 × 40 × 6 mm')).toBeOnTheScreen();
  });

  test('marks the item as used up after its last whole bar', async () => {
    await pressControl('checkbox', 'Use the whole bar');
    await pressButton('Cut and start the piece');
    await pressButton('Back');

    expect(screen.getByText('Used up')).toBeOnTheScreen();
  });

  test('refuses a length beyond the bar', async () => {
    await fillFields({ 'Length to cut': '1,2 m' });
    await pressButton('Cut and start the piece');

    expect(screen.getByText('That is longer than the bar.')).toBeOnTheScreen();
    expect(await countRows(device, 'projects')).toBe(0);
  });
});

describe('maintenance', () => {
  beforeEach(async () => {
    const itemId = await seedHammer(services);
    await seedMaintenanceEntry(services, itemId, {
      costCents: 1400,
      itemCondition: 'needs_repair',
    });
    await renderApp(services, `/inventory/${itemId}`);
  });

  test('a new entry adds to the total cost', async () => {
    await pressButton('Log maintenance');
    await fillFields({ 'What you did': 'New wedge', Cost: '2,50' });
    await pressButton('Save maintenance');

    expect(screen.getByText('Total $16.50')).toBeOnTheScreen();
  });

  test('a new entry can end the need for repair', async () => {
    await pressButton('Log maintenance');
    await fillFields({ 'What you did': 'Dressed the face' });
    await pressControl('radio', 'Good');
    await pressButton('Save maintenance');

    expect(screen.queryByText('Needs repair')).toBeNull();
  });

  test('an entry can be edited', async () => {
    await pressButton(/New handle/);
    await fillFields({ Cost: '20' });
    await pressButton('Save maintenance');

    expect(screen.getByText('Total $20.00')).toBeOnTheScreen();
  });

  test('an entry can be deleted', async () => {
    await pressButton(/New handle/);
    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(screen.getByText(/Nothing logged yet/)).toBeOnTheScreen();
  });
});
