import { toHtml, type Printable } from '@/files/document';
import type { Translator } from '@/i18n/translator';
import { currentTranslator } from '@/i18n/useTranslator';
import { printPage } from '@/platform/print';
import { shareText } from '@/platform/share';
import { notify } from '@/ui/overlays/overlays';

function failed(): void {
  notify({ failed: true, text: currentTranslator().t('problems.couldNotHandOver') });
}

export function print(document: Printable, translator: Translator = currentTranslator()): Promise<void> {
  return printPage(toHtml(document, translator)).catch(failed);
}

/** The app itself sends nothing: the user picks where the text goes. */
export async function share(text: string): Promise<void> {
  if ((await shareText(text).catch(failed)) === 'copied')
    notify({ text: currentTranslator().t('common.copied') });
}
