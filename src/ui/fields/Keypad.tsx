import Delete from '@icons/delete';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Key } from '@/books/numbers/keypad';
import { useTranslator } from '@/i18n/useTranslator';
import { Icon } from '../pictures/Icon';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';

const ROWS: readonly (readonly Key[])[] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['decimal', '0', 'erase'],
];

/** The same with the last row at the side, which leaves a small phone room for the rest of the form. */
const LOW_ROWS: typeof ROWS = [
  ['1', '2', '3', 'erase'],
  ['4', '5', '6', 'decimal'],
  ['7', '8', '9', '0'],
];
const ROOM_FOR_FOUR_ROWS = 700;

/** Our own, because some phones' number pads have no comma. Each key has the test id `key-<key>`. */
export function Keypad({
  onKey,
  digitsOnly,
  money,
}: {
  onKey: (key: Key) => void;
  digitsOnly?: boolean;
  /** It writes money, so a currency without cents has 000 in place of the decimal mark. */
  money?: boolean;
}): ReactElement {
  const { t, decimalMark, digits } = useTranslator();
  const low = useWindowDimensions().height < ROOM_FOR_FOUR_ROWS && !digitsOnly;
  const styles = useStyles();
  return (
    <View style={styles.pad}>
      {(low ? LOW_ROWS : ROWS).map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((usual) => {
            const key = usual === 'decimal' && money && digits === 0 ? '000' : usual;
            if (digitsOnly && key === 'decimal') return <View key={key} style={styles.gap} />;
            const plain = key === 'decimal' || key === 'erase';
            return (
              <Touchable
                key={key}
                aria-label={plain ? t(`keypad.${key}`) : key}
                onPress={() => onKey(key)}
                testID={`key-${key}`}
                style={[styles.key, plain && styles.plain]}
              >
                {key === 'erase' ? (
                  <Icon shape={Delete} size={26} />
                ) : (
                  <Text type="title" maxFontSizeMultiplier={key === '000' ? 1.1 : 1.5}>
                    {key === 'decimal' ? decimalMark : key}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  pad: { gap: space.xs },
  row: { flexDirection: 'row', gap: space.xs },
  key: {
    flex: 1,
    alignItems: 'center',
    borderRadius: radius.s,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  gap: { flex: 1 },
  plain: { backgroundColor: colours.sunken, borderColor: colours.sunken },
}));
