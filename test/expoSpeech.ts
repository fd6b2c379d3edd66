// Stands in for expo-speech under Jest. Its engine starts with the first call, as Android's does.
import { Platform } from 'react-native';

/** `crashed`: the voices were asked for while the engine was starting, where Android catches no failure. */
export const engine = { started: false, crashed: false };

export async function getAvailableVoicesAsync() {
  engine.crashed ||= Platform.OS === 'android' && !engine.started;
  engine.started = true;
  return [
    { identifier: 'en-us-x-iol-network', language: 'en-US' },
    { identifier: 'en-gb-x-rjs-local', language: 'en-GB' },
  ];
}

export const speak = jest.fn((_text, { onStart, onDone }) =>
  setImmediate(() => {
    engine.started = true;
    onStart?.();
    onDone?.();
  }),
);

export const stop = async () => undefined;
