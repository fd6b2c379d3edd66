import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { amountOrZero } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { FieldError, type Bound } from '@/ui/fields/Field';
import { Keypad } from '@/ui/fields/Keypad';
import { PadInput } from '@/ui/fields/PadInput';
import { usePad, type Pad } from '@/ui/fields/usePad';
import { GAPS, Inline, Stack } from '@/ui/Layout';
import { Revealed } from '@/ui/Scroll';
import { Text } from '@/ui/Text';
import type { Colours } from '@/ui/theme';
import { CashButton } from './CashButton';
import { SpeakButton } from './SpeakButton';

export interface Factor extends Bound<number | null> {
  label: string;
  kind: 'quantity' | 'price';
}

interface Props extends Bound<number | null> {
  label?: string;
  colour?: keyof Colours;
  /** The quantity and unit price, which the same keypad writes to. */
  factors?: readonly Factor[];
  besideFactors?: ReactNode;
  /** The field that the keypad writes to at first. */
  first?: Factor['kind'];
  /** Enter on a keyboard. */
  onSubmit?: () => unknown;
}

const TIMES = (
  <Text key="times" colour="muted" aria-hidden style={{ alignSelf: 'center', flexShrink: 0 }}>
    ×
  </Text>
);

interface RowProps extends Pick<Props, 'onSubmit'> {
  factors: readonly Factor[];
  pad: Pad;
  children?: ReactNode;
}

/** A quantity times a price. On the pad, each has its kind as its name. */
export function FactorRow({ factors, pad, onSubmit, children }: RowProps): ReactElement {
  return (
    <Inline wrap gap="xs" style={styles.stretched}>
      <Inline gap="xs" style={[styles.stretched, styles.factors]}>
        {factors.flatMap((factor, place) => [
          place > 0 && TIMES,
          <Stack key={factor.kind} grow>
            <PadInput {...factor} {...pad.aim(factor.kind)} onSubmit={onSubmit} />
          </Stack>,
        ])}
      </Inline>
      {children}
    </Inline>
  );
}

/** The large amount with its keypad: the top of every form that records money. */
export function AmountPad({ label, factors = [], besideFactors, first, ...amount }: Props): ReactElement {
  const { t, spoken, symbol } = useTranslator();
  // With a real keyboard, an empty amount can be typed at once.
  const [focusFirst] = useState(Platform.OS === 'web' && amount.value === null && !first);
  const pad = usePad(['amount', ...factors.map(({ kind }) => kind)], first);
  const wrong = [...factors, amount].find(({ error }) => error);

  return (
    <Revealed on={wrong?.error} style={GAPS.xs}>
      <PadInput
        {...amount}
        {...pad.aim('amount')}
        large
        kind="amount"
        label={`${label ?? t('common.amount')} (${symbol})`}
        autoFocus={focusFirst}
      >
        <SpeakButton text={() => spoken(amountOrZero(amount.value))} />
        <CashButton value={amount.value} onChange={amount.onChange} testID="notes-and-coins" />
      </PadInput>
      {factors.length > 0 && (
        <FactorRow factors={factors} pad={pad} onSubmit={amount.onSubmit}>
          {besideFactors}
        </FactorRow>
      )}
      <FieldError error={wrong?.error} testID={wrong?.testID} />
      <Keypad onKey={pad.press} money={pad.active !== 'quantity'} />
    </Revealed>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  factors: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(220) },
});
