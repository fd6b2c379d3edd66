import Minus from '@icons/minus';
import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { withoutOne } from '@/books/entries/basket';
import type { Draft } from '@/books/entries/draft';
import { isNumber, type DraftLine } from '@/books/entries/draftLine';
import { ONE } from '@/books/numbers/money';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '@/ui/Button';
import { Card, Inline } from '@/ui/Layout';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { Picture } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  form: FormStore<Draft>;
  onLine: (lineId: string) => void;
}

function BasketLine({ form, line, onLine }: Props & { line: DraftLine }): ReactElement {
  const { t, money, quantity, digits } = useTranslator();
  const { item } = line;
  const name = item?.name ?? t('form.excess.otherThings');
  const unit = line.inPacks
    ? item?.pack?.name
    : isNumber(line.quantity) && line.quantity % ONE
      ? item?.unit
      : '';
  const count = isNumber(line.quantity) ? `${quantity(line.quantity, unit)} × ` : '';
  return (
    <Inline gap="none">
      <Touchable
        onPress={() => onLine(line.id)}
        testID={`line-${item?.id ?? 'other'}`}
        style={{ flex: 1, paddingLeft: space.s }}
      >
        <Inline>
          <Picture {...(item ? lookOfItem(item) : { shape: PICTURES.boxes })} size={32} />
          <Inline grow wrap apart gap="xs">
            <Text>{count + name}</Text>
            <Figure colour={line.amount ? 'text' : 'out'}>
              {isNumber(line.amount) ? money(line.amount) : t('form.setPrice')}
            </Figure>
          </Inline>
        </Inline>
      </Touchable>
      <IconButton
        icon={isNumber(line.quantity) && line.quantity > ONE ? Minus : Trash}
        colour="muted"
        label={t('form.oneFewer', { item: name })}
        onPress={() => form.set(withoutOne(form.now(), line, digits))}
        testID={`fewer-${item?.id ?? 'other'}`}
      />
    </Inline>
  );
}

const SHOWN = ['lines'] as const;

export function Basket(props: Props): ReactElement {
  const { lines } = useFields(props.form, SHOWN).values;
  return (
    <Card flush testID="basket">
      {lines.map((line) => (
        <BasketLine key={line.id} {...props} line={line} />
      ))}
    </Card>
  );
}
