import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { VirtualizedListContextResetter } from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext';

/** FlashList uses its rows again out of order, and in a browser the Tab key and screen readers follow that order. */
export function Rows<Thing>(props: FlatListProps<Thing>): ReactElement {
  // A sheet that opens from a list has a list of its own, which must scroll by itself.
  return (
    <VirtualizedListContextResetter>
      <FlatList windowSize={9} updateCellsBatchingPeriod={16} {...props} />
    </VirtualizedListContextResetter>
  );
}
