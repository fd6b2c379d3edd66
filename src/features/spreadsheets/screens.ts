import type { Screens } from '@/widgets/navigation';

export const spreadsheetsScreens: Screens = {};
