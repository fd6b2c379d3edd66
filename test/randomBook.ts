import { addDays } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { seededRandom } from '@/books/random';
import { NO_GOODS } from '@/books/stock/recipe';
import { mergePeople } from '@/store/commands/accounts';
import { addCategory } from '@/store/commands/categories';
import { deleteEntry } from '@/store/commands/entries';
import { assignEquipment, disposeOf } from '@/store/commands/equipment';
import { editItem } from '@/store/commands/itemCorrections';
import { addItem } from '@/store/commands/items';
import { changePlan, saveForecast, saveStartupCost } from '@/store/commands/plan';
import { recordRefund } from '@/store/commands/refunds';
import { recordShelfValue } from '@/store/commands/shelfValue';
import { closeTag } from '@/store/commands/tags';
import { closeDay } from '@/store/commands/till';
import { recordDayTotal, recordTransaction } from '@/store/commands/transactions';
import { recordTransfer } from '@/store/commands/transfers';
import { undo } from '@/store/commands/undo';
import { recordWriteOff } from '@/store/commands/writeOffs';
import { entriesWhere } from '@/store/queries/entries';
import { listTotal } from '@/store/queries/entryTotals';
import { equipmentTag } from '@/store/queries/equipment';
import { getItem, listItems } from '@/store/queries/lookups';
import { promiseActions } from './randomPromises';
import { faultsOf } from './refusals';
import { DIFFERENCES, k, newBook, preset } from './testBook';

export const GOODS = ['flour', 'bread', 'soap'];
const ACCOUNTS = {
  bank: 'wallet',
  awa: 'customer',
  ben: 'customer',
  mill: 'supplier',
  loan: 'loan',
  group: 'savings',
};
const WALLETS = ['cash', 'bank'];
const NOTES = ['', '', '=1+1', '<b>x</b>', 'pan; "dulce"', "'-é, 🍞", 'two\nlines  | (a)'];
const OVENS = 3;

/**
 * A book and a shopkeeper who does anything that the app allows, the same things for the same seed. Each action gives
 * its command and the refusals that it may meet: it must meet one of them, or none if there are none.
 */
