// `expo config --type introspect` misreports these settings, so the tests read the generated files.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens';
import packageLock from '../../package-lock.json';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/TradingDashboard';
const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let outputDirectory;
let appManifest;

function readOutputFile(...segments) {
  return readFileSync(join(outputDirectory, ...segments), 'utf8');
}

/** Returns Info.plist without the whitespace between its tags. */
function readInfoPlist() {
  return readOutputFile(IOS_DIRECTORY, 'Info.plist').replace(/>\s+</g, '><');
}

function getPermissions({ manifest }, { isBlocked = false } = {}) {
  return (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function readLibraryManifests() {
  const paths = Object.keys(packageLock.packages)
    .map((directory) => join(PROJECT_DIRECTORY, directory, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  return Promise.all(paths.map(readAndroidManifestAsync));
}

beforeAll(async () => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_DIRECTORY, name), join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(
    join(PROJECT_DIRECTORY, 'node_modules'),
    join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  appManifest = await readAndroidManifestAsync(
    join(outputDirectory, ANDROID_DIRECTORY, 'AndroidManifest.xml'),
  );
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('iOS', () => {
  test('refuses plain http in general', () => {
    expect(readInfoPlist()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  });

  test('allows plain http on the local network', () => {
    expect(readInfoPlist()).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });

  test.each(['100.64.0.0/10', 'fc00::/7'])('allows plain http to %s', (range) => {
    const exception = '<dict><key>NSExceptionAllowsInsecureHTTPLoads</key><true/></dict>';
    expect(readInfoPlist()).toContain(`<key>${range}</key>${exception}`);
  });

  test('asks only for Face ID and the local network', () => {
    expect(readInfoPlist().match(/\w+(?=UsageDescription)/g)).toEqual([
      'NSFaceID',
      'NSLocalNetwork',
    ]);
  });

  test.each([
    ['NSFaceIDUsageDescription', 'Face ID unlocks the app and confirms controls'],
    ['NSLocalNetworkUsageDescription', 'The app connects to your trading engine'],
  ])('%s gives the reason', (key, expectedPrefix) => {
    expect(readInfoPlist()).toContain(`<key>${key}</key><string>${expectedPrefix}`);
  });

  test('disables the URL cache before React Native starts', () => {
    expect(readOutputFile(IOS_DIRECTORY, 'AppDelegate.swift')).toMatch(
      /URLCache\.shared = URLCache\(memoryCapacity: 0, diskCapacity: 0.*ExpoReactNativeFactory\(/s,
    );
  });

  test('has a dark splash image', () => {
    const imageSet = 'Images.xcassets/SplashScreenLogo.imageset/Contents.json';
    expect(readOutputFile(IOS_DIRECTORY, imageSet)).toContain('dark_image');
  });
});

describe('Android', () => {
  test.each([
    ['android:allowBackup', 'false'],
    // From Android 12, `allowBackup` no longer covers a transfer to another phone.
    ['android:dataExtractionRules', '@xml/secure_store_data_extraction_rules'],
    ['android:usesCleartextTraffic', 'true'],
    ['android:networkSecurityConfig', '@xml/network_security_config'],
  ])('sets %s to %s', (attribute, expectedValue) => {
    expect(getMainApplicationOrThrow(appManifest).$[attribute]).toBe(expectedValue);
  });

  test.each([
    '<base-config cleartextTrafficPermitted="true">',
    '<certificates src="system" />',
    '<certificates src="user" />',
  ])('the network security config has %s', (expectedTag) => {
    const xml = readOutputFile(ANDROID_DIRECTORY, 'res/xml/network_security_config.xml');
    expect(xml).toContain(expectedTag);
  });

  test('blocks the permissions that the template and the libraries add without need', () => {
    expect(getPermissions(appManifest, { isBlocked: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('has exactly these permissions, those of the libraries included', async () => {
    const manifests = [appManifest, ...(await readLibraryManifests())];
    const blockedNames = getPermissions(appManifest, { isBlocked: true });
    const names = new Set(manifests.flatMap((manifest) => getPermissions(manifest)));
    expect([...names].filter((name) => !blockedNames.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      // Blocking it crashes expo-screen-capture on Android 14.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('targets API 36, the last that reaches a LAN without ACCESS_LOCAL_NETWORK', () => {
    expect(readOutputFile('android/gradle.properties')).toContain('android.targetSdkVersion=36');
  });

  test.each(['background', 'foreground', 'monochrome'])('the icon has a %s layer', (layer) => {
    const xml = readOutputFile(ANDROID_DIRECTORY, 'res/mipmap-anydpi-v26/ic_launcher.xml');
    expect(xml).toContain(`<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`);
  });

  test.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])('the splash screen in %s has the background of the theme', (directory, { background }) => {
    const xml = readOutputFile(ANDROID_DIRECTORY, 'res', directory, 'colors.xml');
    expect(xml).toContain(`<color name="splashscreen_background">${background}</color>`);
  });
});
