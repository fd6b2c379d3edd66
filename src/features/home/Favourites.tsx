import type { ReactElement } from 'react';
import type { Item } from '@/books/records/item';
import { useGo } from '@/hooks/navigation';
import { Strip } from '@/ui/Chip';
import { useFirstThenAll } from '@/ui/Later';
import { ItemTile } from '@/widgets/ItemTile';

const IN_SIGHT = 3;

export function Favourites({ items }: { items: readonly Item[] }): ReactElement {
  const go = useGo();
  const shown = useFirstThenAll(items, IN_SIGHT);
  return (
    <Strip>
      {shown.map((item) => (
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
