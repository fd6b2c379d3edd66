import type { ReactElement } from 'react';
import { Icon, type IconShape } from './Icon';
import { Box } from './primitives';
import { useTint, type Paint, type Tone } from './theme';

export interface Look {
  shape: IconShape;
  tint?: Tone | Paint;
}

/** An icon on a coloured plate. */
export function Picture({ shape, tint = 'accent', size = 42 }: Look & { size?: number }): ReactElement {
  const { ink, ground } = useTint(tint);
  return (
    <Box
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
    </Box>
  );
}
