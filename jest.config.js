const untranspiled = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'sonner-native',
  'lucide-react-native',
  '@wuba',
  'echarts',
  'zrender',
];

module.exports = {
  // Only bounds a hang. A test that loads uncached modules on a slow machine exceeds the 5 s default.
  testTimeout: 300_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transformIgnorePatterns: ['/node_modules/', '<rootDir>/build/'],
    },
    {
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.lot$': 'jest-expo/src/preset/assetFileTransformer.js',
      },
      setupFiles: ['<rootDir>/test/screens/setup.js', 'react-native-gesture-handler/jestSetup.js'],
      transformIgnorePatterns: [
        `/node_modules/(?!(${untranspiled.join('|')}))`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
        '<rootDir>/build/',
      ],
    },
  ],
};
