import TriangleAlert from '@icons/triangle-exclamation-point';
import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import type { HomeFigures } from '@/store/home';
import { Card, Divider, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { Row } from '@/ui/Row';
import { useProfile } from '@/widgets/book';
import { useGo } from '@/widgets/navigation';
import { FigureCell } from '@/ui/FigureCell';

/** Debts, from the first one on, and the stock that runs low. */
export function Standing({ figures }: { figures: HomeFigures }): ReactElement | null {
  const { t, money, whole } = useWords();
  const { modules } = useProfile();
  const go = useGo();
  const { owedToMe, iOwe, hasDebts, lowStock } = figures;
  if (!hasDebts && !modules.inventory) return null;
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
      {hasDebts && modules.inventory && <Divider />}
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
