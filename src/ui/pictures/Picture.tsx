import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useTint, type Paint, type Tone } from '../theme';
import { Icon, type IconShape } from './Icon';

export interface Look {
  shape: IconShape;
  tint?: Tone | Paint;
  /** Initials that stand in place of the shape. */
  letters?: string;
}

/** An icon on a coloured plate. */
export function Picture({
  shape,
  letters,
  tint = 'accent',
  size = 42,
}: Look & { size?: number }): ReactElement {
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
      {letters ? (
        <Text
          aria-hidden
          type={size < 40 ? 'label' : 'strong'}
          maxFontSizeMultiplier={1}
          style={{ color: ink }}
        >
          {letters}
        </Text>
      ) : (
        <Icon shape={shape} size={Math.round(size * 0.56)} ink={ink} />
      )}
    </View>
  );
}
