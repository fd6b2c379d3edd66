import { daysDue } from '@/books/promises/repeat';
import { k, newBook } from '@test/testBook';
import { listRepeats } from '../queries/repeats';
import { moveBooksBack } from './moveStart';
import { payRepeat, saveRepeat, skipRepeat } from './repeats';

const RENT = { id: 'repeat-rent', categoryId: 'expense', amount: k(25), walletId: 'cash', every: 'week' };

test.each([
  [payRepeat, '2026-03-16', ['2026-03-09', '2026-03-16', '2026-03-23']],
  [skipRepeat, '2026-03-16', ['2026-03-09', '2026-03-16', '2026-03-23']],
  [payRepeat, '2026-03-23', ['2026-03-02', '2026-03-16', '2026-03-23']],
])('a day that was settled while the clock was ahead moves back too (%#)', async (settle, day, due) => {
  const shop = await newBook({ startDate: '2026-03-16', today: '2026-03-16' });
  await shop.act((writer) => saveRepeat(writer, { ...RENT, nextDay: shop.today }));
  await shop.act((writer) => settle(writer, RENT.id, day));
  shop.today = '2026-03-02';
  await shop.act(moveBooksBack);
  expect((await shop.read(listRepeats)).map((repeat) => daysDue(repeat, '2026-03-23'))).toEqual([due]);
});
