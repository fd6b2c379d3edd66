import Minus from '@icons/minus';
import Pin from '@icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { withoutOne } from '@/books/entries/basket';
import type { Draft } from '@/books/entries/draft';
import { isNumber, usualPrice, type DraftLine, type ShelfItem } from '@/books/entries/draftLine';
import { ONE } from '@/books/numbers/money';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useTranslator } from '@/i18n/useTranslator';
import { Icon } from '@/ui/pictures/Icon';
import { lookOfItem } from '@/ui/pictures/itemLook';
import { Picture } from '@/ui/pictures/Picture';
import { Figure, Text } from '@/ui/Text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const PICTURE = 28;
/** So many letters fit on one line in the larger type. */
const SHORT_NAME = 10;

/** How many of an item are in the form, or null. Only a change in that draws its tile again. */
export function useTaken(form: FormStore<Draft>, itemId: string): number | null {
  return useStore(form.state, ({ values }) => {
    const line = lineOf(values, itemId);
    return !line ? null : isNumber(line.quantity) ? line.quantity : ONE;
  });
}

function lineOf({ lines }: Draft, itemId: string): DraftLine | undefined {
  return lines.find(({ item }) => item?.id === itemId);
}

interface Props {
  form: FormStore<Draft>;
  item: ShelfItem;
  type: 'sale' | 'purchase';
  /** A tap pins it, and does not add it. */
  pinning: boolean;
  onPress: (item: ShelfItem) => unknown;
}

/** A tap adds one. The count then takes the picture's place, and one can be taken off at the far corner. */
export function ShelfTile({ form, item, type, pinning, onPress }: Props): ReactElement {
  const { t, amount, quantity, digits } = useTranslator();
  const styles = useStyles();
  const taken = useTaken(form, item.id);
  const pack = type === 'purchase' ? item.pack : null;
  const price = usualPrice(item, type, pack !== null);
  // Noughts after the mark only make a price harder to read.
  const shown = price === null ? '' : price % ONE === 0 ? quantity(price) : amount(price);
  const name = pack ? `${item.name} · ${pack.name}` : item.name;
  const pinned = item.pin !== null;

  function takeOne(): void {
    const line = lineOf(form.now(), item.id);
    if (line) form.set(withoutOne(form.now(), line, digits));
  }
  return (
    <View style={styles.place}>
      <Touchable
        role={pinning ? 'checkbox' : 'button'}
        aria-checked={pinning ? pinned : undefined}
        onPress={() => onPress(item)}
        testID={`tile-${item.id}`}
        style={[styles.tile, taken !== null && styles.taken, pinning && styles.pinning]}
      >
        <View style={styles.top}>
          {taken === null ? (
            <Picture {...lookOfItem(item)} size={PICTURE} />
          ) : (
            <View style={styles.count}>
              <Figure colour="onAccent" maxFontSizeMultiplier={1} testID={`taken-${item.id}`}>
                {quantity(taken)}
              </Figure>
            </View>
          )}
          {shown !== '' && (taken === null || shown.length + quantity(taken).length <= 5) && (
            <Figure type={shown.length > 6 ? 'small' : 'label'} colour="muted" maxFontSizeMultiplier={1}>
              {shown}
            </Figure>
          )}
        </View>
        <Text
          type={name.length > SHORT_NAME ? 'small' : 'label'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.25}
          style={styles.name}
        >
          {name}
        </Text>
        {taken === null && (pinned || pinning) && (
          <View style={styles.pin}>
            <Icon shape={Pin} colour={pinned ? 'accent' : 'line'} size={pinning ? 18 : 12} />
          </View>
        )}
      </Touchable>
      {taken !== null && (
        <Touchable
          aria-label={t('form.oneFewer', { item: item.name })}
          onPress={takeOne}
          testID={`fewer-${item.id}`}
          style={styles.fewer}
        >
          <View style={styles.minus}>
            <Icon shape={Minus} colour="out" size={18} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  place: { flex: 1 },
  tile: {
    flexGrow: 1,
    minHeight: 64,
    justifyContent: 'flex-start',
    paddingHorizontal: space.xs,
    paddingTop: 3,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  taken: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  pinning: { borderStyle: 'dashed', borderColor: colours.edge },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { paddingHorizontal: 2, marginVertical: 'auto' },
  count: {
    minWidth: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.s,
    backgroundColor: colours.accent,
  },
  pin: { position: 'absolute', top: 3, right: 3 },
  // It stops short of the tile's middle, where a second tap lands.
  fewer: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 40,
    height: TARGET,
    padding: space.xs,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
  minus: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colours.out,
    backgroundColor: colours.surface,
  },
}));
