import type { Screens } from '@/widgets/navigation';

export const planScreens: Screens = {};
