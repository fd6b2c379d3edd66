import ChartColumn from '@icons/chart-column';
import Plus from '@icons/plus';
import Search from '@icons/search';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import { addMonths, latestEntryDay, monthOf, monthRange } from '@/books/calendar/day';
import { searchKey } from '@/books/search';
import { useLive, usePages, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { entryPage, type EntryCursor, type EntryPage } from '@/store/queries/entryList';
import { searchEntries, type EntrySearch } from '@/store/queries/entrySearch';
import { totalsByDay, listTotal } from '@/store/queries/entryTotals';
import { listCategories } from '@/store/queries/lookups';
import { Button, IconButton } from '@/ui/Button';
import { Stepper } from '@/ui/fields/Stepper';
import { SearchBox } from '@/ui/fields/TextField';
import { Card, Divider, Stack } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { space } from '@/ui/theme';
import { DayList } from './DayList';
import { CategoryFilterSheet, Filters, type Chosen } from './Filters';
import { SearchTotal } from './SearchTotal';
import { Totals } from './Totals';

function listOrSearch(db: Db, filter: EntrySearch, after: EntryCursor | null): Promise<EntryPage> {
  return filter.search === '' ? entryPage(db, filter, after) : searchEntries(db, filter, after);
}

export default function AccountingScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const today = useToday();
  const { startDate } = useProfile();
  const [monthsBack, setMonthsBack] = useState(0);
  const [chosen, setChosen] = useState<Chosen>({});
  const [typed, setTyped] = useState<string | null>(null);

  const [picking, setPicking] = useState(false);
  const month = addMonths(monthOf(today), -monthsBack);
  const search = searchKey(typed ?? '');
  const categories = useLive(listCategories) ?? [];
  const filter = {
    range: monthRange(month),
    types: chosen.type && [chosen.type],
    categoryId: chosen.categoryId,
  };
  // A search goes through every month.
  const wanted: EntrySearch =
    search === ''
      ? { ...filter, search }
      : {
          ...filter,
          search,
          range: undefined,
          labels: Object.fromEntries(
            categories.map((category) => [category.id, translator.nameOf(category)]),
          ),
          money: { ...translator.numberStyle('amount'), signs: [translator.symbol, translator.currency] },
        };
  const { rows, more } = usePages(listOrSearch, wanted);
  const asked = [search, chosen.type, chosen.categoryId].join();
  const total = useLive(listTotal, filter);
  const days = useLive(totalsByDay, filter);

  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l }}>
      {search === '' && (
        <Card flush>
          <Stepper
            label={capitalised(translator.month(month))}
            first={month <= monthOf(startDate)}
            last={month >= monthOf(latestEntryDay(today))}
            onStep={(by) => setMonthsBack(monthsBack - by)}
            testID="month"
          />
          <Divider />
          {total && <Totals total={total} types={filter.types} />}
        </Card>
      )}
      {search !== '' && rows?.length !== 0 && <SearchTotal key={asked} search={wanted} />}
      <Filters
        chosen={chosen}
        onChange={setChosen}
        categories={categories}
        onPickCategory={() => setPicking(true)}
      />
    </Stack>
  );
  const narrowed = chosen.type !== undefined || chosen.categoryId !== undefined;
  const empty =
    search !== '' ? t('common.nothingFound') : t(narrowed ? 'entries.noneLikeThis' : 'entries.noneThisMonth');
  const actions = (
    <>
      <IconButton
        icon={ChartColumn}
        label={t('common.reports')}
        onPress={() => go.navigate('Reports')}
        testID="open-reports"
      />
      <IconButton
        icon={typed === null ? Search : X}
        label={t(typed === null ? 'common.search' : 'common.close')}
        onPress={() => setTyped(typed === null ? '' : null)}
        testID="toggle-search"
      />
    </>
  );
  return (
    <Screen
      list
      title={t('tabs.accounting')}
      actions={actions}
      footer={
        <Button
          icon={Plus}
          label={t('entries.add')}
          onPress={() => go.navigate('TransactionForm')}
          testID="add-entry"
        />
      }
    >
      {typed !== null && (
        <Stack style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
          <SearchBox autoFocus label={t('entries.search')} value={typed} onChange={setTyped} />
        </Stack>
      )}
      <DayList
        rows={rows}
        more={more}
        topOn={asked}
        totals={search === '' ? days : undefined}
        header={header}
        empty={<EmptyState look={{ shape: PICTURES.bookOpen }} text={empty} />}
      />
      {picking && (
        <CategoryFilterSheet
          chosen={chosen}
          onChange={setChosen}
          categories={categories}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
