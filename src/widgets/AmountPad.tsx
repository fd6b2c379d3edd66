import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { Key } from '@/books/numbers/keypad';
import { amountOrZero } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { FieldError, type Bound } from '@/ui/fields/Field';
import { Keypad } from '@/ui/fields/Keypad';
import { PadInput, type PadTarget } from '@/ui/fields/PadInput';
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
  warning?: string;
  colour?: keyof Colours;
  /** The quantity and unit price, which the same keypad writes to. */
  factors?: readonly Factor[];
  besideFactors?: ReactNode;
  /** Enter on a keyboard. */
  onSubmit?: () => unknown;
}

const TIMES = (
  <Text key="times" colour="muted" aria-hidden style={{ alignSelf: 'center', flexShrink: 0 }}>
    ×
  </Text>
);

/** The large amount with its keypad: the top of every form that records money. */
export function AmountPad({ label, factors = [], besideFactors, ...amount }: Props): ReactElement {
  const { t, spoken, symbol } = useTranslator();
  // With a real keyboard, an empty amount can be typed at once.
  const [focusFirst] = useState(Platform.OS === 'web' && amount.value === null);
  const [chosen, choose] = useState<Factor['kind'] | 'amount'>('amount');
  const active = factors.some(({ kind }) => kind === chosen) ? chosen : 'amount';
  const target = useRef<PadTarget>(null);
  const onKey = (key: Key): void => target.current?.press(key);
  const wrong = [...factors, amount].find(({ error }) => error);
  const aim = (kind: typeof active): { active: boolean; onActivate: () => void } => ({
    active: active === kind,
    onActivate: () => choose(kind),
  });

  return (
    <Revealed on={wrong?.error} style={GAPS.s}>
      <PadInput
        {...amount}
        {...aim('amount')}
        ref={active === 'amount' ? target : null}
        large
        kind="amount"
        label={`${label ?? t('common.amount')} (${symbol})`}
        autoFocus={focusFirst}
      >
        <SpeakButton text={() => spoken(amountOrZero(amount.value))} />
        <CashButton value={amount.value} onChange={amount.onChange} testID="notes-and-coins" />
      </PadInput>
      {factors.length > 0 && (
        <Inline wrap gap="xs" style={styles.stretched}>
          <Inline gap="xs" style={[styles.stretched, styles.factors]}>
            {factors.flatMap((factor, place) => [
              place > 0 && TIMES,
              <Stack key={factor.kind} grow>
                <PadInput
                  {...factor}
                  {...aim(factor.kind)}
                  ref={active === factor.kind ? target : null}
                  onSubmit={amount.onSubmit}
                />
              </Stack>,
            ])}
          </Inline>
          {besideFactors}
        </Inline>
      )}
      <FieldError error={wrong?.error} testID={wrong?.testID} />
      <Keypad onKey={onKey} />
    </Revealed>
  );
}

const styles = StyleSheet.create({
  stretched: { alignItems: 'stretch' },
  factors: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(220) },
});
