import type { ReactElement } from 'react';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Card } from '@/ui/Layout';
import { lookOf, WARNING } from '@/ui/pictures/looks';
import { Cell } from './Cell';

export function LowStock({ count }: { count: number }): ReactElement {
  const { t, whole } = useTranslator();
  const go = useGo();
  return (
    <Card flush>
      <Cell
        label={t('home.lowStock')}
        look={count > 0 ? WARNING : lookOf({ kind: 'stock' })}
        figure={whole(count)}
        onPress={() =>
          count > 0 ? go.navigate('ShoppingList') : go.navigate('Tabs', { screen: 'Inventory' })
        }
        testID="low-stock-count"
        openID="open-low-stock"
      />
    </Card>
  );
}
