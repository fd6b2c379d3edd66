import type { ReactElement } from 'react';
import { subtotalOf, type Draft } from '@/books/entries/draft';
import { changeLine, type DraftLine } from '@/books/entries/draftLine';
import { isInLot } from '@/books/records/tag';
import { useProfile } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useLentShift } from '@/hooks/lending';
import { useTranslator } from '@/i18n/useTranslator';
import { directionOf } from '@/ui/pictures/looks';
import { AmountPad, type Factor } from '@/widgets/AmountPad';
import { Basket } from './Basket';
import { belowCostWarning } from './belowCost';
import { PackToggle, quantityLabel } from './PackToggle';

/** One line's amount, quantity and price; or a basket and its total. */
export function Amounts({
  form,
  onSubmit,
}: {
  form: FormStore<Draft>;
  onSubmit: () => unknown;
}): ReactElement | null {
  const translator = useTranslator();
  const { t, digits } = translator;
  const { askQuantity } = useProfile();
  const { values: draft, field } = useFields(form);
  const lent = useLentShift() !== undefined;
  const [line] = draft.lines;
  if (!line) return null;
  const pad = {
    error: field('lines.0.amount').error,
    warning: lent ? undefined : belowCostWarning(translator, draft),
    testID: 'amount',
    colour: directionOf(draft.type).tint,
    onSubmit,
  };

  if (draft.lines.length > 1) {
    const subtotal = subtotalOf(draft);
    // Typing a lower total is how a price is haggled: the difference is the discount.
    const total = subtotal - (draft.discount ?? 0);
    return (
      <>
        <Basket form={form} />
        <AmountPad
          {...pad}
          label={t('common.total')}
          value={total || null}
          onChange={(typed) => form.set({ discount: subtotal - (typed ?? 0) || null })}
        />
      </>
    );
  }

  const change = (fields: Partial<DraftLine>): void =>
    form.set({ lines: [changeLine(line, fields, digits)] });
  const counted = line.quantity !== null || line.unitPrice !== null || line.item !== null;
  const asked = !draft.dayTotal && (draft.type !== 'sale' || askQuantity || isInLot(draft));
  const factors = (): Factor[] => [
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
      label: t('common.unitPrice'),
      onChange: (unitPrice) => change({ unitPrice }),
      testID: 'unit-price',
    },
  ];
  return (
    <AmountPad
      {...pad}
      label={line.item?.name}
      value={line.amount}
      onChange={(amount) => change({ amount })}
      factors={counted || asked ? factors() : undefined}
      besideFactors={
        <PackToggle line={line} type={draft.type} onChange={(next) => form.set({ lines: [next] })} />
      }
    />
  );
}
