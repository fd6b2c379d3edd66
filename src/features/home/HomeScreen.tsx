import type { ReactElement } from 'react';
import { useLive, useLiveSoon, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useCopyFailed } from '@/hooks/safekeeping';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { favouriteItems } from '@/store/queries/favourites';
import { homeFigures } from '@/store/queries/home';
import { Button } from '@/ui/Button';
import { Later } from '@/ui/Later';
import { Inline } from '@/ui/Layout';
import { MONEY_IN, MONEY_OUT } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { ComingUpCard } from '@/widgets/comingUp/ComingUpCard';
import { BackupReminder } from './BackupReminder';
import { BalancesCard } from './BalancesCard';
import { BelowZero } from './BelowZero';
import { CashSign } from './CashSign';
import { Favourites } from './Favourites';
import { FutureEntries } from './FutureEntries';
import { MonthCard } from './MonthCard';
import { PlanCards } from './PlanCards';
import { SeeAndHear } from './SeeAndHear';
import { Shortcuts } from './Shortcuts';
import { TipCard } from './TipCard';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslator();
  const { name, modules } = useProfile();
  const go = useGo();
  const today = useToday();
  const figures = useLive(homeFigures, today);
  const favourites = useLiveSoon(favouriteItems, today);

  const failed = useCopyFailed();
  const footer = (
    <Inline wrap>
      <Button
        grow
        kind="in"
        icon={MONEY_IN.shape}
        label={t('home.addSale')}
        onPress={() => go.navigate('TransactionForm', { type: 'sale' })}
        testID="add-sale"
      />
      <Button
        grow
        kind="out"
        icon={MONEY_OUT.shape}
        label={t('home.addExpense')}
        onPress={() => go.navigate('TransactionForm', { type: 'expense' })}
        testID="add-expense"
      />
    </Inline>
  );
  return (
    <Screen title={name} actions={figures && <SeeAndHear figures={figures} />} footer={footer}>
      {figures && favourites && (
        <>
          <CashSign cash={figures.cash} />
          {figures.overdrawn.map((wallet) => (
            <BelowZero key={wallet.id} wallet={wallet} cash={figures.cash} />
          ))}
          <FutureEntries lastDay={figures.lastDay} />
          {failed && <BackupReminder />}
          {modules.inventory && favourites.length > 0 && <Favourites items={favourites} />}
          <MonthCard result={figures.month} />
          {!figures.hasEntries && (
            <Callout icon={PICTURES.shoppingBag} text={t('home.empty')} testID="home-empty" />
          )}
          <BalancesCard
            hasDebts={figures.hasDebts}
            owedToMe={figures.owedToMe}
            iOwe={figures.iOwe}
            loans={figures.loans}
            lowStock={figures.lowStock}
          />
          <Later>
            <ComingUpCard />
            <Shortcuts />
            <PlanCards income={figures.month.income} />
            {modules.plan && <TipCard figures={figures} />}
            {!failed && <BackupReminder />}
          </Later>
        </>
      )}
    </Screen>
  );
}
