import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import type { ItemKind } from '@/books/records/kinds';
import type { ItemWithStock } from '@/books/stock/movement';
import { useBook, useLive } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { itemsWithCode } from '@/store/queries/counter';
import { listItems } from '@/store/queries/lookups';
import type { SearchBox } from '@/ui/fields/TextField';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { lookOfItem } from '@/ui/pictures/itemLook';

/** More than these are found by searching. */
const MAX_LISTED = 200;

interface SheetProps {
  title: string;
  kinds: readonly ItemKind[];
  /** Items that are not offered. */
  except?: readonly string[];
  chosen?: string | null;
  onPick: (item: ItemWithStock) => void;
  onClose: () => void;
  footer?: ReactNode;
  /** It opens ready for typing. */
  searching?: boolean;
}

/** The item with this code, or else those with these words in their names. */
async function findItems(db: Db, kinds: readonly ItemKind[], search: string): Promise<ItemWithStock[]> {
  const coded = (search === '' ? [] : await itemsWithCode(db, search)).filter(({ kind }) =>
    kinds.includes(kind),
  );
  return coded.length > 0 ? coded : listItems(db, kinds, search, MAX_LISTED);
}

export function ItemSheet({ kinds, except, searching, onPick, ...sheet }: SheetProps): ReactElement {
  const { t, money, quantity } = useTranslator();
  const [search, setSearch] = useState('');
  const book = useBook();
  const items = useLive(findItems, kinds, search);
  function pick(id: string): void {
    sheet.onClose();
    const item = items?.find((listed) => listed.id === id);
    if (item) onPick(item);
  }
  /** A scanner ends its code with Enter, before the list has caught up. */
  async function pickTheOnly(text: string): Promise<void> {
    const [item, another] = await book.read((db) => findItems(db, kinds, text));
    if (!item || another || except?.includes(item.id)) return;
    sheet.onClose();
    onPick(item);
  }
  const box: ComponentProps<typeof SearchBox> = {
    value: search,
    onChange: setSearch,
    autoFocus: searching,
    onSubmitEditing: ({ nativeEvent }) => void pickTheOnly(nativeEvent.text),
  };
  return (
    <PickerSheet
      {...sheet}
      onPick={pick}
      search={box}
      empty={search === '' ? t('pickers.noItems') : undefined}
      options={items
        ?.filter(({ id }) => !except?.includes(id))
        .map((item) => ({
          id: item.id,
          title: item.name,
          look: lookOfItem(item),
          detail:
            item.kind === 'stock' && item.counted
              ? t('pickers.left', { quantity: quantity(item.quantity, item.unit) })
              : undefined,
          figure: item.salePrice === null ? undefined : money(item.salePrice),
        }))}
    />
  );
}
