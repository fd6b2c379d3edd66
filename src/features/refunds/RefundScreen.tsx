import type { ReactElement } from 'react';
import { share, sum } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { Entry } from '@/books/records/records';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { deleteEntry } from '@/store/commands/entries';
import { recordRefund, refundableLines, type Refund, type Refundable } from '@/store/commands/refunds';
import type { Db } from '@/store/database/book';
import type { Writer } from '@/store/database/writer';
import { getAccount, getEntryGroup, type AccountWithBalance } from '@/store/queries/lookups';
import { stillInUse, walletsWith } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AgainButton } from '@/widgets/AgainButton';
import { AmountPad } from '@/widgets/AmountPad';
import { DateField } from '@/widgets/DateField';
import { DeleteButton } from '@/widgets/RemoveButton';

interface Loaded {
  /** The refund that is edited. */
  refund?: Entry;
  /** The refund that is made again. */
  model?: Entry;
  first: Refundable;
  lines: Refundable[];
  accountId: string;
  accounts: AccountWithBalance[];
}

async function load(db: Db, params: Routes['RefundForm']): Promise<Loaded | null> {
  const [refund] = 'entryId' in params ? await getEntryGroup(db, params.entryId) : [];
  const [model] = 'againId' in params ? await getEntryGroup(db, params.againId) : [];
  const earlier = refund ?? model;
  const lines = await refundableLines(
    db,
    'saleId' in params ? params.saleId : (earlier?.refundOf ?? ''),
    refund?.id,
  );
  const open = lines.filter(({ amount }) => amount > 0);
  const first = open.find(({ id }) => id === earlier?.refundOf) ?? open[0] ?? lines[0];
  const buyer = first && (await getAccount(db, first.accountId));
  const paidFrom = earlier ? await getAccount(db, earlier.accountId) : buyer;
  if (!first || !buyer || !paidFrom) return null;
  const accountId = (refund ? paidFrom : await stillInUse(db, paidFrom)).id;
  const accounts = [...(buyer.kind === 'wallet' ? [] : [buyer]), ...(await walletsWith(db, accountId))];
  return { refund, model, first, lines, accountId, accounts };
}

/** All that is left of a line, or no more of it than an earlier refund took. */
function partOf(
  line: Refundable,
  model?: Entry,
): { refundOf: string } & Record<'amount' | 'quantity', number | null> {
  const most = model?.refundOf === line.id ? model : line;
  return {
    refundOf: line.id,
    amount: Math.min(line.amount, most.amount) || null,
    quantity: (line.item?.kind === 'stock' && Math.min(line.quantity ?? 0, most.quantity ?? 0)) || null,
  };
}

function RefundForm({ refund, model, first, lines, accountId, accounts }: Loaded): ReactElement {
  const translator = useTranslator();
  const { t, money, day, nameOf, digits } = translator;
  const today = useToday();
  const go = useGo();
  const form = useRecordForm({
    ...(refund
      ? { refundOf: first.id, amount: refund.amount as number | null, quantity: refund.quantity }
      : partOf(first, model)),
    id: refund?.id ?? newId(),
    date: refund?.date ?? (first.date > today ? first.date : today),
    accountId,
    note: (refund ?? model)?.note ?? '',
  });
  const leave = useLeave(form.isDirty);
  const { values } = form;
  const sale = lines.find(({ id }) => id === values.refundOf) ?? first;

  const write = (writer: Writer): Promise<void> =>
    recordRefund(writer, values as Refund, presetCategory(translator, 'otherOutflow', 'refunds', 'undo'));
  function comeBack(quantity: number | null): void {
    const part = quantity && sale.quantity && quantity <= sale.quantity;
    form.set(
      part
        ? { quantity, amount: share(sale.amount, quantity, sale.quantity ?? quantity, digits) }
        : { quantity },
    );
  }
  const save = async (): Promise<unknown> =>
    (await form.save(write, {
      done: () => translator.labelled(t('presets.refunds'), money(values.amount ?? 0)),
    })) && leave();
  return (
    <Screen
      title={t('form.refund')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <Text colour="muted">{t('refund.of', { day: day(sale.date), amount: money(sale.amount) })}</Text>
      {lines.length > 1 && !refund && (
        <Choice
          label={t('common.item')}
          value={sale.id}
          options={lines.map(({ id, item }) => ({ value: id, label: item?.name ?? t('types.sale') }))}
          onChange={(id) => form.set(partOf(lines.find((line) => line.id === id) ?? first))}
        />
      )}
      {sale.item?.kind === 'stock' && sale.quantity !== null && (
        <NumberField
          kind="quantity"
          unit={sale.item.unit}
          label={t('refund.back', { item: sale.item.name })}
          hint={t('refund.backHint')}
          {...form.field('quantity')}
          onChange={comeBack}
        />
      )}
      <AmountPad colour="out" onSubmit={save} {...form.field('amount')} />
      {accounts.length > 1 && (
        <Choice
          label={t('refund.from')}
          options={accounts.map((account) => ({
            value: account.id,
            icon: lookOf(account).shape,
            label: account.kind === 'wallet' ? nameOf(account) : t('refund.offDebt'),
          }))}
          {...form.field('accountId')}
        />
      )}
      <DateField label={t('common.date')} {...form.field('date')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {refund && sum(lines.map(({ amount }) => amount)) > refund.amount && (
        <AgainButton onPress={() => go.replace('RefundForm', { againId: refund.id })} />
      )}
      {refund && <DeleteButton command={(writer) => deleteEntry(writer, refund.id)} onGone={leave} />}
    </Screen>
  );
}

export default function RefundScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'RefundForm'>());
  return loaded ? <RefundForm {...loaded} /> : null;
}
