import type { DayRange } from '@/books/day';
import type { Screens } from '@/widgets/navigation';
import type { ReportName } from './builders';

declare module '@/widgets/navigation' {
  interface Routes {
    Report: { name: ReportName; range: DayRange };
    CashBook: { accountId: string; range: DayRange };
  }
}

export const reportsScreens: Screens = {
  Story: { load: () => import('./ReportScreen') },
  Report: { load: () => import('./ReportScreen') },
  Reports: { load: () => import('./ReportsScreen') },
  CashBook: { load: () => import('./CashBookScreen') },
};
