import KeyRound from '@icons/key-round';
import { useState, type ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { ListedPart } from '@/books/entries/listed';
import { useLive, useLiveSoon, useProfile } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { askForTillBack, useLentShift } from '@/hooks/lending';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { deleteEntry } from '@/store/commands/entries';
import { favouriteItems } from '@/store/queries/favourites';
import { lastOfShift } from '@/store/queries/shifts';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Card, Inline } from '@/ui/Layout';
import { confirm, notify } from '@/ui/overlays/overlays';
import { MONEY_IN } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen, TabContext } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Badge, Callout } from '@/ui/Status';
import { space } from '@/ui/theme';
import { AccountSheet } from '@/widgets/AccountPicker';
import { EntryLine } from '@/widgets/EntryRow';
import { ItemTile } from '@/widgets/ItemTile';
import { LastSale } from '@/widgets/LastSale';

function LastEntry({ entry }: { entry: ListedPart }): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const act = useAction();
  const once = useOneAtATime();
  const isSale = entry.kind === 'sale';

  async function undo(): Promise<void> {
    const agreed = await confirm({
      title: t(isSale ? 'lending.undoSale' : 'lending.undoCollection'),
      message: t('lending.ownerSees'),
      content: (
        <Card flush>
          <EntryLine entry={entry} />
        </Card>
      ),
      label: t('common.undo'),
      danger: true,
    });
    if (agreed && (await act((writer) => deleteEntry(writer, entry.id))))
      notify({ text: t('common.undone') });
  }
  return (
    <Section title={t(isSale ? 'lending.lastSale' : 'lending.lastCollection')}>
      <EntryLine entry={entry} testID="last-entry" />
      <Inline wrap style={{ padding: space.m, paddingTop: 0 }}>
        {isSale && (
          <Chip
            icon={PICTURES.receipt}
            label={t('receipt.title')}
            onPress={() => go.navigate('Receipt', { entryId: entry.id })}
            testID="receipt"
            style={{ flexGrow: 1 }}
          />
        )}
        <Chip
          icon={PICTURES.undo}
          label={t('common.undo')}
          onPress={() => once(undo)}
          testID="undo-last"
          style={{ flexGrow: 1 }}
        />
      </Inline>
    </Section>
  );
}

/** All that whoever minds the shop can see: it has no total of any kind. */
function LentHome(): ReactElement {
  const { t } = useTranslator();
  const { name, modules } = useProfile();
  const go = useGo();
  const bookName = useBookName();
  const last = useLive(lastOfShift, useLentShift() ?? '');
  const favourites = useLiveSoon(favouriteItems, useToday()) ?? [];
  const [collecting, setCollecting] = useState(false);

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
        kind="soft"
        icon={PICTURES.handCoins}
        label={t('money.collect')}
        onPress={() => setCollecting(true)}
        testID="collect"
      />
    </Inline>
  );
  const owner = (
    <Chip
      stacked
      icon={KeyRound}
      label={t('lending.imBack')}
      maxFontSizeMultiplier={1.15}
      onPress={() => askForTillBack(bookName)}
      testID="take-back-till"
      style={{ marginRight: space.m }}
    />
  );
  return (
    <Screen
      title={name}
      actions={owner}
      footer={
        <>
          <LastSale />
          {footer}
        </>
      }
    >
      <Badge label={t('lending.isLent')} testID="till-lent" />
      {modules.inventory && favourites.length > 0 && (
        <Inline wrap style={{ alignItems: 'stretch' }}>
          {favourites.map((item) => (
            <ItemTile
              key={item.id}
              item={item}
              onPress={() => go.navigate('TransactionForm', { type: 'sale', itemId: item.id })}
              testID={`tile-${item.id}`}
            />
          ))}
        </Inline>
      )}
      {last && <LastEntry entry={last} />}
      {last === null && <Callout icon={PICTURES.shoppingBag} text={t('lending.howTo')} />}
      {collecting && (
        <AccountSheet
          title={t('lending.whoPays')}
          kinds={['customer']}
          onPick={(accountId) => go.navigate('CollectForm', { accountId })}
          onClose={() => setCollecting(false)}
        />
      )}
    </Screen>
  );
}

const ONLY_TAB = { chosen: true };

/** It stands where the tabs do, so it has no way back, and keeps clear of the system's bar itself. */
export default function LentHomeScreen(): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      <TabContext value={ONLY_TAB}>
        <LentHome />
      </TabContext>
    </SafeAreaView>
  );
}
