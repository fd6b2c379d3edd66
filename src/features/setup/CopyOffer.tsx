import History from '@icons/archive-arrow-up';
import { useState, type ReactElement } from 'react';
import { useBook, useOnce } from '@/hooks/book';
import { describeCopy, useCopies } from '@/hooks/copies';
import { restoreCopy } from '@/hooks/restoring';
import { useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { lastReached } from '@/store/backup/changeLog';
import { Button } from '@/ui/Button';
import { Callout } from '@/ui/Status';

/** With no books but with copies, the database was damaged or lost: the newest copy is offered, then older ones. */
export function CopyOffer(): ReactElement | null {
  const translator = useTranslator();
  const book = useBook();
  const once = useOneAtATime();
  const [place, setPlace] = useState(0);
  const { copies: listed, failed } = useCopies();
  const copies = listed ?? [];
  const hadBooks = useOnce(lastReached) !== undefined;
  const copy = copies[place % copies.length];
  if (failed) return <Callout tone="warning" icon={History} text={translator.t('backup.copiesUnread')} />;
  if (!copy)
    return hadBooks && listed ? (
      <Callout tone="warning" icon={History} text={translator.t('backup.copyGone')} />
    ) : null;
  return (
    <Callout icon={History} text={translator.t('backup.copyFound', describeCopy(translator, copy))}>
      <Button
        label={translator.t('backup.restoreCopy')}
        onPress={() => once(() => restoreCopy(book, copy))}
        testID="restore-copy"
      />
      {copies.length > 1 && (
        <Button
          kind="plain"
          label={translator.t('backup.olderCopy')}
          onPress={() => setPlace(place + 1)}
          testID="older-copy"
        />
      )}
    </Callout>
  );
}
