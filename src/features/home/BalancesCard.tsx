import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import type { HomeFigures } from '@/store/queries/home';
import { FigureCell } from '@/ui/figures/FigureCell';
import { Card, Divider, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';

type Props = Pick<HomeFigures, 'hasDebts' | 'owedToMe' | 'iOwe' | 'loans' | 'lowStock'>;

/** Debts, from the first one on, and the stock that runs low. */
export function BalancesCard({ hasDebts, owedToMe, iOwe, loans, lowStock }: Props): ReactElement | null {
  const { t, money, whole } = useTranslator();
  const { modules } = useProfile();
  const go = useGo();
  if (!hasDebts && loans === 0 && !modules.inventory) return null;
  return (
    <Card flush>
      {hasDebts && (
        <Inline wrap gap="none">
          <FigureCell
            label={t('common.owedToMe')}
            look={lookOf({ kind: 'customer' })}
            figure={money(owedToMe)}
            onPress={() => go.navigate('Debts', { side: 'owedToMe' })}
            testID="owed-to-me"
          />
          <FigureCell
            label={t('common.iOwe')}
            look={lookOf({ kind: 'supplier' })}
            figure={money(iOwe)}
            onPress={() => go.navigate('Debts', { side: 'iOwe' })}
            testID="i-owe"
          />
        </Inline>
      )}
      {loans > 0 && (
        <Row
          title={t('home.loans')}
          look={lookOf({ kind: 'loan' })}
          figure={money(loans)}
          figureTestID="loans"
          onPress={() => go.navigate('Money')}
          testID="open-loans"
        />
      )}
      {(hasDebts || loans > 0) && modules.inventory && <Divider />}
      {modules.inventory && (
        <Row
          title={t('home.lowStock')}
          look={lowStock > 0 ? { shape: TriangleAlert, tint: 'warning' } : lookOf({ kind: 'stock' })}
          figure={whole(lowStock)}
          figureTestID="low-stock-count"
          onPress={() =>
            lowStock > 0 ? go.navigate('ShoppingList') : go.navigate('Tabs', { screen: 'Inventory' })
          }
          testID="open-low-stock"
        />
      )}
    </Card>
  );
}
