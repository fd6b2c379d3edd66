import type { ReactElement } from 'react';
import { Rows, type RowsProps } from './Rows';
import { space } from './theme';

const PADDED = { paddingBottom: space.l };

/** The one list for anything that can be long. Its rows bring their own padding. */
export function List<Thing>(props: RowsProps<Thing>): ReactElement {
  return (
    <Rows
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={2}
      contentContainerStyle={PADDED}
      {...props}
    />
  );
}
