import type { Screens } from '@/hooks/navigation';

export const accountingScreens: Screens = {
  Entries: { load: () => import('./EntriesScreen') },
  RecentlyDeleted: { load: () => import('./RecentlyDeletedScreen') },
};
