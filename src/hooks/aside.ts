import { create } from 'zustand';
import type { Source } from '@/books/bytes';
import { notify } from '@/ui/overlays/overlays';

/** A screen that needs no book, and so stands outside the navigator, in place of set-up or the app. */
type Aside = { screen: 'overview' } | { screen: 'starter'; source: Source };

const useStore = create<{ aside: Aside | null }>(() => ({ aside: null }));

export function useAside(): Aside | null {
  return useStore((store) => store.aside);
}

export function openAside(aside: Aside | null): void {
  notify(null);
  useStore.setState({ aside });
}
