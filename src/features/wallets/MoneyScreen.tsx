import ArrowLeftRight from '@icons/arrow-left-right';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { sum } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { balanceFigure, balanceLabel } from '@/i18n/describeBalance';
import { useTranslator } from '@/i18n/useTranslator';
import { moneyAccounts } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { SignFigure } from '@/ui/figures/Fact';
import { EVENING, lookOf, MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { EditAccountSheet, type OwnKind } from '@/widgets/EditAccountSheet';

export default function MoneyScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money, nameOf } = translator;
  const go = useGo();
  const [adding, setAdding] = useState<OwnKind>();
  const accounts = useLive(moneyAccounts);
  if (!accounts) return <Screen title={t('money.title')} />;

  const wallets = accounts.filter(({ kind }) => kind === 'wallet');
  const second = wallets.find(({ id, archived }) => id !== BUILT_IN.wallet && !archived);
  const rowsOf = (wanted: string): ReactElement[] =>
    [false, true]
      .flatMap((archived) =>
        accounts.filter(
          (account) => account.kind === wanted && (account.archived || account.ended) === archived,
        ),
      )
      .map((account) => (
        <Row
          key={account.id}
          title={nameOf(account)}
          detail={
            account.archived
              ? t('common.archived')
              : account.kind === 'wallet'
                ? undefined
                : balanceLabel(translator, account)
          }
          look={lookOf(account)}
          figure={balanceFigure(translator, account)}
          figureColour={account.kind === 'wallet' && account.balance < 0 ? 'out' : undefined}
          figureTestID={`balance-${account.id}`}
          onPress={() => go.navigate('Account', { accountId: account.id })}
          testID={`account-${account.id}`}
        />
      ));
  const add = (kind: OwnKind): ReactElement => (
    <Row
      title={t(`money.add.${kind}`)}
      look={{ shape: Plus, tint: 'neutral' }}
      onPress={() => setAdding(kind)}
      testID={`add-${kind}`}
    />
  );
  return (
    <Screen
      title={t('money.title')}
      footer={
        <Button
          icon={EVENING.shape}
          label={t('common.closeDay')}
          onPress={() => go.navigate('CloseDay')}
          testID="close-day"
        />
      }
    >
      <SignFigure
        label={t('common.cashBalance')}
        figure={money(sum(wallets.map(({ balance }) => balance)))}
      />
      <Section title={t('money.wallets')}>
        {rowsOf('wallet')}
        {second && (
          <Row
            title={t('money.move')}
            look={{ shape: ArrowLeftRight }}
            onPress={() => go.navigate('TransferForm', { fromId: second.id, toId: BUILT_IN.wallet })}
            testID="move-money"
          />
        )}
        {add('wallet')}
      </Section>
      <Section title={t('money.home')}>
        {rowsOf('owner')}
        <Row
          title={t('moves.tookHome')}
          look={MONEY_OUT}
          onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.wallet, toId: BUILT_IN.owner })}
          testID="took-for-home"
        />
        <Row
          title={t('moves.putIn')}
          look={MONEY_IN}
          onPress={() => go.navigate('TransferForm', { fromId: BUILT_IN.owner, toId: BUILT_IN.wallet })}
          testID="put-in"
        />
      </Section>
      <Section title={t('money.people')}>
        <Row
          title={t('common.owedToMe')}
          look={lookOf({ kind: 'customer' })}
          onPress={() => go.navigate('Debts', { side: 'owedToMe' })}
          testID="open-customers"
        />
        <Row
          title={t('common.iOwe')}
          look={lookOf({ kind: 'supplier' })}
          onPress={() => go.navigate('Debts', { side: 'iOwe' })}
          testID="open-suppliers"
        />
      </Section>
      <Section title={t('money.loansAndSavings')}>
        {rowsOf('loan')}
        {rowsOf('savings')}
        {add('loan')}
        {add('savings')}
      </Section>
      {adding && <EditAccountSheet kind={adding} onClose={() => setAdding(undefined)} />}
    </Screen>
  );
}
