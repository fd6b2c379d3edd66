import type { ReactElement } from 'react';
import type { Item } from '@/books/records/item';
import { useGo } from '@/hooks/navigation';
import { Strip } from '@/ui/Chip';
import { useFirstThenAll } from '@/ui/Later';
import { ItemTile } from '@/widgets/ItemTile';

const IN_SIGHT = 3;

/** A part of its own, so that a sale draws again only the tiles of what it sold. */
function Favourite({ item }: { item: Item }): ReactElement {
  const go = useGo();
  return (
    <ItemTile
      item={item}
      onPress={() => go.navigate('TransactionForm', { type: 'sale', itemId: item.id })}
      testID={`tile-${item.id}`}
    />
  );
}

export function Favourites({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <Strip>
      {useFirstThenAll(items, IN_SIGHT).map((item) => (
        <Favourite key={item.id} item={item} />
      ))}
    </Strip>
  );
}
