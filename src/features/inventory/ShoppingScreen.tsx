import Share from '@icons/share-2';
import type { ReactElement } from 'react';
import type { ItemWithStock } from '@/books/stock/movement';
import type { Need } from '@/books/stock/shopping';
import { useLive, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { share } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { shoppingList } from '@/store/queries/shopping';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { LowBadge } from './ItemRow';

export default function ShoppingScreen(): ReactElement {
  const { t, quantity, labelled } = useTranslator();
  const { name } = useProfile();
  const go = useGo();
  const needs = useLive(shoppingList, useToday());
  const toBuy = (need: ItemWithStock & Need): string =>
    need.pack ? `${need.toBuy / need.pack.size} × ${need.pack.name}` : quantity(need.toBuy, need.unit);
  const text = [
    `${t('shopping.title')} – ${name}`,
    ...(needs ?? []).map(
      (need) => `• ${labelled(need.name, toBuy(need))}${need.recipe ? ` (${t('shopping.toMake')})` : ''}`,
    ),
  ].join('\n');
  return (
    <Screen
      list
      title={t('shopping.title')}
      footer={
        !!needs?.length && (
          <Button icon={Share} label={t('common.share')} onPress={() => share(text)} testID="share" />
        )
      }
    >
      <List
        data={needs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Row
            title={item.name}
            detail={[
              t('pickers.left', { quantity: quantity(item.quantity, item.unit) }),
              item.daysLeft !== null &&
                item.quantity > 0 &&
                t(item.daysLeft > 0 ? 'shopping.daysLeft' : 'shopping.underADay', { count: item.daysLeft }),
            ]
              .filter(Boolean)
              .join(' · ')}
            look={lookOfItem(item)}
            figure={toBuy(item)}
            figureDetail={t(item.recipe ? 'shopping.toMake' : 'shopping.toBuy')}
            onPress={() =>
              item.recipe
                ? go.navigate('Item', { itemId: item.id })
                : go.navigate('TransactionForm', { type: 'purchase', itemId: item.id, quantity: item.toBuy })
            }
            testID={`need-${item.id}`}
          >
            <LowBadge item={item} />
          </Row>
        )}
        ListEmptyComponent={
          needs && (
            <EmptyState look={{ shape: PICTURES.shoppingCart, tint: 'in' }} text={t('shopping.empty')} />
          )
        }
      />
    </Screen>
  );
}
