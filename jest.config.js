const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|server|tools)/'],
  // Each lookup of a global in Jest's sandbox calls into C++, which slows drizzle, zod and React.
  sandboxInjectedGlobals: [
    'Array',
    'JSON',
    'Math',
    'Number',
    'Object',
    'String',
    'Symbol',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/dispose-devices.ts',
    '<rootDir>/test/setup/fail-on-console.ts',
  ],
};

// Packages that publish ES modules or untranspiled JSX only.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@gorhom',
  '@exodus',
  '@noble',
  '@op-engineering',
  '@scure',
  'brotli',
  'dfa',
  'fontkit',
  'iconv-lite',
  'linebreak',
  'lucide-react-native',
  'nativewind',
  'pdfkit',
  'restructure',
  'standard-navigation',
  'unicode-(properties|trie)',
  'uuid',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
];

// The app's screens differ between the platforms only in these.
const ANDROID_TEST_PATTERNS = [
  '<rootDir>/test/acceptance/*.test.tsx',
  '<rootDir>/test/screens/(app-lock|artwork-element|deleted-story|launch|system-search).test.tsx',
];

function createScreensProject(platform, testMatch) {
  return {
    ...shared,
    displayName: platform,
    haste: {
      defaultPlatform: platform,
      platforms: ['android', 'ios', 'native'],
    },
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver',
    testMatch,
    transform: { '\\.(m?js|jsx|tsx?)$': 'babel-jest' },
    transformIgnorePatterns,
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      // React Native's export conditions would select its ES module build.
      '^mediabunny$': require.resolve('mediabunny'),
      '\\.css$': '<rootDir>/test/setup/empty-module.js',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/unmount-app.ts',
      '<rootDir>/test/setup/screens.tsx',
      ...shared.setupFilesAfterEnv,
    ],
  };
}

module.exports = {
  maxWorkers: '100%',
  // Each test file leaves a copy of the app in its worker's memory.
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testEnvironment: 'node',
      resolver: '<rootDir>/test/setup/resolver.js',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      transform: {
        // babel.config.js removes pdfkit's import.meta.
        'node_modules/pdfkit/': 'babel-jest',
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              // As with Metro's inline requires, a module is evaluated at its first use.
              [
                'module:@react-native/babel-preset',
                { lazyImportExportTransform: true },
              ],
            ],
            plugins: ['@babel/plugin-transform-export-namespace-from'],
          },
        ],
      },
      transformIgnorePatterns,
    },
    createScreensProject('ios', ['<rootDir>/test/**/*.test.tsx']),
    createScreensProject('android', ANDROID_TEST_PATTERNS),
  ],
};
