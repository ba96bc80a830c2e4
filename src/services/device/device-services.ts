import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';
import { createDatabase } from '../database/database';
import type { Services } from '../services';
import { archiver } from './archiver';
import { datePicker } from './date-picker';
import { pickDocument } from './document-picker';
import { fileStorage } from './file-storage';
import { playHaptic } from './haptics';
import { encodeJpeg } from './jpeg-encoder';
import { acquireWakeLock } from './keep-awake';
import { getDeviceLocale } from './locale';
import { createNotifications } from './notifications';
import { printToPdf } from './pdf-printer';
import { photoPicker } from './photo-picker';
import { openSqliteDriver } from './sqlite-driver';

/** Also holds the splash screen until `hideSplashScreen` is called. */
export function createDeviceServices(): Services {
  void SplashScreen.preventAutoHideAsync();
  return {
    database: createDatabase(openSqliteDriver),
    preferences: AsyncStorage,
    fileStorage,
    archiver,
    pickDocument,
    photoPicker,
    encodeJpeg,
    datePicker,
    notifications: createNotifications(),
    printToPdf,
    shareFile: (path, mimeType) => shareAsync(fileStorage.getUri(path), { mimeType }),
    openUrl: openURL,
    acquireWakeLock,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    locale: getDeviceLocale(),
    getCurrentTime: Date.now,
    generateId: randomUUID,
    playHaptic,
    openSystemSettings: openSettings,
    setNativeTheme: (theme) =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    hideSplashScreen: SplashScreen.hide,
  };
}
