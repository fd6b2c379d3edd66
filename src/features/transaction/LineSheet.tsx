import type { ReactElement } from 'react';
import type { TransactionType } from '@/books/records/kinds';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import type { Bound } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { changeLine, faultOf, type DraftLine, type Typed } from '@/books/entries/draftLine';
import { PackToggle, quantityLabel } from './PackToggle';

interface Props {
  title: string;
  line: DraftLine;
  type: TransactionType;
  /** A save was just refused. */
  refused: boolean;
  onChange: (line: DraftLine) => void;
  onClose: () => void;
}

/** The figures of one line of a basket. */
export function LineSheet({ title, line, type, refused, onChange, onClose }: Props): ReactElement {
  const translator = useTranslator();
  const { t, digits } = translator;
  const field = (name: 'quantity' | 'unitPrice' | 'amount'): Bound<Typed> => {
    const value = line[name];
    const problem = Number.isNaN(value) ? 'notANumber' : value ? 'tooLarge' : 'aboveZero';
    return {
      value,
      onChange: (typed) => onChange(changeLine(line, { [name]: typed }, digits)),
      error: refused && faultOf(line) === name ? t(`problems.${problem}`) : undefined,
    };
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} testID="line-done" />}
    >
      <NumberField
        kind="quantity"
        label={quantityLabel(translator, line)}
        {...field('quantity')}
        end={line.item?.pack && <PackToggle line={line} type={type} onChange={onChange} />}
        testID="line-quantity"
      />
      <Inline wrap>
        <NumberField
          grow
          kind="price"
          label={t('common.unitPrice')}
          {...field('unitPrice')}
          testID="line-price"
        />

        <NumberField
          grow
          kind="amount"
          label={t('common.amount')}
          {...field('amount')}
          testID="line-amount"
        />
      </Inline>
    </Sheet>
  );
}
