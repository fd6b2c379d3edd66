import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTint, type Paint, type Tone } from '../theme';
import { Icon, type IconShape } from './Icon';

export interface Look {
  shape: IconShape;
  tint?: Tone | Paint;
}

/** An icon on a coloured plate. */
export function Picture({ shape, tint = 'accent', size = 42 }: Look & { size?: number }): ReactElement {
  const { ink, ground } = useTint(tint);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: ground,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon shape={shape} size={Math.round(size * 0.56)} ink={ink} />
    </View>
  );
}
