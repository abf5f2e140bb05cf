const { transformSync } = require('esbuild');

/** For code with nothing of React Native in it, which Babel would take many times as long over. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
      format: 'cjs',
      target: 'node20',
      supported: { 'dynamic-import': false },
      logLevel: 'error',
      sourcemap: true,
    }),
};
