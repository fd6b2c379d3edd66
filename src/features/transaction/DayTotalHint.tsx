import Info from '@icons/info';
import type { ReactElement } from 'react';
import type { Draft } from '@/books/entries/draft';
import { useLive } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { recordedInTotal } from '@/store/queries/dayTotals';
import { Callout } from '@/ui/Status';

export function DayTotalHint({ draft }: { draft: Pick<Draft, 'id' | 'date'> }): ReactElement {
  const { t, money } = useTranslator();
  const recorded = useLive(recordedInTotal, draft.date, draft.id);
  return (
    <Callout
      icon={Info}
      text={recorded ? t('form.dayTotalRest', { amount: money(recorded) }) : t('form.dayTotalHint')}
    />
  );
}
