import ChevronRight from '@icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textWide } from '@/platform/font';
import { Icon } from './pictures/Icon';
import { Picture, type Look } from './pictures/Picture';
import { Figure, Text } from './Text';
import { space, type Colours } from './theme';
import { Touchable } from './Touchable';

export interface RowProps {
  title: string;
  detail?: string;
  look?: Look;
  figure?: string;
  figureColour?: keyof Colours;
  figureDetail?: string;
  figureTestID?: string;
  /** Under the title: a badge, a bar. */
  children?: ReactNode;
  /** At the far end, in place of the arrow. */
  end?: ReactNode;
  onPress?: () => unknown;
  testID?: string;
}

/** The line of every list and menu. With large text the figure drops under the title, whole. */
export function Row(props: RowProps): ReactElement {
  const {
    title,
    detail,
    look,
    figure,
    figureColour,
    figureDetail,
    figureTestID,
    children,
    end,
    onPress,
    testID,
  } = props;
  const content = (
    <>
      {look && <Picture {...look} />}
      <View style={styles.middle}>
        <View style={styles.labels}>
          <Text type="strong">{title}</Text>
          {!!detail && (
            <Text type="caption" colour="muted">
              {detail}
            </Text>
          )}
          {children}
        </View>
        {figure !== undefined && (
          <View style={styles.figures}>
            <Figure colour={figureColour} testID={figureTestID}>
              {figure}
            </Figure>
            {!!figureDetail && (
              <Figure type="caption" colour="muted">
                {figureDetail}
              </Figure>
            )}
          </View>
        )}
      </View>
      {end ?? (onPress && figure === undefined && <Icon shape={ChevronRight} colour="muted" size={20} />)}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} testID={testID} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View testID={testID} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  middle: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(110), gap: 1 },
  figures: { alignItems: 'flex-end', maxWidth: '100%' },
});
