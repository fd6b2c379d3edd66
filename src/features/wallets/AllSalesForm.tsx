import CalendarCheck from '@icons/calendar-check';
import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { recordDayTotal } from '@/store/commands/transactions';
import { recordedInTotal, type StoredTotal } from '@/store/queries/dayTotals';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { AccountField } from '@/widgets/AccountPicker';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { TagField } from '@/widgets/TagPicker';

/** Corrects a format 1 book's total of all a day's sales. No new one is made. */
export function AllSalesForm({ total }: { total: StoredTotal }): ReactElement {
  const { t, money } = useTranslator();
  const { id, date, note, tag, accountId, categoryId } = total;
  const form = useRecordForm({ date, note, tag, accountId, amount: total.amount as Thousandths | null });
  const leave = useLeave(form.isDirty);
  const recorded = useLive(recordedInTotal, form.values.date, id);

  async function save(): Promise<void> {
    const entry = { ...form.values, id, categoryId, amount: form.values.amount ?? 0 };
    if (await form.save((writer) => recordDayTotal(writer, entry), { done: t('common.saved') })) leave();
  }
  return (
    <Screen
      title={t('entries.dayTotal')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <Callout
        icon={CalendarCheck}
        text={recorded ? t('close.allSalesRest', { amount: money(recorded) }) : t('close.allSales')}
      />
      <NumberField kind="amount" label={t('common.amount')} {...form.field('amount')} />
      <AccountField
        label={t('money.toAccountId')}
        kinds={['wallet', 'customer']}
        {...form.field('accountId')}
      />
      <TagField {...form.field('tag')} />
      <DateField label={t('common.date')} {...form.field('date')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      <DeleteEntryButton entryId={id} onGone={leave} />
    </Screen>
  );
}
