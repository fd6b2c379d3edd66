import { useState, type ReactElement, type ReactNode } from 'react';
import type { ItemKind } from '@/books/records/kinds';
import type { ItemWithStock } from '@/books/stock/movement';
import { useLive } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { listItems } from '@/store/queries/lookups';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { lookOf } from '@/ui/pictures/looks';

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
}

export function ItemSheet({ kinds, except, onPick, ...sheet }: SheetProps): ReactElement {
  const { t, money, quantity } = useTranslator();
  const [search, setSearch] = useState('');
  const items = useLive(listItems, kinds, search, MAX_LISTED);
  function pick(id: string): void {
    sheet.onClose();
    const item = items?.find((listed) => listed.id === id);
    if (item) onPick(item);
  }
  return (
    <PickerSheet
      {...sheet}
      onPick={pick}
      search={{ value: search, onChange: setSearch }}
      empty={search === '' ? t('pickers.noItems') : undefined}
      options={items
        ?.filter(({ id }) => !except?.includes(id))
        .map((item) => ({
          id: item.id,
          title: item.name,
          look: lookOf(item),
          detail:
            item.kind === 'stock'
              ? t('pickers.left', { quantity: quantity(item.quantity, item.unit) })
              : undefined,
          figure: item.salePrice === null ? undefined : money(item.salePrice),
        }))}
    />
  );
}
