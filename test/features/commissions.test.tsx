import { findCommission } from '../../src/services/commissions';
import { setEstimateTax } from '../../src/services/database/client-details';
import { createPayment } from '../../src/services/database/payments';
import { getWorkshopDetails, saveWorkshopDetails } from '../../src/services/workshop-details';
import { createLine, createPaymentInput, VAT, WORKSHOP } from '../support/commission-fixtures';
import { seedForgingSession, seedProject } from '../support/journal-fixtures';
import { fillFields, pressButton, pressControl, renderApp, screen } from '../support/render-app';
import { seedBar } from '../support/shop-fixtures';
import { countRows, createTestDevice, GERMAN_LOCALE } from '../support/test-device';

let device;
let services;

beforeEach(async () => {
  device = await createTestDevice({ locale: GERMAN_LOCALE });
  services = device.services;
  await saveWorkshopDetails(services, {
    ...WORKSHOP,
    hourlyRateCents: 6000,
    taxName: 'VAT',
    taxRatePercent: 19,
  });
});

async function openClientTab(projectId) {
  await renderApp(services, `/projects/${projectId}`);
  await pressControl('tab', 'Client');
}

describe('a new estimate', () => {
  let projectId;

  beforeEach(async () => {
    projectId = await seedProject(services);
    await seedForgingSession(services, projectId, { durationMinutes: 90 });
    await openClientTab(projectId);
    await pressButton('Add client and estimate');
    await pressButton(/Add labour/);
  });

  test('takes the logged hours at the hourly rate in one tap', async () => {
    await pressButton('Save');
    expect(screen.getByText('1,5 h × 60,00 €')).toBeOnTheScreen();
  });

  test('offers the same hours only once', () => {
    expect(screen.queryByText('Add labour')).not.toBeOnTheScreen();
  });

  test('starts with the tax of the workshop', async () => {
    await pressButton('Save');
    expect(screen.getByText('0,00 € paid of 107,10 €')).toBeOnTheScreen();
  });

  test('is saved without a tax that was removed', async () => {
    await fillFields({ 'Tax rate': 'abc' });
    await pressButton('Save');
    await pressButton('Remove tax');
    await pressButton('Save');
    expect(screen.getByText('0,00 € paid of 90,00 €')).toBeOnTheScreen();
  });

  test('takes a tax rate of its own', async () => {
    await pressButton('Remove tax');
    await pressButton('Add tax');
    await fillFields({ 'Tax rate': '7,7 %' });
    await pressButton('Save');
    expect((await findCommission(services, projectId)).tax).toEqual({
      name: 'VAT',
      ratePercent: 7.7,
    });
  });
});

describe('an estimate that a bar cut started with 9.00 of steel', () => {
  beforeEach(async () => {
    await renderApp(services, `/inventory/${await seedBar(services)}`);
    await pressButton('Cut a piece');
    await fillFields({ Name: 'Hunter', 'Length to cut': '300' });
    await pressControl('checkbox', 'Add the steel cost');
    await pressButton('Cut and start the piece');
    await pressControl('tab', 'Client');
  });

  test('has the tax of the workshop', () => {
    expect(screen.getByText('0,00 € paid of 10,71 €')).toBeOnTheScreen();
  });

  test('does not offer the same steel again', async () => {
    await pressButton('Edit estimate');
    expect(screen.queryByText('Add steel')).not.toBeOnTheScreen();
  });
});

describe('an estimate of 45.50 that was saved without tax', () => {
  beforeEach(async () => {
    await openClientTab(await seedProject(services, { estimateLines: [createLine(1, 4550)] }));
  });

  test('keeps its total when it is opened and saved', async () => {
    await pressButton('Edit estimate');
    await pressButton('Save');
    expect(screen.getByText('0,00 € paid of 45,50 €')).toBeOnTheScreen();
  });

  test('takes the tax of the workshop in one tap', async () => {
    await pressButton('Add VAT 19 %');
    expect(screen.getByText('0,00 € paid of 54,15 €')).toBeOnTheScreen();
  });
});

describe('a commission of 119.00 with a deposit of 20.00', () => {
  beforeEach(async () => {
    const estimateLines = [createLine(1, 2500), createLine(1, 7500, { kind: 'labour' })];
    const projectId = await seedProject(services, { estimateLines });
    await setEstimateTax(services, projectId, VAT);
    await createPayment(services, projectId, createPaymentInput(2000));
    await seedForgingSession(services, projectId, { durationMinutes: 120 });
    await openClientTab(projectId);
  });

  test('shows the earnings per logged hour, without tax and materials', () => {
    expect(screen.getByText('37,50 €')).toBeOnTheScreen();
  });

  test('lowers its balance by a typed payment', async () => {
    await pressButton('Add payment');
    await fillFields({ Amount: '12,50 €' });
    await pressButton('Save payment');
    expect(screen.getByText('86,50 €')).toBeOnTheScreen();
  });

  test('is paid in full by the whole balance', async () => {
    await pressButton('Add payment');
    await pressButton('Whole balance, 99,00 €');
    await pressButton('Save payment');
    expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  });

  test('refuses a payment without an amount', async () => {
    await pressButton('Add payment');
    await pressButton('Save payment');
    expect(await countRows(device, 'payments')).toBe(1);
  });

  test('shows an edited deposit', async () => {
    await pressButton(/Deposit/);
    await fillFields({ Amount: '30' });
    await pressButton('Save payment');
    expect(screen.getByText('30,00 € paid of 119,00 €')).toBeOnTheScreen();
  });

  test('is unpaid after the deposit is deleted', async () => {
    await pressButton(/Deposit/);
    await pressButton('Delete payment');
    await pressButton('Delete');
    expect(screen.getByText('0,00 € paid of 119,00 €')).toBeOnTheScreen();
  });
});

describe('the workshop form', () => {
  beforeEach(() => renderApp(services, '/settings/workshop/edit'));

  test('saves rates typed with decimal commas', async () => {
    await fillFields({ 'Hourly rate': '62,50', 'Usual steel price': '4,20', 'Tax rate': '8,1' });
    await pressButton('Save details');
    expect(await getWorkshopDetails(services)).toMatchObject({
      hourlyRateCents: 6250,
      steelPriceCentsPerGram: 0.42,
      taxRatePercent: 8.1,
    });
  });

  test('saves a picture as the mark', async () => {
    await pressButton('Use a picture');
    await pressButton('Save details');
    expect((await getWorkshopDetails(services)).markJpegBase64).toMatch(/^\/9/);
  });

  test('reports a picture that cannot be encoded', async () => {
    services.encodeJpeg.mockRejectedValue(new Error('Unsupported format'));
    await pressButton('Use a picture');
    expect(screen.getByRole('alert')).toHaveTextContent(/could not be read/);
  });
});
