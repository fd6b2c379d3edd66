import { useState, type ReactElement } from 'react';
import type { StockEntry } from '@/books/entries/entry';
import { isInLot } from '@/books/records/tag';
import type { ItemWithStock } from '@/books/stock/movement';
import { useLive, usePages } from '@/hooks/book';
import { useGo, useOpenEntry } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { itemHistory, type HistoryFilter, type HistoryLine } from '@/store/queries/inventory';
import { allTags } from '@/store/queries/tags';
import { List } from '@/ui/List';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/Status';
import { AdjustSheet } from './AdjustSheet';
import { BatchSheet } from './BatchSheet';

interface Props extends Omit<HistoryFilter, 'itemId'> {
  item: ItemWithStock;
  header: ReactElement;
  /** Shows each movement's value times this, above its quantity. */
  valueSign?: number;
}

/** An item's movements. Tapping one opens the record that caused it. */
export function MovementList({ item, header, valueSign, ...filter }: Props): ReactElement {
  const { t, quantity, money, day } = useTranslator();
  const go = useGo();
  const openEntry = useOpenEntry();
  const { rows, more } = usePages(itemHistory, { ...filter, itemId: item.id });
  const tags = useLive(allTags);
  const [edited, setEdited] = useState<StockEntry>();

  function open({ entry }: HistoryLine): void {
    if (openEntry(entry) || !('itemId' in entry)) return;
    if (entry.itemId === item.id) setEdited(entry as StockEntry);
    else go.push('Item', { itemId: entry.itemId });
  }
  function renderItem({ item: line }: { item: HistoryLine }): ReactElement {
    const change =
      line.kind === 'cost' || line.kind === 'realCost' || line.kind === 'makeForLot'
        ? ''
        : `${line.delta < 0 ? '−' : '+'}${quantity(Math.abs(line.delta), item.unit)}`;
    return (
      <Row
        title={
          line.kind === 'adjust' && isInLot(line.entry)
            ? t(line.delta < 0 ? 'tags.putIn' : 'tags.takenOut')
            : line.kind === 'adjust' && line.entry.kind === 'adjust' && line.entry.reason
              ? t(`stock.reasons.${line.entry.reason}`)
              : t(`stock.moves.${line.kind}`)
        }
        detail={[
          day(line.date),
          line.kind === 'count' && quantity(line.quantity, item.unit),
          line.kind === 'makeForLot' &&
            line.entry.kind === 'batch' &&
            quantity(line.entry.quantity, item.unit),
          tags?.find(({ id }) => id === line.entry.tag?.tagId)?.name,
          'itemId' in line.entry && line.entry.note,
        ]
          .filter(Boolean)
          .join(' · ')}
        {...(valueSign
          ? { figure: money(valueSign * line.valueDelta), figureDetail: change }
          : { figure: change })}
        onPress={() => open(line)}
        testID="movement"
      />
    );
  }
  const close = (): void => setEdited(undefined);
  return (
    <>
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
      {edited?.kind === 'batch' && <BatchSheet item={item} event={edited} onClose={close} />}
      {edited && edited.kind !== 'batch' && <AdjustSheet item={item} event={edited} onClose={close} />}
    </>
  );
}
