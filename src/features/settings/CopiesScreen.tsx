import History from '@icons/archive-arrow-up';
import Folder from '@icons/folder';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useBook } from '@/hooks/book';
import { describeCopy, useCopies } from '@/hooks/copies';
import { longJob } from '@/hooks/longJob';
import { restoreCopy } from '@/hooks/restoring';
import { notifyFailure, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { outsideFolder } from '@/platform/files/folder';
import { preferences } from '@/platform/preferences';
import { copyToFolder, FOLDER_FAILED_KEY, FOLDER_KEY } from '@/store/backup/copies';
import { Toggle } from '@/ui/fields/Choice';
import { Card } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Callout, EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';

async function folderState(): Promise<'off' | 'on' | 'failed'> {
  if ((await preferences.get(FOLDER_KEY)) === null) return 'off';
  return (await preferences.get(FOLDER_FAILED_KEY)) === null ? 'on' : 'failed';
}

function FolderToggle(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  const { data: state = 'off', refetch } = useQuery(
    { queryKey: ['folder'], queryFn: folderState, gcTime: 0 },
    book.cache,
  );
  async function turn(on: boolean): Promise<void> {
    const folder = on ? await outsideFolder.pick() : null;
    await (folder === null ? preferences.remove(FOLDER_KEY) : preferences.set(FOLDER_KEY, folder));
    await longJob(t('backup.copying'), () => copyToFolder(book)).catch(notifyFailure);
    await refetch();
  }
  return (
    <Card flush>
      <Toggle
        title={t('backup.folder')}
        detail={t(state === 'failed' ? 'backup.folderFailed' : 'backup.folderWhy')}
        look={{ shape: Folder, tint: state === 'failed' ? 'out' : 'accent' }}
        value={state !== 'off'}
        onChange={(on) => void turn(on)}
        testID="copy-to-folder"
      />
    </Card>
  );
}

export default function CopiesScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const book = useBook();
  const once = useOneAtATime();
  const { copies, failed } = useCopies();
  return (
    <Screen title={t('backup.copies')}>
      <Text colour="muted">{t('backup.copiesWhy')}</Text>
      {outsideFolder.available && <FolderToggle />}
      {failed && <Callout tone="warning" icon={History} text={t('backup.copiesUnread')} />}
      {copies?.length === 0 && <EmptyState look={{ shape: History }} text={t('backup.noCopies')} />}
      {!!copies?.length && (
        <Card flush>
          {copies.map((copy) => {
            const { business, when, entries, cash } = describeCopy(translator, copy);
            const detail = [business, entries, copy.reason !== 'auto' && t(`backup.before.${copy.reason}`)]
              .filter(Boolean)
              .join(' · ');
            return (
              <Row
                key={copy.name}
                title={when}
                detail={detail}
                figure={cash}
                look={{ shape: History }}
                onPress={() => once(() => restoreCopy(book, copy))}
                testID="copy"
              />
            );
          })}
        </Card>
      )}
    </Screen>
  );
}
