import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { barPath, scaleOf, type Bar, type Scale } from '@/books/figures/chart';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline, Stack } from '../Layout';
import { Figure, Text } from '../Text';
import { useColours } from '../theme';

export function BarShape({ bar, scale }: { bar: Omit<Bar, 'label'>; scale: Scale }): ReactElement {
  const colours = useColours();
  return (
    <View
      aria-hidden
      style={{
        height: 10,
        marginVertical: 2,
        borderRadius: 3,
        overflow: 'hidden',
        backgroundColor: colours.sunken,
      }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={barPath(bar.value, scale)} fill={colours[bar.tone]} fillOpacity={bar.planned ? 0.4 : 1} />
      </Svg>
    </View>
  );
}

/** Bars lie on their side, so that each has room for its words and its whole figure. */
export function Bars({ bars }: { bars: readonly Bar[] }): ReactElement {
  const { money } = useTranslator();
  const scale = scaleOf(bars.map(({ value }) => value));
  return (
    <Stack gap="s">
      {bars.map((bar, place) => (
        <View key={place}>
          <Inline wrap apart gap="xs">
            <Text type="caption" colour="muted">
              {bar.label}
            </Text>
            <Figure type="label" colour={bar.value < 0 ? 'out' : 'text'} testID={bar.testID}>
              {money(bar.value)}
            </Figure>
          </Inline>
          <BarShape bar={bar} scale={scale} />
          {!!bar.detail && (
            <Text type="caption" colour="muted">
              {bar.detail}
            </Text>
          )}
        </View>
      ))}
    </Stack>
  );
}
