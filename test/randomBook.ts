import { addDays } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { seededRandom } from '@/books/random';
import { mergePeople } from '@/store/commands/accounts';
import { deleteEntry } from '@/store/commands/entries';
import { disposeOf, editItem } from '@/store/commands/items';
import { changePlan, saveForecast, saveStartupCost } from '@/store/commands/plan';
import { recordTransaction } from '@/store/commands/transactions';
import { recordTransfer } from '@/store/commands/transfers';
import { undo } from '@/store/commands/undo';
import { entries, stockEvents } from '@/store/database/schema';
import { recentlyDeleted } from '@/store/queries/deleted';
import { getItem } from '@/store/queries/lookups';
import { k, newBook } from './testBook';

export const GOODS = ['flour', 'bread', 'soap'];
const PEOPLE = ['awa', 'ben'];
const PLACES = ['cash', 'bank', 'awa', 'ben', 'mill', 'loan', 'group', 'owner', 'writtenOff'];
const NOTES = ['', '', '=1+1', '<b>x</b>', 'pan; "dulce"', "'-é, 🍞", 'two\nlines  | (a)'];

/** A book and a shopkeeper who does anything that the app allows, the same things for the same seed. */
export async function randomBook(seed: number) {
  const below = seededRandom(seed * 7919 + 1);
  const pick = <T>(things: readonly T[]) => things[below(things.length)];
  const shop = await newBook({ currency: pick(['USD', 'XOF', 'TND']), today: '2026-02-01' });
  for (const [id, kind] of Object.entries({
    bank: 'wallet',
    awa: 'customer',
    ben: 'customer',
    mill: 'supplier',
    loan: 'loan',
    group: 'savings',
  }))
    await shop.account(id, kind, below(3) * 5);
  for (const id of GOODS) await shop.item(id, { quantity: below(3) * 7, unitCost: below(4) * 1.15 });
  await shop.item('oven', {
    kind: 'asset',
    quantity: 3,
    unitCost: 100,
    purchaseDate: '2025-10-31',
    usefulLifeMonths: 7,
  });

  let [made, lastAction] = [0, null];
  const id = () => `r${(made += 1)}`;
  const date = () => addDays(shop.today, -below(3) * below(15));
  const amount = () => (1 + below(9999)) * 10;
  const quantity = () => (1 + below(24)) * 500;
  const category = (type, preset) => ({ type, preset, label: preset });
  const any = async (writer, table) => pick<any>(await writer.db.select().from(table));
  const line = () => ({
    id: id(),
    amount: amount(),
    ...(below(5) > 0 && { itemId: pick(GOODS), quantity: quantity() }),
  });
  const trade = (type, accounts) => (writer) =>
    recordTransaction(writer, {
      id: id(),
      type,
      date: date(),
      categoryId: type,
      accountId: pick(accounts),
      note: pick(NOTES),
      lines: [line()],
    });
  const event =
    (kind, more = () => ({})) =>
    (writer) =>
      writer.put('stockEvents', [
        { id: id(), kind, itemId: pick(GOODS), date: date(), quantity: quantity(), ...more() },
      ]);

  const commands = {
    sale: trade('sale', ['cash', 'bank', ...PEOPLE]),
    saleAgain: trade('sale', ['cash']),
    purchase: trade('purchase', ['cash', 'mill']),
    purchaseAgain: trade('purchase', ['bank']),
    other: (writer) => trade(pick(['expense', 'otherIncome', 'otherOutflow']), ['cash'])(writer),
    basket: (writer) =>
      recordTransaction(writer, {
        id: id(),
        type: 'sale',
        date: date(),
        categoryId: 'sale',
        accountId: pick(PEOPLE),
        lines: [line(), line()],
        discount: 1000,
        paid: { id: id(), amount: 1000, walletId: 'cash' },
      }),
    transfer: (writer) =>
      recordTransfer(writer, {
        id: id(),
        date: date(),
        amount: amount(),
        accountId: pick(PLACES),
        toAccountId: pick(PLACES),
        cost: { amount: below(2) * 500, category: category('expense', 'fees') },
      }),
    adjust: event('adjust', () => ({ quantity: pick([-1, 1]) * quantity() })),
    takenHome: event('takenHome'),
    count: event('count', () => ({ date: shop.today, reason: pick([null, 'soldUnnamed']) })),
    batch: event('batch', () => ({
      itemId: pick(['bread', 'soap']),
      inputs: [{ itemId: pick(['flour', 'bread']), quantity: quantity() }],
    })),
    cost: async (writer) => {
      const item = await getItem(writer.db, pick([...GOODS, 'oven']));
      await editItem(writer, { ...item, unitCost: amount() + 5 }, item.quantity);
    },
    equipment: (writer) =>
      writer.put('entries', [
        {
          id: id(),
          type: 'purchase',
          date: date(),
          amount: amount() * 2,
          accountId: 'cash',
          categoryId: 'purchase',
          itemId: 'oven',
        },
      ]),
    dispose: (writer) =>
      disposeOf(writer, {
        id: id(),
        itemId: 'oven',
        date: date(),
        quantity: k(1),
        amount: pick([null, amount()]),
        accountId: 'cash',
        category: category('otherIncome', 'equipmentSold'),
      }),
    refund: async (writer) => {
      const sale = pick<any>((await writer.db.select().from(entries)).filter(({ type }) => type === 'sale'));
      const back = {
        id: id(),
        type: 'otherOutflow',
        origin: 'refund',
        date: shop.today,
        amount: 10,
        accountId: 'cash',
        categoryId: 'otherOutflow',
      };
      if (sale)
        await writer.put('entries', [
          { ...back, refundOf: sale.id, itemId: sale.itemId, quantity: sale.quantity && pick([null, 500]) },
        ]);
    },
    edit: async (writer) => {
      const entry = await any(writer, entries);
      const change = pick([
        { amount: amount() },
        { date: date() },
        entry?.quantity ? { quantity: quantity(), itemId: pick(GOODS) } : { note: 'edited' },
      ]);
      if (entry) await writer.update('entries', entry.id, change);
    },
    deleteEntry: async (writer) => deleteEntry(writer, (await any(writer, entries))?.id ?? ''),
    deleteEvent: async (writer) => writer.remove('stockEvents', [(await any(writer, stockEvents))?.id ?? '']),
    undo: (writer) => undo(writer, lastAction ?? 0),
    bringBack: async (writer) =>
      undo(writer, pick(await recentlyDeleted(writer.db, shop.today))?.actionId ?? 0),
    rare: async (writer) => {
      if (below(8) === 0) return mergePeople(writer, 'ben', 'awa');
      await changePlan(writer, {
        product: pick(NOTES),
        numbers: {
          fixedCosts: amount(),
          goodMonths: [12],
          products: [{ name: 'x', price: amount() + 1, cost: null, perDay: quantity() }],
        },
      });
      await saveStartupCost(writer, { id: id(), label: 'Table', amount: amount() });
      await saveForecast(writer, {
        id: id(),
        month: `2026-0${1 + below(9)}`,
        expectedIncome: amount(),
        expectedCosts: 0,
      });
    },
  };

  /** Tries one action, and says whether it changed the book. A refusal is the app's right; any other error is not. */
  async function step() {
    shop.today = addDays(shop.today, below(3));
    const name = pick(Object.keys(commands));
    const options = {
      answers: { allowShortfall: true, coversSameDay: below(2) === 0 },
      keep: name.startsWith('delete') ? 'deleted' : undefined,
    };
    try {
      const { actionId } = await shop.act(commands[name], options);
      lastAction = actionId ?? lastAction;
      return actionId !== null;
    } catch (error) {
      if (error instanceof ValidationError) return false;
      throw error;
    }
  }
  return { shop, step, below };
}

export async function livedIn(seed: number, steps = 60) {
  const { shop, step } = await randomBook(seed);
  for (let done = 0; done < steps; done += 1) await step();
  return shop;
}
