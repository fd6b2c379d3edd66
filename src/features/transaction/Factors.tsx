import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { withFactor } from '@/books/entries/basket';
import type { Draft } from '@/books/entries/draft';
import type { DraftLine } from '@/books/entries/draftLine';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { FieldError } from '@/ui/fields/Field';
import type { Pad } from '@/ui/fields/usePad';
import { FactorRow, type Factor } from '@/widgets/AmountPad';
import { PackToggle, quantityLabel, withPacksToggled } from './PackToggle';

interface Props {
  form: FormStore<Draft>;
  pad: Pad;
  onSubmit: () => unknown;
}

const SHOWN = ['type'] as const;

/** The quantity and unit price of an entry of one line. A key that changes only the amount does not draw them again. */
export function Factors({ form, pad, onSubmit }: Props): ReactElement | null {
  const translator = useTranslator();
  const { values, errorOf } = useFields(form, SHOWN);
  const line = useStore(
    form.state,
    useShallow(
      ({
        values: {
          lines: [first],
        },
      }) =>
        first && {
          item: first.item,
          inPacks: first.inPacks,
          quantity: first.quantity,
          unitPrice: first.unitPrice,
        },
    ),
  );
  if (!line) return null;
  const change = (fields: Partial<DraftLine>): void =>
    form.set(withFactor(form.now(), fields, translator.digits));
  const toggle = (): void =>
    form.set({
      lines: form.now().lines.map((only) => withPacksToggled(only, values.type, translator.digits)),
    });
  const factors: Factor[] = [
    {
      kind: 'quantity',
      label: quantityLabel(translator, line),
      value: line.quantity,
      error: errorOf('lines.0.quantity'),
      onChange: (quantity) => change({ quantity }),
      testID: 'quantity',
    },
    {
      kind: 'price',
      label: translator.t('common.unitPrice'),
      value: line.unitPrice,
      error: errorOf('lines.0.unitPrice'),
      onChange: (unitPrice) => change({ unitPrice }),
      testID: 'unit-price',
    },
  ];
  const wrong = factors.find(({ error }) => error);
  return (
    <>
      <FactorRow factors={factors} pad={pad} onSubmit={onSubmit}>
        <PackToggle line={line} onPress={toggle} />
      </FactorRow>
      <FieldError error={wrong?.error} testID={wrong?.testID} />
    </>
  );
}
