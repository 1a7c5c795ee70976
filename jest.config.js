const { availableParallelism } = require('node:os');

// The production bundle's setting. Here it stops Expo from replacing Node's fetch with a stub, so
// the real firebase client can reach the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

/** Packages that publish ES modules, JSX or Flow. Every other package loads as published. */
const TRANSFORMED_PACKAGES = [
  '@expo/',
  '@firebase/(functions|util)/',
  '@gorhom/',
  '@noble/',
  '@react-native',
  '@react-navigation/',
  '@scure/',
  '@sentry/react-native/',
  '@shopify/flash-list/',
  'expo',
  'firebase/',
  'react-native',
  'standard-navigation/',
  'uuid/',
];

function createProject(platform, testDirectories) {
  const babelTransformer = [
    'babel-jest',
    {
      // Reanimated is mocked, so its Babel plugin would only slow the transform.
      presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: testDirectories.map((directory) => `<rootDir>/${directory}`),
    testMatch: ['**/*.test.{ts,tsx}'],
    cacheDirectory: '<rootDir>/.cache/jest',
    clearMocks: true,
    transform: { '\\.[jt]sx?$': babelTransformer, '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: [
      '<rootDir>/e2e/support/configureNode.ts',
      '<rootDir>/e2e/support/mockNativeLibraries.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    createProject('ios', ['mobile', 'e2e/acceptance']),
    createProject('android', ['mobile', 'e2e', 'dev/fakes']),
  ],
};
