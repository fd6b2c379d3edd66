import Info from '@icons/info';
import type { ReactElement } from 'react';
import { useLive } from '@/hooks/book';
import { useTranslator } from '@/i18n/useTranslator';
import { otherSalesOn } from '@/store/queries/recent';
import { Callout } from '@/ui/Status';
import type { Draft } from './draft';

export function DayTotalHint({ draft }: { draft: Pick<Draft, 'id' | 'date'> }): ReactElement {
  const { t, money } = useTranslator();
  const recorded = useLive(otherSalesOn, draft.date, draft.id);
  return (
    <Callout
      icon={Info}
      text={recorded ? t('form.dayTotalRest', { amount: money(recorded) }) : t('form.dayTotalHint')}
    />
  );
}
