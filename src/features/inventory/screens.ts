import type { Screens } from '@/widgets/navigation';

export const inventoryScreens: Screens = {};
