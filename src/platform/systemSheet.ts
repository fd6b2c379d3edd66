import { Platform } from 'react-native';

const CLOSING_MS = 350;

/**
 * Await it before opening the share sheet, a picker or the print dialog. iOS opens them from whatever is in front, and
 * drops them without a word if that is a sheet of ours which is still closing.
 */
export async function untilSheetsClosed(): Promise<void> {
  if (Platform.OS === 'ios') await new Promise((resume) => setTimeout(resume, CLOSING_MS));
}
