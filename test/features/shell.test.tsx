import { seedProject } from '../support/journal-fixtures';
import {
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  screen,
  selectMenuAction,
} from '../support/render-app';
import {
  createTestDevice,
  createUnopenedDevice,
  setDatabaseReadOnly,
} from '../support/test-device';

test('a database that failed to open can be retried', async () => {
  const device = await createUnopenedDevice();
  await setDatabaseReadOnly(device);
  await renderApp(device.services);
  await setDatabaseReadOnly(device, false);

  await pressButton('Try again');

  expect(screen.getByText('No pieces yet')).toBeOnTheScreen();
});

test('a database from a newer version asks for an update', async () => {
  const device = await createUnopenedDevice();
  await device.executeSql('PRAGMA user_version = 999');
  await renderApp(device.services);
  expect(screen.getByText('Update Pritchel')).toBeOnTheScreen();
});

test.each([
  ['/nowhere', 'This page is not here'],
  ['/projects/deleted', 'This piece is not here'],
])('%s shows "%s"', async (url, expectedTitle) => {
  await renderApp((await createTestDevice()).services, url);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('the chosen units survive a restart', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services, {
    target: { lengthMm: 203.2, widthMm: 38.1, thicknessMm: 4.7625 },
  });
  const firstLaunch = await renderApp(services, '/settings');
  await pressControl('radio', /Imperial/);
  firstLaunch.unmount();

  await renderApp(services, `/projects/${projectId}`);

  expect(screen.getByText('No. 1 · 1084 · 8 × 1-1/2 × 3/16 in')).toBeOnTheScreen();
});

test('the chosen theme reaches system views', async () => {
  const { services } = await createTestDevice();
  const setNativeTheme = jest.fn();
  await renderApp({ ...services, setNativeTheme }, '/settings');
  await pressControl('radio', 'Light');
  expect(setNativeTheme).toHaveBeenLastCalledWith('light');
});

test('a save that ends after its form was closed leaves the screen underneath open', async () => {
  const { services } = await createTestDevice();
  const projectId = await seedProject(services);
  await renderApp(services, `/projects/${projectId}`);
  await selectMenuAction(/^Edit/);
  let releaseDatabase;
  void services.database.runTransaction(
    () => new Promise((resolve) => (releaseDatabase = resolve)),
  );
  await pressButton('Save piece');
  await pressButton('Close');

  releaseDatabase();
  await flushUpdates();

  expect(screen).toHavePathname(`/projects/${projectId}`);
});
