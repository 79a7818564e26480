const { hash } = require('node:crypto');
const path = require('node:path');
const esbuild = require('esbuild');

const TRANSFORM_OPTIONS = {
  format: 'cjs',
  target: 'node20',
  sourcemap: true,
  supported: { 'dynamic-import': false },
};

/** Compiles TypeScript and ES modules to CommonJS. Unlike Babel, it does not hoist jest.mock. */
module.exports = {
  getCacheKey: (sourceText) =>
    hash('sha1', JSON.stringify([esbuild.version, TRANSFORM_OPTIONS]) + sourceText),
  process: (sourceText, sourcePath) =>
    esbuild.transformSync(sourceText, {
      ...TRANSFORM_OPTIONS,
      loader: sourcePath.endsWith('.ts') ? 'ts' : 'js',
      sourcefile: path.basename(sourcePath),
    }),
};
