import type { ReactElement } from 'react';
import { newId } from '@/books/records/id';
import { TAG_KINDS, type Tag } from '@/books/records/tag';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { saveTag } from '@/store/commands/tags';
import { getTag } from '@/store/queries/tags';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { LookField } from '@/ui/fields/LookField';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { lookOfTag, picturedTag } from '@/ui/pictures/tagLook';
import { Screen } from '@/ui/Screen';

function TagForm({ tag }: { tag: Tag | null }): ReactElement {
  const { t, nameOf } = useTranslator();
  const form = useRecordForm({
    id: tag?.id ?? newId(),
    kind: tag?.kind ?? 'lot',
    name: tag?.name ?? '',
    units: tag?.units ?? null,
    icon: tag?.icon ?? null,
    colour: tag?.colour ?? null,
  });
  const leave = useLeave(form.isDirty);
  const { kind, name } = form.values;
  const save = async (): Promise<unknown> =>
    (await form.save((writer) => saveTag(writer, form.values, nameOf), {
      done: t('stock.saved', { item: name.trim() }),
    })) && leave();
  return (
    <Screen
      title={tag?.name ?? t('tags.add')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      {!tag && (
        <Choice
          label={t('stock.kind')}
          hint={t(`tags.means.${kind}`)}
          options={TAG_KINDS.map((value) => ({
            value,
            label: t(`tags.kinds.${value}`),
            icon: lookOfTag({ kind: value }).shape,
          }))}
          {...form.field('kind')}
        />
      )}
      <TextField label={t('common.name')} maxLength={60} {...form.field('name')} />
      {kind === 'lot' && (
        <NumberField
          kind="quantity"
          label={t('tags.units')}
          hint={t('tags.unitsMean')}
          {...form.field('units')}
        />
      )}
      <LookField thing={picturedTag(form.values)} onChange={form.set} />
    </Screen>
  );
}

/** Adds or edits a lot or an activity. */
export default function TagScreen(): ReactElement | null {
  const tag = useOnce(getTag, useParams<'TagForm'>()?.tagId ?? '');
  return tag === undefined ? null : <TagForm tag={tag} />;
}
