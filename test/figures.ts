import { addMonths, monthOf, monthRange } from '@/books/calendar/day';
import { getDebt } from '@/store/queries/debts';
import { earningsOver, worthOn } from '@/store/queries/earnings';
import { homeFigures } from '@/store/queries/home';
import { accountsWhere, getProfile, itemsWhere } from '@/store/queries/lookups';
import { totalsOver } from '@/store/queries/totals';
import { planFigures } from './planFigures';

const byKey = (rows, key, valueOf) =>
  Object.fromEntries(
    rows.map((row) => [row[key], valueOf(row)]).filter(([, value]) => [value].flat().some(Boolean)),
  );

/** Format 1 had none of these figures. */
const nonZero = (figures) => Object.fromEntries(Object.entries(figures).filter(([, value]) => value !== 0));

/** Every figure of a book, as plain data: today's, and each month's since its start. */
export async function allFigures(db, today: string) {
  const accounts = await accountsWhere(db, undefined);
  const months = {};
  for (let month = monthOf((await getProfile(db)).startDate); month <= monthOf(today);) {
    const range = monthRange(month);
    const { accounts: balances, estimatedStock, lots, ...worth } = await worthOn(db, range.to);
    const amounts = async (measure) =>
      byKey(await totalsOver(db, measure, range), 'key', (row) => row.amount);
    const { letOff, intoLots, estimated, ...earnings } = await earningsOver(db, range);
    months[month] = {
      ...earnings,
      ...nonZero({ letOff, intoLots, estimated }),
      worth: { ...worth, ...nonZero({ estimatedStock, lots }) },
      balances: byKey(balances, 'id', ({ balance }) => balance),
      flows: await amounts('flow'),
      categories: await amounts('category'),
      items: byKey(await totalsOver(db, 'item', range), 'key', (row) => [row.amount, row.quantity, row.cost]),
    };
    month = addMonths(month, 1);
  }
  const ages = {};
  for (const { id, kind, balance } of accounts)
    if (balance !== 0 && (kind === 'customer' || kind === 'supplier'))
      ages[id] = (await getDebt(db, id)).since;
  const { cash, owedToMe, iOwe, loans, month, lowStock } = await homeFigures(db, today);
  return {
    home: { cash, owedToMe, iOwe, loans, month, lowStock },
    balances: byKey(accounts, 'id', ({ balance }) => balance),
    ages,
    stock: byKey(await itemsWhere(db, undefined), 'id', ({ quantity, value }) => [quantity, value]),
    months,
    plan: await planFigures(db, today),
  };
}
