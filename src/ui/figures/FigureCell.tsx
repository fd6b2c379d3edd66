import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from '../Layout';
import { Picture, type Look } from '../pictures/Picture';
import { Figure, Text } from '../Text';
import { space, type Colours } from '../theme';
import { Touchable } from '../Touchable';

interface Props {
  label: string;
  look: Look;
  figure: string;
  colour?: keyof Colours;
  onPress?: () => unknown;
  /** The figure's own; the cell's is `open-<testID>`. */
  testID: string;
}

/** Half the width of a wrapping `Inline`, or all of it if the figure needs that: a picture and word, and their figure. */
export function FigureCell({ label, look, figure, colour, onPress, testID }: Props): ReactElement {
  const content = (
    <>
      <Inline gap="s">
        <Picture {...look} size={24} />
        <Text type="label" colour="muted">
          {label}
        </Text>
      </Inline>
      <Figure type="heading" colour={colour} maxFontSizeMultiplier={1.6} testID={testID}>
        {figure}
      </Figure>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} testID={`open-${testID}`} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.cell}>{content}</View>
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
