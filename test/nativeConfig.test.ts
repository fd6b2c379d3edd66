import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (file) => readFileSync(join(folder, file), 'utf8');

beforeAll(() => {
  for (const file of ['package.json', 'app.config.js', 'assets'])
    cpSync(file, join(folder, file), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: folder,
    env,
    stdio: 'pipe',
  });
});
afterAll(() => rmSync(folder, { recursive: true }));

test('the Android app asks for no permission, and is not copied to the cloud', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const permissions = manifest.match(/<uses-permission[^>]*>/g);
  expect(permissions.filter((line) => !line.includes('tools:node="remove"'))).toEqual([]);
  expect(manifest).toContain('android:allowBackup="false"');

  // The build merges in the manifest of every native library.
  const { dependencies } = JSON.parse(read('package.json'));
  const request = Object.keys(dependencies).flatMap((name) => {
    try {
      return (
        read(`node_modules/${name}/android/src/main/AndroidManifest.xml`).match(
          /android\.permission\.\w+/g,
        ) ?? []
      );
    } catch {
      return [];
    }
  });
  expect(request).toContain('android.permission.INTERNET');
  expect(request.filter((name) => !permissions.some((line) => line.includes(name)))).toEqual([]);
});

test('the iOS app asks for no permission or entitlement', () => {
  expect(read('ios/Bookkeeping/Info.plist')).toMatch(/CFBundleDisplayName<\/key>\s*<string>Bookkeeping/);
  expect(read('ios/Bookkeeping/Info.plist')).not.toMatch(/UsageDescription/);
  expect(read('ios/Bookkeeping/Bookkeeping.entitlements')).not.toMatch(/<key>/);
});

test.each([
  ['android', 'org.microenterprise.privacy.PrivacyModule'],
  ['apple', 'PrivacyModule'],
])("the %s build links the app's privacy module", (platform, name) => {
  const linked = execFileSync(process.execPath, [
    'node_modules/expo/bin/autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  expect(
    JSON.stringify(JSON.parse(String(linked)).modules.find(({ packageName }) => packageName === 'privacy')),
  ).toContain(`"${name}"`);
});

test('the APK is for ARM only and shrunk, and keeps its screen when the text size changes', () => {
  expect(read('android/gradle.properties').split('\n')).toEqual(
    expect.arrayContaining([
      'reactNativeArchitectures=armeabi-v7a,arm64-v8a',
      'android.enableMinifyInReleaseBuilds=true',
      'android.enableShrinkResourcesInReleaseBuilds=true',
      'expo.useLegacyPackaging=true',
    ]),
  );
  expect(read('android/app/src/main/AndroidManifest.xml')).toMatch(/configChanges="[^"]*\|fontScale\b/);
});
