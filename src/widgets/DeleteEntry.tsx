import Trash from '@icons/trash';
import type { ReactElement } from 'react';
import { rowKey } from '@/books/entries/listed';
import { useBook } from '@/hooks/book';
import { useDelete } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { deleteEntry } from '@/store/commands/entries';
import { partsDeletedWith } from '@/store/queries/listedParts';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Layout';
import { EntryLine } from './EntryRow';

/** Asks, showing all that would go, then deletes an entry. Gives true if it did. */
export function useDeleteEntry(): (entryId: string) => Promise<boolean> {
  const { t } = useTranslator();
  const book = useBook();
  const askToDelete = useDelete();
  return async (entryId) => {
    const parts = await book.read((db) => partsDeletedWith(db, entryId));
    const content = parts.length > 0 && (
      <Card flush testID="deleted-parts">
        {parts.map((part) => (
          <EntryLine key={rowKey(part)} entry={part} testID="deleted-part" />
        ))}
      </Card>
    );
    return askToDelete(
      t(parts.length > 1 ? 'form.deleteAllQuestion' : 'form.deleteQuestion'),
      (writer) => deleteEntry(writer, entryId),
      content,
    );
  };
}

export function DeleteEntryButton({
  entryId,
  onGone,
}: {
  entryId: string;
  onGone: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const remove = useDeleteEntry();
  return (
    <Button
      kind="danger"
      icon={Trash}
      label={t('common.delete')}
      onPress={async () => (await remove(entryId)) && onGone()}
      testID="delete-record"
      small
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
