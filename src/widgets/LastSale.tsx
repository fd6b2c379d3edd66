import type { ReactElement } from 'react';
import { create } from 'zustand';
import type { Thousandths } from '@/books/numbers/money';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Inline, Stack } from '@/ui/Layout';
import { useOverlays, type Notice } from '@/ui/overlays/overlays';
import { Icon } from '@/ui/pictures/Icon';
import { PICTURES } from '@/ui/pictures/pictures';
import { Fitted, Text } from '@/ui/Text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const useLastSale = create<{ sale?: { entryId: string; change: Thousandths; notice: Notice | null } }>(
  () => ({}),
);

/** Call it as a new sale's notice goes up. The offer lasts as long as that does, so Undo takes it away too. */
export function offerReceipt(entryId: string, change: Thousandths): void {
  useLastSale.setState({ sale: { entryId, change, notice: useOverlays.getState().notice } });
}

/** The change to give for the sale that was just saved, and its receipt. It takes a line of its own, and covers nothing. */
export function LastSale(): ReactElement | null {
  const { t, money } = useTranslator();
  const styles = useStyles();
  const go = useGo();
  const sale = useLastSale((last) => last.sale);
  const isLast = useOverlays(({ notice }) => notice !== null && notice === sale?.notice);
  if (!sale || !isLast) return null;
  const { entryId, change } = sale;
  const label = t('form.change');
  return (
    <Inline>
      {change > 0 && (
        <Touchable
          onPress={() => go.navigate('AsCash', { lines: [{ label, amount: change }] })}
          testID="last-change"
          style={styles.change}
        >
          <Icon shape={PICTURES.handCoins} colour="warning" size={26} />
          <Stack grow gap="none">
            <Text type="small" colour="warning" maxFontSizeMultiplier={1.15}>
              {label}
            </Text>
            <Fitted type="heading" maxFontSizeMultiplier={1.3} testID="change">
              {money(change)}
            </Fitted>
          </Stack>
        </Touchable>
      )}
      <Button
        small
        kind="soft"
        grow={change <= 0}
        icon={PICTURES.receipt}
        label={t('receipt.title')}
        onPress={() => go.navigate('Receipt', { entryId })}
        testID="last-receipt"
        style={styles.receipt}
      />
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  change: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    borderRadius: radius.m,
    backgroundColor: colours.warningSoft,
  },
  receipt: { minHeight: TARGET },
}));
