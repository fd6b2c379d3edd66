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

module.exports = {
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
};
