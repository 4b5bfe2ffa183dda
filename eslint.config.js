const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const testFiles = ['**/*.test.{ts,tsx}'];

const phoneRestrictions = [
  {
    regex: '(^|/)(dev|test)/',
    message: 'The phone bundle must not include dev/ or test/.',
  },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'The package root adds 2 MB. Import from lucide-react-native/icons/<name>.',
  },
];

const deviceRestriction = {
  regex:
    '^(@react-native-async-storage/|@react-native-community/|expo-(background-task|camera|clipboard|constants|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|linking|location|secure-store|sharing|task-manager))',
  message: 'Only src/device/ imports device modules. Use the Device interface.',
};

const wrappedLibraryRestriction = {
  regex: '^(react-native-paper|react-native-modal|toastify-react-native)',
  message: 'Use the wrapper in src/components/common/.',
};

const dataLayerRestriction = {
  regex: '^(axios$|@/api/|@/sync/)',
  allowTypeImports: true,
  message: 'Screens and components reach data through a hook.',
};

const reactRestriction = {
  regex: '^(react|expo|@/(components|hooks|navigation|screens)/)',
  message: 'This layer must run without React and React Native.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: testFiles,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...phoneRestrictions, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['build/', '.expo/', 'android/', 'ios/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    files: ['*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // React Navigation is typed by augmenting an interface with a single `extends`.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  restrictImports(['index.ts', 'src/device/**/*.{ts,tsx}'], []),
  restrictImports(
    ['App.tsx', 'src/{constants,hooks,navigation,store,types}/**/*.{ts,tsx}'],
    [deviceRestriction],
  ),
  restrictImports(
    ['src/{screens,components}/**/*.{ts,tsx}'],
    [deviceRestriction, dataLayerRestriction, wrappedLibraryRestriction],
  ),
  restrictImports(
    ['src/components/common/**/*.{ts,tsx}'],
    [deviceRestriction, dataLayerRestriction],
  ),
  restrictImports(['src/{api,sync,utils}/**/*.ts'], [deviceRestriction, reactRestriction]),
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'indexedDB'],
    },
  },
]);
