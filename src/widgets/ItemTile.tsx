import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Thousandths } from '@/books/numbers/money';
import type { Item } from '@/books/records/item';
import { useTranslator } from '@/i18n/useTranslator';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { Picture } from '@/ui/pictures/Picture';
import { Figure, Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface Props {
  item: Item;
  /** How many are in the sale so far. */
  taken?: Thousandths;
  onPress: () => unknown;
  testID: string;
}

/** One tap sells one. Its price has no currency, so that three tiles fit across a small phone. */
export function ItemTile({ item, taken = 0, onPress, testID }: Props): ReactElement {
  const { amount, quantity } = useTranslator();
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} testID={testID} style={[styles.tile, taken > 0 && styles.taken]}>
      <Picture {...lookOfItem(item)} size={38} />
      <View style={styles.labels}>
        <Text type="label" maxFontSizeMultiplier={1.3}>
          {item.name}
        </Text>
        {item.salePrice !== null && (
          <Figure type="caption" colour="muted" maxFontSizeMultiplier={1.3}>
            {amount(item.salePrice)}
          </Figure>
        )}
      </View>
      {taken > 0 && (
        <View style={styles.count}>
          <Figure type="small" colour="onAccent" maxFontSizeMultiplier={1.3}>
            {quantity(taken)}
          </Figure>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    position: 'relative',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: 260,
    padding: 5,
    paddingRight: space.s,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  taken: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  labels: { flexShrink: 1 },
  count: {
    position: 'absolute',
    top: 1,
    left: 1,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: colours.accent,
  },
}));
