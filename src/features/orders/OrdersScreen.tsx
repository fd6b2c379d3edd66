import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { orderTitle, stateOf } from '@/books/promises/order';
import { usePages } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { orderPage, type ListedOrder } from '@/store/queries/orders';
import { Button } from '@/ui/Button';
import { SearchBox } from '@/ui/fields/TextField';
import { Card, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DueLabel } from '@/widgets/comingUp/DueLabel';

const LOOK = lookOf({ kind: 'deposits' });

function OrderCard({ order }: { order: ListedOrder }): ReactElement {
  const { t, money, nameOf } = useTranslator();
  const go = useGo();
  const state = stateOf(order);
  return (
    <Card flush style={{ marginHorizontal: space.l, marginTop: space.s }}>
      <Row
        title={nameOf(order.customer)}
        detail={orderTitle(order)}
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
    </Card>
  );
}

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const [search, setSearch] = useState('');
  const { rows, more } = usePages(orderPage, { search });
  return (
    <Screen
      list
      title={t('orders.all')}
      footer={
        <Button
          icon={Plus}
          label={t('orders.add')}
          onPress={() => go.navigate('OrderForm')}
          testID="add-order"
        />
      }
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OrderCard order={item} />}
        onEndReached={more}
        ListHeaderComponent={
          <Stack style={{ paddingHorizontal: space.l }}>
            <SearchBox value={search} onChange={setSearch} />
          </Stack>
        }
        ListEmptyComponent={
          rows && <EmptyState look={LOOK} text={t(search === '' ? 'orders.none' : 'common.nothingFound')} />
        }
      />
    </Screen>
  );
}
