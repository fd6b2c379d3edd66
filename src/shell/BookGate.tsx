import { useEffect, useState, type ReactNode } from 'react';
import { openBook, type Book } from '@/store/book';
import { BookContext } from '@/widgets/book';
import { useBookName } from '@/widgets/bookName';

// Each book is opened once and stays open: on Android, opening a file twice can close it for good.
const opened = new Map<string, Promise<Book>>();

export function BookGate({ children }: { children: ReactNode }): ReactNode {
  const name = useBookName();
  const [book, setBook] = useState<Book>();
  useEffect(() => {
    const opening = opened.get(name) ?? openBook(name);
    opened.set(name, opening);
    void opening.then(setBook);
  }, [name]);
  return (
    book?.name === name && (
      <BookContext key={name} value={book}>
        {children}
      </BookContext>
    )
  );
}
