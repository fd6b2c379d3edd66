import type { TextStyle, ViewStyle } from 'react-native';

const LINE_HEIGHT = '1.3em';

/** In rem, so that the browser's text size setting works as a phone's does. */
export function font(family: string, size: number): TextStyle {
  return {
    fontFamily: `${family}, system-ui, sans-serif`,
    fontSize: `${size / 16}rem`,
    lineHeight: LINE_HEIGHT,
  } as unknown as TextStyle;
}

export const fittingBox = { containerType: 'inline-size', display: 'block' } as unknown as ViewStyle;

/** For a field in a `fittingBox`: its size is settled, so typing lays out nothing around it. */
export function oneLineHigh(padding: number): TextStyle {
  const height = `calc(${LINE_HEIGHT} + ${padding}px)`;
  return { display: 'block', width: '100%', height, contain: 'strict' } as unknown as TextStyle;
}

const CHARACTER_WIDTH = 0.66;

/** No larger than lets so many characters stand on one line of the `fittingBox` around them. */
export function fitted(size: number, characters: number, most?: number | null): TextStyle {
  const widest = 100 / (CHARACTER_WIDTH * Math.max(1, characters));
  return {
    fontSize: `min(${size / 16}rem, ${most ? `${size * most}px, ` : ''}${widest.toFixed(2)}cqw)`,
  } as unknown as TextStyle;
}

/** What `maxFontSizeMultiplier` does on a phone. */
export function capped(size: number, most?: number | null): TextStyle | undefined {
  return most ? ({ fontSize: `min(${size / 16}rem, ${size * most}px)` } as unknown as TextStyle) : undefined;
}

export function textWide(width: number): number {
  return `${width / 16}rem` as unknown as number;
}
