import CalendarCheck from '@icons/calendar-check';
import type { ReactElement } from 'react';
import { addMonths, monthOf } from '@/books/calendar/day';
import { asGoals } from '@/books/plan/pace';
import { project, type Outlook } from '@/books/plan/projection';
import { MAX_FORECASTS, type Expected } from '@/books/plan/records';
import { adjusted, adjustmentAfter, type Adjustment } from '@/books/plan/review';
import type { Trade } from '@/books/plan/trade';
import { useLive } from '@/hooks/book';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { adjustForecast } from '@/store/commands/forecasts';
import { getMemo } from '@/store/queries/lookups';
import type { PlanOutlook } from '@/store/queries/outlook';
import { tradeIn } from '@/store/queries/trade';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Status';
import { joined, shortageSentence, signedPercent } from './sentences';

const REVIEWED = 'reviewed';

function LastMonth({
  outlook,
  planned,
  trade,
}: {
  outlook: Outlook;
  planned: Expected;
  trade: Trade;
}): ReactElement {
  const translator = useTranslator();
  const { t, money, digits } = translator;
  const act = useAction();
  const once = useOneAtATime();
  const { ahead } = outlook;
  const by = ahead.length > 0 ? adjustmentAfter(planned, trade, outlook) : null;
  const shortage =
    by && project({ ...outlook, ahead: ahead.map((row) => adjusted(row, by, digits)) }).shortage;
  const finish = (adjustment: Adjustment | null): Promise<unknown> =>
    once(() =>
      act(
        async (writer) => {
          if (adjustment) await adjustForecast(writer, adjustment);
          await writer.put('memos', [{ id: REVIEWED, value: planned.month }]);
        },
        { done: t(adjustment ? 'review.adjusted' : 'review.kept') },
      ),
    );
  const text = joined([
    t('review.text', {
      month: translator.month(planned.month, 'monthName'),
      income: money(trade.income),
      planned: money(planned.expectedIncome),
      costs: money(trade.costs),
      plannedCosts: money(planned.expectedCosts),
    }),
    trade.otherOutflow > 0 && t('review.besides', { amount: money(trade.otherOutflow) }),
    shortage && `${t('review.ifItGoesOn')} ${shortageSentence(translator, shortage)}`,
    by &&
      t('review.offer', {
        income: signedPercent(translator, by.income - 100),
        costs: signedPercent(translator, by.costs - 100),
      }),
  ]);
  return (
    <Callout icon={CalendarCheck} text={text} testID="review">
      {by && <Button label={t('review.adjust')} onPress={() => finish(by)} testID="adjust-ahead" />}
      <Button kind="plain" label={t('review.keep')} onPress={() => finish(null)} testID="keep-plan" />
    </Callout>
  );
}

/** Last month in plain words, once; and the next plan, when this one's year is over. */
export function Review({
  outlook,
  onNextPlan,
}: {
  outlook: PlanOutlook;
  onNextPlan: () => unknown;
}): ReactElement | null {
  const { t } = useTranslator();
  const { whole, numbers, ahead, today } = outlook;
  const month = addMonths(monthOf(today), -1);
  const [reviewed, trade] = [useLive(getMemo, REVIEWED), useLive(tradeIn, month)];
  if (reviewed === undefined || !trade) return null;
  const planned = asGoals(whole.months, numbers, outlook).find((row) => row.month === month);
  if (planned && reviewed !== month) return <LastMonth outlook={outlook} planned={planned} trade={trade} />;
  const { length } = whole.months;
  return length > 0 && ahead.length <= (length >= MAX_FORECASTS ? 1 : 0) ? (
    <Callout icon={CalendarCheck} text={t('review.yearOver')}>
      <Button label={t('review.nextPlan')} onPress={onNextPlan} testID="next-plan" />
    </Callout>
  ) : null;
}
