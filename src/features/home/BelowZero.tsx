import type { ReactElement } from 'react';
import { BUILT_IN } from '@/books/kinds';
import type { Thousandths } from '@/books/money';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures';
import { Callout } from '@/ui/Status';
import { useGo } from '@/widgets/navigation';

/** A till cannot hold less than nothing, so some money came in that the books do not know of. */
export function BelowZero({ cash }: { cash: Thousandths }): ReactElement {
  const { t } = useWords();
  const go = useGo();
  const putIn = (): void =>
    go.navigate('TransferForm', { fromId: BUILT_IN.owner, toId: BUILT_IN.wallet, amount: -cash });
  return (
    <Callout tone="warning" icon={PICTURES.wallet} text={t('home.belowZero')}>
      <Button small label={t('moves.putIn')} onPress={putIn} testID="put-in-missing" />
    </Callout>
  );
}
