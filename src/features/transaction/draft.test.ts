import { k, newBook } from '@test/testBook';
import { inPacksOrNot, toLine } from './draft';
import { loadDraft } from './loadDraft';

/** Rice that came in a sack of 30 kg for 70, which no price by the kilo gives exactly. */
async function riceShop() {
  const shop = await newBook();
  await shop.item('rice', { salePrice: k(3), pack: { name: 'Sack', size: k(30) } });
  const entryId = await shop.record('purchase', 70, { item: 'rice', quantity: 30 });
  await shop.act((writer) => writer.update('entries', entryId, { unitPrice: k(2.333) }));
  const lineFor = async (params) =>
    (await shop.read(loadDraft, params, { type: 'sale', today: shop.today, digits: 2 })).lines[0];
  return { entryId, lineFor };
}
const ONE_SACK = { inPacks: true, quantity: k(1), unitPrice: k(70), amount: k(70) };

test('a sack from the shopping list opens as one sack', async () => {
  const { lineFor } = await riceShop();
  expect(await lineFor({ type: 'purchase', itemId: 'rice', quantity: k(30) })).toMatchObject(ONE_SACK);
});

test('a saved sack opens as one sack, and is the same purchase in kilos and back', async () => {
  const { entryId, lineFor } = await riceShop();
  const sack = await lineFor({ entryId });
  const kilos = inPacksOrNot(sack, false, 'purchase', 2);
  expect([sack, inPacksOrNot(kilos, true, 'purchase', 2)]).toMatchObject([ONE_SACK, ONE_SACK]);
  for (const line of [sack, kilos])
    expect(toLine(line)).toMatchObject({ quantity: k(30), unitPrice: k(2.333), amount: k(70) });
});

test.each([
  [1, 1],
  [40, 1],
  [60, 2],
])('a sale of %d kg that is switched to sacks becomes %d', async (kilos, sacks) => {
  const { lineFor } = await riceShop();
  const line = await lineFor({ itemId: 'rice', quantity: k(kilos) });
  expect(inPacksOrNot(line, true, 'sale', 2)).toMatchObject({ quantity: k(sacks), amount: k(90 * sacks) });
});
