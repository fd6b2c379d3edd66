import type { IconShape } from './Icon';

// Everyday goods that the icon set lacks, drawn on its grid of 24.

const paths = (...outlines: string[]): IconShape => outlines.map((d) => ['path', { d }]);

export const SOAP_BAR: IconShape = [
  ['rect', { x: 2, y: 11, width: 20, height: 10, rx: 4 }],
  ['path', { d: 'M8 16h8' }],
  ['circle', { cx: 15, cy: 5, r: 2.5 }],
  ['circle', { cx: 8, cy: 6.5, r: 1 }],
];

export const OIL_BOTTLE = paths(
  'M10 2h4v4l4 4v10a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V10l4-4z',
  'M12 12l1.6 2.8a2 2 0 1 1-3.2 0z',
);

export const SACK = paths(
  'M9.5 7 7.5 2.5h9l-2 4.5',
  'M9.5 7h5c3.5 3 5.5 6.5 5.5 11a4 4 0 0 1-4 4H8a4 4 0 0 1-4-4c0-4.5 2-8 5.5-11z',
  'M12 13h.01M9.5 17h.01M14.5 17h.01',
);

export const MAIZE = paths(
  'M8 13V7a4 5 0 0 1 8 0v6',
  'M8 7h8M8 11h8M12 2v15',
  'M12 22c-5 0-7-4-9-10 5 0 9 4 9 10 0-6 4-10 9-10-2 6-4 10-9 10z',
);

export const DRESS = paths('M8 2v4l1.5 4L4 20q8 4 16 0l-5.5-10L16 6V2', 'M8 4.5l4 2 4-2M9.5 10h5');

export const LOAF = paths(
  'M2 13c0-4 4.5-7 10-7s10 3 10 7v3a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2z',
  'm8.5 9.5-1.5 3.5M12.75 9.5l-1.5 3.5M17 9.5 15.5 13',
);
