import Search from '@icons/search';
import { useState, type ReactElement } from 'react';
import type { Category } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import { favouriteItems } from '@/store/favourites';
import type { ItemOnShelf } from '@/store/lookups';
import { Chip, Strip } from '@/ui/Chip';
import { lookOf } from '@/ui/looks';
import { useLive, useProfile } from '@/widgets/book';
import { ItemSheet } from '@/widgets/ItemPicker';
import { ItemTile } from '@/widgets/ItemTile';
import { useToday } from '@/widgets/today';
import type { RecordForm } from '@/widgets/useRecordForm';
import { addItem, type Draft } from './draft';
import { linkableKinds } from './LinkedItem';

export interface CategoryProps {
  form: RecordForm<Draft>;
  categories: readonly Category[];
  category: Category | undefined;
}

/** A sale or a purchase starts from its items, and any other type from its category. */
export function useStartsFromItems({ type, dayTotal }: Draft): boolean {
  return useProfile().modules.inventory && !dayTotal && (type === 'sale' || type === 'purchase');
}

export function CategoryChips({ form, categories, category }: CategoryProps): ReactElement[] {
  const { nameOf } = useWords();
  return categories.map((each) => (
    <Chip
      key={each.id}
      icon={lookOf(each).shape}
      label={nameOf(each)}
      selected={each === category}
      onPress={() => form.set({ categoryId: each.id })}
      testID={`category-${each.preset ?? each.id}`}
    />
  ));
}

export function Tiles(props: CategoryProps): ReactElement | null {
  const { form } = props;
  const { t, digits } = useWords();
  const { type, lines, dayTotal } = form.values;
  const favourites = useLive(favouriteItems, useToday()) ?? [];
  const [searching, setSearching] = useState(false);
  const add = (item: ItemOnShelf): void => form.set({ lines: addItem(lines, item, type, digits) });

  if (!useStartsFromItems(form.values))
    return dayTotal ? null : <Strip>{<CategoryChips {...props} />}</Strip>;
  const tiles = type === 'sale' ? favourites : [];
  return (
    <>
      <Strip>
        <Chip
          icon={Search}
          label={t(tiles.length > 0 ? 'form.find' : 'form.addItem')}
          onPress={() => setSearching(true)}
          testID="add-item"
        />
        {tiles.map((item) => (
          <ItemTile
            key={item.id}
            item={item}
            taken={lines.find((line) => line.item?.id === item.id)?.quantity ?? 0}
            onPress={() => add(item)}
            testID={`tile-${item.id}`}
          />
        ))}
      </Strip>
      {searching && (
        <ItemSheet
          title={t('form.addItem')}
          kinds={linkableKinds(type)}
          onPick={add}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
