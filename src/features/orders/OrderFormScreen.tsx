import { useState, type ReactElement } from 'react';
import { amountOrZero } from '@/books/numbers/money';
import { restOf } from '@/books/promises/order';
import { orderEntryId } from '@/books/promises/orderIds';
import { newId } from '@/books/records/id';
import { useLive, useOnce, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { recordDeposit, saveOrder, type OrderDraft } from '@/store/commands/orders';
import type { Writer } from '@/store/database/writer';
import { getAccount } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Toggle } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { PickerField } from '@/ui/fields/PickerField';
import { TextField } from '@/ui/fields/TextField';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { lookOfTag } from '@/ui/pictures/tagLook';
import { Screen } from '@/ui/Screen';
import { AccountSheet, WalletField } from '@/widgets/AccountPicker';
import { TagField } from '@/widgets/TagPicker';
import { DueDayField } from './DueDayField';
import { OrderLines } from './OrderLines';
import { loadOrder, type OrderValues } from './orderValues';

const CUSTOMERS = ['customer'] as const;

function OrderForm({ saved, values }: { saved: boolean; values: OrderValues }): ReactElement {
  const { t, money, nameOf, labelled } = useTranslator();
  const { modules } = useProfile();
  const go = useGo();
  const form = useRecordForm(values, { amount: 'deposit' });
  const leave = useLeave(form.isDirty);
  const [picking, setPicking] = useState(false);
  const { deposit, walletId, tag, ...order } = form.values;
  const customer = useLive(getAccount, order.customerId ?? '');
  const [price, deposited] = [amountOrZero(order.price), amountOrZero(deposit)];

  async function command(writer: Writer): Promise<void> {
    await saveOrder(writer, { ...order, tagId: tag?.tagId } as OrderDraft);
    const entryId = orderEntryId(order.id, newId());
    if (deposit !== null && deposit !== 0)
      await recordDeposit(writer, order.id, { entryId, amount: deposit, walletId, date: writer.today });
  }
  async function save(): Promise<void> {
    const done = saved ? t('common.saved') : labelled(t('orders.title'), money(price));
    if (await form.save(command, { done }))
      leave(saved ? undefined : () => go.replace('Order', { orderId: order.id }));
  }

  const { error, onChange } = form.field('customerId');
  const footer = (
    <>
      {deposited > 0 && (
        <Fact label={t('orders.rest')} figure={money(restOf({ price, deposited }))} testID="order-rest" />
      )}
      <Button label={t('common.save')} onPress={save} testID="save" />
    </>
  );
  return (
    <Screen title={t(saved ? 'orders.title' : 'orders.add')} footer={footer}>
      <PickerField
        label={t('money.kind.customer')}
        text={customer ? nameOf(customer) : t('common.choose')}
        look={customer ? lookOf(customer) : undefined}
        onPress={() => setPicking(true)}
        error={error}
        testID="customer"
      />
      <TextField label={t('orders.what')} maxLength={120} {...form.field('description')} />
      {(modules.inventory || order.lines.length > 0) && <OrderLines form={form} />}
      <Inline wrap style={{ alignItems: 'flex-start' }}>
        <NumberField grow kind="amount" label={t('orders.price')} {...form.field('price')} />
        {!saved && (
          <NumberField
            grow
            kind="amount"
            placeholder="0"
            label={t('moves.deposit')}
            {...form.field('deposit')}
          />
        )}
      </Inline>
      {deposited > 0 && <WalletField label={t('money.toAccountId')} {...form.field('walletId')} />}
      <DueDayField label={t('orders.readyBy')} {...form.field('dueDate')} />
      <TextField
        multiline
        label={t('orders.note')}
        hint={t('orders.noteShows')}
        maxLength={1000}
        {...form.field('note')}
      />
      <Card flush>
        <Toggle
          title={t('orders.asLot')}
          detail={t('orders.asLotMeans')}
          look={lookOfTag({ kind: 'lot' })}
          value={order.isLot}
          onChange={(isLot) => form.set({ isLot })}
          testID="is-lot"
        />
      </Card>
      {!order.isLot && <TagField activitiesOnly {...form.field('tag')} />}
      {picking && (
        <AccountSheet
          title={t('money.kind.customer')}
          kinds={CUSTOMERS}
          adds="customer"
          chosen={order.customerId}
          onPick={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export default function OrderFormScreen(): ReactElement | null {
  const loaded = useOnce(loadOrder, useParams<'OrderForm'>()?.orderId);
  return loaded ? <OrderForm {...loaded} /> : null;
}
