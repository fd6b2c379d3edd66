import fc from 'fast-check';
import { PERIOD_LENGTH, spansOf } from '../figures/totals';
import { addDays, addMonths, addMonthsToDay, daysBetween, monthOf, wholeMonthsBetween } from './day';

test('going back from 31 March gives February, then January', () => {
  expect([-1, -2].map((by) => addMonths(monthOf('2026-03-31'), by))).toEqual(['2026-02', '2026-01']);
});

test.each([
  ['2026-01-15', '2026-02-14', 0],
  ['2026-01-15', '2026-02-15', 1],
  ['2026-01-31', '2026-02-28', 1],
  ['2026-03-01', '2026-01-01', 0],
])('from %s to %s are %d whole months', (from, to, months) => {
  expect(wholeMonthsBetween(from, to)).toBe(months);
});

test('whole months are the most that can be added without passing the later day', () => {
  const day = fc.nat(900).map((place) => addDays('2023-11-20', place));
  const edge = day.filter((each) => /-(01|28|29|30|31)$/.test(each));
  fc.assert(
    fc.property(edge, fc.oneof(edge, day), (one, other) => {
      const [from, to] = [one, other].sort();
      const months = wholeMonthsBetween(from, to);
      expect([addMonthsToDay(from, months) <= to, addMonthsToDay(from, months + 1) > to]).toEqual([
        true,
        true,
      ]);
    }),
    { seed: 2027, numRuns: 1000 },
  );
});

test('the stored periods of any range hold each of its days once, and no other', () => {
  const days = Array.from({ length: 1300 }, (_, place) => addDays('2023-11-20', place));
  const edges = days.filter((day) => /-(01|02|15|28|29|30|31)$/.test(day));
  fc.assert(
    fc.property(fc.constantFrom(...edges), fc.constantFrom(...edges), (from, to) => {
      const covered = spansOf({ from, to }).flatMap(([grain, first, last]) =>
        days.filter(
          (day) => day.slice(0, PERIOD_LENGTH[grain]) >= first && day.slice(0, PERIOD_LENGTH[grain]) <= last,
        ),
      );
      expect(covered).toEqual(days.filter((day) => day >= from && day <= to));
      expect(covered).toHaveLength(Math.max(0, daysBetween(from, to) + 1));
    }),
    { seed: 2026, numRuns: 300 },
  );
});
