const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Packages published only as ES modules, which Jest cannot load without a transform. */
const ES_MODULE_PACKAGES = [
  '@borewit',
  '@noble',
  '@tokenizer',
  'fast-check',
  'file-type',
  'jose',
  'pngjs',
  'pure-rand',
  'strtok3',
  'token-types',
  'uint8array-extras',
].join('|');
const FIREBASE_PACKAGES = 'firebase|@firebase';
const REACT_NATIVE_PACKAGES =
  '@?react-native[^/]*|@?expo[^/]*|@react-navigation|@shopify|standard-navigation';

const REQUIRE_EMULATORS = '<rootDir>/tests/config/requireEmulators.js';
const ESBUILD_TRANSFORMER = '<rootDir>/tests/config/esbuildTransformer.js';

// Projects with the same id share one transform cache.
const nodeProject = {
  id: 'khono-node',
  testEnvironment: 'node',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.(ts|m?js)$': ESBUILD_TRANSFORMER },
  transformIgnorePatterns: [`^(?!.*/node_modules/(${ES_MODULE_PACKAGES})/).*/node_modules/`],
};

function createNativeProject(platform, preset) {
  const assetTransforms = Object.entries(preset.transform).filter(([pattern]) =>
    pattern.includes('png'),
  );
  return {
    id: `khono-${platform}`,
    haste: preset.haste,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: preset.moduleNameMapper,
    testEnvironment: preset.testEnvironment,
    testEnvironmentOptions: preset.testEnvironmentOptions,
    resolver: '<rootDir>/tests/config/resolver.js',
    transform: {
      ...Object.fromEntries(assetTransforms),
      [`/node_modules/(${ES_MODULE_PACKAGES}|${FIREBASE_PACKAGES})/.+\\.m?js$`]:
        ESBUILD_TRANSFORMER,
      '\\.m?[jt]sx?$': ['<rootDir>/tests/config/babelTransformer.js', { platform }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES}|${FIREBASE_PACKAGES}|${REACT_NATIVE_PACKAGES})/)`,
    ],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: [
      '<rootDir>/tests/config/setUpNativeMocks.js',
      '<rootDir>/tests/config/setUpAsyncWork.js',
    ],
  };
}

const androidProject = createNativeProject('android', getAndroidPreset());

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 180_000,
  watchman: false,
  projects: [
    {
      ...nodeProject,
      displayName: 'domain',
      testMatch: [
        '<rootDir>/{domain,demo,functions,locales,dev}/**/*.test.ts',
        '<rootDir>/tests/simulation/**/*.test.ts',
      ],
    },
    {
      ...androidProject,
      displayName: 'app',
      testMatch: ['<rootDir>/{app,components,contexts,config,services}/**/*.test.{ts,tsx}'],
    },
    {
      ...createNativeProject('ios', getIOSPreset()),
      displayName: 'ios',
      testMatch: ['<rootDir>/tests/smoke/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/tests/{rules,functions}/**/*.test.ts'],
      setupFiles: [REQUIRE_EMULATORS],
    },
    {
      ...androidProject,
      displayName: 'acceptance',
      testMatch: ['<rootDir>/tests/acceptance/**/*.test.{ts,tsx}'],
      setupFiles: [
        REQUIRE_EMULATORS,
        '<rootDir>/tests/config/setUpNetwork.js',
        ...androidProject.setupFiles,
      ],
    },
  ],
};
