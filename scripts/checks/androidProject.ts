import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { AndroidConfig } from 'expo/config-plugins';
import { darkColors, lightColors } from '@/theme/colors';
import { findLinkedPackages } from './autolinking';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** Mirrors Gradle's manifest merger, except for Maven dependencies, which are not in node_modules. */
async function listMergedPermissions(projectRoot: string): Promise<string[]> {
  const libraryManifestPaths = [...findLinkedPackages(projectRoot, 'android').values()]
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .filter((manifestPath) => readFileSync(manifestPath, 'utf8').includes('<uses-permission'));
  const manifests = await Promise.all([
    readAppManifest(projectRoot),
    ...libraryManifestPaths.map((manifestPath) => readAndroidManifestAsync(manifestPath)),
  ]);
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const names = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

function readAppManifest(projectRoot: string) {
  return readAndroidManifestAsync(
    path.join(projectRoot, 'android/app/src/main/AndroidManifest.xml')
  );
}

export async function checkAndroidProject(projectRoot: string): Promise<void> {
  const manifest = await readAppManifest(projectRoot);
  const application = getMainApplicationOrThrow(manifest).$;
  const activity = getMainActivityOrThrow(manifest).$;
  const resolveResource = (name: string) =>
    path.join(projectRoot, 'android/app/src/main/res', name);
  const readResource = (name: string) => readFileSync(resolveResource(name), 'utf8');

  it('has its name in both languages', () => {
    assert.match(readResource('values/strings.xml'), /"app_name">Doel Khata</);
    assert.match(readResource('values-b+bn/strings.xml'), /"app_name">"\p{Script=Bengali}/u);
  });

  it('has the adaptive icon', () => {
    assert.match(readResource('mipmap-anydpi-v26/ic_launcher.xml'), /ic_launcher_foreground/);
    assert.ok(existsSync(resolveResource('mipmap-xxxhdpi/ic_launcher_foreground.webp')));
  });

  it('has the splash screen', () => {
    assert.match(readResource('values/styles.xml'), /AnimatedIcon">@drawable\/splashscreen_logo/);
    assert.ok(existsSync(resolveResource('drawable-xxxhdpi/splashscreen_logo.png')));
  });

  it("gives system controls the theme's accent colour", () => {
    assert.match(readResource('values/styles.xml'), /"colorAccent">@color\/colorAccent/);
    assert.ok(readResource('values/colors.xml').includes(`"colorAccent">${lightColors.accent}`));
    assert.ok(
      readResource('values-night/colors.xml').includes(`"colorAccent">${darkColors.accent}`)
    );
  });

  it('delivers the checkout return link to the running activity', () => {
    assert.ok(AndroidConfig.Scheme.hasScheme('doelkhata', manifest));
    assert.equal(activity['android:launchMode'], 'singleTask');
  });

  it('requests only the permissions that the app uses', async () => {
    assert.deepEqual(await listMergedPermissions(projectRoot), [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
    ]);
  });

  it('forbids cleartext traffic', () => {
    assert.equal(application['android:usesCleartextTraffic'], 'false');
  });

  it('hides the last screen from the app switcher', () => {
    const activityPath = 'android/app/src/main/java/app/doelkhata/MainActivity.kt';
    const activitySource = readFileSync(path.join(projectRoot, activityPath), 'utf8');
    assert.match(activitySource, /setRecentsScreenshotEnabled\(false\)/);
  });

  it('disables backup', () => {
    assert.equal(application['android:allowBackup'], 'false');
  });

  // From Android 12, `allowBackup` does not cover it. These rules include no database or file.
  it('restricts device-to-device transfer', () => {
    assert.equal(
      application['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules'
    );
  });
}
