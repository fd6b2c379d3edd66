import Info from '@icons/info';
import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { otherSalesOn } from '@/store/recent';
import { Callout } from '@/ui/Status';
import { useLive } from '@/widgets/book';
import type { Draft } from './draft';

export function DayTotalHint({ draft }: { draft: Pick<Draft, 'id' | 'date'> }): ReactElement {
  const { t, money } = useWords();
  const recorded = useLive(otherSalesOn, draft.date, draft.id);
  return (
    <Callout
      icon={Info}
      text={recorded ? t('form.dayTotalRest', { amount: money(recorded) }) : t('form.dayTotalHint')}
    />
  );
}
