import type { Source } from '@/books/bytes';
import { currentTranslator } from '@/i18n/useTranslator';
import { pickFiles } from '@/platform/files/files';
import { notify } from '@/ui/overlays/overlays';

/** Gives none if the user backs out, or after saying that the pick failed. */
export function takeFiles({ multiple }: { multiple: boolean }): Promise<Source[]> {
  return pickFiles(multiple).catch(() => {
    notify({ failed: true, text: currentTranslator().t('problems.couldNotPick') });
    return [];
  });
}

export async function takeFile(): Promise<Source | undefined> {
  return (await takeFiles({ multiple: false }))[0];
}
