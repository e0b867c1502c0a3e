import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import plist from '@expo/plist';
import { banglaCatalogue } from '@/i18n/banglaCatalogue';
import { englishCatalogue } from '@/i18n/englishCatalogue';

const CATALOGUES = { en: englishCatalogue, bn: banglaCatalogue };

export function checkIosProject(projectRoot: string): void {
  const resolveFile = (name: string) => path.join(projectRoot, 'ios/DoelKhata', name);
  const readFile = (name: string) => readFileSync(resolveFile(name), 'utf8');
  const infoPlist = plist.parse(readFile('Info.plist'));

  for (const [language, { common, settings }] of Object.entries(CATALOGUES)) {
    it(`has its name and permission text in ${language}`, () => {
      assert.deepEqual(readFile(`Supporting/${language}.lproj/InfoPlist.strings`).split('\n'), [
        `CFBundleDisplayName = "${common.appName}";`,
        `NSContactsUsageDescription = "${settings.contactsPermission}";`,
      ]);
    });
  }

  it('has the icon', () => {
    assert.match(readFile('Images.xcassets/AppIcon.appiconset/Contents.json'), /"filename"/);
  });

  it('has the splash screen', () => {
    assert.match(readFile('SplashScreen.storyboard'), /image="SplashScreenLogo"/);
    assert.ok(existsSync(resolveFile('Images.xcassets/SplashScreenLogo.imageset/image@3x.png')));
  });

  it('registers the icon font', () => {
    assert.deepEqual(infoPlist.UIAppFonts, ['Ionicons.ttf']);
  });

  it('registers the URL scheme', () => {
    assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('doelkhata'));
  });

  it('requests only the contacts permission', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(usageKeys, ['NSContactsUsageDescription']);
  });

  it('forbids cleartext traffic', () => {
    assert.deepEqual({ ...infoPlist.NSAppTransportSecurity }, { NSAllowsArbitraryLoads: false });
  });

  it('takes the React-Codegen pod from the project and not from the public registry', () => {
    assert.match(
      readFile('../Podfile'),
      /pod 'React-Codegen', :path => '\.\.\/plugins\/codegenPod'/
    );
  });

  it('excludes the ledger from backups', () => {
    assert.match(readFile('AppDelegate.swift'), /isExcludedFromBackup = true/);
  });
}
