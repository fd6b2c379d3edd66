import type { Screens } from '@/widgets/navigation';

export const accountingScreens: Screens = {
  Entries: { load: () => import('./EntriesScreen') },
  RecentlyDeleted: { load: () => import('./RecentlyDeletedScreen') },
};
