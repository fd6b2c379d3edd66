import Upload from '@icons/upload';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useWords } from '@/i18n/useWords';
import { Button } from '@/ui/Button';
import { pickAndRestore } from '@/widgets/backups';
import { useBook } from '@/widgets/book';

export function RestoreButton({ style }: { style: ViewStyle }): ReactElement {
  const book = useBook();
  return (
    <Button
      small
      style={style}
      kind="soft"
      icon={Upload}
      label={useWords().t('backup.restore')}
      onPress={() => pickAndRestore(book)}
      testID="restore-backup"
    />
  );
}
