import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import type { ShelfValue } from '@/books/entries/entry';
import { looksLikeSlippedWorth } from '@/books/entries/unusualAmounts';
import type { Thousandths } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { useBook, useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useOneAtATime } from '@/hooks/useAction';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { recordShelfValue } from '@/store/commands/shelfValue';
import type { Db } from '@/store/database/book';
import type { Writer } from '@/store/database/writer';
import { worthOn } from '@/store/queries/earnings';
import { getEntry } from '@/store/queries/entries';
import { Button } from '@/ui/Button';
import { Stack } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { AmountPad } from '@/widgets/AmountPad';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';

/** About what the shelf is worth on a day, by the books and their estimate. */
async function expectedOn(db: Db, day: Day): Promise<Thousandths> {
  const { stock, estimatedStock } = await worthOn(db, day);
  return stock + estimatedStock;
}

function ShelfValueForm({ saved }: { saved: ShelfValue | null }): ReactElement {
  const { t, money } = useTranslator();
  const book = useBook();
  const today = useToday();
  const form = useRecordForm({
    id: saved?.id ?? newId(),
    date: saved?.date ?? today,
    worth: saved?.worth ?? null,
  });
  const leave = useLeave(form.isDirty);
  const once = useOneAtATime();
  const { id, date, worth } = form.values;

  async function isMeant(): Promise<boolean> {
    const expected = await book.read((db) => expectedOn(db, date));
    if (!worth || !looksLikeSlippedWorth(worth, expected)) return true;
    return confirm({
      title: t('form.unusual.title'),
      message: t('estimate.farOff', { amount: money(worth), expected: money(expected) }),
      look: lookOf({ kind: 'stock' }),
      label: t('form.unusual.yes'),
      dismiss: t('form.unusual.no'),
    });
  }
  const write = (writer: Writer): Promise<void> =>
    recordShelfValue(writer, { id, date, worth: worth as Thousandths });
  const save = (): Promise<unknown> =>
    once(async () => (await isMeant()) && (await form.save(write, { done: t('common.saved') })) && leave());

  return (
    <Screen
      title={t('estimate.question')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <Stack gap="s">
        <Text colour="muted">{t('estimate.atCost')}</Text>
        <AmountPad onSubmit={save} {...form.field('worth')} testID="amount" />
      </Stack>
      <DateField label={t('common.date')} {...form.field('date')} />
      {saved && <DeleteEntryButton entryId={id} onGone={leave} />}
    </Screen>
  );
}

/** The one question that narrows an estimate of Earned. */
export default function ShelfValueScreen(): ReactElement | null {
  const entry = useOnce(getEntry, useParams<'ShelfValueForm'>()?.entryId ?? '');
  return entry === undefined ? null : <ShelfValueForm saved={entry?.kind === 'shelfValue' ? entry : null} />;
}
