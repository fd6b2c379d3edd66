import Ban from '@icons/ban';
import PackageCheck from '@icons/package-check';
import Pencil from '@icons/pencil';
import RotateCcw from '@icons/rotate-ccw';
import Trash from '@icons/trash';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { statedAmount } from '@/books/entries/amounts';
import type { Entry } from '@/books/entries/entry';
import { totalOf } from '@/books/numbers/money';
import { restOf, roleIn, stateOf } from '@/books/promises/order';
import { useLive, useOnce } from '@/hooks/book';
import { formOf, useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction, useDelete } from '@/hooks/useAction';
import { dueWords } from '@/i18n/describeDue';
import { useTranslator } from '@/i18n/useTranslator';
import { deleteOrder, reopenOrder } from '@/store/commands/orders';
import { getOrder, type WholeOrder } from '@/store/queries/orders';
import { usualWalletId } from '@/store/queries/usualWallet';
import { Button, IconButton } from '@/ui/Button';
import { actionChip } from '@/ui/Chip';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Card, Divider, Inline } from '@/ui/Layout';
import { lookOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDeleteEntry } from '@/widgets/DeleteEntry';
import { OrderLot } from './OrderLot';
import { CancelSheet, DeliverySheet, DepositSheet } from './OrderSheets';

function OrderSign({ order }: { order: WholeOrder }): ReactElement {
  const translator = useTranslator();
  const { t, money, day } = translator;
  const today = useToday();
  const { sale, cancelledOn, deposited, price } = order;
  const [state, owed] = [stateOf(order), order.settlement?.owed ?? 0];
  const [label, amount] =
    state === 'open'
      ? [t('orders.rest'), restOf(order)]
      : owed > 0
        ? [t('common.owesMe'), owed]
        : state === 'cancelled' && deposited > 0
          ? [t('orders.held'), deposited]
          : [t('orders.price'), price];
  return (
    <SignFigure label={label} figure={money(amount)} testID="order-figure">
      <Text type="label" colour="onSign" testID="order-state">
        {state === 'open'
          ? dueWords(translator, order.dueDate, today)
          : `${t(`orders.state.${state}`)} · ${day(sale?.date ?? cancelledOn ?? today)}`}
      </Text>
    </SignFigure>
  );
}

/** Its deposits, what became of them, and its delivery. */
function Payments({
  order,
  onOpen,
}: {
  order: WholeOrder;
  onOpen?: (entry: Entry) => unknown;
}): ReactElement {
  const { t, money, signed, day, labelled } = useTranslator();
  const rows = order.entries.map((entry) => {
    const role = roleIn(order.id, entry);
    if (!role) return null;
    const stated = statedAmount(entry) ?? 0;
    const moved = {
      deposit: stated,
      handedBack: -stated,
      kept: 0,
      delivery: totalOf(order.sale?.payments ?? []),
    }[role];
    const way = moved < 0 ? MONEY_OUT : MONEY_IN;
    return (
      <Row
        key={entry.id}
        title={t(`orders.slip.${role}`)}
        detail={[day(entry.date), role === 'delivery' && labelled(t('types.sale'), money(stated))]
          .filter(Boolean)
          .join(' · ')}
        look={moved === 0 ? lookOf({ kind: 'deposits' }) : way}
        figure={role === 'kept' ? money(stated) : signed(moved)}
        figureColour={moved === 0 ? 'muted' : way.tint}
        onPress={onOpen && (() => onOpen(entry))}
        testID={`order-${role}`}
      />
    );
  });
  return <>{rows}</>;
}

type OpenSheet = 'deposit' | 'delivery' | 'cancel' | Entry;

