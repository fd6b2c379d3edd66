import History from '@icons/archive-arrow-up';
import Download from '@icons/download';
import Share from '@icons/share-2';
import Upload from '@icons/upload';
import type { ReactElement } from 'react';
import { exportBackup } from '@/hooks/backups';
import { useBook } from '@/hooks/book';
import { switchBook, useBookName } from '@/hooks/bookName';
import { useGo } from '@/hooks/navigation';
import { pickAndRestore } from '@/hooks/restoring';
import { useTranslator } from '@/i18n/useTranslator';
import { USUAL_WAY } from '@/platform/files/files';
import { confirm } from '@/ui/overlays/overlays';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const ICONS = { save: Download, share: Share };

export function BackupSection(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  const go = useGo();
  const real = useBookName() === 'book';
  const otherWay = USUAL_WAY === 'save' ? 'share' : 'save';
  async function leavePractice(): Promise<void> {
    if (
      await confirm({
        title: t('backup.restore'),
        message: t('practice.noRestore'),
        label: t('practice.leave'),
      })
    )
      switchBook('book');
  }

  return (
    <Section title={t('backup.title')}>
      <Row
        title={t(`backup.${USUAL_WAY}`)}
        detail={t('backup.why')}
        look={{ shape: ICONS[USUAL_WAY] }}
        onPress={() => exportBackup(book)}
        testID="export-backup"
      />
      <Row
        title={t(`backup.${otherWay}`)}
        look={{ shape: ICONS[otherWay] }}
        onPress={() => exportBackup(book, otherWay)}
        testID={`${otherWay}-backup`}
      />
      <Row
        title={t('backup.restore')}
        look={{ shape: Upload }}
        onPress={() => (real ? pickAndRestore(book) : leavePractice())}
        testID="restore-backup"
      />
      {real && (
        <Row
          title={t('backup.copies')}
          look={{ shape: History }}
          onPress={() => go.navigate('Copies')}
          testID="open-copies"
        />
      )}
    </Section>
  );
}
