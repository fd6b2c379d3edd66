import { useState, type ReactElement } from 'react';
import type { Refund } from '@/books/entries/entry';
import { amountToHandBack, quantityRefundedBy, refundKindFor, REFUNDS } from '@/books/entries/refunds';
import { amountOrZero, share, totalOf, type Thousandths } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { recordRefund } from '@/store/commands/refunds';
import type { RefundableLine } from '@/store/queries/receipts';
import { Button } from '@/ui/Button';
import { ChoiceStrip } from '@/ui/fields/Choice';
import { TextField } from '@/ui/fields/TextField';
import { Stack } from '@/ui/Layout';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AgainButton } from '@/widgets/AgainButton';
import { AmountPad } from '@/widgets/AmountPad';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { loadRefund, type LoadedRefund } from './loadRefund';

/** In place of an account: what is unpaid comes off the debt, and the rest is handed back. */
const BOTH = 'both';

interface Part {
  lineId: string;
  amount: Thousandths | null;
  quantity: Thousandths | null;
}

const isStock = ({ item }: RefundableLine): boolean => item?.kind === 'stock';

/** All that is left of a line, or no more of it than an earlier refund took. */
function allOf(line: RefundableLine, model?: Refund): Part {
  const most = model?.lineId === line.id ? model : line;
  return {
    lineId: line.id,
    amount: Math.min(line.amount, most.amount) || null,
    quantity: (isStock(line) && Math.min(line.quantity ?? 0, most.quantity ?? 0)) || null,
  };
}

function RefundForm({
  refund,
  model,
  original,
  first,
  lines,
  unpaid,
  wallet,
  accounts,
}: LoadedRefund): ReactElement {
  const translator = useTranslator();
  const { t, money, amount: amountShown, day, nameOf, digits } = translator;
  const today = useToday();
  const go = useGo();
  const kind = refundKindFor(original);
  const savedWay = refund && (refund.payments.length > 0 ? BOTH : (refund.accountId ?? original.accountId));
  const form = useRecordForm({
    ...(refund
      ? { lineId: first.id, amount: refund.amount as Thousandths | null, quantity: refund.quantity }
      : allOf(first, model)),
    id: refund?.id ?? newId(),
    date: refund?.date ?? (original.date > today ? original.date : today),
    /** Null until the user chooses. */
    accountId: savedWay ?? null,
    note: (refund ?? model)?.note ?? '',
  });
  // The quantity and the amount follow each other, until the user has given both.
  const [typed, setTyped] = useState({ quantity: refund?.quantity === null, amount: false });
  const leave = useLeave(form.isDirty);
  const { values } = form;
  const line = lines.find(({ id }) => id === values.lineId) ?? first;
  const amount = amountOrZero(values.amount);

  const unchanged = refund?.amount === amount && refund.payments.length > 0;
  const handedBack = unchanged ? totalOf(refund.payments) : amountToHandBack(amount, unpaid);
  const canSplit = handedBack > 0 && handedBack < amount;
  const usualWay = canSplit ? BOTH : unpaid && handedBack === 0 ? original.accountId : wallet.id;
  const way =
    values.accountId === null || (values.accountId === BOTH && !canSplit) ? usualWay : values.accountId;

  function changeQuantity(quantity: Thousandths | null): void {
    setTyped({ ...typed, quantity: true });
    const follows = !typed.amount && quantity && line.quantity && quantity <= line.quantity;
    form.set(
      follows
        ? { quantity, amount: share(line.amount, quantity, line.quantity ?? quantity, digits) }
        : { quantity },
    );
  }

  function changeAmount(next: Thousandths | null): void {
    setTyped({ ...typed, amount: true });
    form.set(
      typed.quantity || !isStock(line)
        ? { amount: next }
        : { amount: next, quantity: quantityRefundedBy(amountOrZero(next), line, digits) },
    );
  }

  function chooseLine(id: string): void {
    setTyped({ quantity: false, amount: false });
    form.set(allOf(lines.find((each) => each.id === id) ?? first));
  }

  async function save(): Promise<void> {
    const offDebt = way === BOTH || (way === original.accountId && unpaid !== null);
    const entry = {
      ...values,
      amount: values.amount as Thousandths,
      originalId: original.id,
      accountId: offDebt ? null : way,
      payments: way === BOTH ? [{ walletId: wallet.id, amount: handedBack }] : [],
    };
    const category = presetCategory(
      translator,
      REFUNDS[kind].type,
      kind === 'refund' ? 'refunds' : 'supplierReturns',
      'undo',
    );
    if (
      await form.save((writer) => recordRefund(writer, entry, category), {
        done: translator.labelled(category.label, money(amount)),
      })
    )
      leave();
  }

  const ways = [
    ...(canSplit
      ? [
          {
            value: BOTH,
            label: t('refund.both', {
              debt: amountShown(amount - handedBack),
              rest: amountShown(handedBack),
              wallet: nameOf(wallet),
            }),
          },
        ]
      : []),
    ...accounts.map((account) => ({
      value: account.id,
      icon: lookOf(account).shape,
      label: account.kind === 'wallet' ? nameOf(account) : t('refund.offDebt'),
    })),
  ];
  const goods =
    line.item && isStock(line) && line.quantity !== null
      ? [
          {
            ...form.field('quantity'),
            kind: 'quantity' as const,
            label: t(`refund.${kind}.goods`, { item: line.item.name }),
            onChange: changeQuantity,
          },
        ]
      : undefined;
  const footer = (
    <>
      {ways.length > 1 && (
        <ChoiceStrip
          label={t(`refund.${kind}.through`)}
          options={ways}
          {...form.field('accountId')}
          value={way}
        />
      )}
      <Button label={t('common.save')} onPress={save} testID="save" />
    </>
  );
  return (
    <Screen title={t(`refund.${kind}.title`)} footer={footer}>
      <Stack gap="s">
        {lines.length > 1 && !refund && (
          <ChoiceStrip
            label={t('common.item')}
            value={line.id}
            options={lines.map(({ id, item }) => ({
              value: id,
              label: item?.name ?? t(`types.${original.kind}`),
              icon: item && lookOf(item).shape,
            }))}
            onChange={chooseLine}
          />
        )}
        <AmountPad
          colour={directionOf(REFUNDS[kind].type).tint}
          onSubmit={save}
          factors={goods}
          {...form.field('amount')}
          onChange={changeAmount}
        />
      </Stack>
      <Text type="caption" colour="muted">
        {[
          t(`refund.${kind}.of`, { day: day(original.date), amount: money(line.amount) }),
          goods && t(`refund.${kind}.goodsHint`),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <DateField label={t('common.date')} {...form.field('date')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {refund && totalOf(lines) > refund.amount && (
        <AgainButton onPress={() => go.replace('RefundForm', { againId: refund.id })} />
      )}
      {refund && <DeleteEntryButton entryId={refund.id} onGone={leave} />}
    </Screen>
  );
}

/** Money back to a customer, or goods back to a supplier. */
export default function RefundScreen(): ReactElement | null {
  const loaded = useOnce(loadRefund, useParams<'RefundForm'>());
  return loaded ? <RefundForm {...loaded} /> : null;
}
