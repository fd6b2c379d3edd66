import type { App } from './app';

const GOODS = [
  ['Sugar', 165, 'kg', 'Food'],
  ['Soap', 350, '', 'Home'],
  ['Bread', 65, '', 'Food'],
  ['Milk 500 ml', 60, '', 'Drinks'],
  ['Cooking oil Fresh Fri 1 litre', 1250, '', 'Food'],
  ['Candles', 20, '', 'Home'],
  ['Batteries', 90, '', 'Home'],
  ['Cola', 70, '', 'Drinks'],
  ['Biscuits', 15, '', 'Food'],
  ['Airtime', 50, '', null],
  ['Eggs', 18, '', 'Food'],
  ['Flour 2 kg', 210, '', 'Food'],
] as const;

/** A backup of a kiosk whose items each cost 60% of their price, with 10 in stock. Their ids are `sugar`, `soap`, … and `item12` on. */
export function kioskBackup({ items = 60, currency = 'KES', language = 'en' } = {}) {
  return JSON.stringify({
    version: 1,
    exportedAt: '2026-03-01T08:00:00Z',
    profile: {
      id: 'kiosk',
      name: 'Kiosk',
      activityType: 'shop',
      currency,
      language,
      openingCash: 5000,
      startDate: '2026-03-01',
      modules: { accounting: true, inventory: true, plan: true },
    },
    categories: ['sale', 'purchase', 'expense'].map((type) => ({ id: type, type, label: type, order: 0 })),
    transactions: [],
    items: Array.from({ length: items }, (_, place) => {
      const [name, salePrice, unit, groupName] = GOODS[place] ?? [`Tin ${place}`, 100 + place, '', null];
      const id = place < GOODS.length ? name.split(' ')[0].toLowerCase() : `item${place}`;
      const code = String(6001234500000 + place);
      return {
        id,
        name,
        kind: 'stock',
        unit,
        unitCost: (salePrice * 6) / 10,
        salePrice,
        quantity: 10,
        groupName,
        code,
      };
    }),
    movements: [],
    plan: null,
    startupCosts: [],
    forecasts: [],
  });
}

/** Adds a second wallet from Home, and gives its id. */
export async function addWallet(app: App, name = 'M-Pesa') {
  await app.tap('open-money', 'add-wallet');
  await app.fill({ name });
  await app.save('sheet-save');
  const row = app.page.getByTestId(/^account-/).filter({ hasText: name, visible: true });
  const id = (await row.getAttribute('data-testid'))!.slice('account-'.length);
  await app.tap('back');
  app.taps = 0;
  return id;
}
