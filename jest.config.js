const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'lucide-react-native',
  'nativewind',
  'pretendard',
  'toastify-react-native',
  'yaml',
];

function createNodeProject(displayName, options) {
  return {
    displayName,
    moduleNameMapper,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    transform: {
      '\\.ts$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    ...options,
  };
}

function createNativeProject(platform) {
  const preset = `jest-expo/${platform}`;
  const babelTransform = require(`${preset}/jest-preset`).transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx', '<rootDir>/src/device/**/*.test.ts'],
    moduleNameMapper: { ...moduleNameMapper, '\\.css$': '<rootDir>/test/native/emptyModule.ts' },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': babelTransform },
    transformIgnorePatterns: [`node_modules/(?!${untranspiledPackages.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  };
}

module.exports = {
  // With a cold Babel cache, the first screen test also compiles React Native.
  testTimeout: 180_000,
  projects: [
    createNodeProject('logic', {
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/device/', '\\.integration\\.test\\.ts$'],
    }),
    createNodeProject('integration', { testMatch: ['**/*.integration.test.ts'] }),
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
