import { copiesAmong, copiesToKeep, copyName, dayNumberAt } from './copies';

/** Copies made three times a day, thinned after each, as the app would. Gives their ages in days on the last one. */
function agesAfter(
  days: number,
  sizeOn: (day: number) => number,
  storage: number,
  onEachDay = (ages: number[], day: number) => {},
) {
  let copies = [];
  const ages = (day) => copies.map(({ revision }) => day - Math.floor(revision / 3));
  for (let revision = 0; revision < days * 3; revision += 1) {
    const day = Math.floor(revision / 3);
    const time = new Date(2026, 0, 1 + day, 9 + (revision % 3)).getTime();
    const name = copyName({
      time,
      reason: 'auto',
      base: 0,
      revision,
      dayNumber: dayNumberAt(time, copies[0]),
      entries: 2,
      cash: -5,
      currency: 'XOF',
    });
    copies = copiesToKeep(
      copiesAmong([...copies, { name, size: sizeOn(day) }, { name: 'unfinished', size: 9 }]),
      storage,
    );
    onEachDay(ages(day), day);
  }
  return ages(days - 1);
}

test('with room, copies go back a day at a time for two weeks, and a month at a time for a year', () => {
  const ages = agesAfter(500, () => 1000, 1e9);
  expect(ages).toEqual(expect.arrayContaining(Array.from({ length: 15 }, (_, age) => age)));
  expect(ages.filter((age) => age > 30).length).toBeGreaterThanOrEqual(11);
  expect([ages.length < 36, Math.max(...ages) > 350]).toEqual([true, true]);
});

test('with little room, there is one of today, one of last week and one of last month on every day of five years', () => {
  agesAfter(
    5 * 365,
    (day) => day * 6000,
    1e9,
    (ages, day) => {
      const has = (least, most) => day < 60 || ages.some((age) => age >= least && age <= most);
      if (!(has(0, 0) && has(7, 13) && has(30, 59)) || (day > 1000 && ages.length > 7))
        expect({ day, ages }).toBeNull();
    },
  );
});

test("format 1's copies come after all others, whatever their dates and revisions", () => {
  const name = copyName({
    time: 5,
    reason: 'auto',
    base: 1,
    revision: 1,
    dayNumber: 0,
    entries: 0,
    cash: 0,
    currency: 'USD',
  });
  const files = ['1774008007043_auto_900_78_2492170_USD.json.gz', name].map((each) => ({
    name: each,
    size: 1,
  }));
  expect(copiesAmong(files).map(({ revision }) => revision)).toEqual([1, 900]);
});
