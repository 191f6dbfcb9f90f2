const ESM_PACKAGES = ['@shopify', '@wuba', '@gorhom', 'echarts', 'zrender', 'lucide-react-native'];
const SOURCE_PATTERN = '\\.[jt]sx?$';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Runs `*.test.tsx`: everything that needs React Native. */
function createNativeProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [packagePattern, ...otherPatterns] = preset.transformIgnorePatterns;
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const transform = [
    transformer,
    {
      ...babelOptions,
      // Tests run the memoized components that the release bundle contains.
      caller: { ...babelOptions.caller, supportsReactCompiler: true },
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/support/nativeEnvironment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/nativeSetup.ts'],
    transform: { [SOURCE_PATTERN]: transform, '\\.mjs$': transform },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

/** Runs `*.test.ts`: the layers without React, and the tests that open sockets. */
const nodeProject = {
  displayName: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper,
  transform: { [SOURCE_PATTERN]: ['babel-jest', { presets: ['babel-preset-expo'] }] },
};

module.exports = {
  projects: [nodeProject, createNativeProject('ios'), createNativeProject('android')],
  // With a cold cache, the first test of a file also compiles React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};
