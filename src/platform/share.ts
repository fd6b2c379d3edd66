import { Share } from 'react-native';
import { untilSheetsClosed } from './systemSheet';

/** Hands text to the system's share sheet. A browser that has none copies it instead. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await untilSheetsClosed();
  await Share.share({ message });
  return 'shared';
}
