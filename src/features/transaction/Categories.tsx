import type { ReactElement } from 'react';
import type { Category } from '@/books/records/category';
import { useTranslator } from '@/i18n/useTranslator';
import { Field } from '@/ui/fields/Field';
import { Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Sideways, WayChip } from './WayChip';

export interface CategoryProps {
  categories: readonly Category[];
  category: Category | undefined;
  onCategory: (categoryId: string) => void;
}

function Chips({ categories, category, onCategory }: CategoryProps): ReactElement[] {
  const { nameOf } = useTranslator();
  return categories.map((each) => (
    <WayChip
      key={each.id}
      grow
      icon={lookOf(each).shape}
      label={nameOf(each)}
      selected={each.id === category?.id}
      onPress={() => onCategory(each.id)}
      testID={`category-${each.preset ?? each.id}`}
    />
  ));
}

const IN_ONE_LINE = 3;

/** Above the keys, in two lines at most, so that an everyday list is all in view. */
export function CategoryLines({ categories, ...choice }: CategoryProps): ReactElement {
  const half = Math.max(IN_ONE_LINE, Math.ceil(categories.length / 2));
  const lines = [categories.slice(0, half), categories.slice(half)].filter((line) => line.length > 0);
  return (
    <Inline>
      <Sideways>
        <Stack gap="xs" style={{ flexGrow: 1 }}>
          {lines.map((line) => (
            <Inline key={line[0]?.id} gap="xs">
              <Chips {...choice} categories={line} />
            </Inline>
          ))}
        </Stack>
      </Sideways>
    </Inline>
  );
}

export function CategoryField(props: CategoryProps): ReactElement {
  return (
    <Field label={useTranslator().t('common.category')}>
      <Inline wrap gap="xs">
        <Chips {...props} />
      </Inline>
    </Field>
  );
}
