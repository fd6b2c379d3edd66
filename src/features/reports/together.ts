import { CashBookScreen } from './CashBookScreen';
import { ReportScreen } from './ReportScreen';
import { ReportsScreen } from './ReportsScreen';

/** These load as one file, since each reads the figures of the next before it opens it. */
export const TOGETHER = { CashBookScreen, ReportScreen, ReportsScreen };
