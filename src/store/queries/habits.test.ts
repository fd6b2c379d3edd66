import { BUSINESSES, COURSES, drawnBusiness, monthsOf } from '@test/habitBooks';
import { HABITS } from '@test/habits';

jest.mock('react-native', () => ({}));

const QUARTER = ['2026-01', '2026-02', '2026-03'];
const UNCOUNTED = HABITS.filter(({ counts }) => counts === 'never');

/** What the goal does not allow. A month that is not marked may be off by each sale's rounding, and by an earlier month's prices. */
function faultsIn({ months, off, unreconciled }, { buys, sells }) {
  const named = buys === 1 && sells === 1;
  return [
    Math.abs(off) > 0.12 && `the quarter is off by ${off}`,
    unreconciled !== 0 && 'Worth does not reconcile',
    ...months.flatMap(({ month, off: own, level }) => [
      Math.abs(own) > 0.2 && `${month} is off by ${own}`,
      level === 'exact' && Math.abs(own) > (named ? 0.001 : 0.01) && `${month} is not marked`,
    ]),
  ].filter(Boolean);
}

test.each(Object.keys(BUSINESSES))('every habit of the %s is near the truth', async (name) => {
  for (const [place, habit] of HABITS.entries()) {
    const result = await monthsOf(BUSINESSES[name], habit, 1 + place, QUARTER);
    expect([habit, faultsIn(result, habit)]).toEqual([habit, []]);
    if (name === 'kiosk' && habit.buys === 1 && habit.sells === 1)
      expect(result.months.map(({ level }) => level)).toEqual(['exact', 'exact', 'exact']);
    if (habit.counts === 'never' && habit.sells < 1)
      expect(result.months.map(({ level }) => level)).toEqual(['estimate', 'estimate', 'estimate']);
  }
});

test('so is every habit in a business that is drawn at random', async () => {
  for (const [place, habit] of HABITS.entries())
    expect([
      place,
      faultsIn(await monthsOf(drawnBusiness(100 + place), habit, place + 1, QUARTER), habit),
    ]).toEqual([place, []]);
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
      expect([habit, faultsIn(told, habit)]).toEqual([habit, []]);
    }
  },
);
