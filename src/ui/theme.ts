import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// The values of LOOK.md. Every text colour keeps a contrast of 4.5 on the grounds it is used on.

const light = {
  ground: '#F8F4EA',
  surface: '#FFFFFF',
  sunken: '#EEE8D9',
  line: '#E2DBC9',
  /** The edge of a field or button: 3 to 1 against its ground. */
  edge: '#8A8575',
  text: '#191D2B',
  muted: '#565B6B',
  accent: '#1740A6',
  accentSoft: '#E2E9FB',
  onAccent: '#FFFFFF',
  sign: '#1740A6',
  onSign: '#FFFFFF',
  onSignMuted: '#D3DEFB',
  in: '#0A6A3E',
  inSoft: '#DDF1E3',
  out: '#AD3317',
  outSoft: '#FCE6DD',
  warning: '#7A4A00',
  warningSoft: '#FDEDC4',
  inverse: '#191D2B',
  onInverse: '#FFFFFF',
  scrim: 'rgba(15, 18, 30, 0.55)',
};
export type Colours = typeof light;

const dark: Colours = {
  ground: '#10131D',
  surface: '#1B2030',
  sunken: '#272D41',
  line: '#2F364C',
  edge: '#7B839C',
  text: '#F3F0E7',
  muted: '#B0B5C6',
  accent: '#A3BCFF',
  accentSoft: '#222F58',
  onAccent: '#0B1A45',
  sign: '#1B3A8F',
  onSign: '#FFFFFF',
  onSignMuted: '#D3DEFB',
  in: '#72D99F',
  inSoft: '#143524',
  out: '#FFA187',
  outSoft: '#43211A',
  warning: '#F5CB6B',
  warningSoft: '#3B2E0E',
  inverse: '#E9E6DC',
  onInverse: '#191D2B',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** What a colour means. Money in and money out keep theirs everywhere. */
export type Tone = 'accent' | 'in' | 'out' | 'warning' | 'neutral';

/** The colours that a user can give to an item, category or account: ink and ground, light then dark. */
export const PAINTS = {
  blue: ['#1740A6', '#E2E9FB', '#A3BCFF', '#222F58'],
  teal: ['#07666B', '#D8F0EF', '#70D6D6', '#11353A'],
  green: ['#35660F', '#E4F2D2', '#A8DB78', '#243517'],
  yellow: ['#7A4A00', '#FDEDC4', '#F5CB6B', '#3B2E0E'],
  orange: ['#9C4206', '#FEE5CC', '#FFB578', '#422710'],
  pink: ['#A31E5B', '#FBE1EC', '#FF9FC6', '#451B2F'],
  purple: ['#6130A8', '#ECE2FA', '#CBADFF', '#32234F'],
  brown: ['#654A33', '#EEE3D6', '#D8BB9E', '#372C23'],
} as const;
export type Paint = keyof typeof PAINTS;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 } as const;
export const radius = { s: 8, m: 12, l: 18, round: 999 } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
/** On a laptop the app is a centred column of this width. */
export const COLUMN = 560;

export const fonts = { regular: 'Figtree-Medium', bold: 'Figtree-Bold' } as const;

export const typeScale = {
  display: { size: 40, font: fonts.bold },
  amount: { size: 32, font: fonts.bold },
  title: { size: 24, font: fonts.bold },
  heading: { size: 19, font: fonts.bold },
  strong: { size: 16, font: fonts.bold },
  body: { size: 16, font: fonts.regular },
  label: { size: 14, font: fonts.bold },
  caption: { size: 14, font: fonts.regular },
  small: { size: 12, font: fonts.bold },
} as const;
export type TypeStyle = keyof typeof typeScale;

/** The root reads the device's setting, so that each text and icon need not listen to it. */
export const DarkMode = createContext(false);

export function useColours(): Colours {
  return useContext(DarkMode) ? dark : light;
}

export interface Tint {
  ink: string;
  ground: string;
}

export function useTint(name: Tone | Paint): Tint {
  const colours = useColours();
  if (name === 'neutral') return { ink: colours.muted, ground: colours.sunken };
  if (name === 'accent' || name === 'in' || name === 'out' || name === 'warning') {
    return { ink: colours[name], ground: colours[`${name}Soft`] };
  }
  const [ink, ground, darkInk, darkGround] = PAINTS[name];
  return colours === dark ? { ink: darkInk, ground: darkGround } : { ink, ground };
}

/** Gives a hook for a style sheet that follows light and dark. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colours: Colours) => Styles,
): () => Styles {
  const sheets = new Map<Colours, Styles>();
  return function useStyles() {
    const colours = useColours();
    const sheet = sheets.get(colours) ?? StyleSheet.create(make(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
