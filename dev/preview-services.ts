import { createDatabase } from '../src/services/database/database';
import type { Services } from '../src/services/services';
import { injectFailures } from './inject-failures';
import { readPreviewOptions } from './preview-options';
import { seedGeneratedProjects } from './sample/generated-projects';
import { seedSampleWorkshop } from './sample/sample-workshop';
import { browserDatePicker } from './stand-ins/browser-date-picker';
import { pickDocumentInBrowser } from './stand-ins/browser-file-chooser';
import { createBrowserFileStorage } from './stand-ins/browser-file-storage';
import { getBrowserLocale } from './stand-ins/browser-locale';
import { createBrowserPhotoPicker, encodeJpegInBrowser } from './stand-ins/browser-photos';
import { createBrowserPreferences } from './stand-ins/browser-preferences';
import { createBrowserSharing, printInBrowser } from './stand-ins/browser-sharing';
import { openBrowserSqlDriver } from './stand-ins/browser-sql-driver';
import { createMemoryArchiver } from './stand-ins/memory-archiver';
import { createRecordingNotifications } from './stand-ins/recording-notifications';

export async function createPreviewServices(): Promise<Services> {
  const { sample, failures, deniedPermissions } = readPreviewOptions();
  // Each sample has its own storage, so opening one never touches what was entered in the preview.
  const storageName = sample === null ? 'pritchel' : `pritchel-sample${sample}`;
  const driver = await openBrowserSqlDriver(storageName);
  const fileStorage = await createBrowserFileStorage(storageName);

  const services: Services = {
    database: createDatabase(async () => driver),
    preferences: createBrowserPreferences(storageName),
    fileStorage,
    archiver: createMemoryArchiver(fileStorage),
    pickDocument: pickDocumentInBrowser,
    photoPicker: createBrowserPhotoPicker(!deniedPermissions.includes('camera')),
    encodeJpeg: encodeJpegInBrowser,
    datePicker: browserDatePicker,
    notifications: createRecordingNotifications(
      deniedPermissions.includes('notifications') ? 'denied' : 'granted',
    ),
    printToPdf: printInBrowser,
    shareFile: createBrowserSharing(fileStorage),
    openUrl: async (url) => alert(`On a phone, this opens ${url}`),
    acquireWakeLock: () => () => {},
    appVersion: 'preview',
    locale: getBrowserLocale(),
    getCurrentTime: () => Date.now(),
    generateId: () => crypto.randomUUID(),
    playHaptic: () => {},
    openSystemSettings: async () => alert('On a phone, this opens the app’s system settings.'),
    hideSplashScreen: () => {},
  };

  if (sample !== null && (await services.database.open()).isNew) {
    await (sample === ''
      ? seedSampleWorkshop(services)
      : seedGeneratedProjects(services, Number(sample)));
  }
  return injectFailures(services, driver, failures);
}
