import type { Screens } from '@/widgets/navigation';

export const settingsScreens: Screens = {};
