import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from './primitives';
import { radius, space, themedStyles } from './theme';

interface Props extends BoxProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);
const { growing } = StyleSheet.create({ growing: { flex: 1 } });

function spacing({ gap = 'm', grow }: Props): BoxProps['style'] {
  return [GAPS[gap], grow && growing];
}

export function Stack({ gap, grow, style, ...rest }: Props): ReactElement {
  return <Box {...rest} style={[spacing({ gap, grow }), style]} />;
}

/** Side by side. With `wrap`, what does not fit goes to the next line; `apart` pushes the ends to the edges. */
export function Inline({
  gap = 's',
  grow,
  wrap,
  apart,
  style,
  ...rest
}: Props & { wrap?: boolean; apart?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Box
      {...rest}
      style={[styles.inline, wrap && styles.wrap, apart && styles.apart, spacing({ gap, grow }), style]}
    />
  );
}

/** A white panel. A `flush` one holds rows, which bring their own padding. */
export function Card({ gap, flush, style, ...rest }: Props & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <Box {...rest} style={[styles.card, flush ? styles.flush : spacing({ gap }), style]} />;
}

/** The enamel sign that holds a screen's main figure. Its text is `onSign` or `onSignMuted`. */
export function Sign({ gap = 'xs', children, ...rest }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Box {...rest} style={styles.sign}>
      <Box style={[styles.keyline, spacing({ gap })]}>{children}</Box>
    </Box>
  );
}

export function Divider(): ReactElement {
  return <Box style={useStyles().divider} />;
}

const useStyles = themedStyles((colours) => ({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  apart: { justifyContent: 'space-between' },
  card: {
    backgroundColor: colours.surface,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.line,
    padding: space.l,
  },
  flush: { padding: 0, overflow: 'hidden' },
  sign: { backgroundColor: colours.sign, borderRadius: radius.l, padding: 5 },
  keyline: {
    borderWidth: 1.5,
    borderColor: colours.onSignMuted,
    borderRadius: radius.l - 5,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  divider: { height: 1, backgroundColor: colours.line },
}));
