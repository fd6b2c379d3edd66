import ShieldCheck from '@icons/shield-check';
import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { withSharedCode } from '@/platform/sharedCode';
import { unsentChanges } from '@/store/backup/sent';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Callout } from '@/ui/Status';
import { steady } from '@/ui/steady';
import { useBook, useLiveSoon } from '@/widgets/book';
import { useBookName } from '@/widgets/bookName';

/** About a week of a small shop's work. */
const MUCH = 50;

export const BackupReminder = steady(function BackupReminder(): ReactElement | null {
  const { t, whole } = useWords();
  const book = useBook();
  const unsent = useLiveSoon(unsentChanges) ?? 0;
  if (useBookName() !== 'book' || unsent < MUCH) return null;
  const send = async (way: 'save' | 'share'): Promise<unknown> =>
    (await withSharedCode(() => import('@/widgets/backups'))).exportBackup(book, way);
  return (
    <Callout
      icon={ShieldCheck}
      text={t('backup.reminder', { number: whole(unsent) })}
      testID="backup-reminder"
    >
      <Inline wrap>
        <Button grow label={t('common.save')} onPress={() => send('save')} testID="reminder-save" />
        <Button grow label={t('common.share')} onPress={() => send('share')} testID="reminder-share" />
      </Inline>
    </Callout>
  );
});
