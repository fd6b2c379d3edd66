import type { SHAPES as PHONE } from './shapes';

// A browser draws these itself, several times faster than through react-native-svg.
export const SHAPES: typeof PHONE = {
  svg: 'svg',
  circle: 'circle',
  ellipse: 'ellipse',
  line: 'line',
  path: 'path',
  polygon: 'polygon',
  polyline: 'polyline',
  rect: 'rect',
};
