import { create } from 'zustand';
import type { Translator } from '@/i18n/translator';
import { currentTranslator, setLanguage } from '@/i18n/useTranslator';
import { notify } from '@/ui/overlays/overlays';

/** The practice book is a database of its own, so nothing done in it can touch the real one. */
export type BookName = 'book' | 'practice';

const useStore = create<{ name: BookName; own: Translator | null }>(() => ({ name: 'book', own: null }));

export function useBookName(): BookName {
  return useStore((store) => store.name);
}

/** The language and currency that the user had when she went into the practice book. */
export function ownTranslator(): Translator {
  return useStore.getState().own ?? currentTranslator();
}

export function switchBook(name: BookName): void {
  const own = ownTranslator();
  notify(null);
  setLanguage(own.language, own.currency);
  useStore.setState({ name, own: name === 'practice' ? own : null });
}
