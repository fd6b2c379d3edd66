import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, type FlatListProps } from 'react-native';
import { space } from './theme';

interface Props<Thing> extends FlatListProps<Thing> {
  /** What is being searched for or filtered by. When it changes, the list goes back to its top. */
  topOn?: string;
}

/** A row is at least 60 high, but the screen's header and footer take their share. */
const HEIGHT_PER_ROW = 100;

/**
 * The one list for anything that can be long. Its rows bring their own padding. A sheet with a list of its own must
 * stand beside this one, not in its header or rows, or a browser takes the two for one list.
 */
export function List<Thing>({ topOn, ...props }: Props<Thing>): ReactElement {
  const list = useRef<FlatList<Thing>>(null);
  const { height } = useWindowDimensions();
  useEffect(() => {
    if (topOn !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [topOn]);
  return (
    <FlatList
      ref={list}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={Math.ceil(height / HEIGHT_PER_ROW)}
      onEndReachedThreshold={2}
      windowSize={9}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.l } });
