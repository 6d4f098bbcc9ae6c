import type { ConfigContext, ExpoConfig } from 'expo/config';

const FIREBASE_PLUGINS = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
  './plugins/withFirebaseConfigure.cjs',
  './plugins/withCrashlyticsPlist.cjs',
];

/** Adds Crashlytics to app.json when the environment names a Firebase file. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { GOOGLE_SERVICES_JSON, GOOGLE_SERVICE_INFO_PLIST } = process.env;
  if (!GOOGLE_SERVICES_JSON && !GOOGLE_SERVICE_INFO_PLIST) return config;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_JSON },
    ios: { ...config.ios, googleServicesFile: GOOGLE_SERVICE_INFO_PLIST },
    plugins: [...(config.plugins ?? []), ...FIREBASE_PLUGINS],
  };
}
