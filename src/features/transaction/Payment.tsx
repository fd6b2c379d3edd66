import ChevronDown from '@icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { BUILT_IN, creditKind } from '@/books/kinds';
import { useWords } from '@/i18n/useWords';
import { getAccount, listAccounts } from '@/store/lookups';
import { Chip, Strip } from '@/ui/Chip';
import { Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { AccountSheet } from '@/widgets/AccountPicker';
import { useLive } from '@/widgets/book';
import type { RecordForm } from '@/widgets/useRecordForm';
import type { Draft } from './draft';

/** A wallet, or credit. Naming the person is optional: closing the list leaves the debt unnamed. */
export function Payment({ form, onMore }: { form: RecordForm<Draft>; onMore: () => void }): ReactElement {
  const { t, nameOf } = useWords();
  const { type, walletId, personId } = form.values;
  const kind = creditKind(type);
  const wallets = useLive(listAccounts, ['wallet']) ?? [];
  const person = useLive(getAccount, personId ?? '');
  const [naming, setNaming] = useState(false);

  function onCredit(): void {
    form.set({ personId: personId ?? BUILT_IN[kind] });
    setNaming(true);
  }
  const credit = (
    <Chip
      key="credit"
      icon={lookOf({ kind }).shape}
      label={
        personId !== null && person && !person.preset
          ? `${t('common.credit')}: ${person.name}`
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
      icon={lookOf(wallet).shape}
      label={nameOf(wallet)}
      selected={personId === null && wallet.id === walletId}
      onPress={() => form.set({ walletId: wallet.id, personId: null })}
      testID={`pay-${wallet.id}`}
    />
  ));
  return (
    <>
      <Inline gap="xl">
        <Stack grow>
          <Strip>{[...paidAtOnce.slice(0, 1), credit, ...paidAtOnce.slice(1)]}</Strip>
        </Stack>
        <Chip
          icon={ChevronDown}
          label={t('form.more')}
          maxFontSizeMultiplier={1.15}
          onPress={onMore}
          testID="more"
        />
      </Inline>
      {naming && (
        <AccountSheet
          title={t(`form.who.${kind}`)}
          kinds={[kind]}
          adds={kind}
          chosen={personId}
          onPick={(id) => form.set({ personId: id })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
