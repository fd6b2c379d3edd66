import { utils, write } from '@e965/xlsx';
import { currencyDigits } from '@/books/numbers/currency';
import type { Subject } from '@/files/sheets/columns';
import { readSheetFile } from '@/files/sheets/readFile';
import { presetNames } from '@/i18n/translate';
import { Translator } from '@/i18n/translator';
import { starterCategories } from '@/presets/starterKits';
import { getProfile } from '@/store/queries/lookups';
import type { Answers } from '@/store/sheets/choices';
import { importPlan } from '@/store/sheets/import';
import { planImport, type ImportPlan } from '@/store/sheets/plan';
import { sourceOf } from './files';
import { newBook, type TestBook } from './testBook';

export const noPause = async () => undefined;

const ENGLISH = new Translator('en', 'US', 'USD');

/** A book with the categories that set-up gives a shop. */
export async function newShop(options?: Parameters<typeof newBook>[0]) {
  const shop = await newBook(options);
  await shop.act(async (writer) => {
    await writer.remove('categories', ['sale', 'purchase', 'expense', 'otherIncome', 'otherOutflow']);
    await writer.put('categories', starterCategories(ENGLISH, 'shop'));
  });
  return shop;
}

export async function planned(
  shop: TestBook,
  content: Uint8Array | string,
  subject: Subject = 'transactions',
  { name = 'file.bin', ...answers }: Answers & { name?: string } = {},
) {
  const file = await readSheetFile({ ...sourceOf(content, 65536), name }, subject, noPause);
  const digits = currencyDigits((await shop.read(getProfile))!.currency);
  return shop.read(planImport, file, { subject, digits, presetNames, today: shop.today }, answers, noPause);
}

export async function imported(...values: Parameters<typeof planned>) {
  const plan = await planned(...values);
  const answers = { allowShortfall: true, coversSameDay: false };
  return {
    plan,
    ...(await values[0].act((writer) => importPlan(writer, plan), { keep: 'imported', answers })),
  };
}

/** Each row of a plan as `03-13 −60 Rent`, with its wallet or person after an @ unless that is cash. */
export function rowsOf({ entries, known }: ImportPlan) {
  return entries.map(({ date, type, amount, categoryId, accountId, toAccountId }) => {
    const name = (id) => ENGLISH.nameOf(known.accounts.byId.get(id)!);
    const day = date.replace('2026-', '');
    if (type === 'transfer') return `${day} ${amount / 1000} ${name(accountId)}>${name(toAccountId)}`;
    const sign = type === 'sale' || type === 'otherIncome' ? '+' : '-';
    const category = ENGLISH.nameOf(known.categories.byId.get(categoryId!)!);
    return `${day} ${sign}${amount / 1000} ${category}${accountId === 'cash' ? '' : ` @${name(accountId)}`}`;
  });
}

/** A workbook with a tab for each name. A text that is a number becomes one. */
export function workbook(tabs: Record<string, string>, bookType: 'xlsx' | 'xls' | 'ods' = 'xlsx'): Buffer {
  const book = utils.book_new();
  for (const [name, text] of Object.entries(tabs)) {
    const cells = text
      .split('\n')
      .map((line) =>
        line.split(',').map((cell) => (/^-?\d+(\.\d+)?$/.test(cell) ? Number(cell) : cell || null)),
      );
    utils.book_append_sheet(book, utils.aoa_to_sheet(cells), name);
  }
  return write(book, { type: 'buffer', bookType, bookSST: true, compression: true });
}
