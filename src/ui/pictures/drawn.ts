import type { IconShape } from './Icon';

// Pictures that the icon set lacks, drawn on its grid of 24.

export const LOAF: IconShape = [
  ['path', { d: 'M2 13c0-4 4.5-7 10-7s10 3 10 7v3a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2z' }],
  ['path', { d: 'm8.5 9.5-1.5 3.5M12.75 9.5l-1.5 3.5M17 9.5 15.5 13' }],
];
