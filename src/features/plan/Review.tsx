import CalendarCheck from '@icons/calendar-check';
import type { ReactElement } from 'react';
import { addMonths, monthOf } from '@/books/calendar/day';
import { adjustedBy } from '@/books/plan/forecast';
import { MAX_FORECASTS } from '@/books/plan/records';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { scaleForecasts, startNextPlan, type WholePlan } from '@/store/commands/plan';
import { getMemo } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Status';

const REVIEWED = 'reviewed';

/** Last month in plain words, once; and the next plan, when this one's year is over. */
export function Review({ months }: Pick<WholePlan, 'months'>): ReactElement | null {
  const translator = useTranslator();
  const { t, money } = translator;
  const act = useAction();
  const once = useOneAtATime();
  const now = monthOf(useToday());
  const reviewed = useLive(getMemo, REVIEWED);
  const last = months.find(({ month }) => month === addMonths(now, -1));
  const ahead = months.filter(({ month }) => month >= now);

  if (last && reviewed !== undefined && reviewed !== last.month) {
    const [income, costs] = [
      adjustedBy(last.expectedIncome, last.income),
      adjustedBy(last.expectedCosts, last.runningCosts),
    ];
    const values = {
      month: translator.month(last.month, 'monthName'),
      income: money(last.income),
      planned: money(last.expectedIncome),
      costs: money(last.outflow),
      plannedCosts: money(last.expectedCosts),
    };
    const finish = (adjust: boolean): Promise<unknown> =>
      once(() =>
        act(
          async (writer) => {
            if (adjust)
              await scaleForecasts(
                writer,
                ahead.map(({ id }) => id),
                income,
                costs,
              );
            await writer.put('memos', [{ id: REVIEWED, value: last.month }]);
          },
          { done: t(adjust ? 'review.adjusted' : 'review.kept') },
        ),
      );
    const change = (percent: number): string =>
      `${percent < 100 ? '−' : '+'}${t('common.percent', { value: Math.abs(percent - 100) })}`;
    const canAdjust = ahead.length > 0 && last.income > 0 && (income !== 100 || costs !== 100);
    const offer = canAdjust ? ` ${t('review.offer', { income: change(income), costs: change(costs) })}` : '';
    return (
      <Callout icon={CalendarCheck} text={t('review.text', values) + offer} testID="review">
        {canAdjust && (
          <Button label={t('review.adjust')} onPress={() => finish(true)} testID="adjust-ahead" />
        )}
        <Button kind="plain" label={t('review.keep')} onPress={() => finish(false)} testID="keep-plan" />
      </Callout>
    );
  }
  const over = months.length > 0 && ahead.length <= (months.length >= MAX_FORECASTS ? 1 : 0);
  return over ? (
    <Callout icon={CalendarCheck} text={t('review.yearOver')}>
      <Button
        label={t('review.nextPlan')}
        onPress={() => once(() => act(startNextPlan, { done: t('common.saved') }))}
        testID="next-plan"
      />
    </Callout>
  ) : null;
}
