import ChevronDown from '@icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BUILT_IN, creditKind } from '@/books/kinds';
import type { Account } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import type { Db } from '@/store/book';
import { getAccount, walletsInUse } from '@/store/lookups';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { steady } from '@/ui/steady';
import { space } from '@/ui/theme';
import { AccountSheet } from '@/widgets/AccountPicker';
import { useLiveSoon } from '@/widgets/book';
import type { Draft } from './draft';

async function payers(
  db: Db,
  personId: string | null,
): Promise<{ wallets: Account[]; person?: Account | null }> {
  return {
    wallets: await walletsInUse(db),
    person: personId === null ? null : await getAccount(db, personId),
  };
}

interface Props extends Pick<Draft, 'type' | 'walletId' | 'personId'> {
  onChange: (change: Partial<Draft>) => void;
  onMore: () => void;
}

const styles = StyleSheet.create({ ways: { flexGrow: 1, gap: space.xs }, way: { flexGrow: 1 } });
const NARROW = { stacked: true, maxFontSizeMultiplier: 1.15 };

/** A wallet, or credit. Naming the person is optional: closing the list leaves the debt unnamed. */
export const Payment = steady(function Payment({
  type,
  walletId,
  personId,
  onChange,
  onMore,
}: Props): ReactElement {
  const { t, labelled, nameOf } = useWords();
  const kind = creditKind(type);
  const { wallets = [], person } = useLiveSoon(payers, personId) ?? {};
  const [naming, setNaming] = useState(false);

  function onCredit(): void {
    onChange({ personId: personId ?? BUILT_IN[kind] });
    setNaming(true);
  }
  const credit = (
    <Chip
      key="credit"
      {...NARROW}
      style={styles.way}
      icon={lookOf({ kind }).shape}
      label={
        personId !== null && person && !person.preset
          ? labelled(t('common.credit'), person.name)
          : t('common.credit')
      }
      selected={personId !== null}
      onPress={onCredit}
      testID="pay-credit"
    />
  );
  const paidAtOnce = wallets.map((wallet) => (
    <Chip
      key={wallet.id}
      {...NARROW}
      style={styles.way}
      icon={lookOf(wallet).shape}
      label={nameOf(wallet)}
      selected={personId === null && wallet.id === walletId}
      onPress={() => onChange({ walletId: wallet.id, personId: null })}
      testID={`pay-${wallet.id}`}
    />
  ));
  return (
    <>
      <Inline>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.ways}
        >
          {[...paidAtOnce.slice(0, 1), credit, ...paidAtOnce.slice(1)]}
        </ScrollView>
        <Chip {...NARROW} icon={ChevronDown} label={t('form.more')} onPress={onMore} testID="more" />
      </Inline>
      {naming && (
        <AccountSheet
          title={t(`form.who.${kind}`)}
          kinds={[kind]}
          adds={kind}
          chosen={personId}
          onPick={(id) => onChange({ personId: id })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
});
