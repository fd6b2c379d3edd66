import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Press, type PressProps } from './primitives';
import { noteTap } from './stillness';
import { TARGET } from './theme';

export type TouchableProps = PressProps;

/** Everything that can be tapped: large enough for a thumb, with a role, and showing that it was pressed. */
export function Touchable({ style, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  function press(): void {
    noteTap();
    void onPress();
  }
  return (
    <Press
      {...rest}
      role={role}
      onPress={press}
      style={[styles.target, style, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
