// React Native ships Flow, and the chart ships worklets to compile, so they need the phone's own Babel.
const babelPackages = ['react-native', '@react-native[^/]*', 'victory-native'];

// These ship JSX or ES modules, which esbuild converts far sooner than Babel.
const esbuildPackages = [
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-[^/]*',
  'immer',
  'internmap',
  'its-fine',
  'lucide-react-native',
  'react-native-qrcode-svg',
  'react-native-reanimated',
  'react-native-worklets',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/mobile/src', '<rootDir>/test/acceptance', '<rootDir>/mobile/test'],
  testMatch: ['**/*.test.{ts,tsx}', '**/batch*.test.js'],
  filter: '<rootDir>/mobile/test/preferBatches.js',
  // Jest would leave a core idle, which on two cores is half of them.
  maxWorkers: '100%',
  preset: '@react-native/jest-preset',
  transform: {
    [`node_modules/(${esbuildPackages.join('|')})/.+\\.m?js$`]: './mobile/test/toCommonJs.js',
    '^.+\\.(js|mjs|ts|tsx)$': [
      'babel-jest',
      {
        configFile: require.resolve('./babel.config.js'),
        // Expo's preset then leaves classes and async functions as they are.
        caller: { engine: 'hermes' },
        plugins: [require.resolve('@babel/plugin-transform-dynamic-import')],
      },
    ],
    '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...babelPackages, ...esbuildPackages].join('|')})/)`,
    'node_modules/react-native/Libraries/Renderer/implementations/',
  ],
  globalSetup: './mobile/test/globalSetup.mjs',
  globalTeardown: './mobile/test/globalTeardown.mjs',
  testEnvironment: './mobile/test/environment.mjs',
  // Reading a global through Jest's sandbox is slow, and React reads these for every element.
  sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math', 'String', 'Number', 'Map', 'Set'],
  resolver: './mobile/test/resolver.js',
  setupFiles: [
    '@shopify/flash-list/jestSetup',
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup',
  ],
  setupFilesAfterEnv: ['./mobile/test/setup.ts'],
  // React Native's mocks would otherwise remember every call, and so every screen that was ever drawn.
  clearMocks: true,
  // The first test also compiles much of React Native, when Jest's cache is cold.
  testTimeout: 120_000,
};
