import type { ReactElement } from 'react';
import type { Item } from '@/books/records';
import { Strip } from '@/ui/Chip';
import { steady } from '@/ui/steady';
import { ItemTile } from '@/widgets/ItemTile';
import { useGo } from '@/widgets/navigation';

export const Favourites = steady(function Favourites({ items }: { items: readonly Item[] }): ReactElement {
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
});
