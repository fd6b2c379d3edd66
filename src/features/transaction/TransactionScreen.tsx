import type { ReactElement } from 'react';
import { useOnce, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { listCategories } from '@/store/queries/lookups';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { loadDraft } from './loadDraft';
import { TransactionForm } from './TransactionForm';

export default function TransactionScreen(): ReactElement | null {
  const { t, digits } = useTranslator();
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
