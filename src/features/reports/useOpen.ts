import type { DayRange } from '@/books/calendar/day';
import { pagesQuery, resultQuery, useBook } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { currentTranslator } from '@/i18n/useTranslator';
import { accountOver, statementPage } from '@/store/queries/statements';
import { buildReport, type ReportName } from './builders';
import type { About } from './report';

/** After this long the tap has to show, so the screen opens empty. */
const MAX_WAIT_MS = 300;

interface Opener {
  report(name: ReportName, range: DayRange, about?: About): Promise<void>;
  cashBook(accountId: string, range: DayRange): Promise<void>;
}

/** Reads a report before it opens it, so that the screen is drawn once, with its figures. */
export function useOpen(): Opener {
  const book = useBook();
  const go = useGo();
  const today = useToday();

  async function after(reads: Promise<void>[], open: () => void): Promise<void> {
    await Promise.race([Promise.all(reads), new Promise((late) => setTimeout(late, MAX_WAIT_MS))]);
    // The user may have gone back, or tapped twice.
    if (go.isFocused()) open();
  }
  return {
    report: (name, range, about) =>
      after(
        [
          book.cache.prefetchQuery(
            resultQuery(book, buildReport, [name, { translator: currentTranslator(), range, today, about }]),
          ),
        ],
        () => go.push('Report', { name, range, about }),
      ),
    cashBook: (accountId, range) =>
      after(
        [
          book.cache.prefetchQuery(resultQuery(book, accountOver, [{ accountId, range }])),
          book.cache.prefetchInfiniteQuery(pagesQuery(book, statementPage, { accountId, range })),
        ],
        () => go.push('CashBook', { accountId, range }),
      ),
  };
}
