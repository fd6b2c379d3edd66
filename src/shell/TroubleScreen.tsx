import LifeBuoy from '@icons/life-buoy';
import { useEffect, useState, type ReactElement } from 'react';
import { ValidationError } from '@/books/errors';
import { useBookName } from '@/hooks/bookName';
import { askForTillBack, useLentShift } from '@/hooks/lending';
import { restart, setAsideAndRestart } from '@/hooks/opening';
import { notifyFailure } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { listCopies } from '@/store/backup/copyList';
import { isDamage, type Book } from '@/store/database/book';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';

function troubleOf(
  error: unknown,
  opened: boolean,
): 'otherTab' | 'newer' | 'damaged' | 'crash' | 'cannotOpen' {
  if (error instanceof ValidationError && error.code === 'otherTab') return 'otherTab';
  if (error instanceof ValidationError && error.code === 'newerDatabase') return 'newer';
  return isDamage(error) ? 'damaged' : opened ? 'crash' : 'cannotOpen';
}

function exportBook(book: Book, damaged: boolean): Promise<unknown> {
  return import('@/hooks/backups')
    .then((backups): unknown => (damaged ? backups.exportDamaged : backups.exportBackup)(book))
    .catch(notifyFailure);
}

export function TroubleScreen({
  error,
  book,
  onRetry,
}: {
  error: unknown;
  book?: Book;
  onRetry?: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const name = useBookName();
  const lent = useLentShift() !== undefined;
  const trouble = troubleOf(error, book !== undefined);

  const [hasCopies, setHasCopies] = useState(false);
  useEffect(
    () =>
      void listCopies().then(
        (copies) => setHasCopies(copies.length > 0),
        () => undefined,
      ),
    [],
  );
  const retry = (
    <Button
      label={t(onRetry ? 'trouble.backHome' : 'trouble.tryAgain')}
      onPress={() => (onRetry ?? restart)()}
      testID="try-again"
    />
  );
  // Backups and copies are the owner's.
  const whileLent = (
    <>
      <Button
        kind="soft"
        label={t('lending.takeBack')}
        onPress={() => askForTillBack(name)}
        testID="take-back-till"
      />
      {retry}
    </>
  );
  const footer = (
    <>
      {trouble === 'cannotOpen' && hasCopies && (
        <Button
          kind="soft"
          label={t('trouble.useCopy')}
          onPress={() => setAsideAndRestart(name)}
          testID="set-aside"
        />
      )}
      {book && (
        <Button
          kind="soft"
          label={t('backup.save')}
          onPress={() => exportBook(book, trouble === 'damaged')}
          testID="export-backup"
        />
      )}
      {trouble === 'damaged' ? (
        <Button label={t('trouble.setAside')} onPress={() => setAsideAndRestart(name)} testID="set-aside" />
      ) : (
        retry
      )}
    </>
  );
  return (
    <Screen title={t(`trouble.${trouble}.title`)} footer={lent ? whileLent : footer}>
      <EmptyState
        look={{ shape: LifeBuoy, tint: 'warning' }}
        text={t(lent && trouble === 'damaged' ? 'lending.callOwner' : `trouble.${trouble}.text`)}
      />
    </Screen>
  );
}
