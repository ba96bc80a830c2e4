import type { DeviceLocale, Settings } from '../domain/settings';
import type { Database } from './database/database';
import type { Archiver } from './interfaces/archiver';
import type { DatePicker } from './interfaces/date-picker';
import type { FileStorage, StoragePath } from './interfaces/file-storage';
import type { Notifications } from './interfaces/notifications';
import type { PdfPrinter } from './interfaces/pdf-printer';
import type { JpegEncoder, PhotoPicker } from './interfaces/photo-picker';
import type { PreferenceStore } from './preferences';

export type HapticEffect = 'tick' | 'impact' | 'success' | 'warning';

/** Everything that differs between a phone, the preview and a test. An entry point builds one. */
export type Services = {
  database: Database;
  preferences: PreferenceStore;
  fileStorage: FileStorage;
  /** Null in Expo Go, which lacks the native zip library. */
  archiver: Archiver | null;
  /** Returns the URI of a temporary copy of the chosen file, or null on cancel. */
  pickDocument: () => Promise<string | null>;
  photoPicker: PhotoPicker;
  encodeJpeg: JpegEncoder;
  datePicker: DatePicker;
  notifications: Notifications;
  printToPdf: PdfPrinter;
  /** Opens the share sheet. It resolves on cancel too, and the receiver may read the file later. */
  shareFile: (path: StoragePath, mimeType: string) => Promise<void>;
  /** Hands a website or phone number to another app. Rejects when none takes it. */
  openUrl: (url: string) => Promise<unknown>;
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock: () => () => void;
  appVersion: string;
  locale: DeviceLocale;
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  generateId: () => string;
  playHaptic: (effect: HapticEffect) => void;
  openSystemSettings: () => Promise<void>;
  /** Themes pickers, share sheets and other system views. Absent where there are none. */
  setNativeTheme?: (theme: Settings['theme']) => void;
  hideSplashScreen: () => void;
};
