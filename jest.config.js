// A zone west of UTC with daylight saving exposes date arithmetic that UTC hides.
process.env.TZ = 'America/New_York';

const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const SHARED_CONFIG = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/build/'],
};

function createPlatformProject(platform) {
  return {
    ...SHARED_CONFIG,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.(m?js|tsx?)$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
    },
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: {
      '^react-native-reanimated/mock$': '<rootDir>/test/support/real-reanimated.js',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.js'],
  };
}

module.exports = {
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    { ...SHARED_CONFIG, displayName: 'node', testMatch: ['<rootDir>/test/**/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
