import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button, for a screen outside the navigator. */
export function useBackButton(goBack: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [goBack]);
}
