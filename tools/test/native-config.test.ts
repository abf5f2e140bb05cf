import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';

const TINY_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAIAAAACCAYAAABytg0kAAAADklEQVR4nGP4DwUMMAYAj4IP8TylVlEAAAAASUVORK5CYII=';

let project;
const read = (path) => readFileSync(join(project, path), 'utf8');

beforeAll(() => {
  // A copy inside the app's folder finds the same packages, and leaves a developer's own native folders alone.
  mkdirSync('mobile/.expo', { recursive: true });
  project = mkdtempSync('mobile/.expo/prebuild-');
  for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join('mobile', path), join(project, path), { recursive: true });
  // Most of a prebuild's time goes on scaling the artwork down, which no test looks at.
  for (const name of readdirSync(join(project, 'assets')).filter((name) => name.endsWith('.png')))
    writeFileSync(join(project, 'assets', name), TINY_PNG, 'base64');
  // Expo leaves its unpacked template in TMPDIR.
  const env = {
    ...process.env,
    TMPDIR: resolve(project),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    CI: '1',
  };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: project, env, stdio: 'pipe' });
}, 300_000);
afterAll(() => rmSync(project, { recursive: true }));

test('Android asks for only what the till uses, and keeps its data out of cloud backups', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(/<uses-permission[^>]*?android:name="android\.permission\.(\w+)"[^>]*>/g),
  ]
    .filter(([tag]) => !tag.includes('tools:node="remove"'))
    .map(([, name]) => name);
  expect([...new Set(asked)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
  expect(manifest).toMatch(/ACCESS_FINE_LOCATION" android:maxSdkVersion="30"/);
  expect(manifest).toMatch(/BLUETOOTH_SCAN" android:usesPermissionFlags="neverForLocation"/);
  expect(manifest).toContain('android:allowBackup="false"');
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('>Point Sale<');
  expect(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml')).toContain('monochrome');
});

test('Android reaches a shop’s own server, over plain HTTP or under an authority that the shop installed', () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'android:networkSecurityConfig="@xml/network_security_config"',
  );
  const rules = read('android/app/src/main/res/xml/network_security_config.xml');
  expect(rules).toContain('<base-config cleartextTrafficPermitted="true">');
  expect(rules.match(/(?<=<certificates src=")\w+/g)).toEqual(['system', 'user']);
});

test('Android does not restart the screen for a scanner that connects', () => {
  const [, handled] = /android:configChanges="(.*?)"/.exec(read('android/app/src/main/AndroidManifest.xml'));
  expect(handled.split('|')).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test('Android in Arabic or Hebrew does not mirror the English screens and the PIN pad', () => {
  expect(read('android/app/src/main/res/values/strings.xml')).toMatch(/_supportsRTL"[^>]*>false</);
});

test('iOS starts as a scene, and keeps its data out of iCloud', () => {
  expect(read('ios/PointSale/Info.plist')).toContain('<key>UIApplicationSceneManifest</key>');
  expect(read('ios/PointSale/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true[^}]*return super/,
  );
});

test('iOS runs on iPads in any orientation, explains each permission, and has no push entitlement', () => {
  const info = read('ios/PointSale/Info.plist');
  const reasons = [...info.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g)];
  expect(reasons.map(([, name]) => name).sort()).toEqual([
    'BluetoothAlways',
    'Camera',
    'LocalNetwork',
    'PhotoLibrary',
  ]);
  for (const [, , reason] of reasons) expect(reason).toMatch(/^Point Sale /);
  expect(info).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(read('ios/PointSale.xcodeproj/project.pbxproj')).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(read('ios/PointSale/PointSale.entitlements')).not.toContain('aps-environment');
  expect(read('ios/PointSale/SplashScreen.storyboard')).toContain('SplashScreenLogo');
});
