import Check from '@icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from './pictures/Icon';
import { Text } from './Text';
import { radius, space, useColours, type Colours } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const KINDS = {
  /** The one main action of a screen. */
  main: { ground: 'accent', ink: 'onAccent' },
  soft: { ground: 'accentSoft', ink: 'accent' },
  plain: { ink: 'accent' },
  danger: { ground: 'outSoft', ink: 'out' },
  in: { ground: 'in', ink: 'surface' },
  out: { ground: 'out', ink: 'surface' },
} as const satisfies Record<string, { ground?: keyof Colours; ink: keyof Colours }>;
export type ButtonKind = keyof typeof KINDS;

interface Props extends TouchableProps {
  label: string;
  kind?: ButtonKind;
  /** A main action always has a picture, for someone who does not read: a tick, unless another is given. */
  icon?: IconShape;
  /** Shares a wrapping `Inline` with other buttons. */
  grow?: boolean;
  /** A lesser action with a long label. */
  small?: boolean;
  /** Has its picture above its label, which makes it narrow. */
  stacked?: boolean;
}

export function Button({
  label,
  kind = 'main',
  icon: given,
  grow,
  small,
  stacked,
  style,
  ...rest
}: Props): ReactElement {
  const icon = given ?? (kind === 'main' && !small ? Check : undefined);
  const colours = useColours();
  const look = KINDS[kind];
  return (
    <Touchable
      {...rest}
      style={[
        styles.button,
        grow && styles.grow,
        stacked && styles.stacked,
        'ground' in look && { backgroundColor: colours[look.ground] },
        style,
      ]}
    >
      {icon && <Icon shape={icon} colour={look.ink} size={20} />}
      <Text
        type={small ? 'label' : 'strong'}
        colour={look.ink}
        align="center"
        maxFontSizeMultiplier={small ? 1.2 : 1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconProps extends TouchableProps {
  icon: IconShape;
  /** Read aloud in place of the icon. */
  label: string;
  colour?: keyof Colours;
}

export function IconButton({ icon, label, colour, style, ...rest }: IconProps): ReactElement {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.icon, style]}>
      <Icon shape={icon} colour={colour} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.xs,
    borderRadius: radius.m,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingHorizontal: space.xs },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center', borderRadius: radius.m },
});
