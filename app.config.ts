import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds to app.json the values that come from the environment. */
export default function getConfig({
  config,
}: ConfigContext): Partial<ExpoConfig> {
  const isDevelopment = process.env.APP_VARIANT === 'development';
  const plugins: ExpoConfig['plugins'] = [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
  ];
  if (!isDevelopment) plugins.push('./plugins/with-release-check.js');
  return { ...config, plugins: [...(config.plugins ?? []), ...plugins] };
}
