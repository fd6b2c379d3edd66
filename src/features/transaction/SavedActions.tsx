import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { deleteEntry } from '@/store/entries';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures';
import { useGo } from '@/widgets/navigation';
import { useDelete } from '@/widgets/useAction';
import type { Draft } from './draft';

/** What can be done with an entry that is in the book. */
export function SavedActions({
  draft,
  leave,
}: {
  draft: Draft;
  leave: (how?: () => void) => void;
}): ReactElement {
  const { t } = useWords();
  const go = useGo();
  const askToDelete = useDelete();
  const entryId = draft.lines[0]?.id ?? draft.id;
  async function remove(): Promise<void> {
    if (await askToDelete(t('form.deleteQuestion'), (writer) => deleteEntry(writer, entryId))) leave();
  }
  return (
    <Inline wrap>
      {draft.type === 'sale' && (
        <Button
          grow
          kind="soft"
          icon={PICTURES.undo}
          label={t('form.refund')}
          onPress={() => go.replace('RefundForm', { saleId: entryId })}
          testID="refund"
        />
      )}
      <Button grow kind="danger" icon={Trash} label={t('common.delete')} onPress={remove} testID="delete" />
    </Inline>
  );
}
