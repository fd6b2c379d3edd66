import ChevronRight from '@icons/chevron-right';
import type { ReactElement } from 'react';
import { monthOf, monthRange } from '@/books/calendar/day';
import type { Result } from '@/books/figures/totals';
import { isIncome, isOutflow, TRANSACTION_TYPES } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { FigureCell } from '@/ui/figures/FigureCell';
import { Card, Divider, Inline } from '@/ui/Layout';
import { Icon } from '@/ui/pictures/Icon';
import { MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export function MonthCard({ result }: { result: Result }): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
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
                month: translator.month(month, 'monthName'),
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
}
