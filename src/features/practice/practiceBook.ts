import { addDays, addMonths, monthOf } from '@/books/calendar/day';
import { piecesOf } from '@/books/numbers/denominations';
import { ONE, share, type Thousandths } from '@/books/numbers/money';
import { seededRandom } from '@/books/random';
import { BUILT_IN } from '@/books/records/kinds';
import type { Translator } from '@/i18n/translator';
import { presetCategory } from '@/presets/presetCategory';
import { starterCategories, starterItem, type ItemName } from '@/presets/starterKits';
import { setUpBook } from '@/store/commands/setUp';
import type { Writer } from '@/store/database/writer';
import { PracticeEntries } from './practiceEntries';
import { addPracticePromises, withDueDays } from './practicePromises';

// An invented corner shop that also bakes, with six months of records up to today.

const DAYS = 183;
/** Cost, price, and how many are bought at a time. Money is in hundredths of the currency's largest note. */
const GOODS = {
  soap: [1.8, 2.5, 60],
  rice: [3, 4, 100],
  oil: [7, 9, 30],
  eggs: [0.7, 1, 120],
  soda: [2, 3, 72],
} as const;
const SOLD = [
  'bread',
  'bread',
  'bread',
  'eggs',
  'eggs',
  'soda',
  'soda',
  'rice',
  'rice',
  'soap',
  'oil',
  'charging',
] as const;
const PRICES = { ...GOODS, bread: [0, 1.5], charging: [0, 1], flour: [2.5, null] } as const;
const CUSTOMERS = { awa: 'Awa Diop', carlos: 'Carlos Peña', grace: 'Grace Otieno' };

function restock(practice: PracticeEntries, daysLeft: number): void {
  for (const [itemId, [cost, , lot]] of Object.entries(GOODS)) {
    // The last days let the shelf run down, so that something is low today.
    if ((practice.stock[itemId] ?? 0) < (daysLeft > 20 ? 10 : 3))
      practice.trade('purchase', itemId === 'rice' ? 'wholesaler' : BUILT_IN.wallet, [[itemId, lot, cost]]);
  }
  if ((practice.stock.flour ?? 0) < 4)
    practice.trade('purchase', BUILT_IN.wallet, [['flour', 25, PRICES.flour[0]]]);
  if ((practice.stock.bread ?? 0) < 12) {
    practice.add({
      kind: 'batch',
      itemId: 'bread',
      quantity: 20 * ONE,
      inputs: [{ itemId: 'flour', quantity: 4 * ONE }],
    });
    practice.move('bread', 20);
    practice.move('flour', -4);
  }
}

function sell(practice: PracticeEntries, below: (limit: number) => number): void {
  for (let customer = 5 + below(5); customer > 0; customer -= 1) {
    const accountId = Object.keys(CUSTOMERS)[below(50)] ?? (below(5) === 0 ? 'mobile' : BUILT_IN.wallet);
    const basket = [
      ...new Set(Array.from({ length: below(4) === 0 ? 2 : 1 }, () => SOLD[below(SOLD.length)] ?? 'bread')),
    ];
    const goods = basket.map((itemId): [string, number, number] => [
      itemId,
      itemId === 'charging' ? 1 : Math.min(1 + below(4), practice.stock[itemId] ?? 0),
      PRICES[itemId][1],
    ]);
    practice.trade(
      'sale',
      accountId,
      goods.filter(([, count]) => count > 0),
    );
  }
}

function payBills(practice: PracticeEntries, day: number): void {
  const { money } = practice;

  if (day % 7 === 3) practice.spend('transport', 4);
  if (day % 7 === 6) practice.transfer(BUILT_IN.wallet, BUILT_IN.owner, money(45));
  if (day % 14 === 9) practice.transfer(BUILT_IN.wallet, 'savings', money(10));
  if (day % 30 === 12) practice.spend('phone', 6);
  if (day % 30 === 16) {
    practice.add({ kind: 'adjust', itemId: 'eggs', quantity: -ONE, reason: 'broken' });
    practice.move('eggs', -1);
  }
  if (day % 30 === 20) practice.transfer(BUILT_IN.wallet, 'wholesaler', practice.settle('wholesaler', 1));
  if (day % 30 === 22) practice.transfer('mobile', BUILT_IN.wallet, practice.settle('mobile', 2));
  if (day % 30 === 25) practice.spend('rent', 60);
  const customer = Object.keys(CUSTOMERS)[day % 21];
  if (customer)
    practice.transfer(customer, BUILT_IN.wallet, practice.settle(customer, customer === 'carlos' ? 1 : 2));
  if (day % 30 === 0 && day > 0)
    practice.add({
      kind: 'transfer',
      accountId: BUILT_IN.wallet,
      toAccountId: 'loan',
      amount: money(50),
      cost: { amount: money(9), categoryId: 'interest' },
    });
}

