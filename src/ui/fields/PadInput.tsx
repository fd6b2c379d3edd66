import TriangleAlert from '@icons/triangle-exclamation-point';
import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View } from 'react-native';
import { pressKey, type Key } from '@/books/numbers/keypad';
import { allowedDecimals } from '@/books/numbers/readNumber';
import { useTranslator } from '@/i18n/useTranslator';
import { fitted, fittingBox } from '@/platform/font';
import { Icon } from '../pictures/Icon';
import { Text, typeStyles } from '../Text';
import { radius, space, themedStyles, typeScale, useColours, type Colours } from '../theme';
import type { Bound } from './Field';
import { useNumberText, type NumberKind } from './useNumberText';

export interface PadTarget {
  press(key: Key): void;
}

interface Props extends Bound<number | null> {
  label: string;
  /** Stands in the label's place, so that the keys do not move while a number is being typed. */
  warning?: string;
  kind: Exclude<NumberKind, 'whole'>;
  /** The keypad writes here. */
  active: boolean;
  onActivate: () => void;
  large?: boolean;
  colour?: keyof Colours;
  autoFocus?: boolean;
  onSubmit?: () => unknown;
  /** Buttons at the end of the box. */
  children?: ReactNode;
  ref?: Ref<PadTarget>;
}

/** A number that the keypad writes to. A real keyboard works in it too, and the phone's own stays away. */
export function PadInput(props: Props): ReactElement {
  const {
    label,
    warning,
    kind,
    value,
    onChange,
    error,
    testID,
    active,
    onActivate,
    large,
    colour = 'text',
    autoFocus,
    onSubmit,
    children,
    ref,
  } = props;
  const translator = useTranslator();
  const colours = useColours();
  const styles = useStyles();
  const [text, type, typed] = useNumberText(value, onChange, kind);
  const [byKeypad, setByKeypad] = useState(false);
  const [focused, setFocused] = useState(false);
  const [selected, setSelected] = useState(false);
  // Typing into grouped digits would change what they mean, so a focused field shows them plain.
  const shown =
    focused || value === null || Number.isNaN(value)
      ? text
      : translator.grouped(
          typed && !byKeypad ? translator.editable(value, kind === 'quantity' ? 'measure' : 'amount') : text,
        );

  useImperativeHandle(ref, () => ({
    press(key) {
      const decimals = allowedDecimals(translator.numberStyle(kind === 'amount' ? 'amount' : 'measure'));
      const plain = value === null || Number.isNaN(value) ? '' : translator.editable(value, 'measure');
      // The first digit replaces a value that is selected, or that the app filled in.
      const from = selected ? '' : typed && byKeypad ? text : typed || key === 'erase' ? plain : '';
      setSelected(false);
      setByKeypad(true);
      setFocused(false);
      type(pressKey(from, key, translator.decimalMark, decimals));
    },
  }));

  const style = large ? 'amount' : 'strong';
  return (
    <View
      style={[styles.box, active && styles.active, !!warning && styles.doubtful, !!error && styles.wrong]}
    >
      <View style={[styles.labels, !children && styles.alone, fittingBox]}>
        {warning ? (
          <View role="alert" style={[styles.label, styles.warning]}>
            <Icon shape={TriangleAlert} colour="warning" size={15} />
            <Text type="small" colour="warning" maxFontSizeMultiplier={1.3} testID={`${testID}-warning`}>
              {warning}
            </Text>
          </View>
        ) : (
          <Text
            type="small"
            colour="muted"
            maxFontSizeMultiplier={large ? 1.3 : undefined}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          value={shown}
          onChangeText={(next) => {
            setByKeypad(false);
            setSelected(false);
            setFocused(true);
            type(next);
          }}
          onFocus={() => {
            setFocused(true);
            setSelected(true);
            onActivate();
          }}
          // On a phone it keeps the focus while buttons are tapped, so a second tap on it brings no new focus.
          onPressIn={onActivate}
          onBlur={() => setFocused(false)}
          onSubmitEditing={() => void onSubmit?.()}
          submitBehavior="submit"
          inputMode="none"
          showSoftInputOnFocus={false}
          // The text changes as it takes the focus, which would drop a selection that was made by the field itself.
          selection={focused && selected ? { start: 0, end: shown.length } : undefined}
          selectTextOnFocus
          autoFocus={autoFocus}
          autoComplete="off"
          maxLength={24}
          maxFontSizeMultiplier={shown.length > 6 ? 1 : 1.6}
          placeholder={large ? '0' : undefined}
          placeholderTextColor={colours.muted}
          testID={testID}
          style={[
            typeStyles[shown.length > 10 && large ? 'heading' : style],
            fitted(typeScale[style].size, shown.length),
            styles.input,
            { color: colours[colour] },
          ]}
        />
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  active: { borderColor: colours.accent },
  doubtful: { borderColor: colours.warning, backgroundColor: colours.warningSoft },
  wrong: { borderColor: colours.out },
  labels: { flex: 1, marginHorizontal: space.m },
  alone: { marginLeft: space.s, marginRight: space.xs },
  label: { paddingTop: 3, pointerEvents: 'none' },
  warning: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  // Reaches up behind its label, so that the whole box can be tapped.
  input: {
    width: '100%',
    minHeight: 48,
    marginTop: -19,
    paddingTop: 17,
    paddingBottom: 0,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontVariant: ['tabular-nums'],
  },
}));
