const { hash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

// Babel inlines this into Expo's runtime, which then leaves Node's global fetch in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const configurationKey = [
  require('expo/package.json').version,
  require('react-native-paper/package.json').version,
  readFileSync(require.resolve('../../babel.config.js'), 'utf8'),
  readFileSync(__filename, 'utf8'),
].join('\0');

/**
 * Runs babel-jest with Metro's caller flags, so that React Compiler compiles the app as it does for
 * a phone. The cache key replaces babel-jest's, which loads the Babel configuration for every file.
 */
function createTransformer({ platform }) {
  return {
    getCacheKey(sourceText, sourcePath, { config, instrument }) {
      const relativePath = path.relative(config.rootDir, sourcePath);
      return hash(
        'sha1',
        [configurationKey, platform, instrument, relativePath, sourceText].join('\0'),
      );
    },
    process(sourceText, sourcePath, options) {
      const caller = {
        name: 'metro',
        bundler: 'jest',
        platform,
        supportsReactCompiler: true,
        isNodeModule: sourcePath.includes('node_modules'),
      };
      return require('babel-jest')
        .createTransformer({ caller })
        .process(sourceText, sourcePath, options);
    },
    canInstrument: true,
  };
}

module.exports = { createTransformer };
