import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** A form rises like a modal screen but is not presented as one, which would stand above the lock and the practice banner. */
export const PRESENTATION: NativeStackNavigationOptions['presentation'] = 'card';

/** Around each screen of the stack. */
export function Stacked({ children }: { children: ReactElement }): ReactElement {
  return children;
}
