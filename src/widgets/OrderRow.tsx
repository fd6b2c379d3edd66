import type { ReactElement } from 'react';
import { orderTitle, stateOf } from '@/books/promises/order';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import type { ListedOrder } from '@/store/queries/orders';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { DueLabel } from './comingUp/DueLabel';

const LOOK = lookOf({ kind: 'deposits' });

/** On its customer's own page, it is called by what was ordered. */
export function OrderRow({
  order,
  withoutCustomer,
}: {
  order: ListedOrder;
  withoutCustomer?: boolean;
}): ReactElement {
  const { t, money, nameOf } = useTranslator();
  const go = useGo();
  const state = stateOf(order);
  return (
    <Row
      title={withoutCustomer ? orderTitle(order) : nameOf(order.customer)}
      detail={withoutCustomer ? undefined : orderTitle(order)}
      look={state === 'open' ? LOOK : { ...LOOK, tint: 'neutral' }}
      figure={money(order.price)}
      figureDetail={t('receipt.number', { number: order.number })}
      onPress={() => go.navigate('Order', { orderId: order.id })}
      testID="order"
    >
      {state === 'open' ? (
        <DueLabel date={order.dueDate} />
      ) : (
        <Text type="label" colour="muted">
          {t(`orders.state.${state}`)}
        </Text>
      )}
    </Row>
  );
}
