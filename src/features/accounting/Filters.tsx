import ListFilter from '@icons/list-filter';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import type { Category } from '@/books/records/category';
import { ENTRY_TYPES, type EntryType } from '@/books/records/kinds';
import { matching } from '@/books/search';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip, Strip } from '@/ui/Chip';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { directionOf, lookOf } from '@/ui/pictures/looks';

export interface Chosen {
  type?: EntryType;
  categoryId?: string;
}

interface Props {
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
  categories: readonly Category[];
}

export function Filters({
  chosen,
  onChange,
  categories,
  onPickCategory,
}: Props & { onPickCategory: () => void }): ReactElement {
  const { t, nameOf } = useTranslator();
  const category = categories.find(({ id }) => id === chosen.categoryId);
  return (
    <Strip>
      <Chip
        icon={category ? X : ListFilter}
        label={category ? nameOf(category) : t('common.category')}
        selected={category !== undefined}
        onPress={() => (category ? onChange({ type: chosen.type }) : onPickCategory())}
        testID="filter-category"
      />
      {ENTRY_TYPES.map((type) => (
        <Chip
          key={type}
          icon={type === chosen.type ? X : directionOf(type).shape}
          label={t(`types.${type}`)}
          selected={type === chosen.type}
          onPress={() => onChange({ ...chosen, type: type === chosen.type ? undefined : type })}
          testID={`filter-${type}`}
        />
      ))}
    </Strip>
  );
}

export function CategoryFilterSheet({
  chosen,
  onChange,
  categories,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t, nameOf } = useTranslator();
  const [search, setSearch] = useState('');
  const type = chosen.type === 'transfer' ? undefined : chosen.type;
  const offered = matching(categories, search, nameOf);
  function pick(categoryId: string): void {
    onClose();
    onChange({ categoryId, type });
  }
  return (
    <PickerSheet
      title={t('common.category')}
      search={{ value: search, onChange: setSearch }}
      options={(type ? [type] : ENTRY_TYPES)
        .flatMap((wanted) => offered.filter((each) => each.type === wanted))
        .map((each) => ({
          id: each.id,
          title: nameOf(each),
          detail: t(`types.${each.type}`),
          look: lookOf(each),
        }))}
      onPick={pick}
      onClose={onClose}
    />
  );
}
