import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

/** Longer than a slow double tap, and shorter than it takes to read the screen that came back. */
const GUARD_MS = 800;
/** From the bottom of a form to the top of its Save. */
const HEIGHT = 60;

const useGuard = create(() => ({ up: false }));
let timer: ReturnType<typeof setTimeout> | undefined;

export function dropTapGuard(): void {
  clearTimeout(timer);
  useGuard.setState({ up: false });
}

/** A form is closing. A second tap on its Save would land on whatever takes that place, such as a tab. */
export function guardAgainstSecondTap(): void {
  clearTimeout(timer);
  useGuard.setState({ up: true });
  timer = setTimeout(dropTapGuard, GUARD_MS);
}

/** Stands over all screens, and takes the taps where Save was. */
export function TapGuard(): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const up = useGuard((guard) => guard.up);
  return up ? (
    <View onStartShouldSetResponder={() => true} style={[styles.guard, { height: bottom + HEIGHT }]} />
  ) : null;
}

const styles = StyleSheet.create({ guard: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
