import Minus from '@icons/minus';
import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import { ONE } from '@/books/money';
import { useWords } from '@/i18n/useWords';
import { Button, IconButton } from '@/ui/Button';
import { Fact } from '@/ui/Fact';
import { Card, Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { NumberField } from '@/ui/NumberField';
import { Picture } from '@/ui/Picture';
import { Sheet } from '@/ui/Sheet';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import type { FormStore } from '@/widgets/useFormStore';
import { useFields } from '@/widgets/useRecordForm';
import { changeLine, isNumber, withoutOne, type Draft, type DraftLine } from './draft';

export function Basket({ form }: { form: FormStore<Draft> }): ReactElement {
  const { t, money, signed, quantity, digits } = useWords();
  const { values, field } = useFields(form);
  const { lines, type, discount } = values;
  const [editedId, setEditedId] = useState<string>();
  // A save that is refused for want of a price opens that line.
  const { error } = field('lines.0.amount');
  const [seen, setSeen] = useState(error);
  if (error !== seen) {
    setSeen(error);
    if (error) setEditedId(lines.find(({ amount }) => !amount)?.id);
  }
  const edited = lines.find(({ id }) => id === editedId);
  const nameOf = (line: DraftLine): string => line.item?.name ?? t(`types.${type}`);
  const change = (line: DraftLine, fields: Partial<DraftLine>): void =>
    form.set({ lines: lines.map((each) => (each.id === line.id ? changeLine(line, fields, digits) : each)) });
  const close = (): void => setEditedId(undefined);

  return (
    <Card flush testID="basket">
      {lines.map((line) => {
        const several = isNumber(line.quantity) && line.quantity > ONE;
        const count = isNumber(line.quantity)
          ? `${quantity(line.quantity, line.inPacks ? line.item?.pack?.name : '')} × `
          : '';
        return (
          <Inline key={line.id} gap="none">
            <Touchable
              onPress={() => setEditedId(line.id)}
              testID={`line-${line.item?.id}`}
              style={{ flex: 1, paddingLeft: space.s }}
            >
              <Inline>
                <Picture {...lookOf(line.item ?? { type })} size={32} />
                <Inline grow wrap apart gap="xs">
                  <Text>{count + nameOf(line)}</Text>
                  <Figure colour={line.amount ? 'text' : 'out'}>
                    {isNumber(line.amount) ? money(line.amount) : t('form.setPrice')}
                  </Figure>
                </Inline>
              </Inline>
            </Touchable>
            <IconButton
              icon={several ? Minus : Trash}
              colour="muted"
              label={t('form.oneFewer', { item: nameOf(line) })}
              onPress={() => form.set(withoutOne(values, line, digits))}
              testID={`fewer-${line.item?.id}`}
            />
          </Inline>
        );
      })}
      {isNumber(discount) && discount > 0 && (
        <Stack style={{ paddingHorizontal: space.m, paddingBottom: space.s }}>
          <Fact label={t('form.discount')} figure={signed(-discount)} testID="basket-discount" />
        </Stack>
      )}
      {edited && (
        <Sheet
          title={nameOf(edited)}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} testID="line-done" />}
        >
          <Inline wrap>
            <NumberField
              grow
              kind="quantity"
              label={t('common.quantity')}
              value={edited.quantity}
              onChange={(value) => change(edited, { quantity: value })}
              testID="line-quantity"
            />
            <NumberField
              grow
              kind="price"
              label={t('common.unitPrice')}
              value={edited.unitPrice}
              onChange={(unitPrice) => change(edited, { unitPrice })}
              testID="line-price"
            />
          </Inline>
          <NumberField
            kind="amount"
            label={t('common.amount')}
            value={edited.amount}
            onChange={(amount) => change(edited, { amount })}
            testID="line-amount"
          />
        </Sheet>
      )}
    </Card>
  );
}
