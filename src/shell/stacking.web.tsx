import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Box } from '@/ui/primitives';
import type { PRESENTATION as ON_PHONES } from './stacking';

// The navigator takes a covered screen out of the layout, so going back lays it all out again. Told that every
// screen is see-through, it leaves them in, and they are hidden here in a way that keeps their layout.
export const PRESENTATION: typeof ON_PHONES = 'transparentModal';

export function Stacked({ children }: { children: ReactElement }): ReactElement {
  return <Box style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</Box>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
