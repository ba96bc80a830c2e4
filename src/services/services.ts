import type { DeviceLocale } from '../domain/settings';
import type { Database } from './database/database';
import type { DatePicker } from './interfaces/date-picker';
import type { FileStorage } from './interfaces/file-storage';
import type { JpegEncoder, PhotoPicker } from './interfaces/photo-picker';
import type { PreferenceStore } from './preferences';

export type HapticEffect = 'tick' | 'impact' | 'success' | 'warning';

/** Everything that differs between a phone, the preview and a test. An entry point builds one. */
export type Services = {
  database: Database;
  preferences: PreferenceStore;
  fileStorage: FileStorage;
  photoPicker: PhotoPicker;
  encodeJpeg: JpegEncoder;
  datePicker: DatePicker;
  locale: DeviceLocale;
  /** Returns milliseconds since the epoch. */
  getCurrentTime: () => number;
  generateId: () => string;
  playHaptic: (effect: HapticEffect) => void;
  openSystemSettings: () => Promise<void>;
  hideSplashScreen: () => void;
};
