import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLive, useLiveSoon, useProfile } from '@/hooks/book';
import { useCopyFailed } from '@/hooks/safekeeping';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { favouriteItems } from '@/store/queries/favourites';
import { homeFigures } from '@/store/queries/home';
import { Later } from '@/ui/Later';
import { Stack } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Revealed } from '@/ui/Scroll';
import { Callout } from '@/ui/Status';
import { ComingUpCard } from '@/widgets/comingUp/ComingUpCard';
import { AddButtons } from './AddButtons';
import { LastSale } from '@/widgets/LastSale';
import { UnfinishedEntry } from '@/widgets/UnfinishedEntry';
import { BackupReminder } from './BackupReminder';
import { BelowZero } from './BelowZero';
import { DayCard } from './DayCard';
import { Favourites } from './Favourites';
import { FiguresCard } from './FiguresCard';
import { FutureEntries } from './FutureEntries';
import { LowStock } from './LowStock';
import { SeeAndHear } from './SeeAndHear';
import { Shortcuts } from './Shortcuts';
import { TodaySign } from './TodaySign';

/** A day that has just been closed brings Home back to its top, where its card is. */
function BackToTop({ on }: { on: string }): ReactElement {
  return <Revealed on={useIsFocused() ? on : undefined} style={{ position: 'absolute' }} />;
}

export default function HomeScreen(): ReactElement {
  const { t } = useTranslator();
  const { name, modules } = useProfile();
  const today = useToday();
  const figures = useLive(homeFigures, today);
  const favourites = useLiveSoon(favouriteItems, today);
  const failed = useCopyFailed();
  return (
    <Screen
      title={name}
      actions={figures && <SeeAndHear figures={figures} />}
      footer={
        <>
          <UnfinishedEntry />
          <LastSale />
          <AddButtons />
        </>
      }
    >
      {figures && favourites && (
        <Stack gap="s">
          {figures.closed && <BackToTop on={figures.closed.savedAt} />}
          <TodaySign figures={figures} />
          {figures.overdrawn.map((wallet) => (
            <BelowZero key={wallet.id} wallet={wallet} cash={figures.cash} />
          ))}
          <FutureEntries lastDay={figures.lastDay} />
          {failed && <BackupReminder />}
          {figures.closed && <DayCard key={figures.closed.savedAt} day={figures.closed.day} />}
          {modules.inventory && favourites.length > 0 && <Favourites items={favourites} />}
          {!figures.hasEntries && (
            <Callout icon={PICTURES.shoppingBag} text={t('home.empty')} testID="home-empty" />
          )}
          <FiguresCard figures={figures} />
          <Shortcuts />
          <Later>
            <ComingUpCard />
            {modules.inventory && <LowStock count={figures.lowStock} />}
            {!failed && <BackupReminder />}
          </Later>
        </Stack>
      )}
    </Screen>
  );
}
