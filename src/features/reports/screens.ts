import type { DayRange } from '@/books/calendar/day';
import type { Loader, Screens } from '@/hooks/navigation';
import type { ReportName } from './builders';
import type { About } from './report';
import type { TOGETHER } from './together';

declare module '@/hooks/navigation' {
  interface Routes {
    Report: { name: ReportName; range: DayRange; about?: About };
    TagForm: { tagId: string } | undefined;
    CashBook: { accountId: string; range: DayRange };
  }
}

function loader(name: keyof typeof TOGETHER): Loader {
  return async () => ({ default: (await import('./together')).TOGETHER[name] });
}

export const reportsScreens: Screens = {
  Story: { load: loader('ReportScreen') },
  Tags: { load: loader('ReportScreen') },
  TagForm: { load: () => import('./TagScreen'), form: true },
  Report: { load: loader('ReportScreen') },
  Reports: { load: loader('ReportsScreen') },
  CashBook: { load: loader('CashBookScreen') },
};
