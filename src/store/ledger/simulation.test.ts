import { addDays } from '@/books/calendar/day';
import { deleteDatabaseAsync } from '@test/expoSqlite';
import { backupOf, restore } from '@test/files';
import { brokenStatements, differingFigures, typedDirectly, unbalancedEntries } from '@test/ledgerChecks';
import { randomBook } from '@test/randomBook';
import { worthOn } from '../queries/earnings';

jest.mock('react-native', () => ({}));

const ACTIONS_EACH = 60;
const parts = (count: number, size: number, first: number) =>
  Array.from({ length: count }, (_, part) => first + part * size);

/** Runs a check after every action. The simulation itself fails on any refusal that it did not expect. */
async function afterEveryAction(seed: number, check) {
  const { shop, step, below, forgetHistory } = await randomBook(seed);
  for (let done = 0; done < ACTIONS_EACH;) {
    if (below(100) === 0) await restore(shop, await backupOf(shop)).then(forgetHistory);
    else if (!(await step())) continue;
    done += 1;
    await check(shop, { seed, done }, below);
  }
  await deleteDatabaseAsync(`${shop.book.name}.db`);
}

function expectSame(where, found, wanted) {
  if (JSON.stringify(found) !== JSON.stringify(wanted))
    expect({ ...where, ...found }).toEqual({ ...where, ...wanted });
}

test.each(parts(5, 20, 0))(
  'postings sum to zero, the totals equal a rebuild, and Worth reconciles: 20 books from seed %d',
  async (first) => {
    for (let seed = first; seed < first + 20; seed += 1)
      await afterEveryAction(seed, async (shop, where, below) => {
        const { worth, broughtIn, takenByOwner, earned } = await shop.read(
          worthOn,
          addDays(shop.today, -below(2) * below(40)),
        );
        const { kept, rebuilt } = await shop.keptAndRebuilt();
        const negative = kept.stockLevels.filter(
          ([, quantity, value]) => quantity < 0 || value < 0 || (quantity === 0 && value !== 0),
        );
        expect({ ...where, worth, negative, unbalanced: await unbalancedEntries(shop) }).toEqual({
          ...where,
          worth: broughtIn - takenByOwner + earned,
          negative: [],
          unbalanced: [],
        });
        expectSame(where, kept, rebuilt);
      });
  },
);

test.each(parts(3, 3, 1000))(
  'rows lead to each balance, figures agree, and corrections leave no trace: 3 books from seed %d',
  async (first) => {
    for (let seed = first; seed < first + 3; seed += 1)
      await afterEveryAction(seed, async (shop, where) => {
        expect({
          ...where,
          broken: await brokenStatements(shop),
          differing: await differingFigures(shop),
        }).toEqual({ ...where, broken: [], differing: [] });
        const direct = await typedDirectly(shop);
        expectSame(where, await shop.derived(), await direct.derived());
        await deleteDatabaseAsync(`${direct.book.name}.db`);
      });
  },
);
