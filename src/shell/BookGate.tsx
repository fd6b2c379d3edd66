import { useEffect, useState, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { BookContext } from '@/hooks/book';
import { useBookName, type BookName } from '@/hooks/bookName';
import { open } from '@/hooks/opening';
import { keepSafe } from '@/hooks/safekeeping';
import type { Book } from '@/store/database/book';
import { TroubleScreen } from './TroubleScreen';
import { UpgradeScreen } from './UpgradeScreen';

function Opened({ name, children }: { name: BookName; children: ReactNode }): ReactNode {
  const [{ book, error }, setState] = useState<{ book?: Book; error?: unknown }>({});
  const [upgraded, setUpgraded] = useState<number>();

  useEffect(() => {
    open(name, setUpgraded)
      .then((opened) => {
        setState({ book: opened });
        return opened.failed.then((failure) => setState({ book: opened, error: failure }));
      })
      .catch((failure: unknown) => setState({ error: failure }));
  }, [name]);
  useEffect(
    () => (book && name === 'book' && error === undefined ? keepSafe(book) : undefined),
    [book, name, error],
  );

  if (error !== undefined) return <TroubleScreen error={error} book={book} />;
  if (!book) return upgraded === undefined ? null : <UpgradeScreen progress={upgraded} />;
  return (
    <ErrorBoundary
      onReset={() => book.cache.clear()}
      fallbackRender={(crash) => (
        <TroubleScreen error={crash.error} book={book} onRetry={crash.resetErrorBoundary} />
      )}
    >
      <BookContext value={book}>{children}</BookContext>
    </ErrorBoundary>
  );
}

/** Opens the real book or the practice one, and says what to do when that fails or a screen crashes. */
export function BookGate({ children }: { children: ReactNode }): ReactNode {
  const name = useBookName();
  return (
    <Opened key={name} name={name}>
      {children}
    </Opened>
  );
}
