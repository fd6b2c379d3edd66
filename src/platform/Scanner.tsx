import { useRef, type ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface ScannerProps {
  /** The first character has come, and has not yet reached any field. */
  onStart: () => void;
  /** `inField` if it went into a field for a number, where a person may have typed it. */
  onCode: (code: string, inField: boolean) => void;
}

/**
 * A barcode scanner is a keyboard that types a code and then Enter. A phone gives that only to a field, so one that
 * cannot be seen takes the focus when this is drawn.
 */
export function Scanner({ onStart, onCode }: ScannerProps): ReactElement | null {
  const input = useRef<TextInput>(null);
  return (
    <TextInput
      ref={input}
      aria-hidden
      autoFocus
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        input.current?.clear();
        onStart();
        onCode(text, false);
      }}
      testID="scanner"
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0 } });
