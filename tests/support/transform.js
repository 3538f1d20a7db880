const { transformSync } = require('esbuild');

/** Compiles TypeScript for the tests that need no React Native. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'ts',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'both',
    }),
};
