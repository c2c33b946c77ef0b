const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const UI_LAYERS = ['screens', 'components', 'hooks', 'stores', 'navigation'];

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  navigation: [],
  screens: [],
  components: ['screens'],
  hooks: ['screens', 'components'],
  stores: ['screens', 'components', 'hooks', 'lib', 'db'],
  lib: UI_LAYERS,
  db: [...UI_LAYERS, 'lib', 'theme'],
  services: [...UI_LAYERS, 'lib', 'db', 'theme'],
  domain: [...UI_LAYERS, 'lib', 'db', 'services', 'theme', 'api'],
  theme: [...UI_LAYERS, 'lib', 'db', 'services', 'api'],
  native: [...UI_LAYERS, 'db'],
};
const LAYERS_WITHOUT_REACT = ['lib', 'db', 'domain'];
const LAYERS_WITHOUT_DATA_ACCESS = ['screens', 'components'];

const NATIVE_ONLY_PACKAGES = [
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'heartwood-native',
  'react-native-blob-util',
  'react-native-blurhash',
  'react-native-bootsplash',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-pdf',
  'react-native-quick-*',
  'react-native-share',
  'react-native-view-shot',
  'react-native-zip-archive',
];

/** The code that makes something for other people. */
const OUTPUT_FILES = [
  'src/{lib,hooks,components,screens}/{present,share-card,storybook,video}/**',
  'src/lib/backup/html/**',
  'src/lib/gedcom/export-gedcom.ts',
];

function createLayerConfig([layer, forbiddenLayers]) {
  const patterns = [
    {
      group: ['**/dev/**', '**/test/**', 'node:*'],
      message: 'src/ runs on the phone, without dev/, test/ or Node.',
    },
    ...forbiddenLayers.map(name => ({
      regex: `^@/${name}/(?!routes$)`,
      message: `${layer}/ must not import ${name}/.`,
    })),
  ];
  if (layer !== 'native') {
    patterns.push({
      group: ['@/native/*', ...NATIVE_ONLY_PACKAGES],
      message: 'Use a service: only native/ imports native-only libraries.',
    });
  }
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({
      regex: '^react(-native)?$',
      message: `${layer}/ must not depend on React.`,
    });
  }
  if (LAYERS_WITHOUT_DATA_ACCESS.includes(layer)) {
    const message = 'Move the query or the mutation into a hook.';
    patterns.push(
      {
        regex: '^@/(db/|hooks/use-(database-query|mutation|task)$)',
        allowTypeImports: true,
        message,
      },
      {
        group: ['@tanstack/react-query'],
        importNamePattern: '^use.*Quer(y|ies)$',
        message,
      },
    );
  }
  const paths = ['lucide-react-native', 'date-fns'].map(name => ({
    name,
    allowTypeImports: true,
    message: 'Import the single module: Metro bundles a whole barrel.',
  }));
  paths.push({
    name: '@tanstack/react-query',
    importNames: ['useMutation'],
    message: 'Import it from hooks/use-mutation, which ignores a double tap.',
  });
  return {
    files: [`src/${layer}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '.cache',
    'android',
    'ios',
    'server',
    'src/api',
    'screenshots',
    'test-results',
    'vendor',
  ]),
  js.configs.recommended,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.strict] },
  {
    files: ['App.tsx', '{src,dev,bench,modules}/**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      eqeqeq: 'error',
    },
  },
  {
    // These schemas' transforms report failure as zod documents: by returning z.NEVER.
    files: ['src/domain/**/{*-form,server-address}.ts'],
    rules: { '@typescript-eslint/no-unsafe-never': 'off' },
  },
  {
    files: ['App.tsx', 'src/{components,hooks,navigation,screens}/**'],
    extends: [reactHooks.configs.flat.recommended],
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'mutateAsync',
          message: 'Use mutate, which ignores a double tap.',
        },
      ],
    },
  },
  Object.entries(FORBIDDEN_LAYERS).map(createLayerConfig),
  {
    files: OUTPUT_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex:
                '/(repositories/(?!settings$)|read-family$|read-story-records$|use-moment$)',
              allowImportNames: ['MOMENT_DETAILS_TABLES'],
              message:
                'An output for other people reads only from lib/shareable-story.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['test/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': [
        'error',
        { assertFunctionNames: ['expect*', 'fc.assert'] },
      ],
    },
  },
);
