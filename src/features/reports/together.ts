// These load as one file, since each reads the figures of the next before it opens it.
export { CashBookScreen } from './CashBookScreen';
export { ReportScreen } from './ReportScreen';
export { ReportsScreen } from './ReportsScreen';
