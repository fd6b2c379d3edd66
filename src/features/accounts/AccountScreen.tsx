import Pencil from '@icons/pencil';
import { useState, type ReactElement } from 'react';
import { rowKey } from '@/books/entries/listed';
import { asDebt } from '@/books/postings/debts';
import { isOutside, isPerson } from '@/books/records/kinds';
import { useLive, usePages } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import { balanceFigure, balanceLabel } from '@/i18n/describeBalance';
import { useTranslator } from '@/i18n/useTranslator';
import { nameEntry } from '@/store/commands/accounts';
import { getDebt } from '@/store/queries/debts';
import { openOrdersOf } from '@/store/queries/orders';
import { statementPage, type StatementLine } from '@/store/queries/statements';
import { Button, IconButton } from '@/ui/Button';
import { SignFigure } from '@/ui/figures/Fact';
import { Card, Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Heading } from '@/ui/Text';
import { space } from '@/ui/theme';
import { AccountSheet } from '@/widgets/AccountPicker';
import { ageOf } from '@/widgets/debts';
import { EditAccountSheet } from '@/widgets/EditAccountSheet';
import { EntryRow, signedFigure } from '@/widgets/EntryRow';
import { OrderRow } from '@/widgets/OrderRow';
import { AccountActions, MainMove } from './AccountActions';
import { Contact } from './Contact';
import { LoanCard } from './LoanCard';
import { MergeSheet } from './MergeSheet';

export default function AccountScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money, nameOf, day } = translator;
  const act = useAction();
  const today = useToday();
  const { accountId } = useParams<'Account'>();
  const account = useLive(getDebt, accountId);
  const { rows, more } = usePages(statementPage, { accountId });
  const orders = useLive(openOrdersOf, accountId) ?? [];
  const [editing, setEditing] = useState(false);
  const [merging, setMerging] = useState(false);
  const [naming, setNaming] = useState<string>();
  if (!account) return <Screen title={t('money.title')} />;

  const { kind, since, opening } = account;
  const person = isPerson(kind) ? kind : undefined;
  const unnamed = person && account.preset !== null;

  const renderItem = ({ item: line }: { item: StatementLine }): ReactElement => (
    <>
      <EntryRow
        dated
        entry={line}
        without={accountId}
        {...signedFigure(translator, asDebt(kind, line.change))}
        {...(kind !== 'wallet' && { figureColour: 'text' })}
        figureDetail={money(asDebt(kind, line.balance))}
      />
      {unnamed && line.part === 0 && (
        <Button
          small
          kind="plain"
          label={t('money.giveName')}
          onPress={() => setNaming(line.id)}
          testID="give-name"
        />
      )}
    </>
  );
  const header = (
    <Stack style={{ paddingHorizontal: space.l }}>
      <SignFigure
        label={[balanceLabel(translator, account), person && since && ageOf(translator, since, today)]
          .filter(Boolean)
          .join(' · ')}
        figure={balanceFigure(translator, account)}
        testID="account-balance"
      />
      {kind === 'loan' && <LoanCard loan={account} />}
      {orders.length > 0 && (
        <>
          <Heading type="strong">{t('orders.waiting')}</Heading>
          <Card flush>
            {orders.map((order) => (
              <OrderRow key={order.id} order={order} withoutCustomer />
            ))}
          </Card>
        </>
      )}
      <AccountActions account={account} onMerge={() => setMerging(true)} />
      <Contact person={account} />
      <Heading type="strong">{t('common.history')}</Heading>
    </Stack>
  );
  const editable = !isOutside(kind) && kind !== 'deposits' && !unnamed ? kind : undefined;
  return (
    <Screen
      list
      title={nameOf(account)}
      actions={
        editable && (
          <IconButton icon={Pencil} label={t('common.edit')} onPress={() => setEditing(true)} testID="edit" />
        )
      }
      footer={<MainMove account={account} />}
    >
      <List
        data={rows}
        keyExtractor={rowKey}
        renderItem={renderItem}
        onEndReached={more}
        ListHeaderComponent={header}
        ListFooterComponent={
          opening === 0 ? undefined : (
            <Row
              title={t('money.before')}
              detail={account.openingDate ? day(account.openingDate) : undefined}
              look={lookOf(account)}
              figure={money(asDebt(kind, opening))}
            />
          )
        }
        ListEmptyComponent={
          rows && opening === 0 ? (
            <EmptyState look={lookOf(account)} text={t('money.noHistory')} />
          ) : undefined
        }
      />
      {editing && editable && (
        <EditAccountSheet kind={editable} account={account} onClose={() => setEditing(false)} />
      )}
      {merging && <MergeSheet account={account} onClose={() => setMerging(false)} />}
      {naming !== undefined && person && (
        <AccountSheet
          title={t(`form.who.${person}`)}
          kinds={[person]}
          adds={person}
          except={accountId}
          onPick={(id) =>
            void act((writer) => nameEntry(writer, naming, accountId, id), { done: t('common.saved') })
          }
          onClose={() => setNaming(undefined)}
        />
      )}
    </Screen>
  );
}
