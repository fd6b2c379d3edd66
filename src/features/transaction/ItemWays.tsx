import Calculator from '@icons/calculator';
import LayoutGrid from '@icons/layout-grid';
import Search from '@icons/search';
import type { ReactElement } from 'react';
import type { Draft } from '@/books/entries/draft';
import type { ShelfItem } from '@/books/entries/draftLine';
import { useLiveSoon } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { favouriteItems } from '@/store/queries/favourites';
import { useFirstThenAll } from '@/ui/Later';
import { PICTURES } from '@/ui/pictures/pictures';
import { ItemTile } from '@/widgets/ItemTile';
import { useTaken } from './ShelfTile';
import type { View } from './views';
import { Sideways, WayChip } from './WayChip';

interface Props {
  view: View;
  hasShelf: boolean;
  isBasket: boolean;
  onView: (view: View) => void;
  onFind: () => void;
}

/** From the shelf to the keys or the basket, and back; and the search. They stand in the same place in every view. */
export function ItemWays({ view, hasShelf, isBasket, onView, onFind }: Props): ReactElement {
  const { t } = useTranslator();
  const other = view !== 'shelf' ? 'shelf' : isBasket ? 'lines' : 'keys';
  const icon = { shelf: LayoutGrid, lines: PICTURES.shoppingBasket, keys: Calculator }[other];
  return (
    <>
      {hasShelf && (
        <WayChip
          icon={icon}
          label={t(`shelf.show.${other}`)}
          onPress={() => onView(other)}
          testID={`show-${other}`}
        />
      )}
      <WayChip icon={Search} label={t('form.find')} onPress={onFind} testID="add-item" />
    </>
  );
}

interface TileProps {
  form: FormStore<Draft>;
  onItem: (item: ShelfItem) => void;
}

function Favourite({ form, item, onItem }: TileProps & { item: ShelfItem }): ReactElement {
  return (
    <ItemTile
      item={item}
      taken={useTaken(form, item.id) ?? 0}
      onPress={() => onItem(item)}
      testID={`tile-${item.id}`}
    />
  );
}

const IN_SIGHT = 2;

/** Beside the keys, the few items that are sold most. */
export function Favourites(props: TileProps): ReactElement {
  const items = useFirstThenAll(useLiveSoon(favouriteItems, useToday()) ?? [], IN_SIGHT);
  return (
    <Sideways>
      {items.map((item) => (
        <Favourite key={item.id} {...props} item={item} />
      ))}
    </Sideways>
  );
}
