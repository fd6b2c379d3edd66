import type { ReactElement } from 'react';
import { ledgerTable } from '@/files/statement';
import { useWords } from '@/i18n/useWords';
import { accountOn, statementPage } from '@/store/debts';
import { Button } from '@/ui/Button';
import { SignFigure } from '@/ui/Fact';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { notify } from '@/ui/overlays';
import { PICTURES } from '@/ui/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useBook, useLive, usePages, useProfile } from '@/widgets/book';
import { EntryRow, signedFigure } from '@/widgets/EntryRow';
import { print } from '@/widgets/handOver';
import { useParams } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';
import { toPrintable } from './report';

/** Over a hundred pages, which is as much as a cheap phone can lay out. */
const MOST_PRINTED = 5000;

export function CashBookScreen(): ReactElement {
  const words = useWords();
  const { t, money } = words;
  const book = useBook();
  const today = useToday();
  const { name: business } = useProfile();
  const filter = useParams<'CashBook'>();
  const wallet = useLive(accountOn, filter.accountId, filter.range.to);
  const { rows, more } = usePages(statementPage, filter);
  if (!wallet) return <Screen list title={t('reports.cashBook')} />;
  const subtitle = `${words.nameOf(wallet)} · ${words.days(filter.range)}`;

  async function printAll(balance: number): Promise<void> {
    const all = await book.read((db) => statementPage(db, filter, null, MOST_PRINTED));
    if (all.next)
      return notify({ failed: true, text: t('reports.tooLong', { most: words.whole(MOST_PRINTED) }) });
    await print(
      toPrintable(
        words,
        { sections: [], printed: [ledgerTable(words, all.rows, balance)] },
        { business, title: t('reports.cashBook'), subtitle },
        today,
      ),
    );
  }
  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <Text colour="muted">{subtitle}</Text>
      <SignFigure label={t('reports.cashAtEnd')} figure={money(wallet.balance)} testID="closing-balance" />
    </Stack>
  );
  return (
    <Screen
      list
      title={t('reports.cashBook')}
      footer={
        <Button
          icon={PICTURES.printer}
          label={t('common.print')}
          onPress={() => printAll(wallet.balance)}
          testID="print"
        />
      }
    >
      <List
        data={rows}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EntryRow
            dated
            entry={item}
            without={wallet.id}
            {...signedFigure(words, item.change)}
            figureDetail={money(item.balance)}
          />
        )}
        onEndReached={more}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows && <EmptyState look={{ shape: PICTURES.bookOpen }} text={t('entries.noneInPeriod')} />
        }
      />
    </Screen>
  );
}