export async function randomBook(seed: number) {
  const below = seededRandom(seed * 7919 + 1);
  const pick = <T>(things: readonly T[]) => things[below(things.length)];
  const currency = pick(['USD', 'XOF', 'TND']);
  const shop = await newBook({ currency, today: '2026-02-01' });
  for (const [id, kind] of Object.entries(ACCOUNTS)) await shop.account(id, kind, below(3) * 5);
  for (const id of GOODS) await shop.item(id, { quantity: below(3) * 7, unitCost: below(4) * 1.15 });
  await shop.item('oven', {
    kind: 'asset',
    quantity: OVENS,
    unitCost: 100,
    purchaseDate: '2025-10-31',
    usefulLifeMonths: 7,
  });

  await shop.item('meal', { kind: 'service', unitCost: 2 });
  await shop.act((writer) => addCategory(writer, { ...preset('purchase', 'equipment'), id: 'tools' }));
  const tags = [
    await shop.tag('flock', 'lot', 20),
    await shop.tag('bale', 'lot'),
    await shop.tag('stall', 'activity'),
  ];
  const stall = tags[2];
  let [made, entries, people] = [0, [], ['awa', 'ben']];
  let last = null;
  /** The entries of each deletion that can still be taken back. */
  const deleted = new Map();
  const id = () => `r${(made += 1)}`;
  const date = () => addDays(shop.today, -below(3) * below(15));
  const amount = () => (500 + below(9500)) * 10;
  const quantity = () => (1 + below(24)) * 500;
  const any = (...kinds) => pick(entries.filter(({ kind }) => kinds.length === 0 || kinds.includes(kind)));
  const line = (lineId = id()) => ({
    id: lineId,
    amount: amount(),
    ...(below(5) > 0 && { itemId: pick(GOODS), quantity: quantity() }),
  });
  const tag = () => (below(4) === 0 ? pick(tags) : null);
  const ofOven = (kind) => entries.filter((entry) => entry.kind === kind && entry.itemId === 'oven');
  const payments = () =>
    Array.from({ length: below(3) }, () => ({ walletId: pick(WALLETS), amount: 1000 + below(4) * 1000 }));
  const faultsWith = (...changed) =>
    faultsOf([...entries.filter((entry) => !changed.some((other) => other.id === entry.id)), ...changed]);
  const put = (entry) => ({
    command: (writer) => writer.put('entries', [entry]),
    refusals: faultsWith(entry),
  });
  const transaction = (entry) => ({
    command: (writer) => recordTransaction(writer, entry),
    refusals: faultsWith(entry),
  });
  const trade =
    (kind, accounts, more = () => ({})) =>
    () => {
      const own = id();
      return transaction({
        id: own,
        kind,
        date: date(),
        categoryId: kind,
        accountId: pick(accounts()),
        note: pick(NOTES),
        tag: tag(),
        lines: [line(own)],
        dueDate: pick([null, addDays(shop.today, below(12) - 3)]),
        ...more(),
      });
    };
  const basket = () => ({ lines: [line(), line()], discount: below(2) * 1000, payments: payments() });
  const stock =
    (kind, more = () => ({})) =>
    () =>
      put({ id: id(), kind, itemId: pick(GOODS), date: date(), quantity: quantity(), tag: tag(), ...more() });
  const transfer = (from, to, more = {}) => {
    const entry = {
      id: id(),
      date: date(),
      amount: amount(),
      accountId: from,
      toAccountId: to,
      tag: tag(),
      ...more,
    };
    return {
      command: (writer) => recordTransfer(writer, entry),
      refusals: from === to ? ['sameAccount'] : [],
    };
  };
  const places = () => [...WALLETS, ...people, 'mill', 'loan', 'group', 'owner'];

  /** An order that is deleted takes its account along, so what was deleted of it earlier cannot come back. */
  function forget(orderId) {
    for (const [actionId, { gone }] of deleted)
      if (gone.some((entry) => (entry.originalId ?? entry.id).startsWith(`${orderId}.`)))
        deleted.delete(actionId);
  }

  const actions = {
    ...promiseActions({
      shop,
      below,
      pick,
      id,
      date,
      amount,
      forget,
      tag,
      people: () => people,
      entries: () => entries,
    }),
    sale: trade('sale', () => [...WALLETS, ...people]),
    creditSale: trade('sale', () => people),
    basket: trade('sale', () => ['cash', ...people], basket),
    purchase: trade('purchase', () => [...WALLETS, 'mill']),
    restock: trade('purchase', () => ['bank', 'mill'], basket),
    other: () => trade(pick(['expense', 'otherIncome', 'otherOutflow']), () => ['cash'])(),
    equipment: trade(
      'purchase',
      () => ['cash'],
      () => ({ lines: [{ id: id(), itemId: 'oven', amount: amount() * 2 }] }),
    ),
    // A meal may use the very goods that are sold beside it.
    meal: trade(
      'sale',
      () => WALLETS,
      () => ({ lines: [{ id: id(), itemId: 'meal', quantity: quantity(), amount: amount() }, line()] }),
    ),
    plain: () =>
      trade(
        pick(['sale', 'sale', 'purchase']),
        () => WALLETS,
        () => ({ lines: [{ id: id(), amount: amount() }] }),
      )(),
    async machine() {
      const [bought] = (await shop.read(listItems, ['asset'])).filter(
        (item) => item.id !== 'oven' && item.quantity > 0,
      );
      const machine = {
        id: id(),
        name: `Machine ${made}`,
        kind: 'asset',
        unitCost: amount(),
        purchaseDate: date(),
        usefulLifeMonths: 5,
      };
      const tool = {
        id: id(),
        kind: 'purchase',
        date: date(),
        categoryId: 'tools',
        accountId: 'cash',
        tag: tag(),
        lines: [{ id: id(), amount: amount() }],
      };
      const command = pick([
        (writer) => recordTransaction(writer, tool),
        (writer) => addItem(writer, machine, k(1), { walletId: 'cash' }),
        (writer) =>
          bought ? editItem(writer, { ...bought, purchaseDate: date() }, bought.quantity) : Promise.resolve(),
      ]);
      const hasRefunds = entries.some(({ originalId }) => originalId === `${bought?.id}-bought`);
      return hasRefunds ? null : { command, refusals: [] };
    },
    shelf() {
      const word = { id: id(), date: date(), worth: below(3) * amount() };
      const counts = GOODS.map((itemId) => ({
        id: id(),
        kind: 'count',
        itemId,
        date: shop.today,
        quantity: quantity(),
        reason: 'soldUnnamed',
        tag: tag(),
      }));
      return {
        command: pick([
          (writer) => recordShelfValue(writer, word),
          (writer) => writer.put('entries', counts),
        ]),
        refusals: [],
      };
    },
    settings() {
      const recipe = pick([
        null,
        NO_GOODS,
        ...[1, 2].map((many) => ({
          makes: k(4),
          inputs: GOODS.slice(0, many).map((itemId) => ({ itemId, quantity: quantity() })),
        })),
      ]);
      const [{ tagId }, closed] = [pick(tags), below(2) === 0];
      return {
        command: (writer) =>
          writer.update('items', 'meal', { recipe }).then(() => closeTag(writer, tagId, closed)),
        refusals: [],
      };
    },
    async dayTotal() {
      const entry = {
        id: id(),
        date: pick([shop.today, any('sale')?.date ?? shop.today]),
        amount: amount() * 3,
        accountId: pick([...WALLETS, people[0]]),
        categoryId: 'sale',
        tag: tag(),
      };
      const ofDay = { range: { from: entry.date, to: entry.date }, types: ['sale'] };
      const sold = async (role) => (await shop.read(listTotal, { ...ofDay, role })).income;
      const income = (await sold('transaction')) + (await sold('dayTotal'));
      return {
        command: (writer) => recordDayTotal(writer, entry),
        refusals: entry.amount <= income ? ['belowRecorded'] : [],
      };
    },
    closeDay() {
      const day = pick([shop.today, date(), any('sale', 'dayTotal')?.date ?? shop.today]);
      const wallets = WALLETS.slice(below(2)).map((accountId) => ({
        id: id(),
        accountId,
        basis: pick(['takings', 'count']),
        amount: amount() * below(4),
        nextDay: below(3) === 0,
        surplus: pick([null, 'sales', 'putIn', 'unknown']),
        shortfall: pick([null, 'tookHome', 'expense', 'unknown', 'moved', 'moved']),
        movedTo: WALLETS.find((other) => other !== accountId),
        tag: tag(),
      }));
      return { command: (writer) => closeDay(writer, { date: day, wallets }, DIFFERENCES), refusals: [] };
    },
    transfer: () => transfer(pick(places()), pick(places())),
    collect: () => pick([transfer(pick(people), pick(WALLETS)), transfer('cash', 'mill')]),
    repay: () =>
      transfer('cash', 'loan', {
        amount: below(3) * amount(),
        cost: { amount: 500, category: preset('expense', 'interest') },
      }),
    save: () =>
      below(3) > 0
        ? transfer('cash', 'group')
        : transfer('group', 'cash', { closing: preset('otherIncome', 'savingsGain') }),
    async writeOff() {
      const entry = {
        id: id(),
        date: date(),
        accountId: pick([...people, 'mill']),
        amount: amount() * (1 + below(3)),
        tag: tag(),
      };
      const owed = (await shop.balance(entry.accountId)) * (entry.accountId === 'mill' ? -1 : 1);
      return {
        command: (writer) => recordWriteOff(writer, entry),
        refusals: owed > 0 ? [] : ['nothingOwed'],
      };
    },
    refund() {
      const original = any('sale', 'purchase');
      if (!original) return null;
      const { id: lineId, quantity: had, amount: price } = pick<any>(original.lines);
      const kind = original.kind === 'sale' ? 'refund' : 'supplierReturn';
      const entry = {
        id: id(),
        kind,
        lineId,
        originalId: original.id,
        date: shop.today,
        amount: pick([price, 2000, 4000]),
        quantity: had && pick([null, 500]),
        accountId: pick([null, null, 'cash']),
        payments: payments().slice(1),
      };
      const category = preset(kind === 'refund' ? 'otherOutflow' : 'otherIncome', kind);
      return { command: (writer) => recordRefund(writer, entry, category), refusals: faultsWith(entry) };
    },
    adjust: stock('adjust', () => ({ quantity: pick([-1, 1]) * quantity() })),
    takenHome: stock('takenHome'),
    count: stock('count', () => ({ date: shop.today, reason: pick([null, 'other', 'soldUnnamed']) })),
    batch: stock('batch', () => ({
      itemId: pick(['bread', 'soap']),
      inputs: [{ itemId: pick(['flour', 'bread']), quantity: quantity() }],
    })),
    async cost() {
      const item = await shop.read(getItem, pick([...GOODS, 'oven']));
      return {
        command: (writer) => editItem(writer, { ...item, unitCost: amount() + 5 }, item.quantity),
        refusals: [],
      };
    },
    dispose() {
      const entry = {
        id: id(),
        itemId: 'oven',
        date: date(),
        quantity: k(1),
        amount: pick([null, amount()]),
        accountId: 'cash',
        tag: pick([null, stall]),
      };
      return {
        command: (writer) =>
          disposeOf(writer, { ...entry, category: preset('otherIncome', 'equipmentSold') }),
        refusals: ofOven('dispose').length >= OVENS ? ['moreThanHad'] : [],
      };
    },
    async assign() {
      const { id: itemId } = pick(await shop.read(listItems, ['asset']));
      const [was, is] = [await shop.read(equipmentTag, itemId), pick([null, stall])];
      return { command: (writer) => assignEquipment(writer, itemId, was, is), refusals: [] };
    },
    retagCount() {
      const entry = any('count');
      return entry && put({ ...entry, tag: pick([null, ...tags]) });
    },
    editTransaction() {
      const entry = any('sale', 'purchase');
      if (!entry || entry.lines[0].itemId === 'oven') return null;
      const [first, ...rest] = entry.lines;
      const change = pick([
        { date: date() },
        { accountId: pick([...WALLETS, ...(entry.kind === 'sale' ? people : ['mill'])]) },
        { payments: payments() },
        { tag: tag() },
        { lines: [{ ...first, amount: amount() }, ...rest] },
        { lines: [line(first.id), ...rest] },
        { lines: [...rest, line()] },
      ]);
      return transaction({ ...entry, ...change });
    },
    editOther() {
      const entry = any(
        'dayTotal',
        'transfer',
        'writeOff',
        'refund',
        'supplierReturn',
        'adjust',
        'takenHome',
        'batch',
      );
      if (!entry) return null;
      const figure = 'amount' in entry ? { amount: amount() } : { quantity: quantity() };
      return put({ ...entry, ...pick([figure, { date: date() }, { note: 'edited' }, { tag: tag() }]) });
    },
    editOpening() {
      const [account, opening] = [pick([...people, 'mill', 'group']), (below(9) - 4) * 10_000];
      return { command: (writer) => writer.update('accounts', account, { opening }), refusals: [] };
    },
    remove() {
      const entry = any();
      if (!entry || (entry.kind === 'opening' && !GOODS.includes(entry.itemId))) return null;
      const gone = entries.filter((each) => each.id === entry.id || each.originalId === entry.id);
      return {
        command: (writer) => deleteEntry(writer, entry.id),
        refusals: faultsOf(entries.filter((each) => !gone.includes(each))),
        keep: 'deleted',
        after: (actionId) => deleted.set(actionId, { gone, day: shop.today }),
      };
    },
    undo() {
      if (!last) return { command: (writer) => undo(writer, 0), refusals: ['tooLateToUndo'] };
      const taken = last;
      return {
        command: (writer) => undo(writer, taken.actionId),
        refusals: [],
        after: () => (deleted.delete(taken.actionId), (people = taken.people)),
      };
    },
    bringBack() {
      const [actionId, deletion] =
        pick([...deleted].filter(([, { day }]) => day >= addDays(shop.today, -30))) ?? [];
      if (!deletion) return null;
      return {
        command: (writer) => undo(writer, actionId),
        refusals:
          ofOven('dispose').length >= OVENS && deletion.gone[0].kind === 'dispose'
            ? ['moreThanHad']
            : faultsWith(...deletion.gone),
        after: () => deleted.delete(actionId),
      };
    },
    rare() {
      if (people.length > 1 && below(6) === 0)
        return {
          command: (writer) => mergePeople(writer, 'ben', 'awa'),
          refusals: [],
          after: () => (people = ['awa']),
        };
      const month = `2026-0${1 + below(9)}`;
      const numbers = {
        fixedCosts: amount(),
        goodMonths: [12],
        products: [{ name: 'x', price: amount() + 1, cost: null, perDay: quantity() }],
      };
      async function command(writer) {
        await changePlan(writer, { product: pick(NOTES), numbers });
        await saveStartupCost(writer, { id: id(), label: 'Table', amount: amount() });
        await saveForecast(writer, { id: month, month, expectedIncome: amount(), expectedCosts: 0 });
      }
      return { command, refusals: [] };
    },
  };

  /** Tries one action, and says whether it changed the book. */
  async function step() {
    shop.today = addDays(shop.today, below(2) * below(3));
    entries = await shop.read(entriesWhere, undefined);
    const name = pick(Object.keys(actions));
    const action = await actions[name]();
    if (!action) return false;
    const either = () => below(2) === 0;
    const answers = {
      allowShortfall: true,
      allowAdvance: true,
      coversSameDay: either(),
      inDayTotal: either(),
      sameMoney: either(),
      excessIsInterest: either(),
      correctsPast: either(),
    };
    const outcome = await shop.act(action.command, { answers, keep: action.keep }).catch((error) => {
      if (error instanceof ValidationError && action.refusals.includes(error.code)) return null;
      throw new Error(`Seed ${seed}: ${name} met what it did not expect: ${error.stack}`, { cause: error });
    });
    if (outcome && action.refusals.length > 0)
      throw new Error(`Seed ${seed}: ${name} was not refused: ${action.refusals}`);
    if (!outcome?.actionId) return false;
    last = { actionId: outcome.actionId, people };
    action.after?.(outcome.actionId);
    return true;
  }

  /** A restore empties the undo log. */
  function forgetHistory() {
    last = null;
    deleted.clear();
  }
  return { shop, step, below, forgetHistory, currency };
}

export async function livedIn(seed: number, steps = 60) {
  const { shop, step } = await randomBook(seed);
  for (let done = 0; done < steps; done += 1) await step();
  return shop;
}
