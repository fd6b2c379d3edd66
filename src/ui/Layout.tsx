import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries({ ...space, none: 0 }).map(([name, gap]) => [name, { gap }])),
);
const { growing } = StyleSheet.create({ growing: { flex: 1 } });

function spacing({ gap = 'm', grow }: Props): ViewProps['style'] {
  return [GAPS[gap], grow && growing];
}

export function Stack({ gap, grow, style, ...rest }: Props): ReactElement {
  return <View {...rest} style={[spacing({ gap, grow }), style]} />;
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
    <View
      {...rest}
      style={[styles.inline, wrap && styles.wrap, apart && styles.apart, spacing({ gap, grow }), style]}
    />
  );
}

/** A white panel. A `flush` one holds rows, which bring their own padding. */
export function Card({ gap, flush, style, ...rest }: Props & { flush?: boolean }): ReactElement {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, flush ? styles.flush : spacing({ gap }), style]} />;
}

/** The enamel sign that holds a screen's main figure. Its text is `onSign` or `onSignMuted`. */
export function Sign({
  gap = 'xs',
  compact,
  children,
  ...rest
}: Props & { compact?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View {...rest} style={styles.sign}>
      <View style={[styles.keyline, compact && styles.compact, spacing({ gap })]}>{children}</View>
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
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
  compact: { paddingHorizontal: space.m, paddingVertical: 6 },
  divider: { height: 1, backgroundColor: colours.line },
}));
