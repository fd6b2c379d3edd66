import type { ReactElement } from 'react';
import { isIncome, isOutflow, type EntryType } from '@/books/records/kinds';
import { useTranslator } from '@/i18n/useTranslator';
import type { ListTotal } from '@/store/queries/entryTotals';
import { FigureCell } from '@/ui/figures/FigureCell';
import { Inline } from '@/ui/Layout';
import { directionOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';

/** Income and expenses, of which a list that is filtered by type shows only its own. */
export function Totals({
  total,
  types,
}: {
  total: ListTotal | undefined;
  types?: readonly EntryType[];
}): ReactElement {
  const { t, money } = useTranslator();
  const shown = (amount?: number): string => (amount === undefined ? '…' : money(amount));
  const onlyMoved = !!total && total.moved > 0 && total.income === 0 && total.outflow === 0;
  const has = (wanted: (type: string) => boolean): boolean => types?.some(wanted) ?? !onlyMoved;
  return (
    <Inline wrap gap="none">
      {has(isIncome) && (
        <FigureCell
          label={t('common.income')}
          look={MONEY_IN}
          colour="in"
          figure={shown(total?.income)}
          testID="list-income"
        />
      )}
      {has(isOutflow) && (
        <FigureCell
          label={t('common.expenses')}
          look={MONEY_OUT}
          colour="out"
          figure={shown(total?.outflow)}
          testID="list-expenses"
        />
      )}
      {!has(isIncome) && !has(isOutflow) && (
        <FigureCell
          label={t('types.transfer')}
          look={directionOf('transfer')}
          figure={shown(total?.moved)}
          testID="list-moved"
        />
      )}
    </Inline>
  );
}
