import Target from '@icons/target';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { monthOf, monthRange } from '@/books/calendar/day';
import { paceOf } from '@/books/plan/pace';
import { isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/records/kinds';
import { useLiveSoon, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { goalOf } from '@/store/queries/goal';
import type { HomeFigures } from '@/store/queries/home';
import { Card, Divider, Inline } from '@/ui/Layout';
import { lookOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { ProgressBar } from '@/ui/Status';
import { space } from '@/ui/theme';
import { Cell } from './Cell';

function GoalCell({ figures }: { figures: HomeFigures }): ReactElement | null {
  const { t, money, digits } = useTranslator();
  const { startDate } = useProfile();
  const go = useGo();
  const today = useToday();
  const expected = useLiveSoon(goalOf, today)?.expectedIncome ?? 0;
  const pace = paceOf(expected, figures.month.income, { startDate, today, digits });
  if (!pace) return null;
  return (
    <Cell
      label={t('home.goal')}
      look={{ shape: Target }}
      figure={t('common.percent', { value: pace.percent })}
      onPress={() => go.navigate('Tabs', { screen: 'Plan' })}
      testID="plan-percent"
    >
      <View style={{ flexGrow: 1, minWidth: space.xxl }}>
        <ProgressBar
          percent={pace.percent}
          label={t('plan.goal', { amount: money(expected) })}
          tone={pace.percent >= 100 ? 'in' : 'accent'}
          testID="plan-progress"
        />
      </View>
    </Cell>
  );
}

/** This month's result, and the debts from the first one on. */
export function FiguresCard({ figures }: { figures: HomeFigures }): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const { modules } = useProfile();
  const go = useGo();
  const month = monthOf(useToday());
  const { month: result, hasDebts, owedToMe, iOwe } = figures;
  const list = (title: string, wanted: (type: string) => boolean) => (): void =>
    go.navigate('Entries', { title, range: monthRange(month), types: TRANSACTION_TYPES.filter(wanted) });
  return (
    <Card flush>
      <Inline wrap gap="none">
        <Cell
          label={t(result.profit < 0 ? 'home.lossIn' : 'home.profitIn', {
            month: translator.month(month, 'monthName'),
          })}
          look={{ shape: PICTURES.star, tint: result.profit < 0 ? 'out' : 'accent' }}
          figure={money(result.profit)}
          colour={result.profit < 0 ? 'out' : 'text'}
          onPress={() => go.navigate('Story')}
          testID="month-profit"
          openID="open-story"
        />
        {modules.plan && <GoalCell figures={figures} />}
      </Inline>
      <Inline wrap gap="none">
        <Cell
          label={t('common.income')}
          look={MONEY_IN}
          colour="in"
          figure={money(result.income)}
          onPress={list(t('common.income'), isIncome)}
          testID="month-income"
        />
        <Cell
          label={t('common.expenses')}
          look={MONEY_OUT}
          colour="out"
          figure={money(result.outflow)}
          onPress={list(t('common.expenses'), isOutflow)}
          testID="month-expenses"
        />
      </Inline>
      {hasDebts && <Divider />}
      {hasDebts && (
        <Inline wrap gap="none">
          <Cell
            label={t('common.owedToMe')}
            look={lookOf({ kind: 'customer' })}
            figure={money(owedToMe)}
            onPress={() => go.navigate('Debts', { side: 'owedToMe' })}
            testID="owed-to-me"
          />
          <Cell
            label={t('common.iOwe')}
            look={lookOf({ kind: 'supplier' })}
            figure={money(iOwe)}
            onPress={() => go.navigate('Debts', { side: 'iOwe' })}
            testID="i-owe"
          />
        </Inline>
      )}
    </Card>
  );
}
