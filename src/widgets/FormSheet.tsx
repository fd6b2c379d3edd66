import type { ReactElement, ReactNode } from 'react';
import { useWords } from '@/i18n/useWords';
import type { Command } from '@/store/write/perform';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/Sheet';
import { confirmDiscard } from './useLeave';
import type { RecordForm } from './useRecordForm';

interface Props<Values> {
  title: string;
  form: RecordForm<Values>;
  command: Command<unknown>;
  onClose: () => void;
  /** In place of closing, after a save. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A small form over the screen, with Save at the bottom. It asks before typed values are lost. */
export function FormSheet<Values>({
  title,
  form,
  command,
  onClose,
  onSaved = onClose,
  children,
}: Props<Values>): ReactElement {
  const { t } = useWords();
  async function save(): Promise<void> {
    if (await form.save(command, { done: t('common.saved') })) onSaved();
  }
  async function close(): Promise<void> {
    if (!form.isDirty() || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Button label={t('common.save')} onPress={save} testID="sheet-save" />}
    >
      {children}
    </Sheet>
  );
}
