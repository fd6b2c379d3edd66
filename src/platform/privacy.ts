import { requireOptionalNativeModule } from 'expo';

/** The app's own module, in `modules/privacy`. Expo Go and browsers do not have it. */
const privacy = requireOptionalNativeModule<{ hideFromRecents?(hidden: boolean): Promise<void> }>('Privacy');

/** Android takes its picture for the list of recent apps before the app can cover itself, so it must be told ahead. */
export function hideFromRecents(hidden: boolean): void {
  void privacy?.hideFromRecents?.(hidden).catch(() => undefined);
}
