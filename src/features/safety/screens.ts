import type { Screens } from '@/widgets/navigation';

export const safetyScreens: Screens = {};
