import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import type { BoxProps, LettersProps, PressProps } from './primitives';

// React Native Web gives each view gestures, measuring and a paint layer of its own. These need none of that, so
// they are plain elements. Their base classes are in index.html.

/** In a browser, StyleSheet is also the function that turns styles into classes. */
const resolve = StyleSheet as unknown as (styles: unknown[]) => [classes: string, inline?: CSSProperties];

export function Box({ style, testID, ...rest }: BoxProps): ReactElement {
  const [classes, inline] = resolve([style]);
  return <div {...rest} className={`box ${classes}`} style={inline} data-testid={testID} />;
}

export function Letters({
  style,
  testID,
  oneLine,
  maxFontSizeMultiplier,
  ...rest
}: LettersProps): ReactElement {
  const [classes, inline] = resolve([style, oneLine && styles.oneLine]);
  const Tag = rest['aria-level'] ? (`h${rest['aria-level']}` as const) : 'div';
  return <Tag {...rest} dir="auto" className={`letters ${classes}`} style={inline} data-testid={testID} />;
}

export function Press({ style, testID, onPress, ...rest }: PressProps): ReactElement {
  const [classes, inline] = resolve([style]);
  return (
    <button
      {...rest}
      // A sheet that hands the focus to a button with no tabIndex takes that button out of the Tab key's order.
      tabIndex={0}
      onClick={onPress}
      className={`box press ${classes}`}
      style={inline}
      data-testid={testID}
    />
  );
}

const styles = StyleSheet.create({
  oneLine: { overflow: 'hidden', textOverflow: 'ellipsis', whiteSpace: 'nowrap' } as TextStyle,
});
