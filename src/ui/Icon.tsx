import type { IconNode } from 'lucide';
import { createElement, memo, type ReactElement } from 'react';
import { SHAPES } from './shapes';
import { useColours, type Colours } from './theme';

export type IconShape = IconNode;

interface Props {
  shape: IconShape;
  size?: number;
  colour?: keyof Colours;
  /** A colour that is not in the theme's list, from `useTint`. */
  ink?: string;
}

const PEN = { fill: 'none', strokeWidth: 2, strokeLinecap: 'round', strokeLinejoin: 'round' };
const WHOLE = { flexShrink: 0, pointerEvents: 'none' };

export const Icon = memo(function Icon({ shape, size = 22, colour = 'text', ink }: Props): ReactElement {
  const colours = useColours();
  const stroke = ink ?? colours[colour];
  return createElement(
    SHAPES.svg,
    {
      ...PEN,
      width: size,
      height: size,
      viewBox: '0 0 24 24',
      stroke,
      color: stroke,
      style: WHOLE,
      'aria-hidden': true,
    },
    ...shape.map(([tag, attributes]) => createElement(SHAPES[tag as keyof typeof SHAPES], attributes)),
  );
});
