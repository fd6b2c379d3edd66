import type { ReactElement } from 'react';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline } from '@/ui/Layout';
import { Figure } from '@/ui/Text';
import { discountOf, totalOf, type Draft } from './draft';
import { isNumber } from './line';

/** Stands above Save whenever the amount alone does not tell what will be saved, or may be out of sight. */
export function PaymentSummary({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, money } = useTranslator();
  const draft = useFields(form).values;
  const discount = discountOf(draft);
  const paid = draft.personId !== null && isNumber(draft.paid) ? draft.paid : 0;
  if (!discount && !paid && draft.lines.length === 1) return null;
  const parts = [
    discount && `${t('form.discount')} ${money(discount)}`,
    paid && `${t('receipt.paid')} ${money(paid)}`,
  ];
  return (
    <Inline wrap apart gap="none" testID="reckoning">
      <Figure type="caption" colour="muted" maxFontSizeMultiplier={1.15}>
        {parts.filter(Boolean).join(' · ')}
      </Figure>
      <Figure maxFontSizeMultiplier={1.15} style={{ marginLeft: 'auto' }}>
        {`${t(paid ? 'receipt.onCredit' : 'common.total')} ${money(totalOf(draft) - paid)}`}
      </Figure>
    </Inline>
  );
}
