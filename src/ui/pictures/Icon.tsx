import type { IconNode } from 'lucide';
import { createElement, type ElementType, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Line, Path, Polygon, Polyline, Rect } from 'react-native-svg';
import { useColours, type Colours } from '../theme';

export type IconShape = IconNode;

interface Props {
  shape: IconShape;
  size?: number;
  colour?: keyof Colours;
  /** A colour that is not in the theme's list, from `useTint`. */
  ink?: string;
}

const ELEMENTS: Record<string, ElementType> = {
  circle: Circle,
  ellipse: Ellipse,
  line: Line,
  path: Path,
  polygon: Polygon,
  polyline: Polyline,
  rect: Rect,
};

/** Each element is a view of its own on a phone, so the paths are joined. `M0 0` keeps each one's first move absolute. */
function elementsOf(shape: IconShape): ReactElement[] {
  const d = shape.map(([tag, { d: outline }]) => (tag === 'path' ? `M0 0${outline}` : '')).join('');
  const others = shape.filter(([tag]) => tag !== 'path');
  return (d === '' ? others : ([['path', { d }], ...others] satisfies IconShape)).map(
    ([tag, attributes], place) => createElement(ELEMENTS[tag] ?? Path, { ...attributes, key: place }),
  );
}

export function Icon({ shape, size = 22, colour = 'text', ink }: Props): ReactElement {
  const colours = useColours();
  const stroke = ink ?? colours[colour];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={stroke}
      color={stroke}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
      style={styles.icon}
    >
      {elementsOf(shape)}
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
