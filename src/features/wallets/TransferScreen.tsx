import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { usualIfFarFrom } from '@/books/entries/unusualAmounts';
import { amountOrZero, type Thousandths } from '@/books/numbers/money';
import { nextInstalment } from '@/books/plan/loan';
import { newId } from '@/books/records/id';
import type { AccountKind } from '@/books/records/kinds';
import { useBook, useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { moveTitle } from '@/i18n/describeEntry';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { deleteEntry } from '@/store/commands/entries';
import { recordTransfer, type Transfer } from '@/store/commands/transfers';
import type { Db } from '@/store/database/book';
import { getAccount, getEntryGroup } from '@/store/queries/lookups';
import { recentlyPaidInto } from '@/store/queries/recent';
import { stillInUse } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { Toggle } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Card } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { AccountField, WalletField } from '@/widgets/AccountPicker';
import { AgainButton } from '@/widgets/AgainButton';
import { AmountPad } from '@/widgets/AmountPad';
import { confirmAmount } from '@/widgets/confirmAmount';
import { DateField } from '@/widgets/DateField';
import { DeleteButton } from '@/widgets/RemoveButton';

interface Loaded {
  kinds: { accountId: AccountKind; toAccountId: AccountKind };
  values: {
    id: string;
    date: Day;
    accountId: string;
    toAccountId: string;
    note: string;
    closing: boolean;
  } & Record<'amount' | 'cost', Thousandths | null>;
}

async function load(db: Db, params: Routes['TransferForm'], today: Day): Promise<Loaded | null> {
  const group = await getEntryGroup(db, params.entryId ?? params.againId ?? '');
  const main = group.find(({ type }) => type === 'transfer');
  const from = await getAccount(db, main?.accountId ?? params.fromId ?? '');
  const to = await getAccount(db, main?.toAccountId ?? params.toId ?? '');
  if (!from || !to) return null;
  const due = !main && to.terms ? nextInstalment(to.terms, -to.balance) : null;
  const edited = params.entryId === undefined ? undefined : main;
  const source = edited ? from : await stillInUse(db, from, to.id);
  const target = edited ? to : await stillInUse(db, to, source.id);
  return {
    kinds: { accountId: from.kind, toAccountId: to.kind },
    values: {
      id: edited?.id ?? newId(),
      date: edited?.date ?? today,
      accountId: source.id,
      toAccountId: target.id,
      amount: main?.amount ?? params.amount ?? due?.principal ?? null,
      cost: group.find(({ type }) => type === 'expense')?.amount ?? (due?.interest || null),
      note: main?.note ?? '',
      closing: !!edited && from.kind === 'savings' && (from.archived || group.length > 1),
    },
  };
}

function TransferForm({ kinds, values, saved }: Loaded & { saved: boolean }): ReactElement {
  const translator = useTranslator();
  const { t, money, spoken } = translator;
  const go = useGo();
  const book = useBook();
  const form = useRecordForm(values);
  const leave = useLeave(form.isDirty);
  const { accountId: from, toAccountId: to } = kinds;
  const title = moveTitle(translator, from, to);
  const costName = from !== 'wallet' ? null : to === 'loan' ? 'interest' : to === 'wallet' ? 'fees' : null;

  /** Only what goes home or into savings has a usual size. */
  async function isMeant(): Promise<boolean> {
    const amount = amountOrZero(form.values.amount);
    if ((to !== 'owner' && to !== 'savings') || amount === 0 || amount === values.amount) return true;
    const usual = usualIfFarFrom(
      amount,
      await book.read((db) => recentlyPaidInto(db, form.values.toAccountId)),
    );
    return usual === null || confirmAmount(amount, usual, title);
  }
  async function save(): Promise<void> {
    if (!(await isMeant())) return;
    const { cost, closing, ...rest } = form.values;
    const transfer = {
      ...rest,
      cost:
        costName && cost !== null
          ? { amount: cost, category: presetCategory(translator, 'expense', costName, 'percent') }
          : undefined,
      closing: closing ? presetCategory(translator, 'otherIncome', 'savingsGain', 'piggyBank') : undefined,
    } as Transfer;
    const said = (show: typeof money) => (): string => translator.labelled(title, show(transfer.amount));
    if (
      await form.save((writer) => recordTransfer(writer, transfer), {
        done: said(money),
        spoken: said(spoken),
      })
    )
      leave();
  }
  const side = (name: 'accountId' | 'toAccountId'): ReactElement | null => {
    const kind = kinds[name];
    if (kind === 'wallet') return <WalletField label={t(`money.${name}`)} {...form.field(name)} />;
    if (kind === 'owner' || kind === 'writtenOff') return null;
    return <AccountField label={t(`money.kind.${kind}`)} kinds={[kind]} {...form.field(name)} />;
  };
  const other = from === 'wallet' && to !== 'wallet' ? 'toAccountId' : 'accountId';
  return (
    <Screen title={title} footer={<Button label={t('common.save')} onPress={save} testID="save" />}>
      {side(other)}
      {from === to && side('toAccountId')}
      <AmountPad
        label={to === 'loan' ? t('money.principal') : undefined}
        colour={from === to ? 'text' : to === 'wallet' ? 'in' : 'out'}
        onSubmit={save}
        {...form.field('amount')}
      />
      {costName && <NumberField kind="amount" label={t(`presets.${costName}`)} {...form.field('cost')} />}
      {from === 'savings' && (
        <Card flush>
          <Toggle title={t('money.closing')} detail={t('money.closingMeans')} {...form.field('closing')} />
        </Card>
      )}
      {from !== to && side(other === 'accountId' ? 'toAccountId' : 'accountId')}
      <DateField label={t('common.date')} {...form.field('date')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {saved && <AgainButton onPress={() => go.replace('TransferForm', { againId: values.id })} />}
      {saved && <DeleteButton command={(writer) => deleteEntry(writer, values.id)} onGone={leave} />}
    </Screen>
  );
}

export default function TransferScreen(): ReactElement | null {
  const params = useParams<'TransferForm'>();
  const loaded = useOnce(load, params, useToday());
  return loaded ? <TransferForm {...loaded} saved={params.entryId !== undefined} /> : null;
}
