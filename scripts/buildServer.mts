import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const PRODUCTION_SOURCE = /^(server|domain)\/(?!.*\.test\.ts$)/;

const outputDirectory = process.argv[2] ?? 'dist/server';

const { metafile, outputFiles } = await build({
  entryPoints: { main: 'server/main.ts', support: 'server/support/main.ts' },
  outdir: outputDirectory,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  // Native addons, and CommonJS packages that call `require`, cannot be bundled into ESM.
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  metafile: true,
  write: false,
});

const forbiddenInputs = Object.keys(metafile.inputs).filter(
  (path) => !PRODUCTION_SOURCE.test(path)
);
if (forbiddenInputs.length > 0) {
  throw new Error(`The server imports non-production files: ${forbiddenInputs.join(', ')}`);
}

const migrationsDirectory = join(outputDirectory, 'migrations');
await mkdir(outputDirectory, { recursive: true });
await Promise.all(outputFiles.map(({ path, contents }) => writeFile(path, contents)));
await rm(migrationsDirectory, { recursive: true, force: true });
await cp('server/db/migrations', migrationsDirectory, { recursive: true });
console.log(`Built the server in ${outputDirectory}`);
