import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import type { Thousandths } from '@/books/numbers/money';
import { firstUnpaid, repeatId, RHYTHMS, type Rhythm } from '@/books/promises/repeat';
import type { Account } from '@/books/records/account';
import type { Category } from '@/books/records/category';
import { newId } from '@/books/records/id';
import type { TagLink } from '@/books/records/tag';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useDelete } from '@/hooks/useAction';
import { useLeave } from '@/hooks/useLeave';
import { rhythmWords } from '@/i18n/describeDue';
import { useTranslator } from '@/i18n/useTranslator';
import { payRepeat, saveRepeat } from '@/store/commands/repeats';
import type { Db } from '@/store/database/book';
import type { Writer } from '@/store/database/writer';
import { listCategories } from '@/store/queries/lookups';
import { usualWalletId } from '@/store/queries/usualWallet';
import { getRepeat, type RunningRepeat } from '@/store/queries/repeats';
import { ifStillOpen } from '@/store/queries/tags';
import { moneyAccounts } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { PickerField } from '@/ui/fields/PickerField';
import { TextField } from '@/ui/fields/TextField';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { WalletField } from '@/widgets/AccountPicker';
import { DateField } from '@/widgets/DateField';
import { TagField } from '@/widgets/TagPicker';

/** A category of costs, or a savings group. */
type Purpose = Category | Account;

interface Values {
  id: string;
  name: string;
  /** As `keyOf` gives it. */
  purpose: string | null;
  amount: Thousandths | null;
  walletId: string;
  every: Rhythm;
  nextDay: Day;
  tag: TagLink | null;
}

interface Loaded {
  saved: RunningRepeat | null;
  purposes: Purpose[];
  values: Values;
}

function keyOf(purpose: Purpose): string {
  return 'type' in purpose ? purpose.id : `group-${purpose.id}`;
}

async function load(db: Db, id: string | undefined, today: Day): Promise<Loaded> {
  const saved = id === undefined ? null : await getRepeat(db, id);
  const categories = (await listCategories(db)).filter(
    (each) => !each.archived || each.id === saved?.categoryId,
  );
  const groups = (await moneyAccounts(db)).filter(
    (each) => each.kind === 'savings' && (!(each.archived || each.ended) || each.id === saved?.toAccountId),
  );
  const ofType = (wanted: string): Purpose[] => categories.filter(({ type }) => type === wanted);
  const purposes = [...ofType('expense'), ...groups, ...ofType('otherOutflow')];
  const chosen = purposes.find(
    (each) => each.id === ('type' in each ? saved?.categoryId : saved?.toAccountId),
  );
  return {
    saved,
    purposes,
    values: {
      id: saved?.id ?? repeatId(newId()),
      name: saved?.name ?? '',
      purpose: chosen ? keyOf(chosen) : null,
      amount: saved?.amount ?? null,
      walletId: saved?.walletId ?? (await usualWalletId(db)),
      every: saved?.every ?? 'month',
      nextDay: saved ? firstUnpaid(saved) : today,
      tag: await ifStillOpen(db, saved?.tagId),
    },
  };
}

function RepeatForm({ saved, purposes, values }: Loaded): ReactElement {
  const translator = useTranslator();
  const { t, nameOf } = translator;
  const today = useToday();
  const form = useRecordForm(values, { categoryId: 'purpose', firstDay: 'nextDay' });
  const leave = useLeave(form.isDirty);
  const askToDelete = useDelete();
  const [picking, setPicking] = useState(false);
  const { purpose, amount, tag, ...rest } = form.values;
  const chosen = purposes.find((each) => keyOf(each) === purpose);
  const { every, nextDay } = rest;
  const sameDays = saved && every === values.every && nextDay === values.nextDay;

  async function command(writer: Writer): Promise<void> {
    if (!chosen) throw new ValidationError('required', 'categoryId');
    const [categoryId, toAccountId] = 'type' in chosen ? [chosen.id, null] : [null, chosen.id];
    const tagId = (categoryId && tag?.tagId) ?? null;
    await saveRepeat(writer, { ...rest, amount: amount as Thousandths, categoryId, toAccountId, tagId });
  }
  async function save(): Promise<void> {
    if (await form.save(command, { done: t('common.saved') })) leave();
  }
  async function payEarly(): Promise<void> {
    const name = rest.name || (chosen ? nameOf(chosen) : '');
    const done = (): string =>
      t('repeats.paid', {
        name,
        day: translator.day(nextDay, 'short'),
        amount: translator.money(amount ?? 0),
      });
    if (
      await form.save((writer) => command(writer).then(() => payRepeat(writer, values.id, nextDay)), { done })
    )
      leave();
  }

  async function remove(): Promise<void> {
    if (await askToDelete(t('repeats.deleteQuestion'), (writer) => writer.remove('repeats', [values.id])))
      leave();
  }

  const { error, onChange, testID } = form.field('purpose');
  return (
    <Screen
      title={t('repeats.title')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      {!saved && <Text colour="muted">{t('repeats.means')}</Text>}
      <PickerField
        label={t('repeats.purpose')}
        text={chosen ? nameOf(chosen) : t('common.choose')}
        look={chosen && lookOf(chosen)}
        onPress={() => setPicking(true)}
        error={error}
        testID={testID}
      />
      <NumberField kind="amount" label={t('common.amount')} {...form.field('amount')} />
      <Choice
        label={t('repeats.howOften')}
        options={RHYTHMS.map((value) => ({ value, label: t(`repeats.by.${value}`) }))}
        {...form.field('every')}
      />
      <DateField
        label={t('repeats.nextDay')}
        hint={rhythmWords(translator, sameDays ? saved : { every, firstDay: nextDay })}
        {...form.field('nextDay')}
      />
      <WalletField label={t('money.accountId')} {...form.field('walletId')} />
      {(!chosen || 'type' in chosen) && <TagField {...form.field('tag')} />}
      <TextField label={t('repeats.name')} maxLength={60} {...form.field('name')} />
      {saved && nextDay > today && (
        <Button kind="soft" label={t('repeats.payEarly')} onPress={payEarly} testID="pay-early" />
      )}
      {saved && (
        <Button
          kind="danger"
          icon={Trash}
          label={t('common.delete')}
          onPress={remove}
          testID="delete-record"
        />
      )}
      {picking && (
        <PickerSheet
          title={t('repeats.purpose')}
          options={purposes.map((each) => ({ id: keyOf(each), title: nameOf(each), look: lookOf(each) }))}
          chosen={purpose}
          onPick={(id) => {
            setPicking(false);
            onChange(id);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}

export default function RepeatScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'RepeatForm'>()?.repeatId, useToday());
  return loaded ? <RepeatForm {...loaded} /> : null;
}
