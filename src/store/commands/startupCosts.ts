import { ONE, type Thousandths } from '@/books/numbers/money';
import type { Writer } from '../database/writer';
import { firstCategoryId, type PresetCategory } from './categories';
import { addItem } from './items';
import { saveStartupCost } from './plan';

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
  const name = label.trim().slice(0, 60);
  const item = { id, kind: 'asset', name, unitCost: amount, purchaseDate: today, usefulLifeMonths } as const;
  const entryId = await addItem(writer, item, ONE, { walletId, category });
  await writer.update('startupCosts', cost.id, { entryId });
}
