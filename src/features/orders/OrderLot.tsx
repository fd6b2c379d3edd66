import type { ReactElement } from 'react';
import { stateOf } from '@/books/promises/order';
import { linkTo } from '@/books/records/tag';
import { latestEntryDay } from '@/books/calendar/day';
import { useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { WholeOrder } from '@/store/queries/orders';
import { Button } from '@/ui/Button';
import { Fact } from '@/ui/figures/Fact';
import { Inline } from '@/ui/Layout';
import { MONEY_OUT } from '@/ui/pictures/looks';
import { Section } from '@/ui/Section';

/** The order's own result: so far, or as it will be at its price. */
export function OrderLot({ order }: { order: WholeOrder }): ReactElement | null {
  const { t, money, signed } = useTranslator();
  const { startDate } = useProfile();
  const go = useGo();
  const today = useToday();
  const { lot } = order;
  if (!lot) return null;
  const isOpen = stateOf(order) === 'open';
  const result = lot.brought + (isOpen ? order.price : 0) - lot.cost;
  const range = { from: startDate, to: latestEntryDay(today) };
  return (
    <Section padded title={t('orders.result')}>
      <Fact label={t('tags.cost')} figure={money(lot.cost)} testID="order-cost" />
      <Fact
        label={t(isOpen ? 'orders.willLeave' : 'orders.left')}
        figure={signed(result)}
        colour={result < 0 ? 'out' : 'in'}
        testID="order-result"
      />
      <Inline wrap>
        <Button
          grow
          kind="soft"
          icon={MONEY_OUT.shape}
          label={t('orders.addCost')}
          onPress={() => go.navigate('TransactionForm', { type: 'purchase', tag: linkTo(lot) })}
          testID="add-cost"
        />
        <Button
          grow
          kind="plain"
          label={t('tags.details')}
          onPress={() =>
            go.navigate('Report', { name: 'tag', range, about: { tagId: lot.id, title: lot.name } })
          }
          testID="open-lot"
        />
      </Inline>
    </Section>
  );
}
