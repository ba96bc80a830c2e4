import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.pritchel.journal';
const DARK_BACKGROUND = '#121110';

/** A development build needs these to reach Metro and to show its menu. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];
/** The libraries under expo-notifications merge these in, for push, install referrers and icon badges. */
const UNUSED_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'android.permission.WAKE_LOCK',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Pritchel',
  slug: 'pritchel',
  scheme: 'pritchel',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The phone's own backup holds the journal, so it must hold the preferences too.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    // Android's cloud backup silently stops above 25 MB and would restore an old journal.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Without it, Android 12 and later delivers a timer's alert minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: isDevelopmentBuild
      ? []
      : [...DEVELOPMENT_PERMISSIONS, ...UNUSED_PERMISSIONS],
  },
  plugins: [
    ['./plugins/with-offline-ios', { isDevelopmentBuild }],
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    'expo-localization',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#FF8A3D' }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: DARK_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Pritchel uses the camera to photograph your pieces for their journal.',
        photosPermission: 'Pritchel copies the photos that you choose into a piece’s journal.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
