import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { PROJECT_ROOT, runExpo } from './checks/runExpo';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, '.cache/bundles/output');
const METRO_TEMP_DIRECTORY = path.join(PROJECT_ROOT, '.cache/bundles/metro');

/** The Hermes compiler has no binary for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

/** Matched against source paths, which start with a slash and are relative to the project root. */
const FORBIDDEN_SOURCES = {
  'development, test or server code': /^\/(dev|test|bench|server)\/|\.test\.tsx?$/,
  'react-native-notifications': /\/node_modules\/react-native-notifications\//,
  'web renderer': /\/node_modules\/(react-native-web|react-dom)\//,
  'unused moment locale': /\/node_modules\/moment\/(min\/|locale\/(?!bn-bd))/,
  'full import of Paper': /\/node_modules\/react-native-paper\/(src|lib\/\w+)\/index\./,
};

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string(), ext: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformFilesSchema, ios: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(): void {
  const args = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  mkdirSync(METRO_TEMP_DIRECTORY, { recursive: true });
  runExpo(CAN_COMPILE_BYTECODE ? args : [...args, '--no-bytecode'], {
    EXPO_PUBLIC_API_URL: 'https://api.invalid',
    // Metro caches files with that address inlined, so real builds must not share this cache.
    TMPDIR: METRO_TEMP_DIRECTORY,
  });
}

function readOutputJson(fileName: string): unknown {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function formatTotalSize(fileNames: string[]): string {
  const byteCount = [...new Set(fileNames)].reduce(
    (sum, fileName) => sum + statSync(path.join(OUTPUT_DIRECTORY, fileName)).size,
    0
  );
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

exportBundles();
const { fileMetadata } = metadataSchema.parse(readOutputJson('metadata.json'));

for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  const codeFormat = CAN_COMPILE_BYTECODE ? 'bytecode' : 'JavaScript';
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(`${platform}: ${formatTotalSize([bundle])} of ${codeFormat}, ${assetSize} of assets`);

  describe(`the ${platform} bundle`, () => {
    it('contains the production entry', () => {
      assert.ok(sources.includes('/index.ts'));
    });

    for (const [description, pattern] of Object.entries(FORBIDDEN_SOURCES)) {
      it(`contains no ${description}`, () => {
        const matches = sources.filter((source) => pattern.test(source));
        assert.deepEqual(matches, []);
      });
    }

    // The icon package links its font into the native project.
    it('contains no font but the three text weights', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 3);
    });
  });
}
