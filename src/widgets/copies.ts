import { useQuery } from '@tanstack/react-query';
import type { Copy } from '@/books/copies';
import { localDay } from '@/books/day';
import { Words } from '@/i18n/words';
import { listCopies, openCopy } from '@/store/backup/copies';
import type { Book } from '@/store/book';
import { restoreFrom } from './backups';
import { useBook } from './book';
import { notifyFailure } from './useAction';

/** The automatic copies, read when a screen opens and after every action. */
export function useCopies(): { copies: Copy[] | undefined; failed: boolean } {
  const { data, isError } = useQuery(
    { queryKey: ['copies'], queryFn: listCopies, gcTime: 0 },
    useBook().cache,
  );
  return { copies: data, failed: isError };
}

export function describeCopy(words: Words, copy: Copy): { when: string; entries: string; cash: string } {
  const moment = new Date(copy.time);
  const clock = `${moment.getHours()}:${String(moment.getMinutes()).padStart(2, '0')}`;
  const { money } =
    copy.currency === words.currency ? words : new Words(words.language, words.region, copy.currency);
  return {
    when: `${words.day(localDay(moment))}, ${clock}`,
    entries: words.t('backup.entries', { count: copy.entries, number: words.whole(copy.entries) }),
    cash: money(copy.cash),
  };
}

export function restoreCopy(book: Book, { name }: Copy): Promise<boolean | void> {
  return openCopy(name).then((source) => restoreFrom(book, source), notifyFailure);
}
