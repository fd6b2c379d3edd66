import LifeBuoy from '@icons/life-buoy';
import type { ReactElement } from 'react';
import { Problem } from '@/books/problem';
import { useWords } from '@/i18n/useWords';
import { withSharedCode } from '@/platform/sharedCode';
import { restartApp } from '@/platform/storage';
import { isDamage, type Book } from '@/store/book';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { useBookName } from '@/widgets/bookName';
import { notifyFailure } from '@/widgets/useAction';
import { setAsideAndRestart } from './opening';

function troubleOf(
  error: unknown,
  opened: boolean,
): 'otherTab' | 'newer' | 'damaged' | 'crash' | 'cannotOpen' {
  if (error instanceof Problem && error.code === 'otherTab') return 'otherTab';
  if (error instanceof Problem && error.code === 'newerDatabase') return 'newer';
  return isDamage(error) ? 'damaged' : opened ? 'crash' : 'cannotOpen';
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
  const { t } = useWords();
  const name = useBookName();
  const trouble = troubleOf(error, book !== undefined);
  const exportBook = (opened: Book): Promise<unknown> =>
    withSharedCode(() => import('@/widgets/backups'))
      .then(({ exportBackup }) => exportBackup(opened))
      .catch(notifyFailure);
  const footer = (
    <>
      {book && (
        <Button
          kind="soft"
          label={t('backup.save')}
          onPress={() => exportBook(book)}
          testID="export-backup"
        />
      )}
      {trouble === 'damaged' ? (
        <Button label={t('trouble.setAside')} onPress={() => setAsideAndRestart(name)} testID="set-aside" />
      ) : (
        <Button
          label={t(onRetry ? 'trouble.backHome' : 'trouble.tryAgain')}
          onPress={() => (onRetry ?? restartApp)()}
          testID="try-again"
        />
      )}
    </>
  );
  return (
    <Screen title={t(`trouble.${trouble}.title`)} footer={footer}>
      <EmptyState look={{ shape: LifeBuoy, tint: 'warning' }} text={t(`trouble.${trouble}.text`)} />
    </Screen>
  );
}
