import UserPlus from '@icons/user-plus';
import { useState, type ReactElement } from 'react';
import { firstDue } from '@/books/promises/dues';
import { useLive, usePages } from '@/hooks/book';
import { useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { balanceFigure, balanceLabel } from '@/i18n/describeBalance';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { debtPage, type DatedDebt } from '@/store/queries/debts';
import { homeFigures } from '@/store/queries/home';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { SearchBox } from '@/ui/fields/TextField';
import { SignFigure } from '@/ui/figures/Fact';
import { Card, Inline, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { space } from '@/ui/theme';
import { DueLabel } from '@/widgets/comingUp/DueLabel';
import { ageOf, settling } from '@/widgets/debts';
import { EditAccountSheet } from '@/widgets/EditAccountSheet';

function DebtCard({ debt }: { debt: DatedDebt }): ReactElement {
  const translator = useTranslator();
  const go = useGo();
  const today = useToday();
  const due = firstDue(debt.dues, today);
  return (
    <Card flush style={{ marginHorizontal: space.l, marginTop: space.s }}>
      <Row
        title={translator.nameOf(debt)}
        detail={[balanceLabel(translator, debt), debt.since && ageOf(translator, debt.since, today)]
          .filter(Boolean)
          .join(' · ')}
        look={lookOf(debt)}
        figure={balanceFigure(translator, debt)}
        onPress={() => go.navigate('Account', { accountId: debt.id })}
        testID="debt"
      >
        {due && (
          <DueLabel
            date={due.date}
            amount={due.amount < Math.abs(debt.balance) ? translator.money(due.amount) : undefined}
          />
        )}
      </Row>
      {debt.balance !== 0 && (
        <Button
          kind="soft"
          icon={PICTURES.handCoins}
          label={translator.t(debt.balance > 0 ? 'money.collect' : 'money.pay')}
          onPress={() => go.navigate('TransferForm', settling(debt))}
          testID="settle"
          style={{ minHeight: 48, borderRadius: 0 }}
        />
      )}
    </Card>
  );
}

export default function DebtsScreen(): ReactElement {
  const { t, money } = useTranslator();
  const { side } = useParams<'Debts'>();
  const kind = side === 'owedToMe' ? 'customer' : 'supplier';
  const [search, setSearch] = useState('');
  const [everyone, setEveryone] = useState(false);
  const [adding, setAdding] = useState(false);
  const today = useToday();
  const { rows, more } = usePages(debtPage, { side, search, everyone, today });
  const figures = useLive(homeFigures, today);
  const header = (
    <Stack gap="s" style={{ paddingHorizontal: space.l }}>
      <SignFigure
        label={t('common.total')}
        figure={figures ? money(figures[side]) : ''}
        testID="debts-total"
      />
      <Inline wrap>
        <Stack style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWide(180) }}>
          <SearchBox value={search} onChange={setSearch} />
        </Stack>
        <Chip
          label={t('money.everyone')}
          selected={everyone}
          onPress={() => setEveryone(!everyone)}
          testID="everyone"
        />
      </Inline>
    </Stack>
  );
  return (
    <Screen
      list
      title={t(`common.${side}`)}
      footer={
        <Button
          icon={UserPlus}
          label={t(`money.add.${kind}`)}
          onPress={() => setAdding(true)}
          testID="add-person"
        />
      }
    >
      <List
        data={rows}
        topOn={search}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <DebtCard debt={item} />}
        onEndReached={more}
        ListHeaderComponent={header}
        ListEmptyComponent={
          rows && (
            <EmptyState
              look={lookOf({ kind })}
              text={search === '' ? t(`money.none.${side}`) : t('common.nothingFound')}
            />
          )
        }
      />
      {adding && <EditAccountSheet kind={kind} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
