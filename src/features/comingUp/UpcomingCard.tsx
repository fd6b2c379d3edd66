import type { ReactElement } from 'react';
import { orderTitle } from '@/books/promises/order';
import { comesIn } from '@/books/promises/dues';
import { BUILT_IN } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { Upcoming } from '@/store/queries/comingUp';
import { Card } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Row, type RowProps } from '@/ui/Row';
import { space } from '@/ui/theme';
import { DueLabel } from '@/widgets/comingUp/DueLabel';
import { RepeatButtons, repeatLook, repeatTitle } from '@/widgets/comingUp/RepeatButtons';
import { settling } from '@/widgets/debts';

/** What a row says, and where it leads: to the order, to the repeating payment, or straight to paying what is due. */
function useRow(row: Upcoming): RowProps {
  const translator = useTranslator();
  const { t, nameOf, money } = translator;
  const go = useGo();
  switch (row.kind) {
    case 'order':
    case 'handBack':
      return {
        title: nameOf(row.order.customer),
        detail: t(`comingUp.kinds.${row.kind}`, { what: orderTitle(row.order) }),
        look: lookOf({ kind: 'deposits' }),
        onPress: () => go.navigate('Order', { orderId: row.id }),
      };
    case 'collect':
    case 'pay':
      return {
        title: nameOf(row.account),
        detail: t(row.kind === 'collect' ? 'common.owesMe' : 'common.iOwe'),
        look: lookOf(row.account),
        onPress: () => go.navigate('TransferForm', { ...settling(row.account), amount: row.amount }),
      };
    case 'instalment':
      return {
        title: nameOf(row.account),
        detail: t('comingUp.kinds.instalment', { count: row.times }),
        look: lookOf(row.account),
        onPress: () => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: row.id }),
      };
    case 'repeat':
      return {
        title: repeatTitle(translator, row.repeat),
        detail: t(`repeats.every.${row.repeat.every}`),
        look: repeatLook(row.repeat),
        figureDetail: row.times > 1 ? `${row.times} × ${money(row.repeat.amount)}` : undefined,
        onPress: () => go.navigate('RepeatForm', { repeatId: row.id }),
      };
  }
}

export function UpcomingCard({ row }: { row: Upcoming }): ReactElement {
  const { signed } = useTranslator();
  const today = useToday();
  const isIn = comesIn(row.kind);
  return (
    <Card flush style={{ marginHorizontal: space.l, marginTop: space.s }}>
      <Row
        {...useRow(row)}
        figure={signed(isIn ? row.amount : -row.amount)}
        figureColour={isIn ? 'in' : 'out'}
        testID="upcoming"
      >
        <DueLabel date={row.date} />
      </Row>
      {row.kind === 'repeat' && row.date <= today && <RepeatButtons repeat={row.repeat} />}
    </Card>
  );
}
