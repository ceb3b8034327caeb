function requireSetting(name: string, value: string | undefined): string {
  if (!value) throw new Error(`${name} was not set when the app was built. See .env.example.`);
  return value;
}

/** Expo inlines a variable only where the code spells out `process.env.EXPO_PUBLIC_<NAME>`. */
export function readSettings() {
  return {
    applicationId: requireSetting('EXPO_PUBLIC_APPLICATION_ID', process.env.EXPO_PUBLIC_APPLICATION_ID),
    firebase: {
      apiKey: requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
      projectId: requireSetting(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireSetting('EXPO_PUBLIC_FIREBASE_APP_ID', process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
    },
    googleIosClientId: requireSetting(
      'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    ),
    googleAndroidClientId: requireSetting(
      'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
      process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    ),
    wikipediaOrigin: requireSetting('EXPO_PUBLIC_WIKIPEDIA_ORIGIN', process.env.EXPO_PUBLIC_WIKIPEDIA_ORIGIN),
    supportEmail: requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
  };
}
