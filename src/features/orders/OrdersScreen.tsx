import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { usePages } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { orderPage } from '@/store/queries/orders';
import { Button } from '@/ui/Button';
import { SearchBox } from '@/ui/fields/TextField';
import { Card, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { space } from '@/ui/theme';
import { OrderRow } from '@/widgets/OrderRow';

const LOOK = lookOf({ kind: 'deposits' });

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
        renderItem={({ item }) => (
          <Card flush style={{ marginHorizontal: space.l, marginTop: space.s }}>
            <OrderRow order={item} />
          </Card>
        )}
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
