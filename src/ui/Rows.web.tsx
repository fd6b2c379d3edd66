import type { ReactElement } from 'react';
import { Dimensions, FlatList, type FlatListProps } from 'react-native';
import { VirtualizedListContextResetter } from 'react-native-web/dist/vendor/react-native/VirtualizedList/VirtualizedListContext';

/** A row's height with its share of the header and footer. Rows past the first screenful follow a frame later. */
const HEIGHT_PER_ROW = 80;

/** FlashList uses its rows again out of order, and in a browser the Tab key and screen readers follow that order. */
export function Rows<Thing>(props: FlatListProps<Thing>): ReactElement {
  // A sheet that opens from a list has a list of its own, which must scroll by itself.
  return (
    <VirtualizedListContextResetter>
      <FlatList
        initialNumToRender={Math.ceil(Dimensions.get('window').height / HEIGHT_PER_ROW)}
        windowSize={9}
        updateCellsBatchingPeriod={16}
        {...props}
      />
    </VirtualizedListContextResetter>
  );
}
