import type { Screens } from '@/widgets/navigation';

export const reportsScreens: Screens = {};
