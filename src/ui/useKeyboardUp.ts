import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(changed: () => void): () => void {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, changed),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

/** Whether the phone's own keyboard covers half of the screen. A browser never says so. */
export function useKeyboardUp(): boolean {
  return useSyncExternalStore(subscribe, () => Keyboard.isVisible());
}
