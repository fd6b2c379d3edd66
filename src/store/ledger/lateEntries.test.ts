import { addDays } from '@/books/calendar/day';
import { seededRandom } from '@/books/random';
import { GOODS } from '@test/randomBook';
import { k, newBook } from '@test/testBook';

/** Things really happen one a day. The shopkeeper writes them down late, and counts on the day. */
async function lateShopkeeper(seed: number, lastCount: boolean) {
  const below = seededRandom(seed);
  const shop = await newBook({ today: '2026-01-01' });
  const truth = { till: k(100), shelf: Object.fromEntries(GOODS.map((item) => [item, 0])) };
  const unwritten = [];
  for (const item of GOODS) await shop.item(item);

  async function writeOne() {
    const [{ type, amount, ...entry }] = unwritten.splice(below(unwritten.length), 1);
    await shop.record(type, amount, { ...entry, allowShortfall: true });
  }
  for (let day = 0; day < 60; day += 1) {
    shop.today = addDays(shop.today, 1);
    const item = GOODS[below(GOODS.length)];
    const selling = truth.shelf[item] > 0 && below(3) > 0;
    if (below(12) === 0) {
      truth.shelf[item] -= below(truth.shelf[item] + 1) % 2;
      await shop.event('count', item, truth.shelf[item]);
    } else {
      const [quantity, amount] = [1 + below(selling ? truth.shelf[item] : 12), 1 + below(40)];
      truth.shelf[item] += selling ? -quantity : quantity;
      truth.till += k(selling ? amount : -amount);
      unwritten.push({ type: selling ? 'sale' : 'purchase', item, quantity, amount, date: shop.today });
    }
    while (unwritten.length > 0 && below(5) < 2) await writeOne();
  }
  shop.today = addDays(shop.today, 1);
  if (lastCount) for (const item of GOODS) await shop.event('count', item, truth.shelf[item]);
  while (unwritten.length > 0) await writeOne();
  const shelf = {};
  for (const item of GOODS) shelf[item] = (await shop.shelf(item)).quantity;
  return { truth, books: { till: (await shop.home()).cash, shelf } };
}

test.each([
  ['everything in any order', false],
  ['everything in any order, around a last count', true],
])('books written late end at the true shelf and till: %s', async (_, lastCount) => {
  for (let seed = 1; seed <= 60; seed += 1) {
    const { truth, books } = await lateShopkeeper(seed, lastCount);
    expect({ seed, ...books }).toEqual({ seed, ...truth });
  }
});
