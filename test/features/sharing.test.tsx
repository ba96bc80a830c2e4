import { fireEvent } from 'expo-router/testing-library';
import { saveQuote } from '../../src/services/database/quotes';
import { saveWorkshopDetails } from '../../src/services/workshop-details';
import { createLine, QUOTE_INPUT, WORKSHOP } from '../support/commission-fixtures';
import { seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../support/render-app';
import { countRows, createTestDevice } from '../support/test-device';

let device;
let services;
let projectId;

beforeEach(async () => {
  device = await createTestDevice();
  services = device.services;
  projectId = await seedProject(services, { estimateLines: [createLine(1, 4550)] });
  await saveWorkshopDetails(services, { ...WORKSHOP, standardTerms: 'Half on order.' });
});

describe('a new quote', () => {
  beforeEach(async () => {
    await renderApp(services, `/projects/${projectId}`);
    await pressControl('tab', 'Client');
    await pressButton(/^Quote/);
  });

  test('starts with the standard terms', () => {
    expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Half on order.');
  });

  test('is printed with its edited title and terms', async () => {
    await fillFields({ Title: 'Angebot', Terms: 'Zahlbar bei Abholung.' });
    await pressButton('Save quote');
    await pressButton('Share PDF');
    expect(services.printToPdf.mock.lastCall[0]).toMatch(/Angebot.*Zahlbar bei Abholung\./s);
  });

  test('leads back to the Client tab after it is saved and edited', async () => {
    await pressButton('Save quote');
    await pressButton('Edit quote');
    await pressButton('Save quote');
    await pressButton('Back');
    expect(screen.getByText('Q-0001 · 15 Jan 2027')).toBeOnTheScreen();
  });

  test('can be deleted without its estimate', async () => {
    await pressButton('Save quote');
    await pressButton('Delete quote');
    await pressButton('Delete');
    expect(screen.getByText('Turn the estimate into a PDF')).toBeOnTheScreen();
  });

  test('is refused when it expires before its date', async () => {
    services.datePicker.openDialog.mockResolvedValue(new Date('2027-01-14T12:00:00'));
    await pressButton('Valid until: 14 Feb 2027');
    await pressButton('Save quote');
    expect(await countRows(device, 'quotes')).toBe(0);
  });
});

describe('sharing a quote', () => {
  beforeEach(async () => {
    await saveQuote(services, projectId, QUOTE_INPUT);
    await renderApp(services, `/projects/${projectId}/quote`);
  });

  async function readStoredState() {
    return [await device.executeSql('select total_changes()'), [...device.preferences]];
  }

  function getScreenTexts() {
    return screen.getAllByText(/./).map(({ props }) => props.children);
  }

  test.each([
    ['is cancelled', () => Promise.resolve()],
    ['fails', () => Promise.reject(new Error('No activity found'))],
  ])('writes nothing when it %s', async (_, shareFile) => {
    services.shareFile.mockImplementation(shareFile);
    const initialState = await readStoredState();
    await pressButton('Share PDF');
    expect(await readStoredState()).toEqual(initialState);
  });

  test('shows no confirmation when the share sheet closes', async () => {
    const initialTexts = getScreenTexts();
    await pressButton('Share PDF');
    expect(getScreenTexts()).toEqual(initialTexts);
  });

  test.each(['printToPdf', 'shareFile'])('reports a failure of %s', async (serviceName) => {
    services[serviceName].mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/Not shared/);
  });

  test('can be retried after a failure', async () => {
    services.printToPdf.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Share PDF');
    await pressButton('Share PDF');
    expect(services.shareFile).toHaveBeenCalledTimes(1);
  });

  test('opens one share sheet for a double tap', async () => {
    const shareButton = screen.getByRole('button', { name: 'Share PDF' });
    fireEvent.press(shareButton);
    fireEvent.press(shareButton);
    await flushUpdates();
    expect(services.shareFile).toHaveBeenCalledTimes(1);
  });
});

test('a quote whose estimate is empty cannot be shared', async () => {
  const emptyProjectId = await seedProject(services);
  await saveQuote(services, emptyProjectId, QUOTE_INPUT);
  await renderApp(services, `/projects/${emptyProjectId}/quote`);

  expect(screen.getByText(/Add an estimate line/)).toBeOnTheScreen();
  expect(screen.queryByText('Share PDF')).not.toBeOnTheScreen();
});

test('a piece without a client can share its build card', async () => {
  await renderApp(services, `/projects/${await seedProject(services, { name: 'Petty' })}`);
  await pressControl('tab', 'Client');
  await pressButton('Build card');
  await pressButton('Share PDF');
  expect(services.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/build-card-2-petty\.pdf$/),
    'application/pdf',
  );
});

test('the export screen shares the pieces as a dated CSV file', async () => {
  await renderApp(services, '/settings/csv-export');
  await pressButton('Share pieces');
  expect(services.shareFile).toHaveBeenCalledWith(
    expect.stringMatching(/pritchel-pieces-2027-01-15\.csv$/),
    'text/csv',
  );
});
