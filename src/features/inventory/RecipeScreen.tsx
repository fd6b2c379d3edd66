import type { ReactElement } from 'react';
import type { Item } from '@/books/records';
import type { Mix } from '@/books/stock/recipe';
import { useWords } from '@/i18n/useWords';
import { saveRecipe } from '@/store/items';
import { getItem } from '@/store/lookups';
import type { Writer } from '@/store/write/writer';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useOnce } from '@/widgets/book';
import { useParams } from '@/widgets/navigation';
import { useLeave } from '@/widgets/useLeave';
import { useRecordForm } from '@/widgets/useRecordForm';
import { Ingredients } from './Ingredients';

function RecipeForm({ item }: { item: Item }): ReactElement {
  const { t } = useWords();
  const form = useRecordForm<Mix>(item.recipe ?? { makes: null, inputs: [] });
  const leave = useLeave(form.dirty);
  const write = (writer: Writer): Promise<void> => saveRecipe(writer, item.id, form.values);
  const save = async (): Promise<unknown> => (await form.save(write, { done: t('common.saved') })) && leave();
  return (
    <Screen
      title={`${t('recipe.title')} · ${item.name}`}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <Text colour="muted">{t('recipe.why')}</Text>
      <NumberField kind="quantity" unit={item.unit} label={t('recipe.makes')} {...form.field('makes')} />
      <Ingredients makingId={item.id} form={form} />
    </Screen>
  );
}

export default function RecipeScreen(): ReactElement | null {
  const item = useOnce(getItem, useParams<'Recipe'>().itemId);
  return item ? <RecipeForm item={item} /> : null;
}
