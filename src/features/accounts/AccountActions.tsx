import Ban from '@icons/ban';
import Merge from '@icons/merge';
import Message from '@icons/message-circle';
import { useState, type ReactElement } from 'react';
import { BUILT_IN, isPerson } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { balanceFigure, balanceLabel } from '@/i18n/describeBalance';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { deleteAccount } from '@/store/commands/accounts';
import type { Debt } from '@/store/queries/debtAges';
import { Button } from '@/ui/Button';
import { actionChip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { EVENING, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { settling } from '@/widgets/debts';
import { RemoveButton } from '@/widgets/RemoveButton';
import { StatementSheet } from './StatementSheet';

/** The footer of an account: the move that it is mostly opened for. */
export function MainMove({ account }: { account: Debt }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const { id, kind, balance } = account;
  if (kind === 'wallet')
    return (
      <Button
        icon={EVENING.shape}
        label={t('common.closeDay')}
        onPress={() => go.navigate('CloseDay', { walletId: id })}
        testID="close-day"
      />
    );
  if (isPerson(kind)) {
    const move = settling(account);
    return (
      <Button
        icon={PICTURES.handCoins}
        label={t(move.fromId === id ? 'money.collect' : 'money.pay')}
        onPress={() => go.navigate('TransferForm', move)}
        testID="settle"
      />
    );
  }
  if (kind === 'loan' && balance >= 0)
    return (
      <Button
        label={t('money.in.loan')}
        onPress={() => go.navigate('TransferForm', { fromId: id, toId: BUILT_IN.wallet })}
        testID="settle"
      />
    );
  return (
    <Button
      label={t(`money.out.${kind === 'loan' || kind === 'savings' ? kind : 'owner'}`)}
      onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: id })}
      testID="settle"
    />
  );
}

function archiveWarning(translator: Translator, account: Debt): string {
  const amount = balanceFigure(translator, account);
  return account.kind === 'wallet'
    ? translator.t('money.archiveWith.wallet', { amount })
    : translator.t('money.archiveWith.other', {
        standing: translator.labelled(balanceLabel(translator, account), amount),
      });
}

export function AccountActions({ account, onMerge }: { account: Debt; onMerge: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const [stating, setStating] = useState(false);
  const { id, kind, balance } = account;
  const named = account.preset === null && id !== BUILT_IN.wallet;
  const incoming = (): void => go.navigate('TransferForm', { fromId: id, toId: BUILT_IN.wallet });

  return (
    <Inline wrap>
      {kind === 'customer' &&
        named &&
        balance > 0 &&
        actionChip('remind', Message, t('reminder.title'), () => go.navigate('Reminder', { accountId: id }))}
      {kind === 'customer' &&
        named &&
        actionChip('statement', PICTURES.receipt, t('statement.title'), () => setStating(true))}
      {kind === 'customer' &&
        actionChip('sell-on-credit', MONEY_IN.shape, t('money.sellOnCredit'), () =>
          go.navigate('TransactionForm', { type: 'sale', accountId: id }),
        )}
      {kind === 'customer' &&
        balance < 0 &&
        actionChip('deposit', PICTURES.handCoins, t('money.collect'), incoming)}
      {kind === 'customer' &&
        balance > 0 &&
        actionChip('write-off', Ban, t('moves.writtenOff'), () =>
          go.navigate('WriteOffForm', { accountId: id }),
        )}
      {kind === 'supplier' &&
        actionChip('buy-on-credit', MONEY_OUT.shape, t('money.buyOnCredit'), () =>
          go.navigate('TransactionForm', { type: 'purchase', accountId: id }),
        )}
      {kind === 'supplier' &&
        balance < 0 &&
        actionChip('let-off', Ban, t('moves.letOff'), () => go.navigate('WriteOffForm', { accountId: id }))}
      {(kind === 'savings' || kind === 'owner' || (kind === 'loan' && balance < 0)) &&
        actionChip('money-in', MONEY_IN.shape, t(`money.in.${kind}`), incoming)}
      {isPerson(kind) && named && actionChip('merge', Merge, t('money.merge'), onMerge)}
      {named && (
        <RemoveButton
          table="accounts"
          record={account}
          remove={deleteAccount}
          onGone={go.goBack}
          warning={balance === 0 ? undefined : archiveWarning(translator, account)}
        />
      )}

      {stating && <StatementSheet debt={account} onClose={() => setStating(false)} />}
    </Inline>
  );
}
