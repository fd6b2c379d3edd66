/** The reports that the Reports screen lists. */
export const REPORTS = [
  'story',
  'categories',
  'items',
  'weekdays',
  'trend',
  'summary',
  'profitAndLoss',
  'worth',
  'cashFlow',
];
