import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { useOnce, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { activityOf } from '@/presets/starterKits';
import { saveBusiness } from '@/store/commands/setUp';
import { getOpeningCash } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Screen } from '@/ui/Screen';
import { DateField } from '@/widgets/DateField';
import { ActivityField } from '@/widgets/profileFields';

function BusinessForm({ opening }: { opening: Thousandths }): ReactElement {
  const { t } = useTranslator();
  const { name, activityType, startDate } = useProfile();
  const form = useRecordForm({ name, activityType, startDate, openingCash: opening as number | null });
  const leave = useLeave(form.isDirty);
  const { openingCash, ...fields } = form.values;
  async function save(): Promise<void> {
    if (
      await form.save((writer) => saveBusiness(writer, fields, openingCash ?? 0), { done: t('common.saved') })
    )
      leave();
  }
  return (
    <Screen
      title={t('settings.business')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <TextField label={t('settings.businessName')} maxLength={60} {...form.field('name')} />
      <ActivityField
        value={activityOf(fields.activityType)}
        onChange={(activity) => form.set({ activityType: activity })}
      />
      <NumberField kind="amount" label={t('settings.openingCash')} {...form.field('openingCash')} />
      <DateField label={t('settings.startDate')} {...form.field('startDate')} />
    </Screen>
  );
}

export default function BusinessScreen(): ReactElement | null {
  const opening = useOnce(getOpeningCash);
  return opening === undefined ? null : <BusinessForm opening={opening} />;
}
