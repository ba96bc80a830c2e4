import { fireEvent } from 'expo-router/testing-library';
import { findProject } from '../../src/services/database/projects';
import { seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
} from '../support/render-app';
import {
  countRows,
  createTestDevice,
  GERMAN_LOCALE,
  setDatabaseReadOnly,
  US_LOCALE,
} from '../support/test-device';

describe('a new project', () => {
  let device;

  beforeEach(async () => {
    device = await createTestDevice();
    await renderApp(device.services, '/projects/new');
    await fillFields({ Name: 'Gate hook' });
  });

  test('is created and opened once when Save is pressed twice', async () => {
    const saveButton = screen.getByRole('button', { name: 'Save piece' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    await pressButton('Back');

    expect(screen.getAllByLabelText('0 of 9 stages done')).toHaveLength(1);
  });

  test('keeps its input and shows the error when the write fails', async () => {
    await setDatabaseReadOnly(device);
    await pressButton('Save piece');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gate hook');
  });

  test('can be saved after a failed write', async () => {
    await setDatabaseReadOnly(device);
    await pressButton('Save piece');
    await setDatabaseReadOnly(device, false);
    await pressButton('Save piece');

    expect(await countRows(device, 'projects')).toBe(1);
  });

  test('keeps its input when the user declines to discard it', async () => {
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gate hook');
  });

  test('closes when the user discards it', async () => {
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  });

  test('is not saved while a length does not parse', async () => {
    await fillFields({ 'Target length': 'abc' });
    await pressButton('Save piece');
    expect(await countRows(device, 'projects')).toBe(0);
  });

  test.each([
    ['1,500', 'Is that 1.5 or 1500? Type the one you mean.'],
    ['16/8', /A fraction needs an inch mark/],
    ['0', 'Must be more than 0 mm.'],
    ['1/4"', '= 6.35 mm'],
  ])('answers the length %s with %s', async (text, expectedMessage) => {
    await fillFields({ 'Target length': text });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('keeps a steel that is not in the library as text', async () => {
    await pressButton('Steel: Choose');
    await fillFields({ 'Search, or type your own': 'leaf spring' });
    await pressButton('Use “leaf spring”');
    await pressButton('Save piece');
    expect(screen.getByText('No. 1 · leaf spring')).toBeOnTheScreen();
  });

  test('keeps the local date of a deadline picked at 21:00 in New York', async () => {
    device.services.datePicker.openDialog.mockResolvedValue(new Date('2027-03-10T21:00:00-05:00'));
    await pressButton('Deadline: Add');
    await pressButton('Save piece');
    expect(screen.getByText('Due 10 Mar')).toBeOnTheScreen();
  });
});

test('editing only the name in imperial units keeps 4 mm exact', async () => {
  const { services } = await createTestDevice({ locale: US_LOCALE });
  const projectId = await seedProject(services);
  await renderApp(services, `/projects/${projectId}/edit`);

  await fillFields({ Name: 'Skinner' });
  await pressButton('Save piece');

  expect(await findProject(services, projectId)).toMatchObject({
    name: 'Skinner',
    target: { thicknessMm: 4 },
  });
});

test('totals an estimate line typed with decimal commas', async () => {
  await renderApp((await createTestDevice({ locale: GERMAN_LOCALE })).services, '/projects/new');

  await pressButton('Client and estimate');
  await pressButton('Add estimate line');
  await fillFields({
    Name: 'Gate',
    'Line 1': 'Flat bar',
    'Line 1 quantity': '2,5',
    'Line 1 unit cost': '12,50',
  });
  await pressButton('Save piece');
  await pressControl('tab', 'Client');

  expect(screen.getAllByText('31,25 €')[0]).toBeOnTheScreen();
});
