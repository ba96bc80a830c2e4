import { randomUUID } from 'node:crypto';
import initSqlJs from 'sql.js';
import { createMemoryArchiver } from '../../dev/stand-ins/memory-archiver';
import { createMemoryFileStorage } from '../../dev/stand-ins/memory-file-storage';
import { createRecordingNotifications } from '../../dev/stand-ins/recording-notifications';
import { createSqlJsDriver } from '../../dev/stand-ins/sql-js-driver';
import { createDatabase } from '../../src/services/database/database';

export const METRIC_LOCALE = {
  unitSystem: 'metric',
  decimalSeparator: '.',
  groupingSeparator: ',',
  currencySymbol: '$',
  regionCode: 'AU',
};
export const US_LOCALE = { ...METRIC_LOCALE, unitSystem: 'imperial', regionCode: 'US' };
export const GERMAN_LOCALE = {
  unitSystem: 'metric',
  decimalSeparator: ',',
  groupingSeparator: '.',
  currencySymbol: '€',
  regionCode: 'DE',
};

const sqlJsPromise = initSqlJs();

/** Returns bytes that differ for each `sourceUri` and end in the JPEG end marker. */
export function createJpegBytes(sourceUri) {
  return Uint8Array.from([0xff, 0xd8, ...Buffer.from(sourceUri), 0xff, 0xd9]);
}

/** Creates services on real SQLite in memory, with the handles that a test uses to control them. */
export async function createUnopenedDevice({
  locale = METRIC_LOCALE,
  databaseBytes = undefined,
} = {}) {
  const { Database } = await sqlJsPromise;
  const connection = new Database(databaseBytes);
  const device = {
    connection,
    executeSql: createSqlJsDriver(connection),
    files: new Map(),
    /** Files outside app storage, by URI. Any other URI reads as a JPEG. */
    externalFiles: new Map(),
    preferences: new Map(),
    freeBytes: 64e9,
    containerUri: 'file:///container-a',
    currentTime: new Date('2027-01-15T10:00:00').getTime(),
    /** Replace it with a function that rejects, to fail file writes. */
    onFileChange: async () => {},
  };

  const fileStorage = createMemoryFileStorage({
    files: device.files,
    getUri: (path) => `${device.containerUri}/${path}`,
    getFreeBytes: async () => device.freeBytes,
    readSource: async (uri) => device.externalFiles.get(uri) ?? createJpegBytes(uri),
    onChange: (path, bytes) => device.onFileChange(path, bytes),
  });

  const services = {
    database: createDatabase(async () => (sql, parameters) => device.executeSql(sql, parameters)),
    preferences: {
      getAllKeys: async () => [...device.preferences.keys()],
      getItem: async (key) => device.preferences.get(key) ?? null,
      setItem: async (key, value) => void device.preferences.set(key, value),
      removeItem: async (key) => void device.preferences.delete(key),
    },
    fileStorage,
    archiver: createMemoryArchiver(fileStorage),
    pickDocument: jest.fn(async () => null),
    photoPicker: {
      requestCameraPermission: jest.fn(async () => true),
      takePhoto: jest.fn(async () => ['file:///camera.heic']),
      pickFromLibrary: jest.fn(async () => ['file:///library.png']),
      getPendingPhotos: jest.fn(async () => []),
    },
    encodeJpeg: jest.fn(async (sourceUri) => sourceUri),
    datePicker: { presentation: 'dialog', openDialog: jest.fn(async () => null) },
    notifications: createRecordingNotifications('undetermined'),
    printToPdf: jest.fn(async () => 'file:///printed.pdf'),
    shareFile: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    acquireWakeLock: jest.fn(() => jest.fn()),
    appVersion: '1.2.3',
    locale,
    getCurrentTime: () => device.currentTime,
    generateId: randomUUID,
    playHaptic: jest.fn(),
    openSystemSettings: jest.fn(async () => {}),
    hideSplashScreen: jest.fn(),
  };
  return Object.assign(device, { services });
}

export async function createTestDevice(options = {}) {
  const device = await createUnopenedDevice(options);
  await device.services.database.open();
  return device;
}

export async function countRows(device, tableName) {
  const [[rowCount]] = await device.executeSql(`select count(*) from ${tableName}`);
  return rowCount;
}

/** Makes SQLite itself refuse every write. */
export function setDatabaseReadOnly(device, isReadOnly = true) {
  return device.executeSql(`PRAGMA query_only = ${isReadOnly}`);
}
