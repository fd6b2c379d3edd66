import Info from '@icons/info';
import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { fitsExactly } from '@/books/money';
import { atUnitCost, unitCostOf } from '@/books/stock/movement';
import { useWords } from '@/i18n/useWords';
import { otherSalesOn } from '@/store/recent';
import { Callout } from '@/ui/Status';
import { useLive } from '@/widgets/book';
import type { FormStore } from '@/widgets/useFormStore';
import { useFields } from '@/widgets/useRecordForm';
import { isNumber, subtotalOf, toLine, totalOf, type Draft } from './draft';

export function DayTotalHint({ draft }: { draft: Pick<Draft, 'id' | 'date'> }): ReactElement {
  const { t, money } = useWords();
  const recorded = useLive(otherSalesOn, draft.date, draft.id);
  return (
    <Callout
      icon={Info}
      text={recorded ? t('form.dayTotalRest', { amount: money(recorded) }) : t('form.dayTotalHint')}
    />
  );
}

/** Warns of the first line that brings in less than its goods cost, its share of the discount counted. */
export function BelowCost({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const draft = useFields(form).values;
  const { t, money, digits } = useWords();
  if (draft.type !== 'sale') return null;
  const kept = totalOf(draft) / subtotalOf(draft);
  for (const line of draft.lines) {
    const { quantity = null, amount } = toLine(line);
    if (line.item?.kind !== 'stock' || !isNumber(quantity) || !amount) continue;
    if (!fitsExactly(quantity, unitCostOf(line.item))) continue;
    const cost = atUnitCost(line.item, quantity, digits);
    if (amount * kept < cost) {
      return (
        <Callout
          tone="warning"
          icon={TriangleAlert}
          text={t('form.belowCost', { item: line.item.name, cost: money(cost) })}
          testID="below-cost"
        />
      );
    }
  }
  return null;
}
