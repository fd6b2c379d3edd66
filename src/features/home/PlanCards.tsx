import Target from '@icons/target';
import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { amountOf } from '@/books/plan/loan';
import { paceOf } from '@/books/plan/pace';
import { BUILT_IN } from '@/books/records/kinds';
import { useLiveSoon, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { goalOf } from '@/store/queries/goal';
import { Card } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { ProgressBar } from '@/ui/Status';

/** This month's goal, and the next loan payment. */
export function PlanCards({ income }: { income: Thousandths }): ReactElement | null {
  const { t, money, day, digits } = useTranslator();
  const { modules, startDate } = useProfile();
  const go = useGo();
  const today = useToday();
  const goal = useLiveSoon(goalOf, today);
  if (!goal || (!modules.plan && !goal.payment)) return null;
  const { payment, expectedIncome = 0 } = goal;
  const pace = paceOf(expectedIncome, income, { startDate, today, digits });
  const title = t('plan.goal', { amount: money(expectedIncome) });
  const openPlan = (): void => go.navigate('Tabs', { screen: 'Plan' });
  return (
    <Card flush>
      {modules.plan && !pace && (
        <Row title={t('plan.setGoal')} look={{ shape: Target }} onPress={openPlan} testID="set-goal" />
      )}
      {modules.plan && pace && (
        <>
          <Row
            title={title}
            detail={
              pace.neededPerDay > 0
                ? t('plan.perDay', { amount: money(pace.neededPerDay) })
                : t('plan.reached')
            }
            look={{ shape: Target }}
            figure={t('common.percent', { value: pace.percent })}
            figureTestID="plan-percent"
            onPress={openPlan}
          />
          <Card style={{ borderWidth: 0, paddingTop: 0, paddingBottom: 12 }}>
            <ProgressBar
              percent={pace.percent}
              label={title}
              tone={pace.percent >= 100 ? 'in' : 'accent'}
              testID="plan-progress"
            />
          </Card>
        </>
      )}
      {payment && (
        <Row
          title={payment.name}
          detail={t(payment.date < today ? 'loan.wasDue' : 'loan.due', { day: day(payment.date, 'short') })}
          look={lookOf({ kind: 'loan' })}
          figure={money(amountOf(payment))}
          figureColour={payment.date < today ? 'out' : 'text'}
          figureTestID="next-payment"
          onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: payment.loanId })}
          testID="pay-loan"
        />
      )}
    </Card>
  );
}
