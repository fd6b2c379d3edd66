import { PixelRatio, type TextStyle, type ViewStyle } from 'react-native';

/** The phone scales this by the user's text size. */
export function font(family: string, size: number): TextStyle {
  return { fontFamily: family, fontSize: size, lineHeight: Math.round(size * 1.3) };
}

/** A phone shrinks text to fit by itself, with `adjustsFontSizeToFit`. */
export const fittingBox: ViewStyle = {};

export function fitted(_size: number, _characters: number, _most?: number | null): TextStyle {
  return {};
}

/** A phone obeys `maxFontSizeMultiplier` by itself. */
export function capped(_size: number, _most?: number | null): TextStyle | undefined {
  return undefined;
}

/** A width that grows with the user's text size. */
export function textWide(width: number): number {
  return width * PixelRatio.getFontScale();
}
