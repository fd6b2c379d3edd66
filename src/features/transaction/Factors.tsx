import type { ReactElement } from 'react';
import { withFactor } from '@/books/entries/basket';
import type { Draft } from '@/books/entries/draft';
import type { DraftLine } from '@/books/entries/draftLine';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { FieldError } from '@/ui/fields/Field';
import type { Pad } from '@/ui/fields/usePad';
import { FactorRow, type Factor } from '@/widgets/AmountPad';
import { PackToggle, quantityLabel } from './PackToggle';

interface Props {
  form: FormStore<Draft>;
  pad: Pad;
  onSubmit: () => unknown;
}

const SHOWN = ['lines', 'type'] as const;

/** The quantity and unit price of an entry of one line. */
export function Factors({ form, pad, onSubmit }: Props): ReactElement | null {
  const translator = useTranslator();
  const { values, field } = useFields(form, SHOWN);
  const [line] = values.lines;
  if (!line) return null;
  const change = (fields: Partial<DraftLine>): void =>
    form.set(withFactor(form.now(), fields, translator.digits));
  const factors: Factor[] = [
    {
      ...field('lines.0.quantity'),
      kind: 'quantity',
      label: quantityLabel(translator, line),
      onChange: (quantity) => change({ quantity }),
      testID: 'quantity',
    },
    {
      ...field('lines.0.unitPrice'),
      kind: 'price',
      label: translator.t('common.unitPrice'),
      onChange: (unitPrice) => change({ unitPrice }),
      testID: 'unit-price',
    },
  ];
  const wrong = factors.find(({ error }) => error);
  return (
    <>
      <FactorRow factors={factors} pad={pad} onSubmit={onSubmit}>
        <PackToggle line={line} type={values.type} onChange={(next) => form.set({ lines: [next] })} />
      </FactorRow>
      <FieldError error={wrong?.error} testID={wrong?.testID} />
    </>
  );
}
