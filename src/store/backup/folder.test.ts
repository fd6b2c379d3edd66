import { preferences } from '@/platform/preferences';
import { disk } from '@test/expoFileSystem';
import { newBook } from '@test/testBook';
import { copyToFolder, FOLDER_KEY } from './copies';

jest.mock('expo-file-system', () => jest.requireActual('@test/expoFileSystem'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('@/platform/files/files', () => ({}));

afterEach(() => jest.useRealTimers());

test('the folder keeps the three latest copies, also when the clock goes back or stands still', async () => {
  const shop = await newBook();
  await preferences.set(FOLDER_KEY, 'content://card');
  jest.useFakeTimers({ advanceTimers: true });
  for (const day of [20, 21, 22, 15, 15]) {
    jest.setSystemTime(new Date(`2026-03-${day}T12:00:00Z`));
    await shop.record('sale', 1);
    await copyToFolder(shop.book);
  }
  const sales = [...disk.keys()].sort().map((name) => JSON.parse(String(disk.get(name))).transactions.length);
  expect(sales).toEqual([3, 4, 5]);
});
