import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { MAPS_APP_PROBE_URLS } from '@meguricho/domain/navigation/mapsApps';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { ROOT_DIRECTORY } from '../../dev/scripts/lib/paths';

interface IntrospectedConfig {
  locales: Record<'en' | 'ja', { ios: Record<string, string> }>;
  _internal: {
    modResults: {
      ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
      android: {
        manifest: AndroidConfig.Manifest.AndroidManifest;
        gradleProperties: { key?: string; value?: string }[];
      };
    };
  };
}

const APPLICATION_ID = 'jp.example.meguricho';
const EXAMPLE_SETTINGS = parseEnv(readFileSync(path.join(ROOT_DIRECTORY, '.env.example'), 'utf8'));
const COMPLETE_SETTINGS = {
  ...Object.fromEntries(
    Object.entries(EXAMPLE_SETTINGS).map(([name, value]) => [name, value || 'placeholder']),
  ),
  EXPO_PUBLIC_APPLICATION_ID: APPLICATION_ID,
};

/** Runs the config plugins on Expo's native templates, as a prebuild does, without writing files. */
function introspectConfig(settings: Record<string, string>) {
  return spawnSync('npx', ['expo', 'config', '--type=introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', ...settings },
  });
}

const config: IntrospectedConfig = JSON.parse(introspectConfig(COMPLETE_SETTINGS).stdout);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;
const usageDescriptionKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
const androidPermissions = (manifest['uses-permission'] ?? []).map((permission) => permission.$);

const getScheme = (url: string) => url.slice(0, url.indexOf(':'));

describe('a production build', () => {
  it('stops and names every missing setting', () => {
    const result = introspectConfig({
      ...COMPLETE_SETTINGS,
      EXPO_PUBLIC_FIREBASE_API_KEY: '',
      GOOGLE_MAPS_IOS_API_KEY: '',
    });

    expect(result.status).not.toBe(0);
    expect(result.stderr).toContain('EXPO_PUBLIC_FIREBASE_API_KEY, GOOGLE_MAPS_IOS_API_KEY');
  });
});

describe('Info.plist', () => {
  it('known fault 21: asks only for the camera, photos and location while in use', () => {
    expect([...usageDescriptionKeys].sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageDescriptionKeys)('known fault 21: explains %s in English and Japanese', (key) => {
    expect(ios.infoPlist[key]).toBe(config.locales.en.ios[key]);
    expect(config.locales.ja.ios[key]).toMatch(/\p{Script=Hiragana}/u);
  });

  it('known fault 21: comes with the Sign in with Apple entitlement', () => {
    expect(ios.entitlements['com.apple.developer.applesignin']).toEqual(['Default']);
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('handles deep links and the Google sign-in redirect', () => {
    const schemes = ios.infoPlist.CFBundleURLTypes?.flatMap((type) => type.CFBundleURLSchemes);

    expect(schemes).toEqual(expect.arrayContaining(['meguricho', APPLICATION_ID]));
  });

  it.each(Object.entries(MAPS_APP_PROBE_URLS))('can check for the maps app %s', (_app, probeUrls) => {
    const schemes = probeUrls.map(getScheme);

    expect(
      ios.infoPlist.LSApplicationQueriesSchemes?.filter((scheme) => schemes.includes(scheme)),
    ).toHaveLength(1);
  });
});

describe('AndroidManifest.xml', () => {
  it('known fault 21: requests only the permissions that the app uses', () => {
    const requestedNames = androidPermissions
      .filter((permission) => permission['tools:node'] !== 'remove')
      .map((permission) => permission['android:name'].replace('android.permission.', ''));

    expect(requestedNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('known fault 21: removes the microphone permission that a library could add', () => {
    expect(androidPermissions).toContainEqual({
      'android:name': 'android.permission.RECORD_AUDIO',
      'tools:node': 'remove',
    });
  });

  it('handles deep links and the Google sign-in redirect', () => {
    const intentFilters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
    const schemes = intentFilters
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:scheme']);

    expect(schemes).toEqual(expect.arrayContaining(['meguricho', APPLICATION_ID]));
  });

  it.each(['google', 'yahoo', 'waze'] as const)('can check for the maps app %s', (app) => {
    const schemes: unknown[] = MAPS_APP_PROBE_URLS[app].map(getScheme);

    const queriedData = manifest.queries
      .flatMap((query) => query.intent ?? [])
      .flatMap((intent) => intent.data ?? []);

    expect(queriedData.filter((data) => schemes.includes(data.$['android:scheme']))).toHaveLength(1);
  });
});

describe('gradle.properties', () => {
  it('known fault 9: gives AsyncStorage room for twice 5,000 visits with full Japanese notes', () => {
    const visitBytes = 2000 * 3 + 4000;

    const sizeProperty = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');

    expect(Number(sizeProperty?.value) * 1024 * 1024).toBeGreaterThan(2 * 5000 * visitBytes);
  });
});
