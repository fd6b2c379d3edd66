import { missingColumn, type Columns, type Subject } from './columns';
import type { Layout, Table } from './layouts';
import { titleDay } from './rowDays';
import { tabHolds } from './words';

/** The tabs that come in unless the user says otherwise. */
export function usualTabs(
  tables: readonly Table[],
  subject: Subject,
  columnsOf: (layout: Layout) => Columns,
): Set<string> {
  const complete = completeTables(tables, subject, columnsOf);
  const best = (some: readonly Table[]): string[] => {
    const score = ({ tab, layout }: Table): number =>
      columnsOf(layout).filter(Boolean).length + (tabHolds(tab) === `${subject}Tab` ? 3 : 0);
    return some.length === 0
      ? []
      : [some.reduce((most, next) => (score(next) > score(most) ? next : most)).tab];
  };
  if (complete.length === 0) return new Set(best(tables));
  // Lists on several tabs are mostly the same list at several times.
  if (subject !== 'transactions') return new Set(best(complete));
  const plain = complete.filter(({ tab }) => !tabHolds(tab));
  return new Set((plain.length > 0 ? plain : complete).map(({ tab }) => tab));
}

/** Those that have the columns they need. A date in the title will do, unless other tables have dates of their own. */
export function completeTables<Some extends Table>(
  tables: readonly Some[],
  subject: Subject,
  columnsOf: (layout: Layout) => Columns,
): Some[] {
  const dated = tables.some(({ layout }) => columnsOf(layout).includes('date'));
  return tables.filter(
    (table) => !missingColumn(subject, columnsOf(table.layout), !dated && titleDay(table) !== undefined),
  );
}
