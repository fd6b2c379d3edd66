import { addDays, FIRST_DAY, LAST_DAY, monthOf, monthRange } from '@/books/calendar/day';
import { sum, totalOf } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { isIncome, isOutflow, isOutside, TRANSACTION_TYPES } from '@/books/records/kinds';
import { buildReport } from '@/features/reports/builders';
import { ledgerTable } from '@/files/statement';
import { Translator } from '@/i18n/translator';
import { openBook } from '@/store/database/book';
import { STORAGE } from '@/store/database/tables';
import { getSettlement } from '@/store/queries/debtChanges';
import { debtPage } from '@/store/queries/debts';
import { earningsOver, stockByItem, worthOn } from '@/store/queries/earnings';
import { entriesWhere } from '@/store/queries/entries';
import { entryPage } from '@/store/queries/entryList';
import { listTotal } from '@/store/queries/entryTotals';
import { inventoryValue } from '@/store/queries/inventory';
import { accountsWhere } from '@/store/queries/lookups';
import { statementPage } from '@/store/queries/statements';
import { allTags } from '@/store/queries/tags';
import { moneyAccounts } from '@/store/queries/wallets';
import { journalText } from '@/store/sheets/journal';
import { backupOf, gathered } from './files';
import { allUpcoming, weekAhead } from './promises';
import { k, TestBook } from './testBook';

// What must hold of any book. Each gives the figures that disagree, so a failure shows them.

const translator = new Translator('en', 'US', 'TND');
const ALWAYS = { from: FIRST_DAY, to: LAST_DAY };

async function allPages(shop: TestBook, query, filter) {
  const rows = [];
  for (let after = null, more = true; more; more = after !== null) {
    const page = await shop.read(query, filter, after, 7);
    rows.push(...page.rows);
    after = page.next;
  }
  return rows;
}

const disagreeing = (figures: Record<string, number[]>) =>
  Object.entries(figures).filter(([, [first, ...others]]) => others.some((other) => other !== first));

export async function unbalancedEntries(shop: TestBook) {
  return shop.read((db) =>
    db.rows('select seq, part, sum(amount) from postings group by seq, part having sum(amount) <> 0'),
  );
}

/** Each account's opening plus its rows must be its balance: on screen, in print and in the journal. */
export async function brokenStatements(shop: TestBook) {
  const journal = String(await gathered(journalText(shop.book, translator, shop.today)));
  const posted = [...journal.matchAll(/^ {4}(.+?) {2}(-?[\d.]+) TND$/gm)].map(([, name, amount]) => ({
    name,
    amount: k(Number(amount)),
  }));
  const printed = (cell: string) => k(Number(cell.replace(/[^\d.]/g, ''))) * (/[-−]/.test(cell) ? -1 : 1) + 0;
  const figures = { journal: [totalOf(posted), 0] };
  for (const account of await shop.read(accountsWhere, undefined)) {
    const { id, opening, balance, kind } = account;
    const rows = await allPages(shop, statementPage, { accountId: id });
    const [first, ...lines] = ledgerTable(translator, rows, balance).rows.map(({ cells }) => cells);
    const inJournal = posted.filter(({ name }) => name.endsWith(`:${translator.nameOf(account)}`));
    figures[id] = [
      balance,
      opening + sum(rows.map(({ change }) => change)),
      opening + sum(lines.slice(0, -1).map((cells) => printed(cells[2]))),
      balance + printed(first[3]) - opening,
      ...(isOutside(kind) ? [] : [totalOf(inJournal)]),
    ];
  }
  return disagreeing(figures);
}

/** Home's card against the list, and the list's debts against each receipt. */
async function figuresComingUp(shop: TestBook) {
  const [week, rows] = [await weekAhead(shop), await allUpcoming(shop)];
  const soon = rows.filter(({ date }) => date <= addDays(shop.today, 7));
  const unpaid = [];
  for (const entry of await shop.read(entriesWhere, undefined))
    if ('dueDate' in entry && entry.dueDate) unpaid.push((await shop.read(getSettlement, entry))?.owed ?? 0);
  const ofKinds = (some, ...kinds) => totalOf(some.filter(({ kind }) => kinds.includes(kind)));
  return {
    comingIn: [week.comingIn, ofKinds(soon, 'order', 'collect')],
    goingOut: [week.goingOut, ofKinds(soon, 'pay', 'handBack', 'instalment', 'repeat')],
    overdue: [week.overdue, rows.filter(({ date }) => date < shop.today).length],
    datedDebts: [sum(unpaid), ofKinds(rows, 'collect', 'pay')],
  };
}

