import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/Layout';
import { NumberField } from '@/ui/NumberField';
import { TextField } from '@/ui/TextField';
import { WalletField } from '@/widgets/AccountPicker';
import { CategoryChips, useStartsFromItems, type CategoryProps } from './Tiles';

export function Details(props: CategoryProps): ReactElement {
  const { form } = props;
  const { t } = useWords();
  const draft = form.values;
  const startsFromItems = useStartsFromItems(draft);
  return (
    <>
      {draft.personId !== null && (
        <NumberField kind="amount" label={t('form.paidNow')} {...form.field('paid')} />
      )}
      {draft.personId !== null && !!draft.paid && (
        <WalletField label={t('common.wallet')} {...form.field('walletId')} />
      )}
      {startsFromItems && (
        <Field label={t('common.category')}>
          <Inline wrap>
            <CategoryChips {...props} />
          </Inline>
        </Field>
      )}
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
    </>
  );
}
