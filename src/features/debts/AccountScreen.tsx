import Pencil from '@icons/pencil';
import { useState, type ReactElement } from 'react';
import { isPerson } from '@/books/kinds';
import { signOf, sizeOf, standingOf } from '@/i18n/describeBalance';
import { useWords } from '@/i18n/useWords';
import { nameEntry } from '@/store/accounts';
import { getDebt, statementPage, type StatementLine } from '@/store/debts';
import { Button, IconButton } from '@/ui/Button';
import { SignFigure } from '@/ui/Fact';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { lookOf } from '@/ui/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Heading } from '@/ui/Text';
import { space } from '@/ui/theme';
import { AccountSheet } from '@/widgets/AccountPicker';
import { useLive, usePages } from '@/widgets/book';
import { EntryRow, signedFigure } from '@/widgets/EntryRow';
import { useParams } from '@/widgets/navigation';
import { useToday } from '@/widgets/today';
import { useAction } from '@/widgets/useAction';
import { AccountActions, MainMove } from './AccountActions';
import { EditAccountSheet } from './EditAccountSheet';
import { ageOf } from './wording';

export default function AccountScreen(): ReactElement {
  const words = useWords();
  const { t, money, nameOf, day } = words;
  const act = useAction();
  const today = useToday();
  const { accountId } = useParams<'Account'>();
  const account = useLive(getDebt, accountId);
  const { rows, more } = usePages(statementPage, { accountId });
  const [editing, setEditing] = useState(false);
  const [naming, setNaming] = useState<string>();
  if (!account) return <Screen title={t('money.title')} />;

  const { kind, since, opening } = account;
  const person = isPerson(kind) ? kind : undefined;
  const unnamed = person && account.preset !== null;
  const sign = signOf(kind);
  const renderItem = ({ item: line }: { item: StatementLine }): ReactElement => (
    <>
      <EntryRow
        dated
        entry={line}
        without={accountId}
        {...signedFigure(words, sign * line.change)}
        {...(kind !== 'wallet' && { figureColour: 'text' })}
        figureDetail={money(sign * line.balance)}
      />
      {unnamed && (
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
        label={[standingOf(words, account), person && since && ageOf(words, since, today)]
          .filter(Boolean)
          .join(' · ')}
        figure={sizeOf(words, account)}
        testID="account-balance"
      />
      <AccountActions account={account} />
      <Heading type="strong">{t('common.history')}</Heading>
    </Stack>
  );
  const editable = kind !== 'owner' && kind !== 'writtenOff' && !unnamed ? kind : undefined;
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
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        onEndReached={more}
        ListHeaderComponent={header}
        ListFooterComponent={
          opening === 0 ? undefined : (
            <Row
              title={t('money.before')}
              detail={account.openingDate ? day(account.openingDate) : undefined}
              look={lookOf(account)}
              figure={money(sign * opening)}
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
