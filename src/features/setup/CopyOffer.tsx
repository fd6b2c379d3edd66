import History from '@icons/archive-arrow-up';
import { useState, type ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Status';
import { useBook } from '@/widgets/book';
import { describeCopy, restoreCopy, useCopies } from '@/widgets/copies';

/** With no books but with copies, the database was damaged or lost: the newest copy is offered, then older ones. */
export function CopyOffer(): ReactElement | null {
  const words = useWords();
  const book = useBook();
  const [place, setPlace] = useState(0);
  const { copies = [], failed } = useCopies();
  const copy = copies[place % copies.length];
  if (failed) return <Callout tone="warning" icon={History} text={words.t('backup.copiesUnread')} />;
  if (!copy) return null;
  return (
    <Callout icon={History} text={words.t('backup.copyFound', describeCopy(words, copy))}>
      <Button
        label={words.t('backup.restoreCopy')}
        onPress={() => restoreCopy(book, copy)}
        testID="restore-copy"
      />
      {copies.length > 1 && (
        <Button
          kind="plain"
          label={words.t('backup.olderCopy')}
          onPress={() => setPlace(place + 1)}
          testID="older-copy"
        />
      )}
    </Callout>
  );
}
