import CalendarClock from '@icons/calendar-clock';
import Plus from '@icons/plus';
import Repeat from '@icons/repeat';
import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { horizonFrom } from '@/books/promises/dues';
import { useLive, usePages } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { comingUp, upcomingPage, type Upcoming } from '@/store/queries/comingUp';
import { Button } from '@/ui/Button';
import { Card, Divider, Inline, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { WeekFigures } from '@/widgets/comingUp/WeekFigures';
import { UpcomingCard } from './UpcomingCard';

function groupOf({ date }: Upcoming, today: Day): 'overdue' | 'week' | 'later' {
  return date < today ? 'overdue' : date <= horizonFrom(today) ? 'week' : 'later';
}

export default function ComingUpScreen(): ReactElement {
  const { t, day, money } = useTranslator();
  const go = useGo();
  const today = useToday();
  const week = useLive(comingUp, today);
  const { rows, more } = usePages(upcomingPage, { today });

  function renderItem({ item, index }: { item: Upcoming; index: number }): ReactElement {
    const [group, before] = [groupOf(item, today), rows?.[index - 1]];
    return (
      <>
        {(!before || groupOf(before, today) !== group) && (
          <Heading type="strong" style={{ marginHorizontal: space.l, marginTop: space.l }}>
            {t(`comingUp.groups.${group}`)}
          </Heading>
        )}
        <UpcomingCard row={item} />
      </>
    );
  }
  const header = week && (!week.isEmpty || week.hasOrders) && (
    <Stack style={{ paddingHorizontal: space.l }}>
      <Card flush>
        {!week.isEmpty && (
          <>
            <Text type="label" colour="muted" style={{ paddingHorizontal: space.m, paddingTop: space.m }}>
              {t('comingUp.upTo', { day: day(horizonFrom(today), 'short'), cash: money(week.cash) })}
            </Text>
            <WeekFigures week={week} />
          </>
        )}
        {!week.isEmpty && week.hasOrders && <Divider />}
        {week.hasOrders && (
          <Row
            title={t('orders.all')}
            look={lookOf({ kind: 'deposits' })}
            onPress={() => go.navigate('Orders')}
            testID="open-orders"
          />
        )}
      </Card>
    </Stack>
  );
  const footer = (
    <Inline wrap>
      <Button
        grow
        small
        kind="soft"
        icon={Repeat}
        label={t('repeats.title')}
        onPress={() => go.navigate('RepeatForm')}
        testID="add-repeat"
      />
      <Button
        grow
        small
        icon={Plus}
        label={t('orders.title')}
        onPress={() => go.navigate('OrderForm')}
        testID="add-order"
      />
    </Inline>
  );
  return (
    <Screen list title={t('comingUp.title')} footer={footer}>
      <List
        data={week && rows}
        keyExtractor={({ id, date }) => `${id} ${date}`}
        renderItem={renderItem}
        onEndReached={more}
        ListHeaderComponent={header || undefined}
        ListEmptyComponent={
          week && rows && <EmptyState look={{ shape: CalendarClock }} text={t('comingUp.empty')} />
        }
      />
    </Screen>
  );
}
