import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { monthOf } from '@/books/calendar/day';
import { heightOf, linePath, scaleOf } from '@/books/figures/chart';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { WholePlan } from '@/store/commands/plan';
import { Divider, Inline, Stack } from '@/ui/Layout';
import { Figure, Text } from '@/ui/Text';
import { useColours } from '@/ui/theme';
import { monthName } from './sentences';

const HEIGHT = 96;
const DOT = 10;

/** Income over the whole plan, planned and real, with its scale, its months and the figures of the chosen one. */
export function YearLines({ months, chosen }: { months: WholePlan['months']; chosen: number }): ReactElement {
  const translator = useTranslator();
  const { t, amount } = translator;
  const colours = useColours();
  const now = monthOf(useToday());
  const planned = months.map(({ expectedIncome }) => expectedIncome);
  // A month that has only begun would look like a collapse.
  const actual = months.map(({ month, income }) => (month < now ? income : null));
  const scale = scaleOf([...planned, ...actual.map((value) => value ?? 0)]);
  const stroke = {
    fill: 'none',
    vectorEffect: 'non-scaling-stroke',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  const small = (text: string, testID?: string): ReactElement => (
    <Figure type="caption" colour="muted" maxFontSizeMultiplier={1.2} testID={testID}>
      {text}
    </Figure>
  );
  const dot = (value: number | null, place: number): ReactElement | null =>
    value === null ? null : (
      <View
        key={place}
        style={{
          position: 'absolute',
          left: `${(100 * (place + 0.5)) / months.length}%`,
          top: `${heightOf(value, scale)}%`,
          width: DOT,
          height: DOT,
          margin: -DOT / 2,
          borderRadius: DOT,
          backgroundColor: colours.in,
        }}
      />
    );
  const name = (place: number): string => monthName(translator, months[place]?.month ?? now);
  const over = months.filter(({ month }) => month < now);
  return (
    <Stack gap="xs" testID="year-lines">
      <Divider />
      <Text type="label" colour="muted">
        {t('plan.linesMean')}
      </Text>
      <Inline gap="xs" style={{ alignItems: 'flex-start' }}>
        <View style={{ height: HEIGHT + 16, justifyContent: 'space-between', alignItems: 'flex-end' }}>
          {small(amount(Math.max(...planned, ...over.map(({ income }) => income))), 'year-top')}
          {small(amount(0))}
        </View>
        <Stack grow gap="xs" style={{ paddingTop: 8 }}>
          <View aria-hidden style={{ height: HEIGHT }}>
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
                <Path
                  {...stroke}
                  stroke={colours.line}
                  d={scale.map((end) => `M0,${heightOf(end, scale)}H100`).join('')}
                  strokeWidth={1}
                />
                <Path
                  {...stroke}
                  stroke={colours.in}
                  d={linePath(planned, scale)}
                  strokeWidth={3}
                  strokeOpacity={0.4}
                />
                <Path {...stroke} stroke={colours.in} d={linePath(actual, scale)} strokeWidth={3} />
              </Svg>
            </View>
            {actual.map(dot)}
          </View>
          <Inline wrap apart>
            {small(name(0))}
            {small(name(months.length - 1))}
          </Inline>
        </Stack>
      </Inline>
      {over.map(({ id, month, expectedIncome, income }) => (
        <Inline key={id} wrap apart gap="xs">
          <Text type="caption" colour="muted">
            {monthName(translator, month)}
          </Text>
          <Figure type="label" testID={`income-${month}`}>
            {t('plan.ofPlanned', { amount: amount(income), planned: amount(expectedIncome) })}
          </Figure>
        </Inline>
      ))}
    </Stack>
  );
}
