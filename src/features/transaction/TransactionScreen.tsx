import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { listCategories } from '@/store/lookups';
import { lookOf } from '@/ui/looks';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { useOnce, useProfile } from '@/widgets/book';
import { useParams } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';
import { loadDraft } from './loadDraft';
import { TransactionForm } from './TransactionForm';

export default function TransactionScreen(): ReactElement | null {
  const { t, digits } = useWords();
  const params = useParams<'TransactionForm'>() ?? {};
  const draft = useOnce(loadDraft, params, { type: useProfile().defaultType, today: useToday(), digits });
  const categories = useOnce(listCategories);
  if (draft === undefined || categories === undefined) return null;
  if (draft === null) {
    return (
      <Screen title={t('tabs.accounting')}>
        <EmptyState look={lookOf({ type: 'expense' })} text={t('problems.gone')} />
      </Screen>
    );
  }
  return <TransactionForm initial={draft} categories={categories} saved={params.entryId !== undefined} />;
}
