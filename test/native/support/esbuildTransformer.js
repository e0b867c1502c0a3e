const path = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx' };

module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: LOADERS[path.extname(sourcefile)],
      format: 'cjs',
      jsx: 'automatic',
      sourcemap: true,
    }),
};
