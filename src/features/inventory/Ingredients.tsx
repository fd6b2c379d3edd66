import Info from '@icons/info';
import Plus from '@icons/plus';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import { recipeCost, type Mix } from '@/books/stock/recipe';
import { useLive } from '@/hooks/book';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { getItems } from '@/store/queries/lookups';
import { Button, IconButton } from '@/ui/Button';
import { FieldError } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Callout } from '@/ui/Status';
import { ItemSheet } from '@/widgets/ItemPicker';

/** What goes into a recipe or a batch, and what one unit then costs. */
export function Ingredients({
  form,
  makingId,
  onNew,
  onTyped,
}: {
  makingId: string;
  /** Offers an ingredient that is not an item yet. */
  onNew?: () => void;
  onTyped?: (itemId: string) => void;
  form: Pick<RecordForm<Mix>, 'values' | 'field' | 'set'>;
}): ReactElement {
  const { t, money, digits } = useTranslator();
  const [adding, setAdding] = useState(false);
  const { inputs } = form.values;
  const items = useLive(
    getItems,
    inputs.map(({ itemId }) => itemId),
  );
  const itemOf = (id: string): NonNullable<typeof items>[number] | undefined =>
    items?.find((item) => item.id === id);
  const cost = recipeCost(form.values, items ?? [], digits);
  const uncosted = items?.find((item) => item.costValue === 0);
  return (
    <>
      {inputs.map(({ itemId }, place) => {
        const { name = '', unit = '' } = itemOf(itemId) ?? {};
        const field = form.field(`inputs.${place}.quantity`);
        return (
          <Inline key={itemId} gap="none" style={{ alignItems: 'flex-end' }}>
            <Stack grow>
              <NumberField
                kind="quantity"
                unit={unit}
                label={unit ? `${name} (${unit})` : name}
                {...field}
                onChange={(quantity) => {
                  onTyped?.(itemId);
                  field.onChange(quantity);
                }}
              />
            </Stack>
            <IconButton
              icon={X}
              label={t('recipe.remove', { item: name })}
              onPress={() => form.set({ inputs: inputs.filter((_, other) => other !== place) })}
            />
          </Inline>
        );
      })}
      <FieldError {...form.field('inputs')} />
      <Button
        kind="soft"
        icon={Plus}
        label={t('recipe.add')}
        onPress={() => setAdding(true)}
        testID="add-ingredient"
      />
      {cost !== null && (
        <Card>
          <Fact label={t('recipe.oneCosts')} figure={money(cost)} testID="one-costs" />
        </Card>
      )}
      {uncosted && (
        <Callout
          tone="warning"
          icon={Info}
          text={t('recipe.noCost', { item: uncosted.name })}
          testID="no-cost"
        />
      )}
      {adding && (
        <ItemSheet
          title={t('recipe.add')}
          kinds={['stock']}
          except={[makingId, ...inputs.map(({ itemId }) => itemId)]}
          onPick={({ id }) => form.set({ inputs: [...inputs, { itemId: id, quantity: null }] })}
          onClose={() => setAdding(false)}
          footer={
            onNew && (
              <Button
                kind="soft"
                icon={Plus}
                label={t('recipe.new')}
                onPress={() => {
                  setAdding(false);
                  onNew();
                }}
                testID="new-ingredient"
              />
            )
          }
        />
      )}
    </>
  );
}
