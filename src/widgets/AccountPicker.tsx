import UserPlus from '@icons/user-plus';
import { useState, type ReactElement } from 'react';
import { newId } from '@/books/records/id';
import type { AccountKind, PersonKind } from '@/books/records/kinds';
import { searchKey } from '@/books/search';
import { useLive } from '@/hooks/book';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { saveAccount } from '@/store/commands/accounts';
import { getAccount, listAccounts } from '@/store/queries/lookups';
import { walletsWith } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import type { Bound, Labelled } from '@/ui/fields/Field';
import { PickerField } from '@/ui/fields/PickerField';
import { notify, useOverlays } from '@/ui/overlays/overlays';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { lookOf } from '@/ui/pictures/looks';

/** More than these are found by searching. */
const MAX_LISTED = 200;

interface Kinds {
  kinds: readonly AccountKind[];
}

interface SheetProps extends Kinds {
  /** A name that is not in the list can be added, as an account of this kind. */
  adds?: PersonKind;
  /** An account that is not offered. */
  except?: string;
  title: string;
  chosen?: string | null;
  onPick: (id: string) => void;
  onClose: () => void;
}

/** Adds a step to the Undo on show, so that a form does not keep a person who is gone. */
function beforeUndo(step: () => void): void {
  const { notice } = useOverlays.getState();
  const action = notice?.action;
  if (!action) return;
  function onPress(): unknown {
    step();
    return action?.onPress();
  }
  notify({ ...notice, action: { ...action, onPress } });
}

export function AccountSheet({ kinds, adds, except, onPick, ...sheet }: SheetProps): ReactElement {
  const { t, money, nameOf } = useTranslator();
  const act = useAction();
  const once = useOneAtATime();
  const [search, setSearch] = useState('');
  const accounts = useLive(listAccounts, kinds, search, MAX_LISTED);
  const name = search.trim();
  const isNew = name !== '' && !accounts?.some((account) => searchKey(account.name) === searchKey(name));

  function pick(id: string): void {
    sheet.onClose();
    onPick(id);
  }
  async function add(kind: AccountKind): Promise<void> {
    const id = newId();
    const done = t('pickers.added', { name });
    if (!(await act((writer) => saveAccount(writer, { id, kind, name }, nameOf), { done }))) return;
    const { chosen } = sheet;
    if (chosen) beforeUndo(() => onPick(chosen));
    pick(id);
  }

  return (
    <PickerSheet
      {...sheet}
      onPick={pick}
      search={{ value: search, onChange: setSearch, label: adds && t('pickers.findOrAdd') }}
      options={accounts
        ?.filter(({ id }) => id !== except)
        .map((account) => ({
          id: account.id,
          title: nameOf(account),
          look: lookOf(account),
          figure:
            account.balance === 0
              ? undefined
              : money(account.kind === 'wallet' ? account.balance : Math.abs(account.balance)),
          figureDetail:
            account.kind === 'wallet' ? undefined : t(account.balance > 0 ? 'common.owesMe' : 'common.iOwe'),
        }))}
      footer={
        adds &&
        isNew && (
          <Button
            icon={UserPlus}
            label={t('pickers.addNamed', { name })}
            onPress={() => once(() => add(adds))}
            testID="add-person"
          />
        )
      }
    />
  );
}

type FieldProps = Omit<Bound<string>, 'value'> & Labelled & { value: string | null };

export function AccountField({ kinds, value, onChange, ...field }: FieldProps & Kinds): ReactElement {
  const { t, nameOf } = useTranslator();
  const [open, setOpen] = useState(false);
  const account = useLive(getAccount, value ?? '');
  return (
    <>
      <PickerField
        {...field}
        text={account ? nameOf(account) : t('common.choose')}
        look={account ? lookOf(account) : undefined}
        onPress={() => setOpen(true)}
      />
      {open && (
        <AccountSheet
          title={field.label}
          kinds={kinds}
          chosen={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** Appears only with the second wallet. An archived one is among them if the form opened with it. */
export function WalletField(props: FieldProps): ReactElement | null {
  const { nameOf } = useTranslator();
  const [first] = useState(props.value ?? '');
  const wallets = useLive(walletsWith, first) ?? [];
  if (wallets.length < 2) return null;
  return (
    <Choice
      {...props}
      options={wallets.map((wallet) => ({
        value: wallet.id,
        label: nameOf(wallet),
        icon: lookOf(wallet).shape,
      }))}
    />
  );
}
