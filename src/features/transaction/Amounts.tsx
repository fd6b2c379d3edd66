import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Chip } from '@/ui/Chip';
import { directionOf } from '@/ui/looks';
import { PICTURES } from '@/ui/pictures';
import { AmountPad, type Factor } from '@/widgets/AmountPad';
import { useProfile } from '@/widgets/book';
import type { FormStore } from '@/widgets/useFormStore';
import { useFields } from '@/widgets/useRecordForm';
import { Basket } from './Basket';
import { belowCostWarning } from './belowCost';
import { changeLine, inPacksOrNot, subtotalOf, type Draft, type DraftLine } from './draft';

/** One line's amount, quantity and price; or a basket and its total. */
export function Amounts({
  form,
  onSubmit,
}: {
  form: FormStore<Draft>;
  onSubmit: () => unknown;
}): ReactElement | null {
  const words = useWords();
  const { t, digits } = words;
  const { askQuantity } = useProfile();
  const { values: draft, field } = useFields(form);
  const [line] = draft.lines;
  if (!line) return null;
  const pad = {
    error: field('lines.0.amount').error,
    warning: belowCostWarning(words, draft),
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
  const { pack, unit } = line.item ?? {};
  const inUnits = unit ? `${t('common.quantity')} (${unit})` : t('common.quantity');
  const counted = line.quantity !== null || line.unitPrice !== null || line.item !== null;
  const asked = !draft.dayTotal && (draft.type !== 'sale' || askQuantity);
  const factors = (): Factor[] => [
    {
      ...field('lines.0.quantity'),
      kind: 'quantity',
      label: pack && line.inPacks ? pack.name : inUnits,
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
  const byThePack = pack && (
    <Chip
      stacked
      icon={PICTURES.package}
      label={`${pack.name} ${words.quantity(pack.size, unit)}`}
      selected={line.inPacks}
      onPress={() => form.set({ lines: [inPacksOrNot(line, !line.inPacks, draft.type, digits)] })}
      testID="in-packs"
    />
  );
  return (
    <AmountPad
      {...pad}
      label={line.item?.name}
      value={line.amount}
      onChange={(amount) => change({ amount })}
      factors={counted || asked ? factors() : undefined}
      besideFactors={byThePack}
    />
  );
}
