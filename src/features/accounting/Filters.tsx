import ListFilter from '@icons/list-filter';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import { ENTRY_TYPES, type EntryType } from '@/books/kinds';
import type { Category } from '@/books/records';
import { matching } from '@/books/search';
import { useWords } from '@/i18n/useWords';
import { Chip, Strip } from '@/ui/Chip';
import { directionOf, lookOf } from '@/ui/looks';
import { PickerSheet } from '@/ui/PickerSheet';

export interface Chosen {
  type?: EntryType;
  categoryId?: string;
}

interface Props {
  chosen: Chosen;
  onChange: (chosen: Chosen) => void;
  categories: readonly Category[];
}

export function Filters({ chosen, onChange, categories }: Props): ReactElement {
  const { t, nameOf } = useWords();
  const [search, setSearch] = useState<string | null>(null);
  const category = categories.find(({ id }) => id === chosen.categoryId);
  const offered = categories.filter(
    ({ type }) => type === (chosen.type === 'transfer' ? type : (chosen.type ?? type)),
  );

  function pick(categoryId: string): void {
    setSearch(null);
    onChange({ categoryId, type: chosen.type === 'transfer' ? undefined : chosen.type });
  }
  return (
    <>
      <Strip>
        <Chip
          icon={category ? X : ListFilter}
          label={category ? nameOf(category) : t('common.category')}
          selected={category !== undefined}
          onPress={() => (category ? onChange({ type: chosen.type }) : setSearch(''))}
          testID="filter-category"
        />
        {ENTRY_TYPES.map((type) => (
          <Chip
            key={type}
            icon={type === chosen.type ? X : directionOf(type).shape}
            label={t(`types.${type}`)}
            selected={type === chosen.type}
            onPress={() => onChange({ type: type === chosen.type ? undefined : type })}
            testID={`filter-${type}`}
          />
        ))}
      </Strip>
      {search !== null && (
        <PickerSheet
          title={t('common.category')}
          search={{ value: search, onChange: setSearch }}
          options={ENTRY_TYPES.flatMap((type) =>
            matching(offered, search, nameOf).filter((each) => each.type === type),
          ).map((each) => ({
            id: each.id,
            title: nameOf(each),
            detail: t(`types.${each.type}`),
            look: lookOf(each),
          }))}
          onPick={pick}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}
