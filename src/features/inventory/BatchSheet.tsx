import { useState, type ReactElement } from 'react';
import type { Batch } from '@/books/entries/entry';
import { ONE } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { Ingredient, Item } from '@/books/records/item';
import type { TagLink } from '@/books/records/tag';
import { scaledInputs, type Mix } from '@/books/stock/recipe';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { Writer } from '@/store/database/writer';
import { NumberField } from '@/ui/fields/NumberField';
import { AgainButton } from '@/widgets/AgainButton';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { FormSheet } from '@/widgets/FormSheet';
import { TagField } from '@/widgets/TagPicker';
import { Ingredients } from './Ingredients';

/** Starts as the recipe. Making more or fewer scales the inputs that the owner has not typed or saved. */
export function BatchSheet({
  item,
  event,
  onClose,
}: {
  item: Item;
  event?: Batch;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const today = useToday();
  const base = event
    ? { makes: event.quantity, inputs: event.inputs }
    : (item.recipe ?? { makes: ONE, inputs: [] });
  const form = useRecordForm<Mix & { id: string; date: string; tag: TagLink | null }>(
    { ...base, id: event?.id ?? newId(), date: event?.date ?? today, tag: event?.tag ?? null },
    { quantity: 'makes' },
  );
  const { id, makes, inputs, date, tag } = form.values;
  const [typed, setTyped] = useState<string[]>([]);
  const saved = id === event?.id;

  function scale(next: number | null): void {
    form.set({ makes: next, inputs: scaledInputs(inputs, event ? null : item.recipe, next, typed) });
  }
  const save = (writer: Writer): Promise<void> =>
    writer.put('entries', [
      {
        id,
        kind: 'batch',
        itemId: item.id,
        date,
        tag,
        quantity: makes as number,
        inputs: inputs as Ingredient[],
      },
    ]);
  return (
    <FormSheet title={`${t('stock.make')} · ${item.name}`} form={form} command={save} onClose={onClose}>
      <NumberField
        kind="quantity"
        unit={item.unit}
        label={t('recipe.made')}
        {...form.field('makes')}
        onChange={scale}
      />
      <Ingredients
        makingId={item.id}
        form={form as never}
        onTyped={(itemId) => setTyped([...typed, itemId])}
      />
      <TagField {...form.field('tag')} />
      <DateField label={t('common.date')} {...form.field('date')} />
      {saved && <AgainButton onPress={() => form.reset({ ...form.values, id: newId(), date: today })} />}
      {saved && <DeleteEntryButton entryId={id} onGone={onClose} />}
    </FormSheet>
  );
}
