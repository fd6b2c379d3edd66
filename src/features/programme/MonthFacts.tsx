import type { ReactElement } from 'react';
import type { MonthSummary } from '@/books/programme/summary';
import type { Translator } from '@/i18n/translator';
import { Fact } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { monthFacts } from './wording';

/** The owner and the facilitator see a month in the same words. */
export function MonthFacts({
  month,
  translator,
}: {
  month: MonthSummary;
  translator: Translator;
}): ReactElement {
  return (
    <Stack gap="xs">
      {monthFacts(translator, month).map(({ field, label, figure }) => (
        <Fact key={field} label={label} figure={figure} testID={`${field}-${month.month}`} />
      ))}
    </Stack>
  );
}
