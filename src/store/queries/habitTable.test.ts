import { median } from '@/books/estimate/statistics';
import { sum } from '@/books/numbers/money';
import { BUSINESSES, COURSES, drawnBusiness, monthsOf } from '@test/habitBooks';
import { HABITS, simulate } from '@test/habits';
import { k } from '@test/testBook';

jest.mock('react-native', () => ({}));

// Prints the tables of docs/earned.md. It takes too long for every run: HABIT_SEEDS=5 npx jest habitTable
const SEEDS = Array.from({ length: Number(process.env.HABIT_SEEDS ?? 0) }, (_, place) => place + 1);
const QUARTER = ['2026-01', '2026-02', '2026-03'];

const percent = (share) => `${(100 * share).toFixed(1)}%`;
const worst = (all) => Math.max(0, ...all.map(({ off }) => Math.abs(off)));

function row(name, books) {
  const months = books.flatMap((book) => book.months);
  const estimates = months.filter(({ level }) => level !== 'exact');
  const held = estimates.filter(({ least, real, most }) => least <= real && real <= most);
  const widths = estimates.map(({ least, real, most }) => (most - least) / Math.abs(real));
  const figures = [
    worst(books),
    worst(months),
    worst(months.filter(({ level }) => level === 'exact')),
    held.length / estimates.length,
    median(widths),
  ];
  return `| ${[name, books.length, ...figures.map(percent)].join(' | ')} |`;
}

async function booksOf(businesses, habits, seeds, course?) {
  const books = [];
  for (const business of businesses)
    for (const habit of habits)
      for (const seed of seeds)
        books.push({ business, habit, ...(await monthsOf(business, habit, seed, QUARTER, course)) });
  return books;
}

const whenAsked = SEEDS.length > 0 ? test : test.skip;

whenAsked(
  'steady businesses are near the truth, for every habit and seed',
  async () => {
    const [rows, steady] = [[], []];
    const drawn = Array.from({ length: 8 * SEEDS.length }, (_, place) => drawnBusiness(200 + place));
    for (const [name, businesses, seeds] of [
      ...Object.entries(BUSINESSES).map(([key, one]) => [key, [one], SEEDS]),
      ['drawn at random', drawn, [7]],
    ]) {
      const books = await booksOf(businesses, HABITS, seeds);
      steady.push(...books);
      rows.push(row(name, books));
    }
    const uncounted = HABITS.filter(({ counts }) => counts === 'never');
    for (const [name, course] of Object.entries(COURSES))
      for (const tells of [[], ['2026-03-31']])
        rows.push(
          row(
            tells.length > 0 ? '… after one answer' : name,
            await booksOf(Object.values(BUSINESSES), uncounted, SEEDS.slice(0, 2), { ...course, tells }),
          ),
        );
    process.stdout.write(`${rows.join('\n')}\n`);
    const missed = steady.filter(({ months }) => worst(months) > 0.2);
    expect(worst(steady)).toBeLessThanOrEqual(0.12);
    expect(missed).toEqual([]);
  },
  3_600_000,
);

const missesGoal = ({ off, months }) => Math.abs(off) > 0.12 || worst(months) > 0.2;

/** The same book held against a business whose sums, since its last count or December, bought dearer or cheaper goods. */
function againstTwin({ business, habit, months }, seed, move) {
  const since = { never: '2025-11-30', once: '2026-02-10' }[habit.counts];
  const { truth, backup } = simulate(business, habit, seed, { dearer: (date) => (date > since ? move : 0) });
  expect(backup).toEqual(simulate(business, habit, seed).backup);
  const reals = months.map(({ month }) => k(truth[month].earned));
  return {
    off: sum(months.map(({ earned }) => earned)) / sum(reals) - 1,
    months: months.map(({ earned }, place) => ({ off: earned / reals[place] - 1 })),
  };
}

// These do not all meet the goal: a small error in the cost of goods is a large one in what little is left.
whenAsked.each([
  [240, 7],
  [9000, 31],
  [12000, 41],
])(
  'of the thinnest margins from business %d on, a miss is within its range, and after the last count the records cannot tell',
  async (first, seed) => {
    const thinnest = Array.from({ length: 600 }, (_, place) => drawnBusiness(first + place))
      .map((business) => {
        const { truth } = simulate(business, HABITS[0], seed);
        return {
          business,
          net: Math.min(...QUARTER.map((month) => truth[month].earned / truth[month].sales)),
        };
      })
      .sort((a, b) => a.net - b.net)
      .slice(0, 12);
    const books = await booksOf(
      thinnest.map(({ business }) => business),
      HABITS,
      [seed],
    );
    const missed = books.filter(missesGoal);
    process.stdout.write(
      `${row('the 12 thinnest margins of 600 more', books)}\n${missed.length} miss the goal: ${missed.map(({ habit }) => Object.values(habit)).join('; ')}\n`,
    );
    const far = missed.flatMap(({ months }) => months.filter(({ off }) => Math.abs(off) > 0.2));
    expect(
      far.filter(({ level, least, real, most }) => level === 'exact' || real < least || real > most),
    ).toEqual([]);
    const afterLastCount = missed.filter(({ habit }) => habit.counts !== 'monthly');
    // The figure is right for a twin with the very same records, whose prices differ by no more than one trip's do.
    expect(
      afterLastCount.filter((book) =>
        [-0.03, -0.01, 0.01, 0.03].every((move) => missesGoal(againstTwin(book, seed, move))),
      ),
    ).toEqual([]);
  },
  3_600_000,
);
