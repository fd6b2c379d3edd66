import type { Screens } from '@/widgets/navigation';

export const accountingScreens: Screens = {};
