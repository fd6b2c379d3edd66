import Minus from '@icons/minus';
import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import { ONE } from '@/books/numbers/money';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '@/ui/Button';
import { Card, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Picture } from '@/ui/pictures/Picture';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { withoutOne, type Draft } from '@/books/entries/draft';
import { faultOf, isNumber, type DraftLine } from '@/books/entries/draftLine';
import { LineSheet } from './LineSheet';

export function Basket({ form }: { form: FormStore<Draft> }): ReactElement {
  const { t, money, quantity, digits } = useTranslator();
  const { values, field } = useFields(form);
  const { lines, type } = values;
  const [editedId, setEditedId] = useState<string>();
  // A save that is refused for a line's figures opens that line.
  const { error } = field('lines.0.amount');
  const [seen, setSeen] = useState(error);
  if (error !== seen) {
    setSeen(error);
    if (error) setEditedId(lines.find(faultOf)?.id);
  }
  const edited = lines.find(({ id }) => id === editedId);
  const nameOf = (line: DraftLine): string => line.item?.name ?? t(`types.${type}`);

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
      {edited && (
        <LineSheet
          title={nameOf(edited)}
          line={edited}
          type={type}
          refused={!!error}
          onChange={(line) => form.set({ lines: lines.map((each) => (each.id === line.id ? line : each)) })}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </Card>
  );
}
