const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

/** Expo's template and modules ask for these. The app needs none. */
const UNWANTED = [
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
];

/** A development build loads its code from a computer, so it alone keeps the internet. */
const development = process.env.APP_VARIANT === 'development';
const id = 'org.microenterprise.bookkeeping';

/** Or Android starts the screen afresh when the text size changes, which empties the form and ends speech for good. */
const keepsScreenOnTextSize = (config) =>
  withAndroidManifest(config, (project) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(project.modResults);
    activity['android:configChanges'] = [
      ...new Set([...activity['android:configChanges'].split('|'), 'fontScale']),
    ].join('|');
    return project;
  });

/** The APK travels by Bluetooth to phones that are nearly full. */
const SMALL_APK = {
  buildArchs: ['armeabi-v7a', 'arm64-v8a'],
  enableMinifyInReleaseBuilds: true,
  enableShrinkResourcesInReleaseBuilds: true,
  useLegacyPackaging: true,
};

module.exports = keepsScreenOnTextSize({
  name: 'Bookkeeping',
  slug: 'micro-enterprise-bookkeeping',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: id, config: { usesNonExemptEncryption: false } },
  android: {
    package: id,
    // Android takes a build as an update only if this number is not lower: 1.2.3 is 10203.
    versionCode: version.split('.').reduce((code, part) => code * 100 + Number(part), 0),
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#1740A6' },
    blockedPermissions: UNWANTED.filter((name) => !development || name !== 'INTERNET').map(
      (name) => `android.permission.${name}`,
    ),
  },
  experiments: { reactCompiler: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-localization',
    ['expo-build-properties', { android: SMALL_APK }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F8F4EA',
        dark: { backgroundColor: '#10131D' },
      },
    ],
  ],
});