function OrderPage({ order, walletId }: { order: WholeOrder; walletId: string }): ReactElement {
  const { t, money, nameOf, quantity } = useTranslator();
  const go = useGo();
  const act = useAction();
  const askToDelete = useDelete();
  const deleteEntry = useDeleteEntry();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { id, sale, lines, note, deposited, entries } = order;
  const state = stateOf(order);
  const shared = { order, walletId, onClose: () => setSheet(undefined) };

  function open(entry: Entry): unknown {
    if (entry.kind === 'otherIncome') return deleteEntry(entry.id);
    return setSheet(entry.kind === 'sale' ? 'delivery' : entry);
  }
  function remove(): Promise<boolean> {
    const going = entries.length > 0 && (
      <Card flush>
        <Payments order={order} />
      </Card>
    );
    const question = t(going ? 'orders.deleteAllQuestion' : 'orders.deleteQuestion');
    return askToDelete(question, (writer) => deleteOrder(writer, id), going);
  }
  const footer =
    state === 'open' ? (
      <Button
        icon={PackageCheck}
        label={t('orders.deliver')}
        onPress={() => setSheet('delivery')}
        testID="deliver"
      />
    ) : order.settlement?.owed ? (
      <Button
        icon={PICTURES.handCoins}
        label={t('money.collect')}
        onPress={() =>
          go.navigate('TransferForm', {
            fromId: order.customerId,
            toId: walletId,
            amount: order.settlement?.owed,
          })
        }
        testID="settle"
      />
    ) : (
      state === 'cancelled' &&
      deposited > 0 && (
        <Button
          label={t('orders.settleDeposit')}
          onPress={() => setSheet('cancel')}
          testID="settle-deposit"
        />
      )
    );
  return (
    <Screen
      title={t('orders.numbered', { number: order.number })}
      actions={
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => go.navigate('OrderForm', { orderId: id })}
          testID="edit"
        />
      }
      footer={footer}
    >
      <OrderSign order={order} />
      <Card flush>
        <Row
          title={nameOf(order.customer)}
          look={lookOf({ kind: 'customer' })}
          onPress={() => go.navigate('Account', { accountId: order.customerId })}
          testID="order-customer"
        />
        <Divider />
        <Card gap="xs" style={{ borderWidth: 0, paddingVertical: 12 }}>
          {order.description !== '' && <Text type="strong">{order.description}</Text>}
          {lines.map((line) => (
            <Text key={line.id}>{`${quantity(line.quantity)} × ${line.name}`}</Text>
          ))}
          {note !== '' && <Text testID="order-note">{note}</Text>}
          <Fact label={t('orders.price')} figure={money(order.price)} testID="order-price" />
          {deposited > 0 && (
            <Fact label={t('moves.deposit')} figure={money(deposited)} testID="order-deposited" />
          )}
        </Card>
      </Card>
      <Inline wrap>
        {state === 'open' &&
          restOf(order) > 0 &&
          actionChip('add-deposit', PICTURES.handCoins, t('orders.takeDeposit'), () => setSheet('deposit'))}
        {actionChip('slip', PICTURES.receipt, t('orders.slip.title'), () =>
          go.navigate('OrderSlip', { orderId: id }),
        )}
        {sale &&
          actionChip('receipt', PICTURES.printer, t('receipt.title'), () =>
            go.navigate('Receipt', { entryId: sale.id }),
          )}
        {sale &&
          actionChip('refund', RotateCcw, t('orders.refund'), () =>
            go.navigate('RefundForm', { originalId: sale.id }),
          )}
      </Inline>
      {entries.length > 0 && (
        <Section title={t('orders.payments')}>
          <Payments order={order} onOpen={open} />
        </Section>
      )}
      <OrderLot order={order} />
      <Inline wrap>
        {state === 'open' && actionChip('cancel-order', Ban, t('orders.cancel'), () => setSheet('cancel'))}
        {state === 'cancelled' &&
          actionChip('reopen', RotateCcw, t('orders.reopen'), () =>
            act((writer) => reopenOrder(writer, id), { done: t('common.saved') }),
          )}
        {actionChip('delete', Trash, t('common.delete'), remove)}
      </Inline>
      {sheet === 'deposit' && <DepositSheet {...shared} />}
      {typeof sheet === 'object' && sheet.kind === 'transfer' && <DepositSheet {...shared} entry={sheet} />}
      {sheet === 'delivery' && <DeliverySheet {...shared} />}
      {sheet === 'cancel' && <CancelSheet {...shared} />}
    </Screen>
  );
}

export default function OrderScreen(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const { orderId, entry } = useParams<'Order'>();
  const order = useLive(getOrder, orderId);
  const first = useOnce(getOrder, orderId);
  const walletId = useLive(usualWalletId);
  const inFront = useIsFocused();
  useEffect(() => {
    if (order !== null || first === undefined || !inFront) return;
    // An entry that was brought back without its order is like any other.
    const form = first === null && entry && formOf(entry.kind);
    if (form) go.replace(form, { entryId: entry.id });
    else go.goBack();
  }, [order, first, inFront, entry, go]);
  return order && walletId ? (
    <OrderPage order={order} walletId={walletId} />
  ) : (
    <Screen title={t('orders.title')} />
  );
}
