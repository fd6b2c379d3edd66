import { printAsync } from 'expo-print';
import { untilSheetsClosed } from './systemSheet';

/** Opens the system's print dialog, which also saves a PDF. */
export async function printPage(html: string): Promise<void> {
  await untilSheetsClosed();
  await printAsync({ html }).catch((error: Error) => {
    // iOS reports a closed dialog as an error.
    if (!/did not complete/i.test(error.message)) throw error;
  });
}
