import { randomBook } from '@test/randomBook';

// A long job works through the book a window at a time. Tiny windows put their edges among a few records.
let mockWindow;
jest.mock('../database/paging', () => {
  const real = jest.requireActual('../database/paging');
  return { ...real, seqWindows: (from, to) => real.seqWindows(from, to, mockWindow) };
});

test.each([1, 3, 7])('actions worked in windows of %d end as a rebuild in one does', async (size) => {
  for (let seed = size * 1000; seed < size * 1000 + 8; seed += 1) {
    const { shop, step } = await randomBook(seed);
    mockWindow = size;
    for (let done = 0; done < 60; done += 1) await step();
    mockWindow = undefined;
    const { kept, rebuilt } = await shop.keptAndRebuilt();
    expect({ seed, ...kept }).toEqual({ seed, ...rebuilt });
  }
});
