import { summaryFile } from '@/files/programme/summaryFile';
import { sourceOf } from '@test/files';
import { IDLE, summaryOfFile } from '@test/summaries';
import { addDays } from '../calendar/day';
import { seededRandom } from '../random';
import { withSummaries } from './business';
import { groupMonth, groupsOf } from './group';
import { visitsOf } from './visits';

const TODAY = '2026-03-31';
const read = (files) => Promise.all(files.map((file) => summaryFile.read(sourceOf(file))));
const overviewOf = async (files, today = TODAY) => withSummaries([], await read(files), today);
const salesOf = ([{ months }]) => Object.fromEntries(months.map(({ month, sales }) => [month, sales / 1000]));

test('a newer summary replaces the months that it holds, and an older one only fills in', async () => {
  const older = summaryOfFile('a', '2026-02-10', [{ sales: 1 }, { sales: 2 }, { sales: 3 }]);
  const newer = summaryOfFile('a', TODAY, [{ sales: 30 }, { sales: 40 }], { name: 'Renamed' });
  for (const [first, second] of [
    [older, newer],
    [newer, older],
  ]) {
    const held = withSummaries(await overviewOf([first]), await read([second]), TODAY);
    expect(salesOf(held)).toEqual({ '2025-12': 1, '2026-01': 2, '2026-02': 30, '2026-03': 40 });
    expect(held.map(({ name }) => name)).toEqual(['Renamed']);
  }
});

test('the order in which summaries come, and their coming twice, leave no trace', async () => {
  const below = seededRandom(7);
  for (let round = 0; round < 20; round += 1) {
    const summaries = await read(
      Array.from({ length: 8 }, (_, place) =>
        summaryOfFile(
          'a',
          addDays(TODAY, -place * 50 - below(40)),
          Array.from({ length: 1 + below(12) }, () => ({ sales: below(1000) })),
          { currency: below(4) ? 'USD' : 'EUR' },
        ),
      ),
    );
    const shuffled = [...summaries, ...summaries]
      .map((summary) => [below(1000), summary])
      .sort(([a], [b]) => a - b);
    expect(shuffled.reduce((held, [, summary]) => withSummaries(held, [summary], TODAY), [])).toEqual(
      withSummaries([], summaries, TODAY),
    );
  }
});

test('a summary from a clock that was ahead gives way to the next true one', async () => {
  const held = await overviewOf([summaryOfFile('a', '2026-06-05', [IDLE, IDLE])]);
  const next = await read([summaryOfFile('a', '2026-04-02', [{ sales: 5 }, { sales: 6 }])]);
  expect(salesOf(withSummaries(held, next, '2026-04-02'))).toEqual({ '2026-03': 5, '2026-04': 6 });
});

test('currencies are never added, estimates are marked, and medians leave out who recorded nothing', async () => {
  const groups = groupsOf(
    await overviewOf([
      summaryOfFile('a', TODAY, [{ sales: 10 }, { sales: 10.01, earned: -0.01 }]),
      summaryOfFile('b', TODAY, [{ sales: 20, earned: 0, known: 'margin' }]),
      summaryOfFile('c', TODAY, [{ ...IDLE, loans: 70 }]),
      summaryOfFile('d', TODAY, [{ sales: 5000 }], { currency: 'XOF' }),
      summaryOfFile('d', '2026-01-31', [{ sales: 7 }]),
    ]),
  );
  expect(groups.map(({ currency, businesses, totals }) => [currency, businesses, totals.sales])).toEqual([
    ['USD', 4, { amount: 47_010, estimate: false }],
    ['XOF', 1, { amount: 5_000_000, estimate: false }],
  ]);
  const [, february, march] = groups[0].months.map((month) => groupMonth(...month));
  expect(february.figures.earned.total).toEqual({ amount: 40_000, estimate: false });
  expect(march).toMatchObject({
    businesses: 3,
    recording: 2,
    figures: {
      sales: { total: { amount: 30_010 }, median: { amount: 15_010, estimate: false } },
      earned: { total: { estimate: true }, median: { amount: -10, estimate: true } },
      loans: { total: { amount: 70_000 } },
    },
  });
});

test('a total too large to be exact says so', async () => {
  const [{ totals }] = groupsOf(
    await overviewOf([summaryOfFile('a', TODAY, [{ sales: 6e11 }, { sales: 6e11 }])]),
  );
  expect([totals.sales.estimate, totals.costs.estimate]).toEqual([true, false]);
});

test.each([
  ['does well', TODAY, [{}, {}, { takenHome: 40 }], []],
  ['last recorded 13 days ago', TODAY, [{ lastRecorded: '2026-03-18' }], []],
  ['last recorded 14 days ago', TODAY, [{ lastRecorded: '2026-03-17' }], ['stopped']],
  ['recorded until last month ended', '2026-03-05', [{}, IDLE], []],
  ['never recorded', TODAY, [IDLE], ['stopped']],
  ['lost last month', TODAY, [{}, {}, { earned: -1 }], ['losing']],
  ['lost over three months', TODAY, [{ earned: -100 }, {}, {}], ['losing']],
  ['lost four months ago', TODAY, [{ earned: -500 }, {}, {}, {}], []],
  ['has just paid the rent', '2026-03-20', [{}, { earned: -90 }], []],
  ['lost in its first days', '2026-03-20', [{ earned: -90 }], ['losing']],
  ['takes more than it earns', TODAY, [{}, {}, { takenHome: 41 }], ['takingHome']],
  ['puts money into a loss', TODAY, [{ earned: -50, takenHome: -20 }], ['losing']],
  ['is behind', TODAY, [{ overdue: 5, overdueInstalments: 1 }], ['behind']],
  ['has caught up', TODAY, [{ overdue: 5, overdueInstalments: 1 }, {}], []],
  ['recorded up to an old summary', '2026-02-14', [{}, {}], ['silent']],
])('a business that %s', async (_, day, months, kinds) => {
  const [{ reasons }] = visitsOf(await overviewOf([summaryOfFile('a', day, months)]), TODAY);
  expect(reasons.map(({ kind }) => kind)).toEqual(kinds);
});

test('visits go by the number of reasons, then the gravest, then by name', async () => {
  const late = { overdue: 5, overdueInstalments: 1 };
  const files = Object.entries({
    Zed: {},
    Élise: {},
    late,
    losing: { earned: -1 },
    stopped: IDLE,
    both: { ...late, takenHome: 99 },
  }).map(([name, month]) => summaryOfFile(name, TODAY, [month]));
  const visits = visitsOf(await overviewOf([...files, summaryOfFile('silent', '2026-01-31', [{}])]), TODAY);
  expect(visits.map(({ business }) => business.name).join()).toBe(
    'both,stopped,losing,late,silent,Élise,Zed',
  );
});
