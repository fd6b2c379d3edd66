import { create } from 'zustand';
import { notify } from '@/ui/overlays/overlays';

/** The practice book is a database of its own, so nothing done in it can touch the real one. */
export type BookName = 'book' | 'practice';

const useStore = create<{ name: BookName }>(() => ({ name: 'book' }));

export function useBookName(): BookName {
  return useStore((store) => store.name);
}

export function switchBook(name: BookName): void {
  notify(null);
  useStore.setState({ name });
}
