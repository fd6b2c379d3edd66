import type { Screens } from '@/widgets/navigation';

export const debtsScreens: Screens = {};
