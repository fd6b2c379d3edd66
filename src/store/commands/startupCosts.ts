import { transactionTotal } from '@/books/entries/amounts';
import { isTransaction } from '@/books/entries/entry';
import { ValidationError } from '@/books/errors';
import { ONE, share, type Thousandths } from '@/books/numbers/money';
import { BUILT_IN } from '@/books/records/kinds';
import { clipped } from '@/books/text';
import type { Writer } from '../database/writer';
import { firstCategoryId, type PresetCategory } from './categories';
import { addItem } from './items';
import { changePlan, grantEntryId, saveStartupCost } from './plan';
import { recordTransfer } from './transfers';

interface Buying {
  /** The id of the purchase, or of the equipment. */
  id: string;
  walletId: string;
  equipment?: { usefulLifeMonths: number | null; category: PresetCategory };
}

/** Saves a start-up cost and records today's purchase of it, as equipment or as a plain cost. */
export async function buyStartupCost(
  writer: Writer,
  cost: { id: string; label: string; amount: Thousandths },
  { id, walletId, equipment }: Buying,
): Promise<void> {
  // The cost is saved first, so that a fault is shown at one of its own fields.
  await saveStartupCost(writer, { ...cost, entryId: id });
  const { label, amount } = cost;
  const { today } = writer;
  if (!equipment) {
    const categoryId = await firstCategoryId(writer, 'purchase');
    return writer.put('entries', [
      {
        id,
        kind: 'purchase',
        date: today,
        accountId: walletId,
        note: label,
        categoryId,
        lines: [{ id, amount }],
      },
    ]);
  }
  const { usefulLifeMonths, category } = equipment;
  const name = clipped(label.trim(), 60);
  const item = { id, kind: 'asset', name, unitCost: amount, purchaseDate: today, usefulLifeMonths } as const;
  const entryId = await addItem(writer, item, ONE, { walletId, category });
  await writer.update('startupCosts', cost.id, { entryId });
}

/** Saves a start-up cost. If it is bought, its purchase is corrected with it, and so is the equipment. */
export async function correctStartupCost(
  writer: Writer,
  cost: { id: string; label: string; amount: Thousandths },
): Promise<void> {
  const [before] = await writer.find('startupCosts', [cost.id]);
  await saveStartupCost(writer, { ...cost, entryId: before?.entryId });
  const [purchase] = await writer.find('entries', before?.entryId ? [before.entryId] : []);
  if (!purchase || !isTransaction(purchase)) return;
  const note = purchase.note === before?.label ? cost.label : purchase.note;
  const { amount } = cost;
  if (amount === transactionTotal(purchase)) return writer.put('entries', [{ ...purchase, note }]);
  const [line, ...others] = purchase.lines;
  if (!line || others.length > 0) throw new ValidationError('severalLines', 'amount');
  if (amount === 0) throw new ValidationError('aboveZero', 'amount');
  const unitCost = share(amount, ONE, line.quantity ?? ONE, 3);
  const lines = [{ ...line, amount, unitPrice: line.unitPrice === null ? null : unitCost }];
  await writer.put('entries', [{ ...purchase, note, discount: 0, lines }]);
  const [item] = await writer.find('items', line.itemId === null ? [] : [line.itemId]);
  if (item?.kind === 'asset') await writer.update('items', item.id, { unitCost });
}

/** Says that a start-up cost was paid by an entry that is in the books already. */
export async function linkStartupCost(
  writer: Writer,
  cost: { id: string; label: string; amount: Thousandths },
  entryId: string,
): Promise<void> {
  await writer.get('entries', entryId);
  await saveStartupCost(writer, { ...cost, entryId });
}

/** Puts the plan's grant into a wallet. It is money put in, so it never shows as earnings. */
export async function receiveGrant(
  writer: Writer,
  { amount, walletId, note }: { amount: Thousandths; walletId: string; note: string },
): Promise<void> {
  const id = grantEntryId(await changePlan(writer, { numbers: { grant: amount } }));
  await recordTransfer(writer, {
    id,
    date: writer.today,
    amount,
    note,
    accountId: BUILT_IN.owner,
    toAccountId: walletId,
  });
}
