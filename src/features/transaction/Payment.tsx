import ChevronDown from '@icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { draftTotal, onCredit, type Draft } from '@/books/entries/draft';
import { isNumber } from '@/books/entries/draftLine';
import type { Account } from '@/books/records/account';
import { creditKind } from '@/books/records/kinds';
import { useLiveSoon } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { getAccount, walletsInUse } from '@/store/queries/lookups';
import { Chip, withFirst } from '@/ui/Chip';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { space } from '@/ui/theme';
import { AccountSheet } from '@/widgets/AccountPicker';
import { TagChip } from '@/widgets/TagPicker';
import { askIfPaidInFull } from './questions';

async function payers(
  db: Db,
  personId: string | null,
): Promise<{ wallets: Account[]; person?: Account | null }> {
  return {
    wallets: await walletsInUse(db),
    person: personId === null ? null : await getAccount(db, personId),
  };
}

interface Props {
  form: FormStore<Draft>;
  /** The list of people is open. */
  naming: boolean;
  onNaming: (naming: boolean) => void;
  onMore: () => void;
}

const styles = StyleSheet.create({ ways: { flexGrow: 1, gap: space.xs }, way: { flexGrow: 1 } });
const NARROW = { stacked: true, maxFontSizeMultiplier: 1.15 };

/** A wallet, or credit. Naming the person is optional: closing the list leaves the debt unnamed. */
export function Payment({ form, naming, onNaming, onMore }: Props): ReactElement {
  const { t, labelled, nameOf } = useTranslator();
  const { type, walletId, personId, paid, tag } = useFields(form, [
    'type',
    'walletId',
    'personId',
    'paid',
    'tag',
  ]).values;
  const kind = creditKind(type);
  const { wallets = [], person } = useLiveSoon(payers, personId) ?? {};
  const partPaid = personId !== null && isNumber(paid) && paid > 0;
  const [first] = useState(walletId);

  function chooseCredit(): void {
    form.set(onCredit(form.now()));
    onNaming(true);
  }
  async function chooseWallet(id: string): Promise<void> {
    const inFull = partPaid ? await askIfPaidInFull(paid, draftTotal(form.now())) : true;
    if (inFull !== null)
      form.set({ walletId: id, ...(inFull && { personId: null, paid: null, otherPayments: [] }) });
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
      onPress={chooseCredit}
      testID="pay-credit"
    />
  );
  const paidAtOnce = withFirst(wallets, first).map((wallet) => (
    <Chip
      key={wallet.id}
      {...NARROW}
      style={styles.way}
      icon={lookOf(wallet).shape}
      label={nameOf(wallet)}
      selected={(personId === null || partPaid) && wallet.id === walletId}
      onPress={() => chooseWallet(wallet.id)}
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
        <TagChip value={tag} onChange={(chosen) => form.set({ tag: chosen })} />
        <Chip {...NARROW} icon={ChevronDown} label={t('form.more')} onPress={onMore} testID="more" />
      </Inline>
      {naming && (
        <AccountSheet
          title={t(`form.who.${kind}`)}
          kinds={[kind]}
          adds={kind}
          chosen={personId}
          onPick={(id) => form.set({ personId: id })}
          onClose={() => onNaming(false)}
        />
      )}
    </>
  );
}
