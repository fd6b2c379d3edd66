import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

export type RowsProps<Thing> = FlashListProps<Thing>;

export function Rows<Thing>(props: RowsProps<Thing>): ReactElement {
  // With its position kept, a new first row would arrive above the top, out of sight.
  return <FlashList drawDistance={600} maintainVisibleContentPosition={{ disabled: true }} {...props} />;
}
