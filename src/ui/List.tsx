import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { space } from './theme';

/**
 * The one list for anything that can be long. Its rows bring their own padding. A sheet with a list of its own must
 * stand beside this one, not in its header or rows, or a browser takes the two for one list.
 */
export function List<Thing>(props: FlatListProps<Thing>): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      windowSize={9}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: space.l } });
