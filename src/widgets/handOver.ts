import { toHtml, type Printable } from '@/files/document';
import { currentWords } from '@/i18n/useWords';
import type { Words } from '@/i18n/words';
import { printPage } from '@/platform/print';
import { shareText } from '@/platform/share';
import { notify } from '@/ui/overlays';

function failed(): void {
  notify({ failed: true, text: currentWords().t('problems.couldNotHandOver') });
}

export function print(document: Printable, words: Words = currentWords()): Promise<void> {
  return printPage(toHtml(document, words)).catch(failed);
}

/** The app itself sends nothing: the user picks where the text goes. */
export async function share(text: string): Promise<void> {
  if ((await shareText(text).catch(failed)) === 'copied') notify({ text: currentWords().t('common.copied') });
}
