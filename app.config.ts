import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_APPLICATION_ID',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
  'EXPO_PUBLIC_WIKIPEDIA_ORIGIN',
  'EXPO_PUBLIC_SUPPORT_EMAIL',
  'GOOGLE_MAPS_IOS_API_KEY',
  'GOOGLE_MAPS_ANDROID_API_KEY',
];

const NAVY = '#1A2845';

/** Android's default of 6 MB holds fewer than 1,000 visits with long Japanese notes. */
const ASYNC_STORAGE_SIZE_MB = 200;

const MAPS_APP_SCHEMES = {
  ios: ['maps', 'comgooglemaps', 'yjcarnavi', 'waze'],
  android: ['google.navigation', 'yjcarnavi', 'waze'],
};

const IOS_TEXTS = {
  en: {
    CFBundleDisplayName: 'Meguricho',
    NSCameraUsageDescription: 'Meguricho uses the camera to photograph your visits and goshuin.',
    NSPhotoLibraryUsageDescription: 'Meguricho adds the photos that you choose to your visits and profile.',
    NSPhotoLibraryAddUsageDescription: 'Meguricho saves the cards that you share to your photo library.',
    NSLocationWhenInUseUsageDescription:
      'Meguricho uses your location to find shrines, temples and castles near you.',
  },
  ja: {
    CFBundleDisplayName: 'めぐり帖',
    NSCameraUsageDescription: '参拝の写真や御朱印を撮影するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription: '選んだ写真を記録やプロフィールに追加するために使用します。',
    NSPhotoLibraryAddUsageDescription: 'シェア用のカードを写真に保存するために使用します。',
    NSLocationWhenInUseUsageDescription: '近くの神社・お寺・お城を探すために現在地を使用します。',
  },
};

const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: String(ASYNC_STORAGE_SIZE_MB),
    });
    return mod;
  });

/** Since Android 11, `canOpenURL` sees only the schemes that the manifest lists. */
const withMapsAppQueries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest.queries.push({
      intent: MAPS_APP_SCHEMES.android.map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      })),
    });
    return mod;
  });

function assertSettingsPresent(): void {
  const missingSettings = REQUIRED_SETTINGS.filter((name) => !process.env[name]);
  if (missingSettings.length > 0) {
    throw new Error(
      `A production build needs these settings (see .env.example): ${missingSettings.join(', ')}`,
    );
  }
}

/** `assetDirectory` is relative to the Expo project, which is either the repository root or dev/. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const applicationId = process.env.EXPO_PUBLIC_APPLICATION_ID || 'com.example.meguricho';
  const config: ExpoConfig = {
    name: IOS_TEXTS.en.CFBundleDisplayName,
    slug: 'meguricho',
    version,
    platforms: ['ios', 'android'],
    // Google sign-in redirects to the application id.
    scheme: ['meguricho', applicationId],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    // The root view shows between the splash screen and the first screen, and is white by default.
    backgroundColor: NAVY,
    icon: `${assetDirectory}/icon.png`,
    locales: {
      en: { ios: IOS_TEXTS.en, android: { app_name: IOS_TEXTS.en.CFBundleDisplayName } },
      ja: { ios: IOS_TEXTS.ja, android: { app_name: IOS_TEXTS.ja.CFBundleDisplayName } },
    },
    ios: {
      bundleIdentifier: applicationId,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...IOS_TEXTS.en, LSApplicationQueriesSchemes: MAPS_APP_SCHEMES.ios },
    },
    android: {
      package: applicationId,
      adaptiveIcon: { foregroundImage: `${assetDirectory}/adaptive-icon.png`, backgroundColor: NAVY },
      // A restored backup would replay an old outbox and give two phones one installation id.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      'expo-apple-authentication',
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
      ],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: Object.keys(IOS_TEXTS) }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/splash.png`, imageWidth: 160, backgroundColor: NAVY },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        },
      ],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
  return withMapsAppQueries(withAsyncStorageSize(config));
}

export default function createReleaseConfig(): ExpoConfig {
  if (process.env.APP_ENV === 'production' || process.env.EAS_BUILD === 'true') assertSettingsPresent();
  return createAppConfig('./assets');
}
