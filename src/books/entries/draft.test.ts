import { BUILT_IN } from '../records/kinds';
import { k, newBook } from '@test/testBook';
import { changeType, newDraft } from './draft';
import { changeLine, priced, toLine } from './draftLine';
import { loadDraft } from '@/features/transaction/loadDraft';

/** Rice that came in a sack of 30 kg for 70, which no price by the kilo gives exactly. */
async function riceShop() {
  const shop = await newBook();
  await shop.item('rice', { salePrice: k(3), pack: { name: 'Sack', size: k(30) } });
  const entryId = await shop.record('purchase', 70, { item: 'rice', quantity: 30 });
  await shop.act((writer) =>
    writer.update('entries', entryId, {
      lines: [{ id: entryId, itemId: 'rice', quantity: k(30), amount: k(70), unitPrice: k(2.333) }],
    }),
  );
  const lineFor = async (params) =>
    (await shop.read(loadDraft, params, { type: 'sale', today: shop.today, digits: 2 })).lines[0];
  return { entryId, lineFor };
}
const ONE_SACK = { inPacks: true, quantity: k(1), unitPrice: k(70), amount: k(70) };

test('a sack from the shopping list opens as one sack', async () => {
  const { lineFor } = await riceShop();
  expect(await lineFor({ type: 'purchase', itemId: 'rice', quantity: k(30) })).toMatchObject(ONE_SACK);
});

test('a saved sack opens as one sack, is stored as it was, and keeps its amount as another type', async () => {
  const { entryId, lineFor } = await riceShop();
  const sack = await lineFor({ entryId });
  expect(sack).toMatchObject(ONE_SACK);
  expect(toLine(sack)).toMatchObject({ quantity: k(30), unitPrice: k(2.333), amount: k(70) });
  expect(changeType({ type: 'purchase', personId: null, lines: [sack] }, 'sale', 2).lines).toEqual([sack]);
});

test.each([
  [{}, 180],
  [{ unitPrice: k(4) }, 8],
  [{ amount: k(5) }, 5],
])(
  'a sale of 2 with %j typed comes to %d in sacks, and is as it was in kilos again',
  async (typed, inSacks) => {
    const { lineFor } = await riceShop();
    const kilos = changeLine(await lineFor({ itemId: 'rice', quantity: k(2) }), typed, 2);
    const sacks = priced({ ...kilos, inPacks: true }, 'sale', 2);
    expect(sacks).toMatchObject({ quantity: k(2), amount: k(inSacks) });
    expect(priced({ ...sacks, inPacks: false }, 'sale', 2)).toEqual(kilos);
  },
);

test('the customer of a credit sale is still there after a look at another type', () => {
  const as = (draft, type) => ({ ...draft, ...changeType(draft, type, 2) });
  const expense = as({ ...newDraft('sale', '2026-03-31', 'cash'), personId: 'awa' }, 'expense');
  expect([expense.personId, as(as(expense, 'purchase'), 'sale').personId]).toEqual([
    BUILT_IN.supplier,
    'awa',
  ]);
});
