import type { ReactElement } from 'react';
import { asDebt } from '@/books/postings/debts';
import type { Account } from '@/books/records/account';
import { newId } from '@/books/records/id';
import { isPerson, type AccountKind } from '@/books/records/kinds';
import { useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { saveAccount } from '@/store/commands/accounts';
import type { Writer } from '@/store/database/writer';
import { LookField } from '@/ui/fields/LookField';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { DateField } from './DateField';
import { FormSheet } from './FormSheet';

export type OwnKind = Exclude<AccountKind, 'owner' | 'writtenOff' | 'letOff' | 'deposits'>;

const phoneNumbers = (): Promise<typeof import('@/books/people/phone')> => import('@/books/people/phone');

/** Adds or edits a wallet, a person, a loan or a savings group, with what it stood at before the books began. */
export function EditAccountSheet({
  kind,
  account,
  onClose,
}: {
  kind: OwnKind;
  account?: Account;
  onClose: () => void;
}): ReactElement {
  const { t, nameOf, region } = useTranslator();
  const { startDate, currency } = useProfile();
  const shown = account ? nameOf(account) : '';

  const form = useRecordForm({
    id: account?.id ?? newId(),
    kind,
    name: shown,
    phone: account?.phone ?? '',
    note: account?.note ?? '',
    creditLimit: account?.creditLimit ?? null,
    // The field means what its label says, so an opening that runs the other way shows its minus.
    opening: asDebt(kind, account?.opening ?? 0) || null,
    openingDate: account?.openingDate ?? startDate,
    icon: account?.icon ?? null,
    colour: account?.colour ?? null,
  });
  const { values } = form;
  const dated = kind !== 'wallet' && values.opening !== null && values.opening !== 0;
  const readPhone = async (typed: string): Promise<string> =>
    typed === (account?.phone ?? '') ? typed : (await phoneNumbers()).readPhone(typed, { currency, region });
  const save = async (writer: Writer): Promise<void> =>
    saveAccount(
      writer,
      {
        ...account,
        ...values,
        phone: await readPhone(values.phone),
        opening: asDebt(kind, values.opening ?? 0),
        openingDate: dated ? values.openingDate : null,
        preset: values.name === shown ? account?.preset : null,
      },
      nameOf,
    );
  return (
    <FormSheet title={account ? shown : t(`money.add.${kind}`)} form={form} command={save} onClose={onClose}>
      <TextField
        label={t('common.name')}
        hint={kind === 'wallet' ? t('common.forExample', { example: t('money.mobileMoney') }) : undefined}
        maxLength={60}
        {...form.field('name')}
      />
      {isPerson(kind) && (
        <TextField label={t('person.phone')} inputMode="tel" maxLength={30} {...form.field('phone')} />
      )}
      <NumberField
        kind="amount"
        label={t(`money.opening.${kind}`)}
        placeholder="0"
        {...form.field('opening')}
      />
      {dated && <DateField label={t('money.since')} {...form.field('openingDate')} />}
      {kind === 'customer' && (
        <NumberField
          kind="amount"
          label={t('person.limit')}
          hint={t('person.limitWarns')}
          {...form.field('creditLimit')}
        />
      )}
      {isPerson(kind) && <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />}
      <LookField thing={values} onChange={form.set} />
    </FormSheet>
  );
}
