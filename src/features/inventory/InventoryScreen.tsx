import ClipboardCheck from '@icons/clipboard-check';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import type { ItemWithStock } from '@/books/stock/movement';
import { useLive, usePages } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { unnamedEquipment } from '@/store/queries/equipment';
import { INVENTORY_VIEWS, inventoryValue, itemPage, type InventoryView } from '@/store/queries/inventory';
import { Button } from '@/ui/Button';
import { Chip, Strip } from '@/ui/Chip';
import { SearchBox } from '@/ui/fields/TextField';
import { FigureCell } from '@/ui/figures/FigureCell';
import { Card, Inline, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { space } from '@/ui/theme';
import { BatchSheet } from './BatchSheet';
import { ItemRow, UnnamedEquipment } from './ItemRow';

export default function InventoryScreen(): ReactElement {
  const { t, money } = useTranslator();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [view, setView] = useState<InventoryView>('all');
  const [making, setMaking] = useState<ItemWithStock>();
  const { rows, more } = usePages(itemPage, { view, search });
  const value = useLive(inventoryValue, useToday());

  const unnamed = useLive(unnamedEquipment) ?? [];
  const offered = search !== '' ? [] : view === 'asset' ? unnamed : view === 'all' ? unnamed.slice(-1) : [];

  /** A search hides the filters, so it drops them. Archived items are found only under their own, which stays in view. */
  function find(text: string): void {
    setSearch(text);
    if (view !== 'archived') setView('all');
  }

  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <SearchBox value={search} onChange={find} />
      {search !== '' && view === 'archived' && (
        <Strip>
          <Chip
            label={t('stock.views.archived')}
            selected
            onPress={() => setView('all')}
            testID="view-archived"
          />
        </Strip>
      )}
      {!!value?.items && search === '' && (
        <>
          <Card flush>
            <Inline wrap gap="none">
              <FigureCell
                label={t('stock.onShelf')}
                look={lookOf({ kind: 'stock' })}
                figure={money(value.stock)}
                testID="stock-value"
              />
              <FigureCell
                label={t('stock.views.asset')}
                look={lookOf({ kind: 'asset' })}
                figure={money(value.equipment)}
                testID="equipment-value"
              />
            </Inline>
          </Card>
          <Strip>
            <Chip
              icon={PICTURES.shoppingCart}
              label={t('shopping.title')}
              onPress={() => go.navigate('ShoppingList')}
              testID="open-shopping"
            />
            <Chip
              icon={ClipboardCheck}
              label={t('count.title')}
              onPress={() => go.navigate('StockCount')}
              testID="open-count"
            />
            {INVENTORY_VIEWS.flatMap((each) =>
              each === 'all' ? (
                []
              ) : (
                <Chip
                  key={each}
                  label={t(`stock.views.${each}`)}
                  selected={each === view}
                  onPress={() => setView(each === view ? 'all' : each)}
                  testID={`view-${each}`}
                />
              ),
            )}
            <Chip
              icon={PICTURES.boxes}
              label={t('reports.names.tags')}
              onPress={() => go.navigate('Tags')}
              testID="open-tags"
            />
          </Strip>
        </>
      )}
      {offered.map((asset) => (
        <UnnamedEquipment key={asset.id} asset={asset} />
      ))}
    </Stack>
  );
  const empty =
    search !== '' ? t('common.nothingFound') : t(view === 'all' ? 'pickers.noItems' : 'stock.noneHere');
  return (
    <Screen
      list
      title={t('tabs.inventory')}
      footer={
        <Button
          icon={Plus}
          label={t('stock.addItem')}
          onPress={() => go.navigate('ItemForm')}
          testID="add-item"
        />
      }
    >
      <List
        data={rows}
        topOn={search}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ItemRow item={item} onMake={() => setMaking(item)} />}
        onEndReached={more}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows && offered.length === 0 ? (
            <EmptyState look={lookOf({ kind: 'stock' })} text={empty} />
          ) : undefined
        }
      />
      {making && <BatchSheet item={making} onClose={() => setMaking(undefined)} />}
    </Screen>
  );
}
