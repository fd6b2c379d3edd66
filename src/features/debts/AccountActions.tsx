import Ban from '@icons/ban';
import Merge from '@icons/merge';
import Message from '@icons/message-circle';
import { useState, type ReactElement } from 'react';
import { BUILT_IN, isPerson } from '@/books/kinds';
import { useWords } from '@/i18n/useWords';
import { deleteAccount, mergePeople } from '@/store/accounts';
import { getAccount } from '@/store/lookups';
import type { Debt } from '@/store/debts';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import type { IconShape } from '@/ui/Icon';
import { Inline } from '@/ui/Layout';
import { MONEY_IN, MONEY_OUT } from '@/ui/looks';
import { confirm } from '@/ui/overlays';
import { PICTURES } from '@/ui/pictures';
import { AccountSheet } from '@/widgets/AccountPicker';
import { useBook } from '@/widgets/book';
import { useGo } from '@/widgets/navigation';
import { RemoveButton } from '@/widgets/RemoveButton';
import { useAction } from '@/widgets/useAction';
import { MessageSheet } from './MessageSheet';
import { settling } from './wording';

/** The footer of an account: the move that it is mostly opened for. */
export function MainMove({ account }: { account: Debt }): ReactElement {
  const { t } = useWords();
  const go = useGo();
  const { id, kind, balance } = account;
  if (kind === 'wallet')
    return (
      <Button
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
      label={t(`money.out.${kind === 'writtenOff' ? 'owner' : kind}`)}
      onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: id })}
      testID="settle"
    />
  );
}

export function AccountActions({ account }: { account: Debt }): ReactElement {
  const { t, nameOf } = useWords();
  const go = useGo();
  const book = useBook();
  const act = useAction();
  const [sheet, setSheet] = useState<'reminder' | 'statement' | 'merge'>();
  const { id, kind, balance } = account;
  const named = account.preset === null && id !== BUILT_IN.wallet;
  const close = (): void => setSheet(undefined);
  const chip = (testID: string, icon: IconShape, label: string, onPress: () => unknown): ReactElement => (
    <Chip icon={icon} label={label} onPress={onPress} testID={testID} style={{ flexGrow: 1 }} />
  );
  const incoming = (): void => go.navigate('TransferForm', { fromId: id, toId: BUILT_IN.wallet });

  async function merge(intoId: string): Promise<void> {
    const into = await book.read((db) => getAccount(db, intoId));
    if (
      !into ||
      !(await confirm({
        title: t('money.merge'),
        message: t('money.mergeWhat', { from: account.name, into: nameOf(into) }),
        label: t('money.merge'),
      }))
    )
      return;
    if (await act((writer) => mergePeople(writer, id, intoId), { done: t('common.saved') }))
      go.replace('Account', { accountId: intoId });
  }
  return (
    <Inline wrap>
      {kind === 'customer' &&
        named &&
        balance > 0 &&
        chip('remind', Message, t('reminder.title'), () => setSheet('reminder'))}
      {kind === 'customer' &&
        named &&
        chip('statement', PICTURES.receipt, t('statement.title'), () => setSheet('statement'))}
      {kind === 'customer' &&
        chip('sell-on-credit', MONEY_IN.shape, t('money.sellOnCredit'), () =>
          go.navigate('TransactionForm', { type: 'sale', accountId: id }),
        )}
      {kind === 'customer' &&
        balance < 0 &&
        chip('deposit', PICTURES.handCoins, t('money.collect'), incoming)}
      {kind === 'customer' &&
        balance > 0 &&
        chip('write-off', Ban, t('moves.writtenOff'), () =>
          go.navigate('TransferForm', { fromId: id, toId: BUILT_IN.writtenOff, amount: balance }),
        )}
      {kind === 'supplier' &&
        chip('buy-on-credit', MONEY_OUT.shape, t('money.buyOnCredit'), () =>
          go.navigate('TransactionForm', { type: 'purchase', accountId: id }),
        )}
      {(kind === 'savings' || kind === 'owner' || (kind === 'loan' && balance < 0)) &&
        chip('money-in', MONEY_IN.shape, t(`money.in.${kind}`), incoming)}
      {isPerson(kind) && named && chip('merge', Merge, t('money.merge'), () => setSheet('merge'))}
      {named && <RemoveButton table="accounts" record={account} remove={deleteAccount} onGone={go.goBack} />}
      {sheet === 'merge' && (
        <AccountSheet
          title={t('money.samePerson')}
          kinds={[kind]}
          except={id}
          onPick={(intoId) => void merge(intoId)}
          onClose={close}
        />
      )}
      {sheet && sheet !== 'merge' && <MessageSheet kind={sheet} debt={account} onClose={close} />}
    </Inline>
  );
}
