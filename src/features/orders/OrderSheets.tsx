import { useState, type ReactElement } from 'react';
import type { Transfer } from '@/books/entries/entry';
import { amountOrZero, type Thousandths } from '@/books/numbers/money';
import { restOf, roleIn, stateOf } from '@/books/promises/order';
import { orderEntryId } from '@/books/promises/orderIds';
import { newId } from '@/books/records/id';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { cancelOrder, deliverOrder, deliveryOf, recordDeposit } from '@/store/commands/orders';
import type { WholeOrder } from '@/store/queries/orders';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { Fact } from '@/ui/figures/Fact';
import { Text } from '@/ui/Text';
import { WalletField } from '@/widgets/AccountPicker';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { FormSheet } from '@/widgets/FormSheet';
import { DueDayField } from './DueDayField';

interface Props {
  order: WholeOrder;
  /** The one that a new payment starts with. */
  walletId: string;
  onClose: () => void;
}

type Typed = Thousandths | null;

/** Takes a deposit, or corrects `entry`, which may also be one that was handed back. */
export function DepositSheet({
  order,
  entry,
  walletId,
  onClose,
}: Props & { entry?: Transfer }): ReactElement {
  const { t, money, labelled } = useTranslator();
  const today = useToday();
  const handedBack = !!entry && roleIn(order.id, entry) === 'handedBack';
  const form = useRecordForm({
    entryId: entry?.id ?? orderEntryId(order.id, newId()),
    amount: (entry?.amount ?? null) as Typed,
    walletId: (handedBack ? entry.accountId : entry?.toAccountId) ?? walletId,
    date: entry?.date ?? today,
  });
  const title = t(handedBack ? 'moves.depositBack' : 'moves.deposit');
  const amount = form.values.amount as Thousandths;
  return (
    <FormSheet
      title={title}
      form={form}
      command={(writer) => recordDeposit(writer, order.id, { ...form.values, amount, handedBack })}
      done={labelled(title, money(amountOrZero(amount)))}
      onClose={onClose}
    >
      <NumberField kind="amount" label={t('common.amount')} {...form.field('amount')} />
      <WalletField
        label={t(handedBack ? 'money.accountId' : 'money.toAccountId')}
        {...form.field('walletId')}
      />
      <DateField label={t('common.date')} {...form.field('date')} />
      {entry && <DeleteEntryButton entryId={entry.id} onGone={onClose} />}
    </FormSheet>
  );
}

/** Delivers the order, or corrects its delivery. */
export function DeliverySheet({ order, walletId, onClose }: Props): ReactElement {
  const { t, money, labelled } = useTranslator();
  const today = useToday();
  const [sale] = useState(order.sale);
  const [rest, earlier] = [restOf(order), sale && deliveryOf(sale)];
  const form = useRecordForm({
    amount: (earlier?.amount ?? rest) as Typed,
    walletId: earlier?.walletId ?? walletId,
    date: earlier?.date ?? today,
    dueDate: earlier?.dueDate ?? null,
  });
  const amount = form.values.amount ?? 0;
  const owed = rest - amountOrZero(amount);
  const setAmount = (how: 'all' | 'later'): void => form.set({ amount: how === 'all' ? rest : 0 });
  return (
    <FormSheet
      title={t('orders.delivery')}
      form={form}
      command={(writer) => deliverOrder(writer, order.id, { ...form.values, amount })}
      label={
        sale
          ? undefined
          : owed < rest
            ? t('orders.deliverFor', { amount: money(rest - owed) })
            : t('orders.deliver')
      }
      done={labelled(t('orders.state.delivered'), money(order.price))}
      onClose={onClose}
    >
      <Fact label={t('orders.rest')} figure={money(rest)} testID="delivery-rest" />
      {rest > 0 && (
        <Choice
          label={t('orders.pays')}
          value={owed === 0 ? 'all' : owed === rest ? 'later' : null}
          onChange={setAmount}
          options={[
            { value: 'all', label: t('orders.paysAll') },
            { value: 'later', label: t('orders.paysLater') },
          ]}
          testID="pays"
        />
      )}
      {(rest > 0 || !!earlier?.amount) && (
        <NumberField kind="amount" label={t('orders.paidNow')} {...form.field('amount')} />
      )}
      {owed < rest && <WalletField label={t('money.toAccountId')} {...form.field('walletId')} />}
      {owed > 0 && (
        <>
          <Fact label={t('receipt.onCredit')} figure={money(owed)} colour="warning" testID="left-on-credit" />
          <DueDayField label={t('orders.payBy')} {...form.field('dueDate')} />
        </>
      )}
      <DateField label={t('common.date')} {...form.field('date')} />
      {sale && <DeleteEntryButton entryId={sale.id} onGone={onClose} />}
    </FormSheet>
  );
}

/** Cancels the order, and hands back or keeps what it holds. */
export function CancelSheet({ order, walletId, onClose }: Props): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const today = useToday();
  const [{ deposited, isOpen }] = useState({ deposited: order.deposited, isOpen: stateOf(order) === 'open' });
  const form = useRecordForm({ unique: newId(), amount: deposited as Typed, walletId, date: today });
  const amount = form.values.amount ?? 0;
  const kept = deposited - amountOrZero(amount);
  const category = presetCategory(translator, 'otherIncome', 'depositsKept', 'handCoins');
  const title = t(isOpen ? 'orders.cancel' : 'orders.settleDeposit');
  return (
    <FormSheet
      title={title}
      form={form}
      command={(writer) => cancelOrder(writer, order.id, { ...form.values, amount, category })}
      label={isOpen ? title : undefined}
      done={t('orders.state.cancelled')}
      onClose={onClose}
    >
      {deposited === 0 ? (
        <Text colour="muted">{t('orders.nothingHeld')}</Text>
      ) : (
        <>
          <Choice
            label={t('orders.depositOf', { amount: money(deposited) })}
            value={kept === 0 ? 'return' : kept === deposited ? 'keep' : null}
            onChange={(how) => form.set({ amount: how === 'return' ? deposited : 0 })}
            options={[
              { value: 'return', label: t('orders.handBack') },
              { value: 'keep', label: t('orders.keep') },
            ]}
            testID="deposit"
          />
          <NumberField kind="amount" label={t('moves.handedBack')} {...form.field('amount')} />
          {kept < deposited && <WalletField label={t('money.accountId')} {...form.field('walletId')} />}
          {kept > 0 && (
            <Fact label={t('orders.keptAsIncome')} figure={money(kept)} colour="in" testID="deposit-kept" />
          )}
          <DateField label={t('common.date')} {...form.field('date')} />
        </>
      )}
    </FormSheet>
  );
}
