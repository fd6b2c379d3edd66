import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { linePath, scaleOf } from '@/books/chart';
import { monthOf } from '@/books/day';
import { paceOf } from '@/books/plan/forecast';
import { useWords } from '@/i18n/useWords';
import { capitalised } from '@/i18n/words';
import type { WholePlan } from '@/store/plan';
import { Bars } from '@/ui/Bars';
import { Inline } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { SHAPES } from '@/ui/shapes';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { space, useColours } from '@/ui/theme';
import { useProfile } from '@/widgets/book';
import { useToday } from '@/widgets/today';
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
        <SHAPES.svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <SHAPES.path {...stroke} d={linePath(planned, scale)} strokeWidth={3} strokeOpacity={0.4} />
          <SHAPES.path {...stroke} d={linePath(actual, scale)} strokeWidth={3} />
        </SHAPES.svg>
      </View>
    </View>
  );
}

export function Comparison({ months }: Pick<WholePlan, 'months'>): ReactElement {
  const words = useWords();
  const { t, money } = words;
  const today = useToday();
  const { startDate } = useProfile();
  const [picked, pick] = useState<number>();
  const latest = Math.max(0, months.filter(({ month }) => month <= monthOf(today)).length - 1);
  const place = Math.min(picked ?? latest, months.length - 1);
  const shown = months[place];
  const pace =
    shown?.month === monthOf(today)
      ? paceOf(shown.expectedIncome, shown.income, { startDate, today }, words.digits)
      : null;
  return (
    <Section padded title={t('plan.versus')}>
      {!shown && <Text colour="muted">{t('plan.noForecast')}</Text>}
      {shown && (
        <>
          <View style={{ margin: -space.m, marginBottom: -space.s }}>
            <Stepper
              label={capitalised(words.month(shown.month))}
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
          <Bars bars={comparisonBars(words, shown)} />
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
