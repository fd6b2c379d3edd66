import type { ComponentType, ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View, type TextProps, type ViewProps } from 'react-native';

// What the other parts are made of. They take only the props that their browser twins can honour.

type Shared =
  'children' | 'style' | 'testID' | 'role' | `aria-${'label' | 'hidden' | 'live' | 'checked' | 'selected'}`;

interface Levelled {
  'aria-level'?: 1 | 2;
}

export type BoxProps = Pick<ViewProps, Shared> & Levelled;

export interface LettersProps extends Pick<TextProps, Shared | 'maxFontSizeMultiplier'>, Levelled {
  /** Never wraps. A phone shrinks it to fit. */
  oneLine?: boolean;
}

export interface PressProps extends BoxProps {
  onPress: () => unknown;
  disabled?: boolean;
}

export const Box: ComponentType<BoxProps> = View;

export function Letters({ oneLine, ...rest }: LettersProps): ReactElement {
  return <Text {...rest} numberOfLines={oneLine ? 1 : undefined} adjustsFontSizeToFit={oneLine} />;
}

export function Press({ style, ...rest }: PressProps): ReactElement {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
