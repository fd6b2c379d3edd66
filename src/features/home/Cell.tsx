import type { ReactElement, ReactNode } from 'react';
import { Inline, Stack } from '@/ui/Layout';
import { Picture, type Look } from '@/ui/pictures/Picture';
import { Figure, Text } from '@/ui/Text';
import { space, type Colours } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface CellProps {
  label: string;
  look: Look;
  figure: string;
  colour?: keyof Colours;
  onPress: () => void;
  /** The figure's own. */
  testID: string;
  /** The cell's, where that is not `open-<testID>`. */
  openID?: string;
  /** Beside the figure. */
  children?: ReactNode;
}

const CELL = { flexGrow: 1, minWidth: '50%', maxWidth: '100%', paddingHorizontal: space.s } as const;

/** Half a line, or all of it if the figure needs that. */
export function Cell({
  label,
  look,
  figure,
  colour,
  onPress,
  testID,
  openID,
  children,
}: CellProps): ReactElement {
  return (
    <Touchable onPress={onPress} testID={openID ?? `open-${testID}`} style={CELL}>
      <Inline>
        <Picture {...look} size={28} />
        <Stack gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
          <Text type="small" colour="muted">
            {label}
          </Text>
          <Inline>
            <Figure colour={colour} maxFontSizeMultiplier={1.6} testID={testID}>
              {figure}
            </Figure>
            {children}
          </Inline>
        </Stack>
      </Inline>
    </Touchable>
  );
}
