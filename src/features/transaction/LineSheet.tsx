import Check from '@icons/check';
import { useState, type ReactElement } from 'react';
import { asDiscount } from '@/books/entries/basket';
import type { Draft } from '@/books/entries/draft';
import { changeLine, faultOf, type DraftLine, type Typed } from '@/books/entries/draftLine';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import type { Bound } from '@/ui/fields/Field';
import { Sheet } from '@/ui/overlays/Sheet';
import { AmountPad } from '@/widgets/AmountPad';
import { PackToggle, quantityLabel, withPacksToggled } from './PackToggle';

export interface OpenLine {
  lineId: string;
  /** Save was tapped, and this line is why nothing was saved. */
  refused?: boolean;
}

interface Props extends OpenLine {
  form: FormStore<Draft>;
  onClose: () => void;
}

const SHOWN = ['lines', 'type'] as const;

/** The keys start at what is most likely to be typed. */
function firstField(line: DraftLine | undefined): 'quantity' | 'price' | undefined {
  const fault = line && faultOf(line);
  if (fault === 'unitPrice') return 'price';
  return fault === 'amount' || line?.byAmount || !line?.item ? undefined : 'quantity';
}

/** The figures of one line. */
export function LineSheet({ form, lineId, refused, onClose }: Props): ReactElement | null {
  const translator = useTranslator();
  const { t, digits } = translator;
  const { lines, type } = useFields(form, SHOWN).values;
  const line = lines.find(({ id }) => id === lineId);
  const [first] = useState(firstField(line));
  if (!line) return null;

  function change(next: DraftLine): void {
    const changed = lines.map((each) => (each.id === lineId ? next : each));
    // The total of an only line is that line's own amount.
    form.set({ lines: changed, ...(lines.length === 1 && { total: undefined }) });
  }
  function close(): void {
    form.set(asDiscount(form.now()));
    onClose();
  }
  const field = (name: 'quantity' | 'unitPrice' | 'amount', testID: string): Bound<Typed> => {
    const value = line[name];
    const problem = Number.isNaN(value) ? 'notANumber' : value ? 'tooLarge' : 'aboveZero';
    return {
      value,
      onChange: (typed) => change(changeLine(line, { [name]: typed }, digits)),
      error: refused && faultOf(line) === name ? t(`problems.${problem}`) : undefined,
      testID,
    };
  };
  return (
    <Sheet
      title={line.item?.name ?? t('form.excess.otherThings')}
      onClose={close}
      footer={<Button icon={Check} label={t('common.done')} onPress={close} testID="line-done" />}
    >
      <AmountPad
        {...field('amount', 'line-amount')}
        first={first}
        onSubmit={close}
        factors={[
          { ...field('quantity', 'line-quantity'), kind: 'quantity', label: quantityLabel(translator, line) },
          { ...field('unitPrice', 'line-price'), kind: 'price', label: t('common.unitPrice') },
        ]}
        besideFactors={
          <PackToggle line={line} onPress={() => change(withPacksToggled(line, type, translator.digits))} />
        }
      />
    </Sheet>
  );
}
