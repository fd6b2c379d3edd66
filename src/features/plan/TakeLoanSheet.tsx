import type { ReactElement } from 'react';
import type { LoanTerms } from '@/books/records/account';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { keepOffer, takeLoan } from '@/store/commands/loans';
import type { Writer } from '@/store/database/writer';
import { TextField } from '@/ui/fields/TextField';
import { WalletField } from '@/widgets/AccountPicker';
import { DateField } from '@/widgets/DateField';
import { FormSheet } from '@/widgets/FormSheet';

interface Props {
  name: string;
  terms: LoanTerms;
  /** It is the loan that the plan expects. */
  planned: boolean;
  /** The offer that it was, which is then no longer one. */
  offerId: string;
  onClose: () => void;
  onTaken: () => void;
}

export function TakeLoanSheet({ name, terms, planned, offerId, onClose, onTaken }: Props): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const form = useRecordForm({
    id: newId(),
    name: name.trim() || t('money.kind.loan'),
    walletId: BUILT_IN.wallet as string,
    firstPayment: terms.firstPayment,
  });
  const { firstPayment, ...loan } = form.values;
  async function take(writer: Writer): Promise<void> {
    await takeLoan(writer, {
      ...loan,
      terms: { ...terms, firstPayment },
      feeCategory: presetCategory(translator, 'expense', 'fees', 'percent'),
      savingsName: t('loan.savingsWith', { name: loan.name }),
      planned,
    });
    await keepOffer(writer, offerId, null);
  }
  return (
    <FormSheet title={t('loan.take')} form={form} command={take} onClose={onClose} onSaved={onTaken}>
      <TextField label={t('loan.lender')} maxLength={60} {...form.field('name')} />
      <WalletField label={t('money.toAccountId')} {...form.field('walletId')} />
      <DateField label={t('loan.firstPayment')} {...form.field('firstPayment')} />
    </FormSheet>
  );
}
