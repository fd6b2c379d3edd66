import { memo, type ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { capped, fitted, fittingBox, font } from './font';
import { Box, Letters, type LettersProps } from './primitives';
import { themedStyles, typeScale, type Colours, type TypeStyle } from './theme';

export const typeStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(typeScale).map(([name, type]) => [name, font(type.font, type.size)]),
  ) as Record<TypeStyle, TextStyle>,
);

interface Props extends LettersProps {
  type?: TypeStyle;
  colour?: keyof Colours;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  type = 'body',
  colour = 'text',
  align,
  style,
  ...rest
}: Props): ReactElement {
  const inks = useInks();
  return (
    <Letters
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
});

interface FittedProps extends Props {
  children: string;
  /** Sizes it as if it were this long, so that neighbours match. */
  characters?: number;
}

/** One line that shrinks to the width it is given, so that no digit is ever cut. It fills its parent's width. */
export function Fitted({
  children,
  characters = children.length,
  type = 'body',
  style,
  ...rest
}: FittedProps): ReactElement {
  return (
    <Box style={[styles.box, fittingBox]}>
      <Text
        {...rest}
        type={type}
        oneLine
        style={[styles.figure, fitted(typeScale[type].size, characters, rest.maxFontSizeMultiplier), style]}
      >
        {children}
      </Text>
    </Box>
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
