import type { ReactElement } from 'react';
import { newId } from '@/books/id';
import { TRANSACTION_TYPES } from '@/books/kinds';
import { useWords } from '@/i18n/useWords';
import { setUpBook } from '@/store/setUp';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { TextField } from '@/ui/TextField';
import { DateField } from '@/widgets/DateField';
import { useToday } from '@/widgets/today';
import { useRecordForm } from '@/widgets/useRecordForm';
import { RestoreButton } from './RestoreButton';

export default function SetupScreen(): ReactElement {
  const { t, language, currency } = useWords();
  const form = useRecordForm({ name: '', openingCash: null as number | null, startDate: useToday() });
  const { name, openingCash, startDate } = form.values;
  const modules = { accounting: true, inventory: true, plan: true };
  const save = (): Promise<unknown> =>
    form.save((writer) =>
      setUpBook(writer, {
        profile: { id: newId(), name, activityType: 'shop', currency, language, startDate, modules },
        openingCash: openingCash ?? 0,
        categories: TRANSACTION_TYPES.map((type) => ({
          id: newId(),
          type,
          label: t(`types.${type}`),
          order: 0,
        })),
      }),
    );
  return (
    <Screen title={t('appName')} footer={<Button label={t('common.save')} onPress={save} testID="save" />}>
      <TextField label={t('common.name')} {...form.field('name')} />
      <NumberField kind="amount" label={t('common.cashBalance')} {...form.field('openingCash')} />
      <DateField label={t('common.date')} {...form.field('startDate')} />
      <RestoreButton />
    </Screen>
  );
}
