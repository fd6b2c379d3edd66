import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures/pictures';
import { Callout } from '@/ui/Status';

/** A till cannot hold less than nothing, so some money came in that the books do not know of. */
export function BelowZero({ cash }: { cash: Thousandths }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const putIn = (): void =>
    go.navigate('TransferForm', { fromId: BUILT_IN.owner, toId: BUILT_IN.wallet, amount: -cash });
  return (
    <Callout tone="warning" icon={PICTURES.wallet} text={t('home.belowZero')}>
      <Button small label={t('moves.putIn')} onPress={putIn} testID="put-in-missing" />
    </Callout>
  );
}
