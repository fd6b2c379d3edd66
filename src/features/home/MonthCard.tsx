import ChevronRight from '@icons/chevron-right';
import type { ReactElement } from 'react';
import { monthOf, monthRange } from '@/books/day';
import { isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/kinds';
import type { Result } from '@/books/totals';
import { useWords } from '@/i18n/useWords';
import { FigureCell } from '@/ui/FigureCell';
import { Icon } from '@/ui/Icon';
import { Card, Divider, Inline } from '@/ui/Layout';
import { MONEY_IN, MONEY_OUT } from '@/ui/looks';
import { steady } from '@/ui/steady';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useGo } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';

export const MonthCard = steady(function MonthCard({ result }: { result: Result }): ReactElement {
  const words = useWords();
  const { t, money } = words;
  const go = useGo();
  const month = monthOf(useToday());
  const open = (title: string, wanted: (type: string) => boolean) => (): void =>
    go.navigate('Entries', { title, range: monthRange(month), types: TRANSACTION_TYPES.filter(wanted) });
  return (
    <Card flush>
      <Touchable
        onPress={() => go.navigate('Story')}
        testID="open-story"
        style={{ paddingHorizontal: space.m, paddingVertical: space.s }}
      >
        <Inline gap="xs">
          <Inline grow wrap apart>
            <Text type="strong">
              {t(result.profit < 0 ? 'home.lossIn' : 'home.profitIn', {
                month: words.month(month, 'monthName'),
              })}
            </Text>
            <Figure type="heading" colour={result.profit < 0 ? 'out' : 'text'} testID="month-profit">
              {money(result.profit)}
            </Figure>
          </Inline>
          <Icon shape={ChevronRight} colour="muted" size={18} />
        </Inline>
      </Touchable>
      <Divider />
      <Inline wrap gap="none">
        <FigureCell
          label={t('common.income')}
          look={MONEY_IN}
          colour="in"
          figure={money(result.income)}
          onPress={open(t('common.income'), isIncome)}
          testID="month-income"
        />
        <FigureCell
          label={t('common.expenses')}
          look={MONEY_OUT}
          colour="out"
          figure={money(result.outflow)}
          onPress={open(t('common.expenses'), isOutflow)}
          testID="month-expenses"
        />
      </Inline>
    </Card>
  );
});
