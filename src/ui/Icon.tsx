import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColours, type Colours } from './theme';

/** Import each icon by itself, as `lucide-react-native/icons/house`: the package's root holds them all. */
export type IconShape = LucideIcon;

interface Props {
  shape: IconShape;
  size?: number;
  colour?: keyof Colours;
  /** A colour that is not in the theme's list, from `useTint`. */
  ink?: string;
}

export function Icon({ shape: Shape, size = 22, colour = 'text', ink }: Props): ReactElement {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Shape size={size} color={ink ?? colours[colour]} strokeWidth={2} />
    </View>
  );
}
