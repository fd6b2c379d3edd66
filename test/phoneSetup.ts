import './unitSetup';

// What Hermes lacks is taken away, so that code which needs it fails here as it would on a phone.
for (const name of ['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'])
  delete Intl[name];
for (const format of [Intl.NumberFormat, Intl.DateTimeFormat]) delete format.prototype.formatToParts;
delete Array.prototype.toSorted;
delete Object.groupBy;
// A phone has no Buffer. With one, this library takes Expo's TextDecoder, which reads UTF-8 only, for Node's.
const nodeBuffer = globalThis.Buffer;
delete globalThis.Buffer;
require('@exodus/bytes/encoding-browser.js');
globalThis.Buffer = nodeBuffer;
const { getRandomValues } = require('node:crypto').webcrypto;
Object.defineProperty(globalThis, 'crypto', {
  value: { getRandomValues: getRandomValues.bind(require('node:crypto').webcrypto) },
  configurable: true,
});
for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, {
    configurable: true,
    value() {
      throw new Error('The app makes no network call');
    },
  });
}

// The app's queries and animations end in their own time, as on a phone, and the tests wait for what is on screen.
const { error } = console;
console.error = (message, ...rest) =>
  void (String(message).includes('not wrapped in act') || error(message, ...rest));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-file-system', () => require('./expoFileSystem'));
jest.mock('expo-file-system/legacy', () => require('./expoFileSystem'));
jest.mock('expo', () => {
  const [expo, privacy] = [jest.requireActual('expo'), { hideFromRecents: jest.fn(async () => undefined) }];
  return {
    ...expo,
    reloadAppAsync: jest.fn(async () => undefined),
    requireOptionalNativeModule: (name) =>
      name === 'Privacy' ? privacy : expo.requireOptionalNativeModule(name),
  };
});
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US' }]),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-speech', () => require('./expoSpeech'));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
