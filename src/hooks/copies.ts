import { useQuery } from '@tanstack/react-query';
import { Translator } from '@/i18n/translator';
import { businessIn } from '@/store/backup/copies';
import { listOffers, type Offer } from '@/store/backup/recovery';
import type { Book } from '@/store/database/book';
import { useBook } from './book';

export type NamedOffer = Offer & { business: string };

async function namedOffers(book: Book): Promise<NamedOffer[]> {
  return Promise.all(
    (await listOffers(book)).map(async (offer) => ({ ...offer, business: await businessIn(offer) })),
  );
}

/** The automatic copies, read when a screen opens and after every action. */
export function useCopies(): { copies: NamedOffer[] | undefined; failed: boolean } {
  const book = useBook();
  // An action must not wait for this list, which in a recovery waits for the action.
  const { data, isError } = useQuery(
    { queryKey: ['copies'], queryFn: () => namedOffers(book), gcTime: 0, meta: { minor: true } },
    book.cache,
  );
  return { copies: data, failed: isError };
}

export function describeCopy(
  translator: Translator,
  copy: NamedOffer,
): Record<'business' | 'when' | 'entries' | 'cash', string> {
  const { money } =
    copy.currency === translator.currency
      ? translator
      : new Translator(translator.language, translator.region, copy.currency);
  return {
    business: copy.business,
    when: translator.moment(copy.time),
    entries: translator.t('backup.entries', { count: copy.entries, number: translator.whole(copy.entries) }),
    cash: money(copy.cash),
  };
}
