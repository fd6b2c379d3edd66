import type { ReactElement, ReactNode } from 'react';
import type { RecordForm } from '@/hooks/forms/useRecordForm';
import { confirmDiscard } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import type { Command } from '@/store/database/perform';
import { Button } from '@/ui/Button';
import { Sheet } from '@/ui/overlays/Sheet';

interface Props<Values> {
  title: string;
  form: RecordForm<Values>;
  command: Command<unknown>;
  /** In place of Save and Saved. */
  label?: string;
  done?: string;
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
  label,
  done,
  onClose,
  onSaved = onClose,
  children,
}: Props<Values>): ReactElement {
  const { t } = useTranslator();
  async function save(): Promise<void> {
    if (await form.save(command, { done: done ?? t('common.saved') })) onSaved();
  }
  async function close(): Promise<void> {
    if (!form.isDirty() || (await confirmDiscard())) onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      footer={<Button label={label ?? t('common.save')} onPress={save} testID="sheet-save" />}
    >
      {children}
    </Sheet>
  );
}
