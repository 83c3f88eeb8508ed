const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const MAPS_KEY_NAMES = [
  'GOOGLE_MAPS_ANDROID_API_KEY',
  'GOOGLE_MAPS_IOS_API_KEY',
];

function checkEnvironment(config) {
  const errors = MAPS_KEY_NAMES.filter(
    (name) => !process.env[name]?.trim()
  ).map((name) => `${name} must be set`);
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
  }
  if (errors.length > 0) {
    throw new Error(
      `Invalid release environment: ${errors.join('; ')}. ` +
        'For a development build, set APP_VARIANT=development.'
    );
  }
  return config;
}

/**
 * Fails the generation of a native project whose map or server would not work.
 * The check is a mod, so `expo export` and `expo start` do not run it.
 */
module.exports = function withReleaseCheck(config) {
  return withInfoPlist(
    withAndroidManifest(config, checkEnvironment),
    checkEnvironment
  );
};
