import type { Loader, Screens } from '@/hooks/navigation';
import type { TOGETHER } from './together';

export function programmeScreen(name: keyof typeof TOGETHER): Loader {
  return async () => ({ default: (await import('./together')).TOGETHER[name] });
}

export const programmeScreens: Screens = {
  ShareSummary: { load: programmeScreen('ShareSummaryScreen') },
  ShareStarter: { load: programmeScreen('ShareStarterScreen') },
};
