import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, View, type TextProps, type TextStyle } from 'react-native';
import { capped, fitted, fittingBox, font } from '@/platform/font';
import { themedStyles, typeScale, type Colours, type TypeStyle } from './theme';

export const typeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, type]) => [name, font(type.font, type.size)]),
  ) as Record<TypeStyle, TextStyle>,
);

interface Props extends TextProps {
  'aria-level'?: 1 | 2;
  type?: TypeStyle;
  colour?: keyof Colours;
  align?: 'center' | 'right';
}

export function Text({ type = 'body', colour = 'text', align, style, ...rest }: Props): ReactElement {
  const inks = useInks();
  return (
    <NativeText
      {...rest}
      style={[
        typeStyles[type],
        capped(typeScale[type].size, rest.maxFontSizeMultiplier),
        styles.text,
        inks[colour],
        align && styles[align],
        style,
      ]}
    />
  );
}

interface FittedProps extends Props {
  children: string;
  /** Sizes it as if it were this long, so that neighbours match. */
  characters?: number;
}

/** One line that shrinks to the width it is given, so that no digit is ever cut. It fills its parent's width. */
export function Fitted({ children, characters, type = 'body', style, ...rest }: FittedProps): ReactElement {
  return (
    <View style={[styles.box, fittingBox]}>
      <Text
        {...rest}
        type={type}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[
          styles.figure,
          fitted(typeScale[type].size, characters ?? children.length, rest.maxFontSizeMultiplier),
          style,
        ]}
      >
        {children}
      </Text>
    </View>
  );
}

/** A number in a line of text or a row, with digits of equal width. */
export function Figure({ type = 'strong', style, ...rest }: Props): ReactElement {
  return <Text {...rest} type={type} style={[styles.figure, style]} />;
}

export function Heading(props: Props): ReactElement {
  return <Text type="heading" role="heading" aria-level={2} {...props} />;
}

const useInks = themedStyles((colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  box: { alignSelf: 'stretch' },
  figure: { fontVariant: ['tabular-nums'] },
});
