import { deleteDatabaseAsync } from 'expo-sqlite';
import { readFileSync } from 'node:fs';
import { monthRange } from '@/books/calendar/day';
import { sum } from '@/books/numbers/money';
import { seededRandom } from '@/books/random';
import { qualifiedEarnings, sharedFigures, worthOn } from '@/store/queries/earnings';
import { restore } from './files';
import { simulate, type Course } from './habits';
import { k, newBook } from './testBook';

export const BUSINESSES = JSON.parse(readFileSync('test/samples/businesses.json', 'utf8'));

/** A business drawn at random: some goods, perhaps services, a trip every 2 to 30 days, and a margin of 18% to 60%. */
export function drawnBusiness(seed: number) {
  const below = seededRandom(seed * 31 + 5);
  const between = (least, most) => least + ((most - least) * below(1000)) / 1000;
  const round = (value) => Math.round(value * 100) / 100;
  const tripEvery = [2, 3, 5, 7, 10, 14, 21, 30][below(8)];
  const [share, served] = [between(0.4, 0.82), below(3)];
  const [goods, services] = [{}, {}];
  let margin = 0;
  for (let place = 2 + below(6); place > 0; place -= 1) {
    const price = round(between(0.3, 3) ** 2 + 0.2);
    const [cost, perDay] = [
      round(price * Math.min(0.92, share * between(0.85, 1.15))),
      round(between(3, 20) / price),
    ];
    goods[`good${place}`] = { cost, price, perDay, pack: Math.ceil(perDay * between(0.5, 8)) };
    margin += (price - cost) * perDay * 30;
  }
  for (let place = served; place > 0; place -= 1) {
    const [price, cost] = [round(between(2, 25)), round(between(0.5, 5))];
    const [perDay, each] = [round(between(15, 60) / price), round((price * between(0.1, 0.55)) / cost)];
    goods[`material${place}`] = { cost, pack: Math.ceil(perDay * each * between(0.5, 8)) };
    services[`service${place}`] = { price, perDay, uses: { [`material${place}`]: each } };
    margin += (price - each * cost) * perDay * 30;
  }
  return { tripEvery, rent: Math.round(margin * between(0.1, 0.35)), goods, services };
}

/** Businesses that do not trade steadily. Days count from 1 October. */
export const COURSES: Record<string, Course> = {
  'a first month': { opens: 151 },
  'stock that grows': { fills: (day) => 1.5 + day / 40 },
  'stock that runs down': { fills: (day) => 6 - day / 40 },
  'one large purchase for a season': {
    fills: (day) => (day >= 126 && day < 147 ? 9 - (day - 126) / 7 : 1.5),
  },
  'a busy December': {
    busy: (day) => (day >= 61 && day < 92 ? 2 : 1),
    fills: (day) => (day >= 56 && day < 92 ? 3.5 : 1.5),
  },
};

/** Restores the books that a habit leaves, and gives each of these months as the app has it beside the truth. */
export async function monthsOf(business, habit, seed: number, wanted: string[], course?: Course) {
  const { truth, backup, words } = simulate(business, habit, seed, course);
  const shop = await newBook();
  await restore(shop, backup, 1e7);
  if (words.length > 0) await shop.act((writer) => writer.put('entries', words));
  const shared = await shop.read(sharedFigures);
  const months = [];
  for (const month of wanted.filter((each) => each in truth)) {
    const { earned, certainty } = await shop.read(qualifiedEarnings, monthRange(month), shared);
    const real = k(truth[month].earned);
    months.push({ month, earned, real, off: (earned - real) / Math.abs(real), ...certainty });
  }
  const { worth, broughtIn, takenByOwner, earned } = await shop.read(worthOn, '2026-03-31', shared);
  await deleteDatabaseAsync(`${shop.book.name}.db`);
  const real = sum(months.map((month) => month.real));
  return {
    months,
    off: (sum(months.map((month) => month.earned)) - real) / Math.abs(real),
    unreconciled: worth - (broughtIn - takenByOwner + earned),
  };
}
