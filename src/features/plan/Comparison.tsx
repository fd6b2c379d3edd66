import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { monthOf } from '@/books/calendar/day';
import { linePath, scaleOf } from '@/books/figures/chart';
import { paceOf } from '@/books/plan/forecast';
import { useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { WholePlan } from '@/store/commands/plan';
import { Stepper } from '@/ui/fields/Stepper';
import { Bars } from '@/ui/figures/Bars';
import { Inline } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { space, useColours } from '@/ui/theme';
import { comparisonBars } from './sentences';

/** Income over the whole plan, planned and real. The lit column is the month whose figures stand below. */
function YearLines({ months, chosen }: { months: WholePlan['months']; chosen: number }): ReactElement {
  const colours = useColours();
  const now = monthOf(useToday());
  const planned = months.map(({ expectedIncome }) => expectedIncome);
  // A month that has only begun would look like a collapse.
  const actual = months.map(({ month, income }) => (month < now ? income : null));
  const scale = scaleOf([...planned, ...actual.map((value) => value ?? 0)]);
  const stroke = {
    fill: 'none',
    stroke: colours.in,
    vectorEffect: 'non-scaling-stroke',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={{ height: 64 }}>
      <Inline gap="none" style={{ position: 'absolute', inset: 0, alignItems: 'stretch' }}>
        {months.map(({ id }, place) => (
          <View
            key={id}
            style={{
              flex: 1,
              borderRadius: 4,
              backgroundColor: place === chosen ? colours.accentSoft : undefined,
            }}
          />
        ))}
      </Inline>
      <View style={{ flex: 1 }}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path {...stroke} d={linePath(planned, scale)} strokeWidth={3} strokeOpacity={0.4} />
          <Path {...stroke} d={linePath(actual, scale)} strokeWidth={3} />
        </Svg>
      </View>
    </View>
  );
}

export function Comparison({ months }: Pick<WholePlan, 'months'>): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const today = useToday();
  const { startDate } = useProfile();
  const [picked, pick] = useState<number>();
  const latest = Math.max(0, months.filter(({ month }) => month <= monthOf(today)).length - 1);
  const place = Math.min(picked ?? latest, months.length - 1);
  const shown = months[place];
  const pace =
    shown?.month === monthOf(today)
      ? paceOf(shown.expectedIncome, shown.income, { startDate, today }, translator.digits)
      : null;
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
          {months.length > 1 && <YearLines months={months} chosen={place} />}
          {months.length > 1 && (
            <Text type="caption" colour="muted">
              {t('plan.linesMean')}
            </Text>
          )}
          <Bars bars={comparisonBars(translator, shown)} />
        </>
      )}
      {pace && (
        <Text testID="pace">
          {pace.neededPerDay === 0
            ? t('plan.reached')
            : `${t(pace.ahead < 0 ? 'plan.behind' : 'plan.ahead', { amount: money(Math.abs(pace.ahead)) })} ${t('plan.perDay', { amount: money(pace.neededPerDay) })}.`}
        </Text>
      )}
    </Section>
  );
}
