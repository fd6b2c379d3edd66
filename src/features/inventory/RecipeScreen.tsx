import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ONE } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import type { Mix } from '@/books/stock/recipe';
import { useLive, useOnce } from '@/hooks/book';
import { useRecordForm, type RecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { saveRecipe } from '@/store/commands/items';
import type { Writer } from '@/store/database/writer';
import { getItem } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { Ingredients } from './Ingredients';

/** Gives the function that opens the item form. What is saved there joins the recipe, and leaves it on Undo. */
function useNewIngredient(form: RecordForm<Mix>): () => void {
  const go = useGo();
  const [itemId, setItemId] = useState('');
  const item = useLive(getItem, itemId);
  const exists = item?.id === itemId && item.kind === 'stock';
  const follow = useEffectEvent((wanted: boolean) => {
    const { inputs } = form.values;
    const others = inputs.filter((input) => input.itemId !== itemId);
    if (wanted) form.set({ inputs: [...others, { itemId, quantity: null }] });
    else if (others.length < inputs.length) form.set({ inputs: others });
  });
  useEffect(() => follow(exists), [exists]);
  return () => {
    const id = newId();
    setItemId(id);
    go.navigate('ItemForm', { newId: id });
  };
}

function RecipeForm({ item }: { item: Item }): ReactElement {
  const { t } = useTranslator();
  const form = useRecordForm<Mix>(item.recipe ?? { makes: item.kind === 'service' ? ONE : null, inputs: [] });
  const leave = useLeave(form.isDirty);
  const addNew = useNewIngredient(form);
  const write = (writer: Writer): Promise<void> => saveRecipe(writer, item.id, form.values);
  const save = async (): Promise<unknown> => (await form.save(write, { done: t('common.saved') })) && leave();
  return (
    <Screen
      title={`${t('recipe.title')} · ${item.name}`}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <Text colour="muted">{t(item.kind === 'service' ? 'recipe.whyService' : 'recipe.why')}</Text>
      <NumberField
        kind="quantity"
        unit={item.unit}
        label={t(item.kind === 'service' ? 'recipe.enoughFor' : 'recipe.makes')}
        {...form.field('makes')}
      />
      <Ingredients makingId={item.id} form={form} onNew={addNew} />
    </Screen>
  );
}

export default function RecipeScreen(): ReactElement | null {
  const item = useOnce(getItem, useParams<'Recipe'>().itemId);
  return item ? <RecipeForm item={item} /> : null;
}
