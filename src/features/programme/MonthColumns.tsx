import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { addMonths } from '@/books/calendar/day';
import { heightOf, scaleOf } from '@/books/figures/chart';
import type { HeldMonth } from '@/books/programme/business';
import { isEstimate, SUMMARY_MONTHS } from '@/books/programme/summary';
import { useColours } from '@/ui/theme';

const SLOT = 100 / SUMMARY_MONTHS;

/** The last twelve months: sales as a pale column and Earned as a strong one in it, narrow where it is an estimate. */
export function MonthColumns({ months }: { months: readonly HeldMonth[] }): ReactElement {
  const colours = useColours();
  const last = months[months.length - 1]?.month ?? '';
  const slots = Array.from({ length: SUMMARY_MONTHS }, (_, place) => {
    const month = addMonths(last, place + 1 - SUMMARY_MONTHS);
    return months.find((each) => each.month === month);
  });
  const scale = scaleOf(slots.flatMap((month) => (month ? [month.sales, month.earned] : [])));
  const zero = heightOf(0, scale);
  const columns = (valueOf: (month: HeldMonth) => number, widthOf: (month: HeldMonth) => number): string =>
    slots
      .map((month, place) => {
        if (!month || valueOf(month) === 0) return '';
        const width = SLOT * widthOf(month);
        return `M${SLOT * (place + 0.5) - width / 2},${zero}V${heightOf(valueOf(month), scale)}h${width}V${zero}Z`;
      })
      .join('');
  const earnedWidth = (month: HeldMonth): number => (isEstimate(month) ? 0.35 : 0.8);
  return (
    <View aria-hidden style={{ width: 108, height: 44 }}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path
          d={columns(
            ({ sales }) => sales,
            () => 0.8,
          )}
          fill={colours.in}
          fillOpacity={0.3}
        />
        <Path d={columns(({ earned }) => Math.max(0, earned), earnedWidth)} fill={colours.accent} />
        <Path d={columns(({ earned }) => Math.min(0, earned), earnedWidth)} fill={colours.out} />
        <Path d={`M0,${zero}H100`} stroke={colours.edge} strokeWidth={1} vectorEffect="non-scaling-stroke" />
      </Svg>
    </View>
  );
}
