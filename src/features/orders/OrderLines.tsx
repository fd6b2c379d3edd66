import Plus from '@icons/plus';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import { ONE } from '@/books/numbers/money';
import { linesTotal } from '@/books/promises/order';
import { newId } from '@/books/records/id';
import type { ItemWithStock } from '@/books/stock/movement';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Card, Inline } from '@/ui/Layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ItemSheet } from '@/widgets/ItemPicker';
import type { OrderValues, TypedLine } from './orderValues';

const SOLD = ['stock', 'service'] as const;

/** The items of an order. Its price moves by as much as they do, so a discount or a charge for work stays. */
export function OrderLines({ form }: { form: RecordForm<OrderValues> }): ReactElement {
  const { t, digits, labelled } = useTranslator();
  const [picking, setPicking] = useState(false);
  const { lines, price } = form.values;
  // Half-typed figures pass through the price, so what she added or took off is remembered apart from it.
  const [known, setKnown] = useState({ price, extra: (price ?? 0) - linesTotal(lines, digits) });

  function change(next: TypedLine[]): void {
    const extra = price === known.price ? known.extra : price ? price - linesTotal(lines, digits) : 0;
    const moved = Math.max(0, linesTotal(next, digits) + extra) || null;
    setKnown({ price: moved, extra });
    form.set({ lines: next, price: moved });
  }
  function add({ id: itemId, name, salePrice }: ItemWithStock): void {
    change([...lines, { id: newId(), itemId, name, quantity: ONE, unitPrice: salePrice || null }]);
  }
  const figure = (place: number, name: 'quantity' | 'unitPrice'): ReactElement => (
    <NumberField
      grow
      kind={name === 'quantity' ? name : 'price'}
      label={t(`common.${name}`)}
      {...form.field(`lines.${place}.${name}`)}
      onChange={(value) =>
        change(lines.map((line, at) => (at === place ? { ...line, [name]: value } : line)))
      }
    />
  );
  return (
    <>
      {lines.map((line, place) => (
        <Card key={line.id} gap="none" style={{ padding: space.m, paddingTop: 0 }}>
          <Inline apart>
            <Text type="strong">{line.name}</Text>
            <IconButton
              icon={X}
              label={labelled(t('common.delete'), line.name)}
              onPress={() => change(lines.filter((other) => other !== line))}
              testID={`remove-line-${place}`}
            />
          </Inline>
          <Inline wrap style={{ alignItems: 'flex-start' }}>
            {figure(place, 'quantity')}
            {figure(place, 'unitPrice')}
          </Inline>
        </Card>
      ))}
      <Button
        small
        kind="plain"
        icon={Plus}
        label={t('orders.addItem')}
        onPress={() => setPicking(true)}
        testID="add-item"
        style={{ minHeight: 48, alignSelf: 'flex-start' }}
      />
      {picking && (
        <ItemSheet
          title={t('orders.addItem')}
          kinds={SOLD}
          except={lines.map(({ itemId }) => itemId)}
          onPick={add}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
