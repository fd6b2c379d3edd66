import { useState, type ReactElement } from 'react';
import type { StockEvent } from '@/books/records/records';
import { usePages } from '@/hooks/book';
import { useGo, useOpenEntry } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { itemHistory, type HistoryFilter, type HistoryLine } from '@/store/queries/inventory';
import type { ItemWithStock } from '@/store/queries/lookups';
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
  const [edited, setEdited] = useState<StockEvent>();

  function open({ entry, event }: HistoryLine): void {
    if (entry) openEntry(entry);
    else if (event?.kind === 'dispose') go.navigate('DisposalForm', { entryId: event.groupId ?? '' });
    else if (event && event.itemId !== item.id) go.push('Item', { itemId: event.itemId });
    else if (event) setEdited(event);
  }
  function renderItem({ item: line }: { item: HistoryLine }): ReactElement {
    const change =
      line.kind === 'cost' || line.kind === 'realCost'
        ? ''
        : `${line.delta < 0 ? '−' : '+'}${quantity(Math.abs(line.delta), item.unit)}`;
    return (
      <Row
        title={
          line.kind === 'adjust' && line.event?.reason
            ? t(`stock.reasons.${line.event.reason}`)
            : t(`stock.moves.${line.kind}`)
        }
        detail={[
          day(line.date),
          line.kind === 'count' && quantity(line.quantity, item.unit),
          line.event?.note,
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
  const Editor = edited?.kind === 'batch' ? BatchSheet : AdjustSheet;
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
      {edited && <Editor item={item} event={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
