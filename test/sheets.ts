import { currencyDigits } from '@/books/numbers/currency';
import { readSheets, type Subject } from '@/files/sheets/columns';
import { presetNames } from '@/i18n/translate';
import { getProfile } from '@/store/queries/lookups';
import { importPlan } from '@/store/sheets/import';
import { planImport } from '@/store/sheets/plan';
import { sourceOf } from './files';
import type { TestBook } from './testBook';

export async function planned(
  shop: TestBook,
  content: Uint8Array | string,
  subject: Subject = 'transactions',
  answers = {},
) {
  const [sheet] = await readSheets(sourceOf(content, 65536), subject);
  const digits = currencyDigits((await shop.read(getProfile))!.currency);
  return shop.read(planImport, sheet, {
    subject,
    digits,
    presetNames,
    today: shop.today,
    plainType: 'sale',
    ...answers,
  });
}

export async function imported(
  shop: TestBook,
  content: Uint8Array | string,
  subject: Subject = 'transactions',
  keepCash = true,
) {
  const plan = await planned(shop, content, subject);
  const answers = { allowShortfall: true, coversSameDay: false };
  return {
    plan,
    ...(await shop.act((writer) => importPlan(writer, plan, { mark: 'mark', keepCash }), {
      keep: 'imported',
      answers,
    })),
  };
}
