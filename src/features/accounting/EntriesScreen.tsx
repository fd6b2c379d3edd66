import type { ReactElement } from 'react';
import { TRANSACTION_TYPES } from '@/books/records/kinds';
import { useLive, usePages } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { entryPage } from '@/store/queries/entryList';
import { listTotal } from '@/store/queries/entryTotals';
import { Fact } from '@/ui/figures/Fact';
import { Card, Stack } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { DayList } from './DayList';
import { Totals } from './Totals';

/** The entries behind a figure. */
export default function EntriesScreen(): ReactElement {
  const { t, days, money } = useTranslator();
  const { title, ...filter } = useParams<'Entries'>();
  const { rows, more } = usePages(entryPage, filter);
  const total = useLive(listTotal, filter);
  const types =
    filter.types ??
    (rows?.[0] && (filter.categoryId !== undefined || filter.flows?.length === 1)
      ? [rows[0].type]
      : undefined);
  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l }}>
      <Text colour="muted">{days(filter.range)}</Text>
      <Card flush>{total && <Totals total={total} types={types} />}</Card>
      {total && filter.types?.length === TRANSACTION_TYPES.length && (
        <Fact label={t('common.profit')} figure={money(total.income - total.outflow)} testID="list-profit" />
      )}
    </Stack>
  );
  return (
    <Screen list title={title}>
      <DayList
        rows={rows}
        more={more}
        header={header}
        empty={<EmptyState look={{ shape: PICTURES.bookOpen }} text={t('entries.noneInPeriod')} />}
      />
    </Screen>
  );
}
