import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, it } from 'node:test';
import { checkAndroidProject } from './checks/androidProject';
import { findLinkedPackages } from './checks/autolinking';
import { checkIosProject } from './checks/iosProject';
import { PROJECT_ROOT, runExpo } from './checks/runExpo';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'domain',
  'index.ts',
  'package.json',
  'plugins',
  'src',
  'tsconfig.json',
];
const NOTIFICATIONS_PACKAGE = 'react-native-notifications';

/** Prebuild rewrites package.json and the native directories, so it runs on a copy. */
function createProjectCopy(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'doel-khata-prebuild-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  return directory;
}

const projectCopy = createProjectCopy();
runExpo(['prebuild', projectCopy, '--no-install']);

describe('the Android project', () => checkAndroidProject(projectCopy));
describe('the iOS project', () => checkIosProject(projectCopy));

describe(NOTIFICATIONS_PACKAGE, () => {
  for (const platform of ['android', 'ios'] as const) {
    it(`is absent from the ${platform} production build`, () => {
      assert.ok(!findLinkedPackages(PROJECT_ROOT, platform).has(NOTIFICATIONS_PACKAGE));
    });

    it(`is linked into the ${platform} development build`, () => {
      const devRoot = path.join(PROJECT_ROOT, 'dev');
      assert.ok(findLinkedPackages(devRoot, platform).has(NOTIFICATIONS_PACKAGE));
    });
  }
});

describe('the boot clock module', () => {
  for (const platform of ['android', 'ios'] as const) {
    for (const [build, directory] of Object.entries({ production: '.', development: 'dev' })) {
      it(`is linked into the ${platform} ${build} build`, () => {
        const projectRoot = path.join(PROJECT_ROOT, directory);
        assert.ok(findLinkedPackages(projectRoot, platform).has('boot-clock'));
      });
    }
  }
});
