import Plus from '@icons/plus';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import { typedDigits } from '@/books/numbers/currency';
import { ONE } from '@/books/numbers/money';
import type { Outlook } from '@/books/plan/projection';
import { MAX_PRODUCTS } from '@/books/plan/records';
import { isBlankProduct } from '@/books/plan/targets';
import { atUnitCost, type ItemWithStock } from '@/books/stock/movement';
import { recipeCost } from '@/books/stock/recipe';
import { useBook, useOnceShared, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { changePlan } from '@/store/commands/plan';
import type { Writer } from '@/store/database/writer';
import { getItems } from '@/store/queries/lookups';
import { cashOutlook } from '@/store/queries/outlook';
import { Button, IconButton } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Card, Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { ItemSheet } from '@/widgets/ItemPicker';
import { CountingFields } from './CountingFields';
import { NO_PRODUCT } from './steps';
import { WhatIf } from './WhatIf';

function PriceForm({ outlook }: { outlook: Outlook }): ReactElement {
  const { t, digits } = useTranslator();
  const book = useBook();
  const { modules } = useProfile();
  const [picking, setPicking] = useState(false);
  const { numbers: saved } = outlook;
  const { soldPer, fixedCosts, ownerPay, workingDays } = saved;
  const form = useRecordForm({
    ...{ soldPer, fixedCosts, ownerPay, workingDays },
    products: saved.products.length > 0 ? saved.products : [NO_PRODUCT],
  });
  const leave = useLeave(form.isDirty);
  const { products } = form.values;

  /** What is made costs what its recipe costs today. */
  async function addItem(item: ItemWithStock): Promise<void> {
    const { name, salePrice: price, recipe } = item;
    const used = await book.read((db) => getItems(db, recipe?.inputs.map(({ itemId }) => itemId) ?? []));
    const cost = recipe
      ? (recipeCost(recipe, used, digits) ?? 0)
      : atUnitCost(item, ONE, typedDigits(digits));
    form.set({
      products: [...products.filter((each) => !isBlankProduct(each)), { name, price, cost, perDay: null }],
    });
  }
  async function save(): Promise<void> {
    // A row that was added and left empty is no product. It goes once the others have passed, so that a fault keeps its row.
    async function write(writer: Writer): Promise<void> {
      await changePlan(writer, { numbers: form.values });
      await changePlan(writer, { numbers: { products: products.filter((each) => !isBlankProduct(each)) } });
    }
    if (!form.isDirty() || (await form.save(write, { done: t('common.saved') }))) leave();
  }
  const whatIf = (
    <WhatIf outlook={outlook} answers={form.values} onTry={(tried) => form.set({ products: tried })} />
  );
  return (
    <Screen
      title={t('price.title')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      {saved.products.length > 0 && whatIf}
      {products.map((product, place) => (
        <Card key={place}>
          <Inline gap="none" style={{ alignItems: 'flex-end' }}>
            <TextField
              grow
              label={t('plan.idea.product')}
              maxLength={60}
              {...form.field(`products.${place}.name`)}
            />
            {products.length > 1 && (
              <IconButton
                icon={X}
                label={t('recipe.remove', { item: product.name })}
                onPress={() => form.set({ products: products.filter((_, other) => other !== place) })}
              />
            )}
          </Inline>
          <Inline wrap>
            <NumberField
              grow
              kind="price"
              label={t('price.price')}
              {...form.field(`products.${place}.price`)}
            />
            <NumberField
              grow
              kind="price"
              label={t('price.cost')}
              {...form.field(`products.${place}.cost`)}
            />
            <NumberField
              grow
              kind="quantity"
              label={t(`price.sold.${form.values.soldPer}`)}
              {...form.field(`products.${place}.perDay`)}
            />
          </Inline>
        </Card>
      ))}
      {products.length < MAX_PRODUCTS && (
        <Inline wrap>
          {modules.inventory && (
            <Button
              grow
              kind="soft"
              icon={PICTURES.package}
              label={t('price.fromItems')}
              onPress={() => setPicking(true)}
              testID="from-items"
            />
          )}
          <Button
            grow
            kind="soft"
            icon={Plus}
            label={t('price.another')}
            onPress={() => form.set({ products: [...products, NO_PRODUCT] })}
            testID="add-product"
          />
        </Inline>
      )}
      <NumberField kind="amount" label={t('price.fixedCosts')} {...form.field('fixedCosts')} />
      <NumberField kind="amount" label={t('price.ownerPay')} {...form.field('ownerPay')} />
      <CountingFields soldPer={form.field('soldPer')} workingDays={form.field('workingDays')} />
      {saved.products.length === 0 && whatIf}
      {picking && (
        <ItemSheet
          title={t('price.fromItems')}
          kinds={['stock', 'service']}
          onPick={(item) => void addItem(item)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export default function PriceScreen(): ReactElement | null {
  const outlook = useOnceShared(cashOutlook, useToday());
  return outlook ? <PriceForm outlook={outlook} /> : null;
}
