import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { Draft } from '@/books/entries/draft';
import { useBook } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import type { ScannerProps } from '@/platform/Scanner';
import { itemsWithCode } from '@/store/queries/counter';
import { notify, useOverlays } from '@/ui/overlays/overlays';
import { linkableKinds } from './LinkedItem';

const LONGER_THAN_AMOUNTS = 12;

/** Gives the item of a scanned code. If a field had the focus, what the scanner typed there is taken back. */
export function useScanning(form: FormStore<Draft>, onFound: (itemId: string) => void): ScannerProps {
  const { t } = useTranslator();
  const book = useBook();
  const go = useGo();
  const before = useRef<Draft>(null);

  async function find(code: string, inField: boolean): Promise<void> {
    if (!go.isFocused()) return;
    const earlier = before.current;
    const kinds = linkableKinds(form.now().type);
    const item = (await book.read((db) => itemsWithCode(db, code))).find(({ kind }) => kinds.includes(kind));
    // A large amount stays as it was typed, and the next Enter saves it.
    if (!item && inField && code.length < LONGER_THAN_AMOUNTS) return;
    if (inField && earlier) form.set(earlier);
    if (inField) Keyboard.dismiss();
    if (!item) return notify({ failed: true, text: t('shelf.unknownCode', { code }) });
    if (useOverlays.getState().notice?.failed) notify(null);
    onFound(item.id);
  }
  return {
    onStart: () => void (before.current = form.now()),
    onCode: (code, inField) => void find(code, inField),
  };
}