export async function fillPracticeBook(writer: Writer, translator: Translator): Promise<void> {
  const { t, currency, language, digits } = translator;
  const largestNote = piecesOf(currency)[0]?.value ?? 0;
  const money = (units: number): Thousandths => share(largestNote, Math.round(units * 10), 1000, digits);
  const startDate = addDays(writer.today, -DAYS);
  const goods = (Object.keys(PRICES) as (ItemName & keyof typeof PRICES)[]).map((id) => ({
    ...starterItem(translator, id),
    id,
    unitCost: money(PRICES[id][0]),
    salePrice: PRICES[id][1] && money(PRICES[id][1]),
    reorderLevel: id in GOODS ? 25 * ONE : null,
    pack: id === 'rice' ? { name: t('units.sack'), size: 50 * ONE } : null,
    ...(id === 'bread' && { recipe: { makes: 20 * ONE, inputs: [{ itemId: 'flour', quantity: 4 * ONE }] } }),
  }));
  await setUpBook(writer, {
    profile: {
      id: 'practice',
      name: t('practice.shop'),
      activityType: 'shop',
      currency,
      language,
      startDate,
      modules: { accounting: true, inventory: true, plan: true },
    },
    openingCash: money(1300),
    categories: [
      ...starterCategories(translator, 'shop'),
      { ...presetCategory(translator, 'expense', 'interest', 'percent'), id: 'interest', order: 99 },
    ],
    items: [
      ...goods,
      {
        id: 'oven',
        name: t('practice.oven'),
        kind: 'asset',
        unitCost: money(480),
        purchaseDate: startDate,
        usefulLifeMonths: 48,
        icon: 'microwave',
      },
    ],
  });
  await writer.put('accounts', [
    ...Object.entries(CUSTOMERS).map(([id, name]) => ({
      id,
      name,
      kind: 'customer' as const,
      creditLimit: id === 'carlos' ? money(150) : null,
    })),
    { id: 'mobile', kind: 'wallet', name: t('money.mobileMoney'), icon: 'smartphone', colour: 'orange' },
    { id: 'wholesaler', kind: 'supplier', name: t('practice.wholesaler') },
    { id: 'savings', kind: 'savings', name: t('money.kind.savings') },
    {
      id: 'loan',
      kind: 'loan',
      name: t('practice.loan'),
      terms: {
        amount: money(600),
        months: 12,
        rate: 1500,
        method: 'flat',
        firstPayment: addDays(startDate, 30),
        digits,
      },
    },
  ]);

  const practice = new PracticeEntries(money);
  const below = seededRandom(6);
  practice.date = startDate;
  practice.transfer('loan', BUILT_IN.wallet, money(600));
  practice.add({ kind: 'opening', itemId: 'oven', quantity: ONE });
  practice.add({
    id: 'ovenBought',
    kind: 'purchase',
    categoryId: 'equipment',
    accountId: BUILT_IN.wallet,
    lines: [{ id: 'ovenBought', itemId: 'oven', amount: money(480) }],
  });
  for (let day = 0; day <= DAYS; day += 1) {
    practice.date = addDays(startDate, day);
    restock(practice, DAYS - day);
    payBills(practice, day);
    sell(practice, below);
  }
  await writer.put('entries', withDueDays(practice.entries, writer.today));
  await addPracticePromises(writer, translator, money);

  const products = (['bread', 'rice', 'soda'] as const).map((id, place) => ({
    name: t(`goods.${id}`),
    price: money(PRICES[id][1]),
    cost: money(PRICES[id][0] || 0.5),
    perDay: (10 - place * 2) * ONE,
  }));
  const idea = {
    product: t('plan.examples.shop.product'),
    customers: t('plan.examples.shop.customers'),
    place: t('plan.examples.shop.place'),
    competitors: t('plan.examples.shop.competitors'),
    needs: t('plan.examples.shop.needs'),
  };
  await writer.put('plans', [
    {
      id: 'plan',
      ...idea,
      numbers: {
        products,
        fixedCosts: money(85),
        ownerPay: money(195),
        workingDays: 30,
        ownSavings: money(1300),
        loan: money(600),
      },
    },
  ]);
  await writer.put('startupCosts', [
    {
      id: 'ovenCost',
      planId: 'plan',
      label: t('practice.oven'),
      amount: money(480),
      order: 0,
      entryId: 'ovenBought',
    },
    { id: 'stockCost', planId: 'plan', label: t('presets.goods'), amount: money(900), order: 1 },
  ]);
  const months = Array.from({ length: 12 }, (_, place) => addMonths(monthOf(writer.today), place - 5));
  await writer.put(
    'forecasts',
    months.map((month, place) => ({
      id: month,
      planId: 'plan',
      month,
      expectedIncome: money(1600 + place * 20),
      expectedCosts: money(1200),
    })),
  );
}
