import { BUSINESSES, COURSES, drawnBusiness, monthsOf } from '@test/habitBooks';
import { HABITS, simulate } from '@test/habits';
import { k } from '@test/testBook';

jest.mock('react-native', () => ({}));

const QUARTER = ['2026-01', '2026-02', '2026-03'];
const UNCOUNTED = HABITS.filter(({ counts }) => counts === 'never');

/** What the goal does not allow. The truth is not rounded, and the books round each sale's cost to the cent. */
function faultsIn({ months, off, unreconciled }) {
  return [
    Math.abs(off) > 0.12 && `the quarter is off by ${off}`,
    unreconciled !== 0 && 'Worth does not reconcile',
    ...months.flatMap(({ month, off: own, level }) => [
      Math.abs(own) > 0.2 && `${month} is off by ${own}`,
      level === 'exact' && Math.abs(own) > 0.001 && `${month} is not marked`,
    ]),
  ].filter(Boolean);
}

test.each(Object.keys(BUSINESSES))('every habit of the %s is near the truth', async (name) => {
  for (const [place, habit] of HABITS.entries()) {
    const result = await monthsOf(BUSINESSES[name], habit, 1 + place, QUARTER);
    expect([habit, faultsIn(result)]).toEqual([habit, []]);
    if (name === 'kiosk' && habit.buys === 1 && habit.sells === 1)
      expect(result.months.map(({ level }) => level)).toEqual(['exact', 'exact', 'exact']);
    if (habit.counts === 'never' && habit.sells < 1)
      expect(result.months.map(({ level }) => level)).toEqual(['estimate', 'estimate', 'estimate']);
  }
});

test('so is every habit in a business that is drawn at random', async () => {
  for (const [place, habit] of HABITS.entries())
    expect([place, faultsIn(await monthsOf(drawnBusiness(100 + place), habit, place + 1, QUARTER))]).toEqual([
      place,
      [],
    ]);
});

test.each(Object.keys(COURSES))(
  'with %s, the range holds the truth, and one answer brings the figure near it',
  async (name) => {
    for (const habit of UNCOUNTED.filter(({ buys, sells }) => sells === 0 && buys !== 0.5)) {
      const { months } = await monthsOf(BUSINESSES.kiosk, habit, 1, QUARTER, COURSES[name]);
      expect(months.filter(({ least, real, most }) => real < least || real > most)).toEqual([]);
      const told = await monthsOf(BUSINESSES.kiosk, habit, 1, QUARTER, {
        ...COURSES[name],
        tells: ['2026-03-31'],
      });
      expect([habit, faultsIn(told)]).toEqual([habit, []]);
    }
  },
);

test.each([
  [604, 7, { buys: 0.5, sells: 1, counts: 'never' }],
  [468, 7, { buys: 0.5, sells: 1, counts: 'monthly' }],
  [617, 7, { buys: 0.5, sells: 1, counts: 'monthly' }],
  [305, 25, { buys: 0.5, sells: 1, counts: 'once' }],
])(
  'a month of business %d that is shown as exact is, to the cent, what naming everything gives',
  async (drawn, seed, habit) => {
    const [own, named] = [
      await monthsOf(drawnBusiness(drawn), habit, seed, QUARTER),
      await monthsOf(drawnBusiness(drawn), HABITS[0], seed, QUARTER),
    ];
    expect(
      own.months.filter(
        ({ level, earned }, place) => level === 'exact' && earned !== named.months[place].earned,
      ),
    ).toEqual([]);
  },
);

test.each([
  ['grows', COURSES['stock that grows']],
  ['runs down', COURSES['stock that runs down']],
])('the range holds the truth for a workshop whose stock %s, which no record shows', async (_, course) => {
  for (const habit of [UNCOUNTED[0], UNCOUNTED.at(-1)]) {
    const { months } = await monthsOf(BUSINESSES.tailor, habit, 1, QUARTER, course);
    expect(months.filter(({ least, real, most }) => real < least || real > most)).toEqual([]);
  }
});

test('a workshop’s first month is near the truth, however it is recorded', async () => {
  for (const habit of UNCOUNTED)
    expect([
      habit,
      faultsIn(await monthsOf(BUSINESSES.tailor, habit, 1, QUARTER, COURSES['a first month'])),
    ]).toEqual([habit, []]);
});

test('a thin margin follows the prices that its purchases name', async () => {
  for (const counts of ['never', 'once'])
    expect(faultsIn(await monthsOf(drawnBusiness(786), { buys: 1, sells: 0, counts }, 7, QUARTER))).toEqual(
      [],
    );
});

test('two thin businesses can keep the same records and earn so differently that no figure is near both', async () => {
  const [business, habit] = [drawnBusiness(795), { buys: 0, sells: 0.5, counts: 'once' }];
  const [dear, cheap] = [0.03, -0.03].map((move) =>
    simulate(business, habit, 7, { dearer: (date) => (date > '2026-02-10' ? move : 0) }),
  );
  expect(dear.backup).toEqual(cheap.backup);
  const [low, high] = [dear, cheap].map(({ truth }) => k(truth['2026-03'].earned));
  expect(1.2 * low).toBeLessThan(0.8 * high);
  const [march] = (await monthsOf(business, habit, 7, ['2026-03'])).months;
  expect([march.level, march.least <= march.real, march.real <= march.most]).toEqual([
    'estimate',
    true,
    true,
  ]);
});
