import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { darkPalette, lightPalette } from '@/core/theme/palette';

import easConfig from '../../eas.json';

const EMPTY_ENVIRONMENT = {
  APP_VARIANT: '',
  GOOGLE_MAPS_ANDROID_API_KEY: '',
  GOOGLE_MAPS_IOS_API_KEY: '',
  EXPO_PUBLIC_API_URL: '',
};
const RELEASE_ENVIRONMENT = {
  ...EMPTY_ENVIRONMENT,
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

interface XmlElement {
  $: Record<string, string>;
}

function runExpoConfig(environment: object, type = 'introspect') {
  return spawnSync('npx', ['expo', 'config', '--json', '--type', type], {
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...environment,
    },
  });
}

describe('the release check', () => {
  it.each([
    ['GOOGLE_MAPS_ANDROID_API_KEY', ''],
    ['GOOGLE_MAPS_IOS_API_KEY', ' '],
    ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
    ['EXPO_PUBLIC_API_URL', 'https://'],
  ])('fails for %s="%s"', (name, value) => {
    const { status, stderr } = runExpoConfig({
      ...RELEASE_ENVIRONMENT,
      [name]: value,
    });
    expect(status).not.toBe(0);
    expect(stderr).toContain(`Invalid release environment: ${name} must be`);
  });

  it("is skipped by EAS's development profile", () => {
    const environment = {
      ...EMPTY_ENVIRONMENT,
      ...easConfig.build.development.env,
    };
    expect(runExpoConfig(environment).status).toBe(0);
  });

  it('does not stop bundling on a machine without keys', () => {
    expect(runExpoConfig(EMPTY_ENVIRONMENT, 'public').status).toBe(0);
  });
});

describe('a release build', () => {
  const config = JSON.parse(runExpoConfig(RELEASE_ENVIRONMENT).stdout);
  const { ios, android } = config._internal.modResults;
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('gives each platform its own Maps key', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(application['meta-data']).toContainEqual({
      $: {
        'android:name': 'com.google.android.geo.API_KEY',
        'android:value': 'android-key',
      },
    });
  });

  it('asks for no Android permission that the app does not use', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }: XmlElement) => $['tools:node'] !== 'remove')
      .map(({ $ }: XmlElement) => $['android:name']!.split('.').pop());
    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BILLING',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('asks for the iOS location only while in use, in its own words', () => {
    const keys = Object.keys(ios.infoPlist).filter((key) =>
      key.startsWith('NSLocation')
    );
    expect(keys).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(ios.infoPlist.NSLocationWhenInUseUsageDescription).toContain(
      'Ringmark'
    );
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('keeps the motion text that the App Store requires of expo-location', () => {
    expect(ios.infoPlist.NSMotionUsageDescription).toContain('Ringmark');
  });

  it('allows no cleartext traffic to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
      false
    );
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('keeps stored items out of cloud backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  it('has room on Android for 1,000,000 items of 250 bytes', () => {
    const { value } = android.gradleProperties.find(
      ({ key }: { key?: string }) => key === 'AsyncStorage_db_size_in_MB'
    );
    expect(Number(value) * 2 ** 20).toBeGreaterThan(1_000_000 * 250);
  });

  it('declares no tracking, and only what the server receives', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes } =
      config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(NSPrivacyCollectedDataTypes).toMatchObject(
      ['DeviceID', 'EmailAddress', 'PurchaseHistory'].map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeTracking: false,
      }))
    );
  });

  const intentData = application.activity[0]['intent-filter']
    .flatMap(({ data = [] }) => data)
    .map(({ $ }: XmlElement) => $);

  it.each(['ringmark', 'geo'])('opens %s: links', (scheme) => {
    expect(intentData).toContainEqual({ 'android:scheme': scheme });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      scheme
    );
  });

  it.each([
    ['text/csv', 'public.comma-separated-values-text'],
    ['text/tab-separated-values', 'public.tab-separated-values-text'],
    ['application/geo+json', 'public.geojson'],
    ['application/vnd.google-earth.kml+xml', 'com.google.earth.kml'],
    ['application/vnd.google-earth.kmz', 'com.google.earth.kmz'],
    ['application/gpx+xml', 'com.topografix.gpx'],
  ])('opens %s files', (mimeType, typeIdentifier) => {
    expect(intentData).toContainEqual({
      'android:scheme': 'content',
      'android:mimeType': mimeType,
    });
    expect(ios.infoPlist.CFBundleDocumentTypes).toContainEqual(
      expect.objectContaining({ LSItemContentTypes: [typeIdentifier] })
    );
  });

  it('runs on an iPad in every orientation', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(
      4
    );
  });

  it("has splash screens in the theme's background colours", () => {
    const [, light] = config.plugins.find(
      ([name]: string[]) => name === 'expo-splash-screen'
    );
    expect(light.backgroundColor).toBe(lightPalette.background);
    expect(light.dark.backgroundColor).toBe(darkPalette.background);
  });

  it('refers only to images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+\.png/g)!;
    expect(new Set(imagePaths).size).toBe(4);
    expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual(
      []
    );
  });
});
