import { create } from 'zustand';
import type { Source } from '@/books/bytes';

/** The file on its way from Settings to the import screen. A route can carry only plain data. */
export const usePickedFile = create<{ source?: Source }>(() => ({}));
