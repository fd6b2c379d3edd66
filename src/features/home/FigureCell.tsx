import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from '@/ui/Layout';
import { Picture, type Look } from '@/ui/Picture';
import { Fitted, Text } from '@/ui/Text';
import { space, type Colours } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  label: string;
  look: Look;
  figure: string;
  colour?: keyof Colours;
  onPress: () => unknown;
  /** The figure's own; the cell's is `open-<testID>`. */
  testID: string;
}

/** Half the width of a card: a picture and word, and their figure. */
export function FigureCell({ label, look, figure, colour, onPress, testID }: Props): ReactElement {
  return (
    <Touchable onPress={onPress} testID={`open-${testID}`} style={styles.cell}>
      <Inline gap="s">
        <Picture {...look} size={24} />
        <Text type="label" colour="muted">
          {label}
        </Text>
      </Inline>
      <Fitted type="heading" colour={colour} testID={testID}>
        {figure}
      </Fitted>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minWidth: '50%',
    maxWidth: '100%',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
