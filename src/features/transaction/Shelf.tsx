import Check from '@icons/check';
import Pencil from '@icons/pencil';
import Pin from '@icons/pin';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { Draft } from '@/books/entries/draft';
import type { ShelfItem } from '@/books/entries/draftLine';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useLentShift } from '@/hooks/lending';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { pinItem } from '@/store/commands/items';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { ShelfTile } from './ShelfTile';
import { FIRST_READ, useShelf } from './useShelf';
import { Sideways, WayChip } from './WayChip';

const WIDE = 480;

interface Props {
  form: FormStore<Draft>;
  type: 'sale' | 'purchase';
  onItem: (item: ShelfItem) => void;
  onLine: (lineId: string) => void;
  /** The first chips of the line above the tiles. */
  children: ReactNode;
}

interface CornerProps extends Pick<Props, 'form' | 'onLine'> {
  lastId: string | undefined;
  pinning: boolean;
  onPinning: (pinning: boolean) => void;
}

/** Opens the figures of the item that was last tapped. While there is none, it arranges the pins. */
function Corner({ form, lastId, onLine, pinning, onPinning }: CornerProps): ReactElement | null {
  const { t } = useTranslator();
  const lent = useLentShift() !== undefined;
  const lineId = useStore(form.state, ({ values: { lines } }) => {
    const named = lines.filter(({ item }) => item);
    return (named.find(({ item }) => item?.id === lastId) ?? named.at(-1))?.id;
  });
  if (lineId === undefined && lent) return null;
  return lineId === undefined || pinning ? (
    <WayChip
      icon={pinning ? Check : Pin}
      label={t(pinning ? 'common.done' : 'shelf.pin')}
      onPress={() => onPinning(!pinning)}
      testID="pins"
    />
  ) : (
    <WayChip icon={Pencil} label={t('shelf.howMuch')} onPress={() => onLine(lineId)} testID="last-line" />
  );
}

/** The items as a grid, under a line that finds them. */
export function Shelf({ form, type, onItem, onLine, children }: Props): ReactElement {
  const { t } = useTranslator();
  const act = useAction();
  const [{ group, limit }, show] = useState({ group: null as string | null, limit: FIRST_READ });
  const [pinning, setPinning] = useState(false);
  const [lastId, setLastId] = useState<string>();
  const { items, groups = [] } = useShelf(type, group, limit);
  const columns = useWindowDimensions().width < WIDE ? 3 : 4;
  const rows = Array.from({ length: Math.ceil((items?.length ?? 0) / columns) }, (_, row) =>
    Array.from({ length: columns }, (_place, column) => items?.[row * columns + column]),
  );

  function press(item: ShelfItem): unknown {
    if (pinning) return act((writer) => pinItem(writer, item.id, item.pin === null));
    setLastId(item.id);
    return onItem(item);
  }
  return (
    <>
      <Inline gap="xs" style={styles.bar}>
        {pinning ? (
          <Text type="caption" maxFontSizeMultiplier={1.15} style={styles.hint}>
            {t('shelf.pinHow')}
          </Text>
        ) : (
          <>
            {children}
            <Sideways>
              {groups.map((name) => (
                <WayChip
                  key={name}
                  grow
                  label={name}
                  selected={name === group}
                  onPress={() => show({ group: name === group ? null : name, limit: FIRST_READ })}
                  testID={`group-${name}`}
                />
              ))}
            </Sideways>
          </>
        )}
        <Corner form={form} lastId={lastId} onLine={onLine} pinning={pinning} onPinning={setPinning} />
      </Inline>
      <List
        key={group}
        data={rows}
        initialNumToRender={5}
        maxToRenderPerBatch={3}
        windowSize={3}
        keyExtractor={(_, row) => String(row)}
        onEndReached={() => (items?.length ?? 0) >= limit && show({ group, limit: limit * 2 })}
        contentContainerStyle={styles.grid}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map((item, column) =>
              item ? (
                <ShelfTile
                  key={item.id}
                  form={form}
                  item={item}
                  type={type}
                  pinning={pinning}
                  onPress={press}
                />
              ) : (
                <View key={column} style={styles.hint} />
              ),
            )}
          </View>
        )}
        ListEmptyComponent={
          items && <EmptyState look={lookOf({ kind: 'stock' })} text={t('stock.noneHere')} />
        }
        testID="shelf"
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.l, paddingVertical: space.xs },
  hint: { flex: 1 },
  grid: { paddingHorizontal: space.l },
  row: { flexDirection: 'row', gap: space.xs, paddingBottom: space.xs },
});
