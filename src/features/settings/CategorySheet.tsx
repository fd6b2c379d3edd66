import Archive from '@icons/archive';
import type { ReactElement } from 'react';
import type { Category } from '@/books/records/category';
import { newId } from '@/books/records/id';
import type { TransactionType } from '@/books/records/kinds';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { archiveCategory, saveCategory } from '@/store/commands/categories';
import type { Writer } from '@/store/database/writer';
import { Button } from '@/ui/Button';
import { LookField } from '@/ui/fields/LookField';
import { TextField } from '@/ui/fields/TextField';
import { FormSheet } from '@/widgets/FormSheet';

export function CategorySheet({
  type,
  category,
  onClose,
}: {
  type: TransactionType;
  category?: Category;
  onClose: () => void;
}): ReactElement {
  const { t, nameOf } = useTranslator();
  const shown = category ? nameOf(category) : '';
  const form = useRecordForm({
    id: category?.id ?? newId(),
    type,
    label: shown,
    icon: category?.icon ?? null,
    colour: category?.colour ?? null,
  });
  const { values } = form;
  const save = (writer: Writer): Promise<void> => saveCategory(writer, values, nameOf);
  async function archive(id: string): Promise<void> {
    if (await form.save((writer) => archiveCategory(writer, id, true), { done: t('common.archived') }))
      onClose();
  }
  return (
    <FormSheet title={category ? shown : t('categories.add')} form={form} command={save} onClose={onClose}>
      <TextField label={t('common.name')} maxLength={40} {...form.field('label')} />
      <LookField thing={values} onChange={form.set} />
      {category && (
        <Button
          kind="soft"
          icon={Archive}
          label={t('common.archive')}
          onPress={() => archive(category.id)}
          testID="archive"
        />
      )}
    </FormSheet>
  );
}
