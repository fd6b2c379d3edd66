import type { ReactElement, ReactNode } from 'react';
import { isTrade } from '@/books/entries/draft';
import { useBook, useOnce, useProfile } from '@/hooks/book';
import { useLentShift } from '@/hooks/lending';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { loadForm } from './loadForm';
import { TransactionForm } from './TransactionForm';
import { useShelf } from './useShelf';

/** Holds the form back until its tiles are read, so that it is drawn once and not first without them. */
function AfterShelf({ type, children }: { type: 'sale' | 'purchase'; children: ReactNode }): ReactNode {
  const { items, groups } = useShelf(type);
  return items && groups && children;
}

export default function TransactionScreen(): ReactElement | null {
  const { t, digits } = useTranslator();
  const { defaultType, modules } = useProfile();
  const loaded = useOnce(loadForm, useParams<'TransactionForm'>() ?? {}, {
    type: defaultType,
    today: useToday(),
    digits,
    bookName: useBook().name,
    inventory: modules.inventory,
    lent: useLentShift() !== undefined,
  });
  if (loaded === undefined) return null;
  if (loaded === null) {
    return (
      <Screen title={t('tabs.accounting')}>
        <EmptyState look={lookOf({ type: 'expense' })} text={t('problems.gone')} />
      </Screen>
    );
  }
  const { type } = loaded.initial;
  const form = <TransactionForm {...loaded} />;
  return loaded.view === 'shelf' && isTrade(type) ? <AfterShelf type={type}>{form}</AfterShelf> : form;
}
