import type { ReactElement } from 'react';
import type { TransactionType } from '@/books/records/kinds';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, type ButtonKind } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';

export function AddButtons(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const button = (type: TransactionType, kind: ButtonKind, label: string, share: number): ReactElement => (
    <Button
      stacked
      small={type !== 'sale'}
      kind={kind}
      icon={lookOf({ type }).shape}
      label={label}
      onPress={() => go.navigate('TransactionForm', { type })}
      testID={`add-${type}`}
      style={{ flexGrow: share, flexShrink: 1 }}
    />
  );
  return (
    <Inline gap="xs" style={{ alignItems: 'stretch' }}>
      {button('sale', 'in', t('home.addSale'), 4)}
      {button('purchase', 'danger', t('home.addPurchase'), 1)}
      {button('expense', 'danger', t('home.addExpense'), 1)}
    </Inline>
  );
}
