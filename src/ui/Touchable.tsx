import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { noteTap } from './stillness';
import { TARGET } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: large enough for a thumb, with a role, and showing that it was pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  function press(): void {
    noteTap();
    void onPress();
  }
  // In a browser the space bar presses only a button by itself, and a switch, tab or chip should answer to it too.
  function onKeyDown(event: { key: string; preventDefault(): void }): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  }
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && { onKeyDown })}
      role={role}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
