import Search from '@icons/search';
import { useState, type ReactElement } from 'react';
import type { Draft } from '@/books/entries/draft';
import type { Thousandths } from '@/books/numbers/money';
import type { Category } from '@/books/records/category';
import type { ItemWithStock } from '@/books/stock/movement';
import { useLiveSoon, useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { favouriteItems } from '@/store/queries/favourites';
import { Chip, Strip } from '@/ui/Chip';
import { lookOf } from '@/ui/pictures/looks';
import { ItemSheet } from '@/widgets/ItemPicker';
import { ItemTile } from '@/widgets/ItemTile';
import { linkableKinds } from './LinkedItem';

export interface CategoryProps {
  categories: readonly Category[];
  category: Category | undefined;
  onCategory: (categoryId: string) => void;
}

/** A sale or a purchase starts from its items, and any other type from its category. */
export function useStartsFromItems({ type, dayTotal }: Pick<Draft, 'type' | 'dayTotal'>): boolean {
  return useProfile().modules.inventory && !dayTotal && (type === 'sale' || type === 'purchase');
}

export function CategoryChips({ categories, category, onCategory }: CategoryProps): ReactElement[] {
  const { nameOf } = useTranslator();
  return categories.map((each) => (
    <Chip
      key={each.id}
      icon={lookOf(each).shape}
      label={nameOf(each)}
      selected={each.id === category?.id}
      onPress={() => onCategory(each.id)}
      testID={`category-${each.preset ?? each.id}`}
    />
  ));
}

interface Props extends CategoryProps, Pick<Draft, 'type' | 'dayTotal'> {
  /** How many of each item are in the form. */
  taken: Record<string, Thousandths | null>;
  onItem: (item: ItemWithStock) => void;
}

export function Tiles({ type, dayTotal, taken, onItem, ...choice }: Props): ReactElement | null {
  const { t } = useTranslator();
  const favourites = useLiveSoon(favouriteItems, useToday()) ?? [];
  const [searching, setSearching] = useState(false);

  if (!useStartsFromItems({ type, dayTotal }))
    return dayTotal ? null : <Strip>{<CategoryChips {...choice} />}</Strip>;
  const tiles = type === 'sale' ? favourites : [];
  return (
    <>
      <Strip>
        <Chip
          stacked={tiles.length > 0}
          icon={Search}
          label={t(tiles.length > 0 ? 'form.find' : 'form.addItem')}
          onPress={() => setSearching(true)}
          testID="add-item"
        />
        {tiles.map((item) => (
          <ItemTile
            key={item.id}
            item={item}
            taken={taken[item.id] ?? 0}
            onPress={() => onItem(item)}
            testID={`tile-${item.id}`}
          />
        ))}
      </Strip>
      {searching && (
        <ItemSheet
          title={t('form.addItem')}
          kinds={linkableKinds(type)}
          onPick={onItem}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
