import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { monthOf, type Month } from '@/books/calendar/day';
import { asGoals, isPartMonth, paceOf } from '@/books/plan/pace';
import { useLive, useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { WholePlan } from '@/store/commands/plan';
import { tradeIn } from '@/store/queries/trade';
import { Stepper } from '@/ui/fields/Stepper';
import { Bars } from '@/ui/figures/Bars';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { comparisonBars } from './sentences';
import { YearLines } from './YearLines';

/** Why a month's actual costs hold more than its plan did. */
function OtherOutflow({ month }: { month: Month }): ReactElement | null {
  const { t, money } = useTranslator();
  const trade = useLive(tradeIn, month);
  if (trade?.month !== month || trade.otherOutflow === 0) return null;
  return (
    <Text type="caption" colour="muted" testID="other-outflow">
      {t('plan.otherOutflow', { amount: money(trade.otherOutflow) })}
    </Text>
  );
}

export function Comparison({ whole: { months, plan } }: { whole: WholePlan }): ReactElement {
  const translator = useTranslator();
  const { t, money, digits } = translator;
  const today = useToday();
  const { startDate } = useProfile();
  const [picked, pick] = useState<number>();
  const setting = { startDate, today, digits };
  const latest = Math.max(
    0,
    months.filter(({ month }) => month <= monthOf(plan.closedOn ?? today)).length - 1,
  );
  const place = Math.min(picked ?? latest, months.length - 1);
  const shown = months[place];
  const goal = asGoals(months, plan.numbers, setting)[place]?.expectedIncome;
  const pace = shown?.month === monthOf(today) && !plan.closedOn ? paceOf(goal, shown.income, setting) : null;
  return (
    <Section padded title={t('plan.versus')}>
      {!shown && <Text colour="muted">{t('plan.noForecast')}</Text>}
      {shown && (
        <>
          <View style={{ margin: -space.m, marginBottom: -space.s }}>
            <Stepper
              label={capitalised(translator.month(shown.month))}
              first={place === 0}
              last={place === months.length - 1}
              onStep={(by) => pick(place + by)}
              testID="plan-month"
            />
          </View>
          <Bars bars={comparisonBars(translator, shown)} />
          {shown.outflow > 0 && <OtherOutflow month={shown.month} />}
          {isPartMonth(shown.month, startDate) && (
            <Text type="caption" colour="muted" testID="part-month">
              {t('plan.partGoal', { day: translator.day(startDate, 'short'), amount: money(goal ?? 0) })}
            </Text>
          )}
        </>
      )}
      {pace && (
        <Text testID="pace">
          {pace.neededPerDay === 0
            ? t('plan.reached')
            : `${t(pace.ahead < 0 ? 'plan.behind' : 'plan.ahead', { amount: money(Math.abs(pace.ahead)) })} ${t('plan.perDay', { amount: money(pace.neededPerDay) })}.`}
        </Text>
      )}
      {months.length > 1 && <YearLines months={months} chosen={place} />}
    </Section>
  );
}
