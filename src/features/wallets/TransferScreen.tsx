import type { ReactElement } from 'react';
import { statedAmount } from '@/books/entries/amounts';
import type { Transfer } from '@/books/entries/entry';
import { amountOrZero } from '@/books/numbers/money';
import { isOutside } from '@/books/records/kinds';
import { useBook, useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { moveTitle } from '@/i18n/describeEntry';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { transferWithSavings } from '@/store/commands/loans';
import { getAccount } from '@/store/queries/lookups';
import { usualForTransfer } from '@/store/queries/recent';
import { tagOfWriteOff } from '@/store/queries/tags';
import { Button } from '@/ui/Button';
import { Toggle } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Fact } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { AccountField, WalletField } from '@/widgets/AccountPicker';
import { AgainButton } from '@/widgets/AgainButton';
import { AmountPad } from '@/widgets/AmountPad';
import { confirmAmount } from '@/widgets/confirmAmount';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { TagField } from '@/widgets/TagPicker';
import { amountsDue, loadTransfer, type LoadedTransfer } from './loadTransfer';

type Side = 'accountId' | 'toAccountId';

function TransferForm({ kinds, values, saved }: LoadedTransfer & { saved: boolean }): ReactElement {
  const translator = useTranslator();
  const { t, money, spoken } = translator;
  const go = useGo();
  const book = useBook();
  const today = useToday();
  const form = useRecordForm(values, { 'cost.amount': 'cost' });
  const leave = useLeave(form.isDirty);
  const { accountId: from, toAccountId: to } = kinds;
  const title = moveTitle(translator, from, to);
  const costName = to === 'loan' ? 'interest' : from === to || values.cost !== null ? 'fees' : null;
  // With a cost, as a savings group's last payout, or by paying a debt that was written off.
  const mayChangeEarned =
    costName !== null || form.values.closing || values.tag !== null || form.values.tag !== null;

  async function isMeant(): Promise<boolean> {
    const amount = amountOrZero(form.values.amount);
    if (amount === 0 || amount === values.amount) return true;
    const usual = await book.read((db) => usualForTransfer(db, form.values.toAccountId, amount));
    return usual === null || confirmAmount(amount, usual, title);
  }

  async function save(): Promise<void> {
    if (!(await isMeant())) return;
    const { amount, cost, savings, closing, ...rest } = form.values;
    const transfer = {
      ...rest,
      amount: amount ?? 0,
      cost: costName
        ? { amount: cost ?? 0, category: presetCategory(translator, 'expense', costName, 'percent') }
        : undefined,
      closing: closing ? presetCategory(translator, 'otherIncome', 'savingsGain', 'users') : undefined,
    };
    const lender = await book.read((db) => getAccount(db, transfer.toAccountId));
    const forced = { amount: savings ?? 0, name: t('loan.savingsWith', { name: lender?.name ?? '' }) };
    const said =
      (show: typeof money) =>
      (entry: Transfer): string =>
        translator.labelled(title, show((statedAmount(entry) ?? 0) + forced.amount));
    if (
      await form.save((writer) => transferWithSavings(writer, transfer, forced), {
        done: said(money),
        spoken: said(spoken),
      })
    )
      leave();
  }

  /** An amount that the app filled in was the first person's or loan's, so it follows the choice. A typed one stays. */
  async function choose(side: Side, id: string): Promise<void> {
    const was = form.values;
    const next = { ...was, [side]: id };
    const [old, due] = await book.read((db) =>
      Promise.all([was, next].map((each) => amountsDue(db, each.accountId, each.toAccountId, today))),
    );
    const tag = costName
      ? was.tag
      : await book.read((db) => tagOfWriteOff(db, [next.accountId, next.toAccountId]));
    form.set({ [side]: id, tag, ...(!saved && was.amount === old?.amount && was.cost === old.cost && due) });
  }

  const side = (name: Side): ReactElement | null => {
    const kind = kinds[name];
    if (kind === 'wallet') return <WalletField label={t(`money.${name}`)} {...form.field(name)} />;
    if (isOutside(kind)) return null;
    return (
      <AccountField
        label={t(`money.kind.${kind}`)}
        kinds={[kind]}
        {...form.field(name)}
        onChange={(id) => void choose(name, id)}
      />
    );
  };
  const other = from === 'wallet' && to !== 'wallet' ? 'toAccountId' : 'accountId';
  const cost = amountOrZero(form.values.cost) + amountOrZero(form.values.savings);
  const footer = (
    <>
      {cost > 0 && (
        <Fact
          label={t('common.total')}
          figure={money(amountOrZero(form.values.amount) + cost)}
          testID="transfer-total"
        />
      )}
      <Button label={t('common.save')} onPress={save} testID="save" />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {side(other)}
      {from === to && side('toAccountId')}
      <AmountPad
        label={to === 'loan' ? t('money.principal') : undefined}
        colour={from === to ? 'text' : to === 'wallet' ? 'in' : 'out'}
        onSubmit={save}
        {...form.field('amount')}
      />
      {costName && <NumberField kind="amount" label={t(`presets.${costName}`)} {...form.field('cost')} />}
      {(values.savings ?? form.values.savings) !== null && (
        <NumberField kind="amount" label={t('loan.forcedSavings')} {...form.field('savings')} />
      )}
      {from === 'savings' && (
        <Card flush>
          <Toggle title={t('money.closing')} detail={t('money.closingMeans')} {...form.field('closing')} />
        </Card>
      )}
      {from !== to && side(other === 'accountId' ? 'toAccountId' : 'accountId')}
      {mayChangeEarned && <TagField {...form.field('tag')} />}
      <DateField label={t('common.date')} {...form.field('date')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {saved && <AgainButton onPress={() => go.replace('TransferForm', { againId: values.id })} />}
      {saved && <DeleteEntryButton entryId={values.id} onGone={leave} />}
    </Screen>
  );
}

export default function TransferScreen(): ReactElement | null {
  const params = useParams<'TransferForm'>();
  const loaded = useOnce(loadTransfer, params, useToday());
  return loaded ? <TransferForm {...loaded} saved={params.entryId !== undefined} /> : null;
}
