import type { ReactElement } from 'react';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Field } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { GAPS, Inline } from '@/ui/Layout';
import { Revealed } from '@/ui/Scroll';
import { CashReceived } from './CashReceived';
import type { Draft } from '@/books/entries/draft';
import { LinkedItem } from './LinkedItem';
import { CategoryChips, useStartsFromItems, type CategoryProps } from './Tiles';

function CategoryField(props: CategoryProps): ReactElement {
  return (
    <Field label={useTranslator().t('common.category')}>
      <Inline wrap>
        <CategoryChips {...props} />
      </Inline>
    </Field>
  );
}

const DETAILS = ['type', 'dayTotal', 'personId', 'paid', 'discount', 'note'] as const;

/** What most entries leave as it is. Each change of `calls` scrolls it into view. */
export function Details({
  calls,
  form,
  ...props
}: CategoryProps & { calls: number; form: FormStore<Draft> }): ReactElement {
  const { t } = useTranslator();
  const { values: draft, field } = useFields(form, DETAILS);
  const startsFromItems = useStartsFromItems(draft);
  const onCredit = draft.personId !== null;
  const haggled =
    !draft.dayTotal && (draft.type === 'sale' || draft.type === 'purchase' || draft.discount !== null);
  return (
    <Revealed on={calls} style={GAPS.l}>
      {haggled && !onCredit && draft.type === 'sale' && <CashReceived form={form} />}
      {onCredit && !draft.dayTotal && (
        <NumberField kind="amount" label={t('form.paidNow')} {...field('paid')} />
      )}
      {haggled && <NumberField kind="amount" label={t('form.discount')} {...field('discount')} />}
      <TextField label={t('common.note')} maxLength={200} {...field('note')} />
      {(startsFromItems || draft.dayTotal) && <CategoryField {...props} />}
      <LinkedItem form={form} />
    </Revealed>
  );
}
