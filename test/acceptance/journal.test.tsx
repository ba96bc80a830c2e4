import { addPhotos } from '../../src/services/photos';
import { seedForgingSession, seedHeatTreatment, seedProject } from '../support/journal-fixtures';
import {
  fillFields,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import { countRows, createTestDevice, createUnopenedDevice } from '../support/test-device';

test('check 1: a fresh install shows the empty state with a Create button', async () => {
  await renderApp((await createUnopenedDevice()).services);

  expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create a piece' })).toBeOnTheScreen();
});

test('check 2: a new 1084 project gets a planned card with nine stages', async () => {
  await renderApp((await createTestDevice()).services);

  await pressButton('Create a piece');
  await fillFields({
    Name: 'Hunter',
    'Target length': '200',
    'Target width': '35',
    'Target thickness': '4',
  });
  await pressButton('Steel: Choose');
  await fillFields({ 'Search, or type your own': '1084' });
  await pressButton(/^1084/);
  await pressButton('Save piece');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: /Hunter/ })).toHaveTextContent(/Knife · 1084.*Planned/);
  expect(screen.getByLabelText('0 of 9 stages done')).toBeOnTheScreen();
});

test('check 3: a session activates the project and gives the shape chart two points', async () => {
  const { services } = await createTestDevice();
  await renderApp(services, `/projects/${await seedProject(services)}`);

  await pressButton('Log session');
  await fillFields({
    Heats: '12',
    'Resulting length': '180',
    'Resulting width': '33',
    'Resulting thickness': '5',
  });
  await pressButton('Save session');
  await pressControl('tab', 'Shape');

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByLabelText('Length: 15 Jan 180 mm, target 200 mm')).toBeOnTheScreen();
});

test('check 4: fast oil from 815 °C clears the nose', async () => {
  const { services } = await createTestDevice();
  await seedProject(services);
  await renderApp(services, '/heat-treat');

  await pressButton('Record a heat treatment');
  await pressButton('Piece: Choose');
  await pressButton(/Hunter/);
  await fillFields({ 'Austenitize temperature': '815', 'Quench start temperature': '815' });
  await pressControl('radio', 'Fast oil');
  await pressButton('Save heat treatment');

  expect(screen.getByRole('heading', { name: 'Hardened' })).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Cooling in fast oil from 815 °C: the curve clears the nose'),
  ).toBeOnTheScreen();
});

test('check 5: changing the quench to air fails the verdict', async () => {
  const { services } = await createTestDevice();
  await renderApp(
    services,
    `/heat-treatments/${await seedHeatTreatment(services, await seedProject(services))}`,
  );

  await selectMenuAction('Edit heat treatment');
  await pressControl('radio', 'Air');
  await pressButton('Save heat treatment');

  expect(screen.getByRole('heading', { name: 'Too slow to harden' })).toBeOnTheScreen();
});

describe('check 8: with the camera denied', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await createTestDevice());
    services.photoPicker.requestCameraPermission.mockResolvedValue(false);
    await renderApp(services, `/projects/${await seedProject(services)}`);
    await pressControl('tab', 'Photos');
    await pressButton('Take photo');
  });

  test('the explanation links to the system settings', async () => {
    await pressButton('Open Settings');
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('the library picker still works', async () => {
    await pressButton('From library');
    expect(screen.getByRole('button', { name: 'Open photo: Today' })).toBeOnTheScreen();
  });
});

test('check 11: deleting a project removes its children and photo files', async () => {
  const device = await createTestDevice();
  const projectId = await seedProject(device.services);
  await seedForgingSession(device.services, projectId);
  await seedHeatTreatment(device.services, projectId);
  await addPhotos(device.services, projectId, 'library');
  await renderApp(device.services, `/projects/${projectId}`);

  await selectMenuAction('Delete piece');
  await pressButton('Delete');

  expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
  for (const tableName of ['stages', 'forging_sessions', 'photos', 'heat_treatments']) {
    expect(await countRows(device, tableName)).toBe(0);
  }
  expect(device.files.size).toBe(0);
});
