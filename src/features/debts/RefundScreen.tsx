import type { ReactElement } from 'react';
import { newId } from '@/books/id';
import { share, sum } from '@/books/money';
import type { Entry } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import type { Db } from '@/store/book';
import { presetCategoryId } from '@/store/categories';
import { refundsOf } from '@/store/debts';
import { deleteEntry } from '@/store/entries';
import {
  getAccount,
  getEntryGroup,
  getItems,
  listAccounts,
  type AccountWithBalance,
  type ItemOnShelf,
} from '@/store/lookups';
import type { Writer } from '@/store/write/writer';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/Choice';
import { lookOf } from '@/ui/looks';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { AmountPad } from '@/widgets/AmountPad';
import { useOnce } from '@/widgets/book';
import { DateField } from '@/widgets/DateField';
import { useParams, type Routes } from '@/widgets/navigation';
import { presetCategory } from '@/widgets/presetCategory';
import { DeleteButton } from '@/widgets/RemoveButton';
import { useToday } from '@/widgets/today';
import { useLeave } from '@/widgets/useLeave';
import { useRecordForm } from '@/widgets/useRecordForm';

/** A line of the sale, less what has been refunded of it already. */
type Refundable = Entry & { item?: ItemOnShelf };

interface Loaded {
  refund?: Entry;
  first: Refundable;
  lines: Refundable[];
  accounts: AccountWithBalance[];
}

async function load(db: Db, params: Routes['RefundForm']): Promise<Loaded | null> {
  const [refund] = 'entryId' in params ? await getEntryGroup(db, params.entryId) : [];
  const sales = (
    await getEntryGroup(db, 'saleId' in params ? params.saleId : (refund?.refundOf ?? ''))
  ).filter(({ type }) => type === 'sale');
  const others = (
    await refundsOf(
      db,
      sales.map(({ id }) => id),
    )
  ).filter(({ id }) => id !== refund?.id);
  const items = await getItems(
    db,
    sales.flatMap(({ itemId }) => itemId ?? []),
  );
  const lines = sales.map((sale) => {
    const gone = (field: 'amount' | 'quantity'): number =>
      sum(others.map((other) => (other.refundOf === sale.id ? (other[field] ?? 0) : 0)));
    return {
      ...sale,
      amount: sale.amount - gone('amount'),
      quantity: sale.quantity && sale.quantity - gone('quantity'),
      item: items.find(({ id }) => id === sale.itemId),
    };
  });
  const first = lines.find(({ id }) => id === refund?.refundOf) ?? lines[0];
  const buyer = first && (await getAccount(db, first.accountId));
  const wallets = (await listAccounts(db, ['wallet'])).filter(({ id }) => id !== buyer?.id);
  return first && buyer ? { refund, first, lines, accounts: [buyer, ...wallets] } : null;
}

function RefundForm({ refund, first, lines, accounts }: Loaded): ReactElement {
  const words = useWords();
  const { t, money, day, nameOf, digits } = words;
  const today = useToday();
  const whole = ({
    id,
    amount,
    quantity,
    item,
  }: Refundable): { refundOf: string } & Record<'amount' | 'quantity', number | null> => ({
    refundOf: id,
    amount: amount || null,
    quantity: (item?.kind === 'stock' && quantity) || null,
  });
  const form = useRecordForm({
    ...(refund
      ? { refundOf: first.id, amount: refund.amount as number | null, quantity: refund.quantity }
      : whole(first)),
    id: refund?.id ?? newId(),
    date: refund?.date ?? (first.date > today ? first.date : today),
    accountId: refund?.accountId ?? first.accountId,
    note: refund?.note ?? '',
  });
  const leave = useLeave(form.dirty);
  const { values } = form;
  const sale = lines.find(({ id }) => id === values.refundOf) ?? first;

  async function write(writer: Writer): Promise<void> {
    const categoryId =
      refund?.categoryId ??
      (await presetCategoryId(writer, presetCategory(words, 'otherOutflow', 'refunds', 'undo')));
    const quantity = values.quantity === 0 ? null : values.quantity;
    await writer.put('entries', [
      {
        ...values,
        quantity,
        amount: values.amount as number,
        type: 'otherOutflow',
        origin: 'refund',
        categoryId,
        itemId: sale.itemId,
      },
    ]);
  }
  function comeBack(quantity: number | null): void {
    const part = quantity && sale.quantity && quantity <= sale.quantity;
    form.set(
      part
        ? { quantity, amount: share(sale.amount, quantity, sale.quantity ?? quantity, digits) }
        : { quantity },
    );
  }
  const save = async (): Promise<unknown> =>
    (await form.save(write, { done: () => `${t('presets.refunds')}: ${money(values.amount ?? 0)}` })) &&
    leave();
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
          onChange={(id) => form.set(whole(lines.find((line) => line.id === id) ?? first))}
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
      {refund && <DeleteButton command={(writer) => deleteEntry(writer, refund.id)} onGone={leave} />}
    </Screen>
  );
}

export default function RefundScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'RefundForm'>());
  return loaded ? <RefundForm {...loaded} /> : null;
}