/** Each lot's and activity's page against its lines and the list, and what the lots took against what left the shelf. */
async function figuresOfTags(shop: TestBook, range) {
  const { today } = shop;
  const report = (name, tagId?) =>
    shop.read(buildReport, name, { translator, range, today, about: tagId && { tagId } });
  const [activities, lots] = (await report('tags')).sections.map(({ lines }) => lines);
  const figures = {};
  let fromShelf = 0;
  for (const { id, kind } of await shop.read(allTags)) {
    const { headline, sections } = await report('tag', id);
    const amountOf = (wanted) => totalOf(sections[0].lines.filter(({ testID }) => testID === wanted));
    const inList = [...activities, ...lots].filter(({ testID }) => testID === `tag-${id}`);
    figures[id] = [
      headline.amount,
      kind === 'lot' ? totalOf(sections[1].lines) + amountOf('lot-held') : totalOf(sections[0].lines),
      ...inList.map(({ amount }) => amount),
    ];
    if (kind === 'lot')
      fromShelf -= totalOf(sections[1].lines.filter(({ testID }) => testID === 'lot-shelf'));
  }
  const toLots = await shop.read(stockByItem, ['toLot'], ALWAYS);
  const earned = (await report('story')).headline.amount;
  return {
    ...figures,
    fromShelf: [fromShelf, -sum([...toLots.values()])],
    activities: activities.length === 0 ? [] : [earned, totalOf(activities.slice(0, -1))],
  };
}

/** The figures that two places show. */
export async function differingFigures(shop: TestBook) {
  const { today } = shop;
  const month = monthRange(monthOf(today));
  const home = await shop.home();
  const report = (name, range = month) => shop.read(buildReport, name, { translator, range, today });
  const debts = async (side, everyone) =>
    sum(
      (await allPages(shop, debtPage, { side, everyone, search: '', today })).map(({ balance }) =>
        Math.max(0, side === 'iOwe' ? -balance : balance),
      ),
    );
  const [categories, cashFlow, people] = [
    await report('categories'),
    await report('cashFlow'),
    await report('balances'),
  ];
  const listed = async (wanted) =>
    totalOf(await allPages(shop, entryPage, { range: month, types: TRANSACTION_TYPES.filter(wanted) }));
  const total = await shop.read(listTotal, { range: month });
  const worth = await shop.read(worthOn, today);
  const { transactions } = JSON.parse(String(await backupOf(shop)));
  const exported = (wanted) =>
    sum(
      transactions.map(({ type, date, amount }) =>
        wanted(type) && monthOf(date) === monthOf(today) ? k(amount) : 0,
      ),
    );
  const side = ({ lines }) => totalOf(lines.filter(({ strong }) => !strong));
  const wallets = (await shop.read(moneyAccounts)).filter(({ kind }) => kind === 'wallet');
  const cut = addDays(today, -11);
  const pieces = [
    { from: FIRST_DAY, to: addDays(cut, -9) },
    { from: addDays(cut, -8), to: cut },
    { from: addDays(cut, 1), to: today },
  ];
  const story = await report('story');
  const steps = story.sections[0].lines;
  const flowing = cashFlow.sections[0].lines;
  return disagreeing({
    ...(await figuresComingUp(shop)),
    ...(await figuresOfTags(shop, month)),
    cash: [
      home.cash,
      sum(wallets.map(({ balance }) => balance)),
      flowing.at(-1).amount,
      totalOf(flowing.slice(0, -1)),
    ],
    income: [
      home.month.income,
      total.income,
      await listed(isIncome),
      side(categories.sections[0]),
      exported(isIncome),
    ],
    outflow: [
      home.month.outflow,
      total.outflow,
      await listed(isOutflow),
      side(categories.sections[1]),
      exported(isOutflow),
    ],
    moved: [
      (await shop.read(listTotal, { range: ALWAYS })).moved,
      totalOf(await allPages(shop, entryPage, { types: ['transfer'] })),
    ],
    owedToMe: [
      home.owedToMe,
      await debts('owedToMe', false),
      await debts('owedToMe', true),
      side(people.sections[0]),
    ],
    iOwe: [home.iOwe, await debts('iOwe', false), await debts('iOwe', true), side(people.sections[1])],
    stock: [(await shop.read(inventoryValue, today)).stock, worth.stock],
    earned: [
      worth.earned,
      sum(await Promise.all(pieces.map(async (range) => (await shop.read(earningsOver, range)).earned))),
    ],
    story: [
      story.headline.amount,
      totalOf(
        steps.slice(
          0,
          steps.findIndex(({ link }) => link?.report === 'profitAndLoss'),
        ),
      ),
    ],
    worth: [worth.worth, worth.broughtIn - worth.takenByOwner + worth.earned],
  });
}

/** Another book, in which this one's entries are typed as they now stand, one action each, with no correction. */
export async function typedDirectly(shop: TestBook) {
  const copy = new TestBook(await openBook(newId()), shop.today);
  const records = (name) => shop.read((db) => db.select().from(STORAGE[name].table));
  const lists = await Promise.all(
    ['profiles', 'categories', 'accounts', 'items', 'tags', 'orders', 'repeats'].map(async (name) => [
      name,
      await records(name),
    ]),
  );
  await copy.act(async (writer) => {
    await writer.replaceAll();
    for (const [name, rows] of lists) await writer.put(name, rows);
  });
  for (const entry of await shop.read(entriesWhere, undefined))
    await copy.act((writer) => ((writer.undoing = true), writer.put('entries', [entry])), {
      answers: { allowShortfall: true },
    });
  return copy;
}
