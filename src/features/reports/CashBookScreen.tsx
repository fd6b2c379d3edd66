import type { ReactElement } from 'react';
import { rowKey } from '@/books/entries/listed';
import { asDebt } from '@/books/postings/debts';
import { ledgerTable } from '@/files/statement';
import { useBook, useLive, usePages, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { balanceFigure, balanceLabel } from '@/i18n/describeBalance';
import { useTranslator } from '@/i18n/useTranslator';
import { accountOver, statementPage } from '@/store/queries/statements';
import { Button } from '@/ui/Button';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { notify } from '@/ui/overlays/overlays';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { EntryRow, signedFigure } from '@/widgets/EntryRow';
import { toPrintable } from './report';

/** Over a hundred pages, which is as much as a cheap phone can lay out. */
const MAX_PRINTED = 5000;

/** A wallet's entries with a running balance. A report's figure opens any other account in the same way. */
export function CashBookScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const book = useBook();
  const today = useToday();
  const { name: business } = useProfile();
  const filter = useParams<'CashBook'>();
  const account = useLive(accountOver, filter);
  const { rows, more } = usePages(statementPage, filter);
  if (!account) return <Screen list title={t('reports.cashBook')} />;
  const isWallet = account.kind === 'wallet';
  const shown = (amount: number): number => asDebt(account.kind, amount);
  const subtitle = `${translator.nameOf(account)} · ${translator.days(filter.range)}`;

  async function printAll(balance: number): Promise<void> {
    const all = await book.read((db) => statementPage(db, filter, null, MAX_PRINTED));
    if (all.next)
      return notify({ failed: true, text: t('reports.tooLong', { most: translator.whole(MAX_PRINTED) }) });
    await print(
      toPrintable(
        translator,
        { sections: [], printed: [ledgerTable(translator, all.rows, balance)] },
        { business, title: t('reports.cashBook'), subtitle },
        today,
      ),
    );
  }
  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l, paddingBottom: space.s }}>
      <Text colour="muted">{subtitle}</Text>
      <SignFigure
        label={isWallet ? t('reports.cashAtEnd') : balanceLabel(translator, account)}
        figure={balanceFigure(translator, account)}
        testID="closing-balance"
      />
      <Fact label={t('reports.atStart')} figure={money(shown(account.before))} testID="opening-balance" />
    </Stack>
  );
  return (
    <Screen
      list
      title={t(isWallet ? 'reports.cashBook' : 'common.history')}
      footer={
        isWallet && (
          <Button
            icon={PICTURES.printer}
            label={t('common.print')}
            onPress={() => printAll(account.balance)}
            testID="print"
          />
        )
      }
    >
      <List
        data={rows}
        keyExtractor={rowKey}
        renderItem={({ item }) => (
          <EntryRow
            dated
            entry={item}
            without={account.id}
            {...signedFigure(translator, shown(item.change))}
            {...(!isWallet && { figureColour: 'text' })}
            figureDetail={money(shown(item.balance))}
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
