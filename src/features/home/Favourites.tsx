import type { ReactElement } from 'react';
import type { Item } from '@/books/records/item';
import { useGo } from '@/hooks/navigation';
import { Strip } from '@/ui/Chip';
import { ItemTile } from '@/widgets/ItemTile';

export function Favourites({ items }: { items: readonly Item[] }): ReactElement {
  const go = useGo();
  return (
    <Strip>
      {items.map((item) => (
        <ItemTile
          key={item.id}
          item={item}
          onPress={() => go.navigate('TransactionForm', { type: 'sale', itemId: item.id })}
          testID={`tile-${item.id}`}
        />
      ))}
    </Strip>
  );
}
