import type { ReactElement } from 'react';
import { discountOf, draftTotal, type Draft } from '@/books/entries/draft';
import { isNumber } from '@/books/entries/draftLine';
import { totalOf } from '@/books/numbers/money';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline } from '@/ui/Layout';
import { Figure } from '@/ui/Text';

/** Stands above Save whenever the amount alone does not tell what will be saved, or may be out of sight. */
export function PaymentSummary({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, money } = useTranslator();
  const draft = useFields(form).values;
  const discount = discountOf(draft);
  const credit = draft.personId !== null;
  const paid = (credit && isNumber(draft.paid) ? draft.paid : 0) + totalOf(draft.otherPayments);
  if (!discount && !paid && draft.lines.length === 1) return null;
  const parts = [
    discount && `${t('form.discount')} ${money(discount)}`,
    paid && `${t(credit ? 'receipt.paid' : 'form.otherWallets')} ${money(paid)}`,
  ];
  return (
    <Inline wrap apart gap="none" testID="reckoning">
      <Figure type="caption" colour="muted" maxFontSizeMultiplier={1.15}>
        {parts.filter(Boolean).join(' · ')}
      </Figure>
      <Figure maxFontSizeMultiplier={1.15} style={{ marginLeft: 'auto' }}>
        {credit && paid
          ? `${t('receipt.onCredit')} ${money(draftTotal(draft) - paid)}`
          : `${t('common.total')} ${money(draftTotal(draft))}`}
      </Figure>
    </Inline>
  );
}
