import Diff from '@icons/diff';
import { useState, type ReactElement } from 'react';
import type { StockEvent } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import { itemHistory, type HistoryLine } from '@/store/inventory';
import { deleteItem } from '@/store/items';
import { getItem } from '@/store/lookups';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { MONEY_IN, MONEY_OUT } from '@/ui/looks';
import { PICTURES } from '@/ui/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Heading } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useLive, usePages } from '@/widgets/book';
import { useGo, useOpenEntry, useParams } from '@/widgets/navigation';
import { RemoveButton } from '@/widgets/RemoveButton';
import { AdjustSheet } from './AdjustSheet';
import { BatchSheet } from './BatchSheet';
import { ItemFacts } from './ItemFacts';

export default function ItemScreen(): ReactElement {
  const { t, quantity, day } = useWords();
  const go = useGo();
  const openEntry = useOpenEntry();
  const { itemId } = useParams<'Item'>();
  const item = useLive(getItem, itemId);
  const { rows, more } = usePages(itemHistory, itemId);
  const [sheet, setSheet] = useState<{ kind: 'adjust' | 'batch'; event?: StockEvent }>();
  if (!item) return <Screen title={t('common.item')} />;

  function open({ entry, event }: HistoryLine): void {
    if (entry) openEntry(entry);
    else if (event?.kind === 'dispose') go.navigate('DisposalForm', { entryId: event.groupId ?? '' });
    else if (event && event.itemId !== itemId) go.push('Item', { itemId: event.itemId });
    else if (event) setSheet({ kind: event.kind === 'batch' ? 'batch' : 'adjust', event });
  }
  const renderItem = ({ item: line }: { item: HistoryLine }): ReactElement => (
    <Row
      title={
        line.kind === 'adjust' && line.event?.reason
          ? t(`stock.reasons.${line.event.reason}`)
          : t(`stock.moves.${line.kind}`)
      }
      detail={[day(line.date), line.kind === 'count' && quantity(line.quantity, item.unit), line.event?.note]
        .filter(Boolean)
        .join(' · ')}
      figure={
        line.kind === 'cost'
          ? ''
          : `${line.delta < 0 ? '−' : '+'}${quantity(Math.abs(line.delta), item.unit)}`
      }
      onPress={() => open(line)}
      testID="movement"
    />
  );
  const [stock, asset] = [item.kind === 'stock', item.kind === 'asset'];
  const grow = { flexGrow: 1 };
  const header = (
    <Stack style={{ paddingHorizontal: space.l }}>
      <ItemFacts item={item} />
      <Inline wrap>
        {!asset && (
          <Chip
            style={grow}
            icon={MONEY_IN.shape}
            label={t('stock.sell')}
            onPress={() => go.navigate('TransactionForm', { type: 'sale', itemId })}
            testID="sell"
          />
        )}
        {stock && (
          <Chip
            style={grow}
            icon={MONEY_OUT.shape}
            label={t('stock.buy')}
            onPress={() => go.navigate('TransactionForm', { type: 'purchase', itemId })}
            testID="buy"
          />
        )}
        {stock && item.recipe && (
          <Chip
            style={grow}
            icon={PICTURES.chefHat}
            label={t('stock.make')}
            onPress={() => setSheet({ kind: 'batch' })}
            testID="make"
          />
        )}
        {stock && (
          <Chip
            style={grow}
            icon={PICTURES.cookingPot}
            label={t(item.recipe ? 'recipe.title' : 'recipe.iMakeIt')}
            onPress={() => go.navigate('Recipe', { itemId })}
            testID="recipe"
          />
        )}
        {asset && item.quantity > 0 && (
          <Chip
            style={grow}
            icon={PICTURES.handCoins}
            label={t('disposal.title')}
            onPress={() => go.navigate('DisposalForm', { itemId })}
            testID="dispose"
          />
        )}
        <RemoveButton table="items" record={item} remove={deleteItem} onGone={go.goBack} />
      </Inline>
      {item.kind !== 'service' && <Heading type="strong">{t('common.history')}</Heading>}
    </Stack>
  );
  const footer = (
    <Inline style={{ alignItems: 'stretch' }}>
      <Button
        grow
        kind="soft"
        label={t('common.edit')}
        onPress={() => go.navigate('ItemForm', { itemId })}
        testID="edit"
      />
      {item.kind !== 'service' && (
        <Button
          grow
          icon={Diff}
          label={t('stock.adjust')}
          onPress={() => setSheet({ kind: 'adjust' })}
          testID="adjust-stock"
          style={{ flexShrink: 1 }}
        />
      )}
    </Inline>
  );
  return (
    <Screen list title={item.name} footer={footer}>
      <List
        data={rows}
        keyExtractor={({ seq, step }) => `${seq}.${step}`}
        renderItem={renderItem}
        onEndReached={more}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows && item.kind !== 'service' ? (
            <EmptyState look={{ shape: PICTURES.boxes }} text={t('stock.noMoves')} />
          ) : undefined
        }
      />
      {sheet?.kind === 'adjust' && (
        <AdjustSheet item={item} event={sheet.event} onClose={() => setSheet(undefined)} />
      )}
      {sheet?.kind === 'batch' && (
        <BatchSheet item={item} event={sheet.event} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}
