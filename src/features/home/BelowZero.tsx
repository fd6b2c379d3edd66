import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { walletsInUse, type AccountWithBalance } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { directionOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Callout } from '@/ui/Status';

/** A wallet cannot hold less than nothing, so some money came into it that the books do not know of. */
export function BelowZero({ wallet, cash }: { wallet: AccountWithBalance; cash: Thousandths }): ReactElement {
  const { t, money, nameOf } = useTranslator();
  const go = useGo();
  const wallets = useLive(walletsInUse) ?? [];
  const [fullest] = wallets.filter(({ balance }) => balance > 0).sort((a, b) => b.balance - a.balance);
  const fill = (fromId: string): void =>
    go.navigate('TransferForm', { fromId, toId: wallet.id, amount: -wallet.balance });
  const text =
    cash === wallet.balance
      ? t('home.belowZero')
      : t('home.walletBelowZero', { name: nameOf(wallet), amount: money(wallet.balance) });
  return (
    <Callout tone="warning" icon={PICTURES.wallet} text={text} testID="below-zero">
      {fullest && (
        <Button
          small
          icon={directionOf('transfer').shape}
          label={t('money.move')}
          onPress={() => fill(fullest.id)}
          testID="move-missing"
        />
      )}
      <Button
        small
        kind={fullest ? 'plain' : 'main'}
        icon={PICTURES.house}
        label={t('moves.putIn')}
        onPress={() => fill(BUILT_IN.owner)}
        testID="put-in-missing"
      />
    </Callout>
  );
}
