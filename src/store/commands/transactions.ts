import { transactionTotal } from '@/books/entries/amounts';
import {
  isTransaction,
  type Entry,
  type Line,
  type NewEntry,
  type NewTransaction,
  type Transaction,
  type Transfer,
} from '@/books/entries/entry';
import { Question, ValidationError } from '@/books/errors';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import type { Item } from '@/books/records/item';
import { entries } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Writer } from '../database/writer';
import { dayTotalsOn, recordedInTotal } from '../queries/dayTotals';
import { getSettlement, paymentsFor } from '../queries/debtChanges';
import { entriesWhere } from '../queries/entries';
import { madeToOrder } from '../queries/inventory';
import { keepEquipmentInStep } from './equipmentPurchases';
import { keepReceiptNumber } from './receiptNumbers';

/** Equipment is sold from its own page, where its remaining value goes with it. */
function refuseEquipment(sold: readonly Item[]): void {
  const equipment = sold.find(({ kind }) => kind === 'asset');
  if (equipment) throw new ValidationError('sellEquipment', 'amount', { item: equipment.name });
}

/** A line takes its item's recipe when it is first sold, so a later change of the recipe leaves the past alone. */
async function withRecipes(
  { db }: Writer,
  sale: Transaction,
  before: Entry | null,
  sold: readonly Item[],
): Promise<Line[]> {
  const withRecipe = sold.filter(({ recipe }) => recipe !== null);
  const toOrder =
    withRecipe.length === 0
      ? []
      : await madeToOrder(
          db,
          withRecipe.map(({ id }) => id),
        );
  return sale.lines.map((line) => {
    const earlier =
      before?.kind === 'sale' ? before.lines.find(({ itemId }) => itemId === line.itemId) : undefined;
    const item = toOrder.includes(line.itemId ?? '') ? sold.find(({ id }) => id === line.itemId) : undefined;
    const recipe = (earlier ?? item)?.recipe ?? null;
    return { ...line, recipe };
  });
}

/** The day's totals that a sale comes on top of. The owner is asked when the sale first meets them. */
async function totalsLeftOutOf(
  { db, answers }: Writer,
  sale: Transaction,
  before: Entry | null,
): Promise<string[]> {
  if (before?.kind === 'sale' && before.date === sale.date) return before.outsideTotals;
  const totals = await dayTotalsOn(db, [sale.date]);
  const last = totals[totals.length - 1];
  // A total that its day's sales have used up has no room for another.
  const hasRoom = totals.some(({ posted }) => posted > 0);
  if (last && hasRoom && answers.inDayTotal === undefined)
    throw new Question({ kind: 'inDayTotal', total: last.amount });
  return hasRoom && answers.inDayTotal ? [] : totals.map(({ id }) => id);
}

/** What was on credit is now said to be paid at once. If it was paid separately, that may be the same money. */
async function dropSameMoney(writer: Writer, before: Transaction, after: Transaction): Promise<void> {
  const { db, answers } = writer;
  const paidInFull =
    before.accountId !== after.accountId && (await writer.get('accounts', after.accountId)).kind === 'wallet';
  if (!paidInFull && before.accountId !== after.accountId) return;
  const newlyPaid =
    (paidInFull ? transactionTotal(after) : totalOf(after.payments)) - totalOf(before.payments);
  const settlement = newlyPaid > 0 ? await getSettlement(db, before) : null;
  const payments = settlement ? await paymentsFor(db, before, settlement) : [];
  let left = Math.min(newlyPaid, totalOf(payments));
  if (left <= 0 || answers.sameMoney === false) return;
  if (!answers.sameMoney)
    throw new Question({
      kind: 'sameMoney',
      person: await writer.get('accounts', before.accountId),
      amount: left,
    });

  const transfers = await entriesWhere(
    db,
    isOneOf(
      entries.seq,
      payments.map(({ seq }) => seq),
    ),
  );
  for (const { seq, amount } of payments) {
    const transfer = transfers.find((each) => each.seq === seq) as Transfer;
    const rest = transfer.amount - Math.min(left, amount);
    left -= transfer.amount - rest;
    if (rest === 0 && !transfer.cost) await writer.remove('entries', [transfer.id]);
    else await writer.put('entries', [{ ...transfer, amount: rest }]);
  }
}

/** Saves a sale, purchase, expense, other income or other outflow, new or corrected. Gives what it comes to. */
export async function recordTransaction(writer: Writer, draft: NewTransaction): Promise<Thousandths> {
  // It is saved first, so that a slip in a figure is shown before any question.
  await writer.put('entries', [{ ...draft, outsideTotals: [] }]);
  const { before = null, after } = writer.changes.entries.get(draft.id) ?? {};
  if (!after || !isTransaction(after))
    return transactionTotal((await writer.get('entries', draft.id)) as Transaction);
  if (after.kind === 'sale') {
    const sold = await writer.find(
      'items',
      after.lines.flatMap(({ itemId }) => itemId ?? []),
    );
    refuseEquipment(sold);
    const lines = await withRecipes(writer, after, before, sold);
    const outsideTotals = await totalsLeftOutOf(writer, after, before);
    if (outsideTotals.length > 0 || lines.some(({ recipe }) => recipe))
      await writer.put('entries', [{ ...after, lines, outsideTotals }]);
  }
  if (before && isTransaction(before)) await dropSameMoney(writer, before, after);
  await keepEquipmentInStep(writer, draft.id);
  await keepReceiptNumber(writer, draft.id);
  return transactionTotal(after);
}

/** A day's total must be more than the sales that are in the books already. Gives the rest. */
export async function recordDayTotal(
  writer: Writer,
  draft: Omit<Extract<NewEntry, { kind: 'dayTotal' }>, 'kind'>,
): Promise<Thousandths> {
  const [before] = await writer.find('entries', [draft.id]);
  await writer.put('entries', [{ ...draft, kind: 'dayTotal' }]);
  const unchanged =
    before?.kind === 'dayTotal' && before.amount === draft.amount && before.date === draft.date;
  const recorded = await recordedInTotal(writer.db, draft.date, draft.id);
  if (!unchanged && draft.amount <= recorded)
    throw new ValidationError('belowRecorded', 'amount', { amount: recorded });
  return Math.max(0, draft.amount - recorded);
}
