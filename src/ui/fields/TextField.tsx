import Search from '@icons/search';
import X from '@icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '../Button';
import { Inline } from '../Layout';
import { Icon } from '../pictures/Icon';
import { Text, typeStyles } from '../Text';
import { space, TARGET, useColours } from '../theme';
import { Field, useFieldStyles, type Bound, type Labelled } from './Field';

type InputProps = Omit<TextInputProps, 'value' | 'onChange' | 'onChangeText'> & { ref?: Ref<TextInput> };

export interface TextFieldProps extends Labelled, InputProps {
  /** A button beside the field. */
  end?: ReactNode;
}

function Input({ style, wrong, ...rest }: TextInputProps & { wrong?: boolean }): ReactElement {
  const colours = useColours();
  const field = useFieldStyles();
  return (
    <TextInput
      autoComplete="off"
      placeholderTextColor={colours.muted}
      aria-invalid={wrong}
      {...rest}
      style={[
        field.box,
        wrong && field.wrong,
        typeStyles.body,
        { color: colours.text },
        rest.multiline && styles.multiline,
        style,
      ]}
    />
  );
}

export function TextField({
  label,
  hint,
  grow,
  value,
  onChange,
  error,
  end,
  ...rest
}: Bound<string> & TextFieldProps): ReactElement {
  const input = (
    <Input
      {...rest}
      aria-label={label}
      wrong={!!error}
      value={value}
      onChangeText={onChange}
      style={[rest.style, !!end && styles.beside]}
    />
  );
  return (
    <Field label={label} hint={hint} grow={grow} error={error} testID={rest.testID}>
      {end ? (
        <Inline gap="xs">
          {input}
          {end}
        </Inline>
      ) : (
        input
      )}
    </Field>
  );
}

export function SearchBox({
  value,
  onChange,
  label,
  testID = 'search',
  ...rest
}: Bound<string> & { label?: string } & InputProps): ReactElement {
  const { t } = useTranslator();
  const name = label ?? t('common.search');
  return (
    <View style={styles.search}>
      <Input
        {...rest}
        aria-label={name}
        inputMode="search"
        autoCorrect={false}
        value={value}
        onChangeText={onChange}
        testID={testID}
        style={[StyleSheet.absoluteFill, styles.searchInput]}
      />
      {/* A placeholder would be cut off in large text. This wraps, and gives the field its height. */}
      <View aria-hidden style={styles.prompt}>
        <Text colour="muted">{value === '' ? name : ' '}</Text>
      </View>
      <View style={styles.searchIcon}>
        <Icon shape={Search} colour="muted" size={20} />
      </View>
      {value !== '' && (
        <IconButton icon={X} label={t('common.clear')} onPress={() => onChange('')} style={styles.clear} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, minWidth: 0 },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  search: { minHeight: 50, justifyContent: 'center' },
  searchInput: { width: '100%', paddingLeft: 40, paddingRight: TARGET },
  prompt: { padding: space.s, paddingLeft: 42, pointerEvents: 'none' },
  searchIcon: { position: 'absolute', left: space.m, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
