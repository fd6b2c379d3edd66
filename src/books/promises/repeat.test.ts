import fc from 'fast-check';
import { addDays, monthOf, monthRange } from '../calendar/day';
import { dayAt, daysDue, firstUnpaid, RHYTHMS, timesUpTo, unpaidAfter } from './repeat';

test('the 31st is the last day of every month, and the 30th comes back after February', () => {
  const days = Array.from({ length: 30 }, (_, place) =>
    dayAt({ every: 'month', firstDay: '2027-01-31' }, place),
  );
  expect(days).toEqual(days.map((day) => monthRange(monthOf(day)).to));
  expect(days[13]).toBe('2028-02-29');
  expect([1, 2].map((place) => dayAt({ every: 'month', firstDay: '2027-01-30' }, place))).toEqual([
    '2027-02-28',
    '2027-03-30',
  ]);
});

test('each day of a schedule is due exactly once, until it is settled', () => {
  const day = fc.integer({ min: 0, max: 500 }).map((days) => addDays('2027-01-01', days));
  fc.assert(
    fc.property(
      fc.constantFrom(...RHYTHMS),
      day,
      day,
      fc.array(day),
      fc.array(fc.nat(12)),
      (every, firstDay, until, strays, places) => {
        const schedule = { every, firstDay };
        const all = [];
        while (dayAt(schedule, all.length) <= until) all.push(dayAt(schedule, all.length));
        const settled = [...strays, ...places.map((place) => dayAt(schedule, place))];
        const running = { ...schedule, ...unpaidAfter(schedule, settled) };
        expect(timesUpTo(schedule, until)).toBe(all.length);
        expect(daysDue(running, until)).toEqual(all.filter((each) => !settled.includes(each)));
        expect(settled).not.toContain(firstUnpaid(running));
      },
    ),
    { seed: 21, numRuns: 150 },
  );
});
