import { useState, type ReactElement } from 'react';
import { Platform, TextInput } from 'react-native';
import { FieldError, useFieldStyles } from '@/ui/fields/Field';
import { Keypad } from '@/ui/fields/Keypad';
import { Stack } from '@/ui/Layout';
import { Text, typeStyles } from '@/ui/Text';
import { useColours } from '@/ui/theme';

interface Props {
  label: string;
  length: number;
  error?: string;
  /** Called with the last digit; the pad is empty again afterwards. */
  onFull: (digits: string) => Promise<unknown> | void;
}

export function PinPad({ label, length, error, onFull }: Props): ReactElement {
  const [digits, setDigits] = useState('');
  const { box } = useFieldStyles();
  const colours = useColours();
  async function type(text: string): Promise<void> {
    if (digits.length === length) return;
    const next = text.replace(/\D/g, '').slice(0, length);
    setDigits(next);
    if (next.length < length) return;
    await onFull(next);
    setDigits('');
  }
  return (
    <Stack>
      <Text type="strong" align="center">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        value={digits}
        onChangeText={(text) => void type(text)}
        secureTextEntry={length < 8}
        inputMode="none"
        showSoftInputOnFocus={false}
        autoFocus={Platform.OS === 'web'}
        autoComplete="off"
        testID="pin"
        style={[
          box,
          typeStyles.heading,
          { color: colours.text, textAlign: 'center', letterSpacing: length < 8 ? 12 : 0 },
        ]}
      />
      <FieldError error={error} testID="pin" />
      <Keypad digitsOnly onKey={(key) => void type(key === 'erase' ? digits.slice(0, -1) : digits + key)} />
    </Stack>
  );
}
