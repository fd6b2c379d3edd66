import Upload from '@icons/upload';
import type { ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { useBook } from '@/hooks/book';
import { pickAndRestore } from '@/hooks/restoring';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';

export function RestoreButton({ style }: { style: ViewStyle }): ReactElement {
  const book = useBook();
  return (
    <Button
      small
      style={style}
      kind="soft"
      icon={Upload}
      label={useTranslator().t('backup.restore')}
      onPress={() => pickAndRestore(book)}
      testID="restore-backup"
    />
  );
}
