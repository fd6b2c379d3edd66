import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { asDebt } from '@/books/postings/debts';
import { newId } from '@/books/records/id';
import type { TagLink } from '@/books/records/tag';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { amountCovered, recordWriteOff } from '@/store/commands/writeOffs';
import type { Db } from '@/store/database/book';
import { getEntry } from '@/store/queries/entries';
import { getAccount, type AccountWithBalance } from '@/store/queries/lookups';
import { tagOfDebt } from '@/store/queries/tags';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AmountPad } from '@/widgets/AmountPad';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { TagField } from '@/widgets/TagPicker';

interface Loaded {
  person: AccountWithBalance;
  saved: boolean;
  values: { id: string; date: Day; amount: Thousandths | null; note: string; tag: TagLink | null };
}

async function load(db: Db, params: Routes['WriteOffForm'], today: Day): Promise<Loaded | null> {
  const found = 'entryId' in params ? await getEntry(db, params.entryId) : null;
  const entry = found?.kind === 'writeOff' ? found : null;
  const person = await getAccount(db, 'accountId' in params ? params.accountId : (entry?.accountId ?? ''));
  if (!person) return null;
  const amount = entry ? await amountCovered(db, entry) : asDebt(person.kind, person.balance);
  const values = {
    id: entry?.id ?? newId(),
    date: entry?.date ?? today,
    amount: amount > 0 ? amount : null,
    note: entry?.note ?? '',
    tag: entry ? entry.tag : await tagOfDebt(db, person.id),
  };
  return { person, saved: entry !== null, values };
}

function WriteOffForm({ person, saved, values }: Loaded): ReactElement {
  const { t, money, labelled, nameOf } = useTranslator();
  const form = useRecordForm(values);
  const leave = useLeave(form.isDirty);
  const kind = person.kind === 'customer' ? 'writtenOff' : 'letOff';
  const title = t(`moves.${kind}`);

  async function save(): Promise<void> {
    const writeOff = { ...form.values, amount: form.values.amount as Thousandths, accountId: person.id };
    if (
      await form.save((writer) => recordWriteOff(writer, writeOff), {
        done: (covered) => labelled(title, money(covered)),
      })
    )
      leave();
  }

  return (
    <Screen title={title} footer={<Button label={t('common.save')} onPress={save} testID="save" />}>
      <Text colour="muted">{t(`money.explain.${kind}`, { name: nameOf(person) })}</Text>
      <AmountPad onSubmit={save} {...form.field('amount')} />
      <DateField label={t('common.date')} {...form.field('date')} />
      <TagField {...form.field('tag')} />
      <TextField label={t('common.note')} maxLength={200} {...form.field('note')} />
      {saved && <DeleteEntryButton entryId={values.id} onGone={leave} />}
    </Screen>
  );
}

/** A debt that will not be paid, in whole or in part: a customer's, or one that a supplier lets off. */
export default function WriteOffScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'WriteOffForm'>(), useToday());
  return loaded ? <WriteOffForm {...loaded} /> : null;
}
