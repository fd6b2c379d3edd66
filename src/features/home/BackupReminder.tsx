import Download from '@icons/download';
import Share from '@icons/share-2';
import ShieldCheck from '@icons/shield-check';
import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { useBook, useLiveSoon } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { useCopyFailed } from '@/hooks/safekeeping';
import { useTranslator } from '@/i18n/useTranslator';
import { unsentChanges } from '@/store/backup/sent';
import type { Book } from '@/store/database/book';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { Callout } from '@/ui/Status';

/** About a week of a small shop's work. */
const MUCH = 50;

async function send(book: Book, way: 'save' | 'share'): Promise<unknown> {
  return (await import('@/hooks/backups')).exportBackup(book, way);
}

export function BackupReminder(): ReactElement | null {
  const { t, whole } = useTranslator();
  const book = useBook();
  const unsent = useLiveSoon(unsentChanges) ?? 0;
  const failed = useCopyFailed();
  if (useBookName() !== 'book' || (unsent < MUCH && !failed)) return null;

  return (
    <Callout
      icon={failed ? TriangleAlert : ShieldCheck}
      tone={failed ? 'out' : 'accent'}
      text={failed ? t('backup.copyFailed') : t('backup.reminder', { number: whole(unsent) })}
      testID={failed ? 'copy-failed' : 'backup-reminder'}
    >
      <Inline wrap>
        <Button
          grow
          icon={Download}
          label={t('common.save')}
          onPress={() => send(book, 'save')}
          testID="reminder-save"
        />
        <Button
          grow
          icon={Share}
          label={t('common.share')}
          onPress={() => send(book, 'share')}
          testID="reminder-share"
        />
      </Inline>
    </Callout>
  );
}
