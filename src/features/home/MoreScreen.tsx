import CalendarClock from '@icons/calendar-clock';
import Target from '@icons/target';
import type { ReactElement } from 'react';
import { amountOf } from '@/books/plan/loan';
import { paceOf } from '@/books/plan/pace';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { goalOf } from '@/store/queries/goal';
import { homeFigures } from '@/store/queries/home';
import { Card } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Row, type RowProps } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { TipCard } from './TipCard';

/** What is one tap away from Home. */
export default function MoreScreen(): ReactElement {
  const { t, money, day, digits } = useTranslator();
  const { modules, startDate } = useProfile();
  const go = useGo();
  const today = useToday();
  const figures = useLive(homeFigures, today);
  const goal = useLive(goalOf, today);
  if (!figures || !goal) return <Screen title={t('home.more')} />;

  const { payment, expectedIncome = 0 } = goal;
  const pace = paceOf(expectedIncome, figures.month.income, { startDate, today, digits });
  const openPlan = (): void => go.popTo('Tabs', { screen: 'Plan' });
  const places: (RowProps | false | null | undefined)[] = [
    {
      title: t('money.title'),
      look: lookOf({ kind: 'wallet' }),
      onPress: () => go.navigate('Money'),
      testID: 'open-wallets',
    },
    {
      title: t('money.people'),
      look: lookOf({ kind: 'customer' }),
      onPress: () => go.navigate('Debts', { side: 'owedToMe' }),
      testID: 'open-people',
    },
    {
      title: t('comingUp.shortcut'),
      look: { shape: CalendarClock },
      onPress: () => go.navigate('ComingUp'),
      testID: 'open-coming-up',
    },
    figures.loans > 0 && {
      title: t('home.loans'),
      look: lookOf({ kind: 'loan' }),
      figure: money(figures.loans),
      figureTestID: 'loans',
      onPress: () => go.navigate('Money'),
      testID: 'open-loans',
    },
    payment && {
      title: payment.name,
      detail: t(payment.date < today ? 'loan.wasDue' : 'loan.due', { day: day(payment.date, 'short') }),
      look: lookOf({ kind: 'loan' }),
      figure: money(amountOf(payment)),
      figureColour: payment.date < today ? 'out' : 'text',
      figureTestID: 'next-payment',
      onPress: () => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: payment.loanId }),
      testID: 'pay-loan',
    },
    modules.plan &&
      (pace
        ? {
            title: t('plan.goal', { amount: money(expectedIncome) }),
            detail:
              pace.neededPerDay > 0
                ? t('plan.perDay', { amount: money(pace.neededPerDay) })
                : t('plan.reached'),
            look: { shape: Target },
            onPress: openPlan,
            testID: 'open-goal',
          }
        : { title: t('plan.setGoal'), look: { shape: Target }, onPress: openPlan, testID: 'set-goal' }),
  ];
  return (
    <Screen title={t('home.more')}>
      <Card flush>{places.map((place) => place && <Row key={place.testID} {...place} />)}</Card>
      {modules.plan && <TipCard />}
    </Screen>
  );
}
