import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { space } from './theme';

/** The one list for anything that can be long. Its rows bring their own padding. */
export function List<Thing>(props: FlashListProps<Thing>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      drawDistance={600}
      // Or a new first row would arrive above the top, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: space.l }}
      {...props}
    />
  );
}
