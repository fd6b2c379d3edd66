import type { ReactElement } from 'react';
import type { PlanNumbers } from '@/books/plan/records';
import { useTranslator } from '@/i18n/useTranslator';
import { Choice } from '@/ui/fields/Choice';
import type { Bound } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';

/** Whether sales are counted by the day or by the month, and how many days a month has. */
export function CountingFields({
  soldPer,
  workingDays,
}: {
  soldPer: Bound<PlanNumbers['soldPer']>;
  workingDays: Bound<number>;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <>
      <Choice
        label={t('price.countBy')}
        options={(['day', 'month'] as const).map((value) => ({ value, label: t(`price.counted.${value}`) }))}
        {...soldPer}
      />
      {(soldPer.value === 'day' || !!workingDays.error) && (
        <NumberField
          kind="whole"
          label={t('price.workingDays')}
          {...workingDays}
          onChange={(days) => workingDays.onChange(days as number)}
        />
      )}
    </>
  );
}
