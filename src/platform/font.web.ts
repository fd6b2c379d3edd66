import type { TextStyle, ViewStyle } from 'react-native';

/** In rem, so that the browser's text size setting works as a phone's does. */
export function font(family: string, size: number): TextStyle {
  return {
    fontFamily: `${family}, system-ui, sans-serif`,
    fontSize: `${size / 16}rem`,
    lineHeight: '1.3em',
  } as unknown as TextStyle;
}

export const fittingBox = { containerType: 'inline-size' } as unknown as ViewStyle;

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
