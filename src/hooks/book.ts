import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type FetchQueryOptions,
  type InfiniteData,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { createContext, useContext, useEffect, useState } from 'react';
import type { Profile } from '@/books/records/profile';
import type { Book, Db } from '@/store/database/book';
import { TabContext } from '@/ui/Screen';

export const BookContext = createContext<Book | null>(null);
export const ProfileContext = createContext<Profile | null>(null);

export function useBook(): Book {
  const book = useContext(BookContext);
  if (!book) throw new Error('No book is open');
  return book;
}

export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) throw new Error('The book is not set up');
  return profile;
}

export type Query<Values extends unknown[], Result> = (db: Db, ...values: Values) => Promise<Result>;

const queryIds = new Map<unknown, number>();

/** A query is known by its function, so define it once at the top of a module, never inside a component. */
function keyOf(query: unknown, values: unknown[]): unknown[] {
  if (!queryIds.has(query)) queryIds.set(query, queryIds.size);
  return [queryIds.get(query), ...values];
}

/** A tab that is not the chosen one reads nothing until it is chosen again. */
function useLiveOptions(minor = false): {
  subscribed: boolean;
  meta: Record<string, boolean>;
  throwOnError: true;
} {
  const tab = useContext(TabContext);
  return { subscribed: tab?.chosen ?? true, meta: { tab: tab !== null, minor }, throwOnError: true };
}

/**
 * A query's result, read again after every action. It is undefined until first read, and when the values
 * change it stays the last one until the new one is there.
 */
export function useLive<Values extends unknown[], Result>(
  query: Query<Values, Result>,
  ...values: Values
): Result | undefined {
  return useResult(query, values, false);
}

/** The same for what a sale hardly changes: it follows a moment later, so that Save need not wait for it. */
export function useLiveSoon<Values extends unknown[], Result>(
  query: Query<Values, Result>,
  ...values: Values
): Result | undefined {
  return useResult(query, values, true);
}

export function resultQuery<Values extends unknown[], Result>(
  book: Book,
  query: Query<Values, Result>,
  values: Values,
  minor = false,
): FetchQueryOptions<Result> {
  return {
    queryKey: keyOf(query, [...values, minor]),
    queryFn: () => book.read((db) => query(db, ...values)),
  };
}

function useResult<Values extends unknown[], Result>(
  query: Query<Values, Result>,
  values: Values,
  minor: boolean,
): Result | undefined {
  const book = useBook();
  return useQuery(
    {
      ...resultQuery(book, query, values, minor),
      placeholderData: keepPreviousData,
      ...useLiveOptions(minor),
    },
    book.cache,
  ).data;
}

function useFirst<Result>(read: () => Promise<Result>): Result | undefined {
  const [first] = useState({ read });
  const [result, setResult] = useState<Result>();
  useEffect(() => {
    first.read().then(setResult, (error: unknown) =>
      setResult(() => {
        throw error;
      }),
    );
  }, [first]);
  return result;
}

/** A query's result as it was when the screen opened: what a form starts from. */
export function useOnce<Values extends unknown[], Result>(
  query: Query<Values, Result>,
  ...values: Values
): Result | undefined {
  const book = useBook();
  return useFirst(() => book.read((db) => query(db, ...values)));
}

/** The same for a slow query that the screen behind shows live: its result is taken if no action has outdated it. */
export function useOnceShared<Values extends unknown[], Result>(
  query: Query<Values, Result>,
  ...values: Values
): Result | undefined {
  const book = useBook();
  return useFirst(() => book.cache.fetchQuery(resultQuery(book, query, values)));
}

export interface Page<Row, Cursor> {
  rows: Row[];
  /** Where the next page starts; null after the last. */
  next: Cursor | null;
}

/** It gets a null cursor for the first page. */
type PageQuery<Filter, Row, Cursor> = Query<[filter: Filter, after: Cursor | null], Page<Row, Cursor>>;

export function pagesQuery<Filter, Row, Cursor>(
  book: Book,
  query: PageQuery<Filter, Row, Cursor>,
  filter: Filter,
): UseInfiniteQueryOptions<Page<Row, Cursor>, Error, InfiniteData<Page<Row, Cursor>>> {
  return {
    queryKey: keyOf(query, [filter, 'pages']),
    queryFn: ({ pageParam }) => book.read((db) => query(db, filter, pageParam as Cursor | null)),
    initialPageParam: null,
    getNextPageParam: (page) => page.next,
  };
}

/** A live list that is read a page at a time. */
export function usePages<Filter, Row, Cursor>(
  query: PageQuery<Filter, Row, Cursor>,
  filter: Filter,
): { rows: Row[] | undefined; more: () => void } {
  const book = useBook();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery(
    {
      ...pagesQuery(book, query, filter),
      placeholderData: keepPreviousData,
      ...useLiveOptions(),
    },
    book.cache,
  );
  const rows = data?.pages.flatMap((page) => page.rows);
  return { rows, more: () => void (hasNextPage && !isFetching && fetchNextPage()) };
}
