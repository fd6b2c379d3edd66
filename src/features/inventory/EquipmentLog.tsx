import Hourglass from '@icons/hourglass';
import { useState, type ReactElement } from 'react';
import { isTransaction, type Batch, type StockEntry } from '@/books/entries/entry';
import { ONE } from '@/books/numbers/money';
import type { ItemWithStock } from '@/books/stock/movement';
import { useLive } from '@/hooks/book';
import { useOpenEntry } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { equipmentLog, type EquipmentLine } from '@/store/queries/equipment';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { EmptyState } from '@/ui/Status';
import { AdjustSheet } from './AdjustSheet';

function titleOf({ t }: Translator, { entry, date }: EquipmentLine): string {
  if (!entry) return t('stock.wearIn', { year: date.slice(0, 4) });
  if (isTransaction(entry)) return t(`types.${entry.kind}`);
  if (entry.kind === 'dispose') return t(entry.sale ? 'stock.sold' : 'stock.scrapped');
  if (entry.kind === 'opening') return t('stock.came.had');
  return t(
    entry.kind === 'supplierReturn'
      ? 'stock.moves.sendBack'
      : entry.kind === 'count'
        ? 'stock.moves.count'
        : 'stock.moves.adjust',
  );
}

/** The purchase, repairs, wear and sale of some equipment. Tapping an entry opens it. */
export function EquipmentLog({ item, header }: { item: ItemWithStock; header: ReactElement }): ReactElement {
  const translator = useTranslator();
  const { t, day, money, quantity } = translator;
  const openEntry = useOpenEntry();
  const lines = useLive(equipmentLog, item.id, useToday());
  const [edited, setEdited] = useState<Exclude<StockEntry, Batch>>();

  function renderItem({ item: line }: { item: EquipmentLine }): ReactElement {
    const { entry, date, amount } = line;
    const many =
      entry && 'quantity' in entry && entry.quantity !== null && entry.quantity !== ONE
        ? quantity(entry.quantity, item.unit)
        : '';
    return (
      <Row
        title={titleOf(translator, line)}
        detail={[entry && day(date), many, entry?.note].filter(Boolean).join(' · ')}
        look={
          !entry
            ? { shape: Hourglass, tint: 'brown' }
            : lookOf(
                isTransaction(entry)
                  ? { type: entry.kind }
                  : entry.kind === 'dispose' && entry.sale
                    ? { type: 'otherIncome' }
                    : { kind: 'asset' },
              )
        }
        figure={amount === null ? undefined : money(amount)}
        onPress={entry ? () => openEntry(entry) || setEdited(entry as Exclude<StockEntry, Batch>) : undefined}
        testID="movement"
      />
    );
  }

  return (
    <>
      <List
        data={lines}
        keyExtractor={({ entry, date }) => entry?.id ?? date}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={
          lines && <EmptyState look={{ shape: PICTURES.boxes }} text={t('stock.noMoves')} />
        }
      />
      {edited && <AdjustSheet item={item} event={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
