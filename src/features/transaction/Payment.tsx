import ChevronDown from '@icons/chevron-down';
import SplitIcon from '@icons/split';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { draftTotal, type Draft } from '@/books/entries/draft';
import { onCredit, paidThrough, partsTotal, walletsUsed } from '@/books/entries/draftPayment';
import type { Account } from '@/books/records/account';
import { creditKind } from '@/books/records/kinds';
import { useLiveSoon } from '@/hooks/book';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { getAccount } from '@/store/queries/lookups';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { AccountSheet } from '@/widgets/AccountPicker';
import { TagChip } from '@/widgets/TagPicker';
import { askIfPaidInFull } from './questions';
import { Sideways, WayChip } from './WayChip';

async function getPerson(db: Db, id: string | null): Promise<Account | null> {
  return id === null ? null : getAccount(db, id);
}

interface Props {
  form: FormStore<Draft>;
  /** The usual one first. */
  wallets: readonly Account[];
  /** The list of people is open. */
  naming: boolean;
  onNaming: (naming: boolean) => void;
  /** The parts are on show. */
  splitting: boolean;
  onSplitting: (splitting: boolean) => void;
  onMore: () => void;
}

const SHOWN = ['type', 'personId', 'tag'] as const;

/** A wallet, credit, or a split between them. Naming the person is optional: closing the list leaves the debt unnamed. */
export function Payment({
  form,
  wallets,
  naming,
  onNaming,
  splitting,
  onSplitting,
  onMore,
}: Props): ReactElement {
  const { t, labelled, nameOf } = useTranslator();
  const { type, personId, tag } = useFields(form, SHOWN).values;
  const used = useStore(
    form.state,
    useShallow((state) => walletsUsed(state.values)),
  );
  const kind = creditKind(type);
  const person = useLiveSoon(getPerson, personId);

  function chooseCredit(): void {
    form.set(onCredit(form.now()));
    onNaming(true);
  }
  async function chooseWallet(id: string): Promise<void> {
    const paid = personId === null ? 0 : partsTotal(form.now());
    const inFull = paid === 0 || (await askIfPaidInFull(paid, draftTotal(form.now())));
    if (inFull === null) return;
    form.set(inFull ? paidThrough(form.now(), id) : { walletId: id, parts: { [id]: paid } });
    onSplitting(false);
  }
  const credit = (
    <WayChip
      key="credit"
      grow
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
  const paidAtOnce = wallets.map((wallet) => (
    <WayChip
      key={wallet.id}
      grow
      icon={lookOf(wallet).shape}
      label={nameOf(wallet)}
      selected={used.includes(wallet.id)}
      onPress={() => chooseWallet(wallet.id)}
      testID={`pay-${wallet.id}`}
    />
  ));
  return (
    <>
      <Inline gap="xs">
        <Sideways>{[...paidAtOnce.slice(0, 1), credit, ...paidAtOnce.slice(1)]}</Sideways>
        {(wallets.length > 1 || personId !== null) && (
          <WayChip
            icon={SplitIcon}
            label={t('form.split')}
            aria-expanded={splitting}
            onPress={() => onSplitting(!splitting)}
            testID="pay-split"
          />
        )}
        <TagChip value={tag} onChange={(chosen) => form.set({ tag: chosen })} />
        <WayChip icon={ChevronDown} label={t('form.more')} onPress={onMore} testID="more" />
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
