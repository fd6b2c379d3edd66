import Archive from '@icons/archive';
import Trash from '@icons/trash';
import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { useAction, useDelete } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import type { Command } from '@/store/database/perform';
import type { Writer } from '@/store/database/writer';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { confirm } from '@/ui/overlays/overlays';
import { Callout } from '@/ui/Status';

interface Props {
  table: 'items' | 'accounts';
  record: { id: string; name: string; archived: boolean };
  /** Refuses with `inUse` if anything refers to the record. */
  remove: (writer: Writer, id: string) => Promise<void>;
  onGone: () => void;
  /** What the user should know before it is archived. */
  warning?: string;
}

/** Deletes an item or account, or offers to archive one that is in use; brings an archived one back. */
export function RemoveButton({
  table,
  record: { id, name, archived },
  remove,
  onGone,
  warning,
}: Props): ReactElement {
  const { t } = useTranslator();
  const act = useAction();
  const archive = (value: boolean): Promise<unknown> =>
    act((writer) => writer.update(table, id, { archived: value }), {
      done: t(value ? 'common.archived' : 'common.saved'),
    });

  async function tryToDelete(): Promise<void> {
    let inUse = false;
    const done = await act((writer) => remove(writer, id), {
      keep: 'deleted',
      done: t('common.deleted'),
      onInvalid: ({ code }) => (inUse = code === 'inUse'),
    });
    if (done) onGone();
    else if (
      inUse &&
      (await confirm({
        title: t('common.cannotDelete', { name }),
        message: t('problems.inUse'),
        content: !!warning && (
          <Callout tone="warning" icon={TriangleAlert} text={warning} testID="archive-warning" />
        ),
        label: t('common.archive'),
      }))
    )
      await archive(true);
  }
  return (
    <Chip
      style={{ flexGrow: 1 }}
      icon={archived ? Archive : Trash}
      label={t(archived ? 'common.unarchive' : 'common.delete')}
      onPress={archived ? () => archive(false) : tryToDelete}
      testID={archived ? 'unarchive' : 'delete'}
    />
  );
}

/** Asks, then deletes the record that a form is editing. */
export function DeleteButton({ command, onGone }: { command: Command; onGone: () => void }): ReactElement {
  const { t } = useTranslator();
  const askToDelete = useDelete();
  return (
    <Button
      kind="danger"
      icon={Trash}
      label={t('common.delete')}
      onPress={async () => (await askToDelete(t('form.deleteQuestion'), command)) && onGone()}
      testID="delete-record"
      small
      style={{ alignSelf: 'flex-start' }}
    />
  );
}
