import { useQuery } from '@tanstack/react-query';
import { localDay } from '@/books/calendar/day';
import type { Copy } from '@/books/safety/copies';
import { Translator } from '@/i18n/translator';
import { listCopies, openCopy } from '@/store/backup/copies';
import type { Book } from '@/store/database/book';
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

export function describeCopy(
  translator: Translator,
  copy: Copy,
): { when: string; entries: string; cash: string } {
  const moment = new Date(copy.time);
  const clock = `${moment.getHours()}:${String(moment.getMinutes()).padStart(2, '0')}`;
  const { money } =
    copy.currency === translator.currency
      ? translator
      : new Translator(translator.language, translator.region, copy.currency);
  return {
    when: `${translator.day(localDay(moment))}, ${clock}`,
    entries: translator.t('backup.entries', { count: copy.entries, number: translator.whole(copy.entries) }),
    cash: money(copy.cash),
  };
}

export function restoreCopy(book: Book, { name }: Copy): Promise<boolean | void> {
  return openCopy(name).then((source) => restoreFrom(book, source), notifyFailure);
}
