import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { TARGET } from './theme';
import { noteTap } from './userIdle';

export interface TouchableProps extends ViewProps {
  onPress: () => unknown;
  disabled?: boolean;
}

/** Everything that can be tapped: large enough for a thumb, with a role, and showing that it was pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  function press(): void {
    noteTap();
    void onPress();
  }
  // On a keyboard, React Native Web takes the space bar for a press only on a plain button.
  const keys = role !== 'button' && {
    onKeyDown(event: { key?: string; preventDefault(): void }) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
  return (
    <Pressable
      {...keys}
      {...rest}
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
