import Calculator from '@icons/calculator';
import CalendarCheck from '@icons/calendar-check';
import ChartColumn from '@icons/chart-column';
import type { ReactElement } from 'react';
import { BUILT_IN } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { ComingUpChip } from '@/widgets/comingUp/ComingUpCard';

export function Shortcuts(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const style = { flexGrow: 1, minWidth: '45%', justifyContent: 'flex-start' } as const;
  return (
    <Inline wrap style={{ alignItems: 'stretch' }}>
      <Chip
        style={style}
        icon={PICTURES.house}
        label={t('common.tookForHome')}
        onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: BUILT_IN.owner })}
        testID="took-for-home"
      />
      <Chip
        style={style}
        icon={CalendarCheck}
        label={t('form.dayTotal')}
        onPress={() => go.navigate('TransactionForm', { type: 'sale', dayTotal: true })}
        testID="day-total"
      />
      <Chip
        style={style}
        icon={Calculator}
        label={t('common.closeDay')}
        onPress={() => go.navigate('CloseDay')}
        testID="close-day"
      />
      <Chip
        style={style}
        icon={ChartColumn}
        label={t('common.reports')}
        onPress={() => go.navigate('Reports')}
        testID="open-reports"
      />
      <ComingUpChip style={style} />
    </Inline>
  );
}
