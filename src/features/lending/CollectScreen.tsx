import type { ReactElement } from 'react';
import type { Transfer } from '@/books/entries/entry';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useLeave } from '@/hooks/useLeave';
import { moveTitle } from '@/i18n/describeEntry';
import { useTranslator } from '@/i18n/useTranslator';
import { recordTransfer } from '@/store/commands/transfers';
import type { Writer } from '@/store/database/writer';
import { getAccount, type AccountWithBalance } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Fact } from '@/ui/figures/Fact';
import { Screen } from '@/ui/Screen';
import { WalletField } from '@/widgets/AccountPicker';
import { AmountPad } from '@/widgets/AmountPad';

function CollectForm({ customer }: { customer: AccountWithBalance }): ReactElement {
  const translator = useTranslator();
  const { t, money, spoken, nameOf, labelled } = translator;
  const owed = Math.max(0, customer.balance);
  const form = useRecordForm({ id: newId(), amount: owed || null, toAccountId: BUILT_IN.wallet as string });
  const leave = useLeave(form.isDirty);
  const title = moveTitle(translator, 'customer', 'wallet');

  async function save(): Promise<void> {
    const { amount, ...rest } = form.values;
    const collect = (writer: Writer): Promise<Transfer> =>
      recordTransfer(writer, { ...rest, amount: amount ?? 0, accountId: customer.id, date: writer.today });
    await form.save(collect, {
      done: (entry) => labelled(title, money(entry.amount)),
      spoken: (entry) => labelled(title, spoken(entry.amount)),
      onDone: leave,
    });
  }
  return (
    <Screen
      title={nameOf(customer)}
      footer={<Button label={t('money.collect')} onPress={save} testID="save" />}
    >
      <Fact label={t('statement.toPay')} figure={money(owed)} testID="account-balance" />
      <WalletField label={t('money.toAccountId')} {...form.field('toAccountId')} />
      <AmountPad colour="in" onSubmit={save} {...form.field('amount')} />
    </Screen>
  );
}

/** Takes a customer's payment, with no wallet's balance, date or other account to choose. */
export default function CollectScreen(): ReactElement | null {
  const customer = useOnce(getAccount, useParams<'CollectForm'>().accountId);
  return customer ? <CollectForm customer={customer} /> : null;
}
