import type { Day } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { daysDue, firstUnpaid, paymentId, type Repeat } from '@/books/promises/repeat';
import { isOutflow } from '@/books/records/kinds';
import type { Writer } from '../database/writer';
import { getAccount, type AccountWithBalance } from '../queries/lookups';
import { getRepeat, type RunningRepeat } from '../queries/repeats';
import { ifStillOpen } from '../queries/tags';
import { stillInUse } from '../queries/wallets';
import { recordTransaction } from './transactions';

export type RepeatDraft = Omit<Repeat, 'firstDay' | 'skipped'> & { nextDay: Day };

/** Adds or edits a repeating payment. While its rhythm and next day stay, so does its first: the 31st stays the 31st. */
export async function saveRepeat(writer: Writer, { nextDay, ...draft }: RepeatDraft): Promise<void> {
  const before = await getRepeat(writer.db, draft.id);
  const sameDays = before?.every === draft.every && firstUnpaid(before) === nextDay;
  if (sameDays) await writer.update('repeats', draft.id, draft);
  else await writer.put('repeats', [{ ...draft, firstDay: nextDay }]);
  const { startDate } = writer.profile;
  if (!sameDays && nextDay < startDate)
    throw new ValidationError('beforeStart', 'firstDay', { day: startDate });
  const fits = draft.categoryId
    ? isOutflow((await writer.get('categories', draft.categoryId)).type)
    : (await writer.get('accounts', draft.toAccountId ?? '')).kind === 'savings';
  if (!fits) throw new ValidationError('wrongCategory', 'categoryId');
}

/** A second tap, or a screen that is out of date, must not settle a day twice or the next one by mistake. */
async function unpaidOn({ db }: Writer, id: string, day: Day): Promise<RunningRepeat> {
  const repeat = await getRepeat(db, id);
  if (!repeat) throw new ValidationError('gone');
  if (!daysDue(repeat, day).includes(day)) throw new ValidationError('alreadySettled');
  return repeat;
}

/** Records the payment that was due on a day. It is dated today, when the money leaves. */
export async function payRepeat(writer: Writer, id: string, day: Day): Promise<void> {
  const { name, amount, walletId, category, categoryId, toAccountId, tagId } = await unpaidOn(
    writer,
    id,
    day,
  );
  const wallet = await stillInUse(writer.db, (await getAccount(writer.db, walletId)) as AccountWithBalance);
  const entry = { id: paymentId(id, day), date: writer.today, note: name, accountId: wallet.id };
  if (category && categoryId)
    await recordTransaction(writer, {
      ...entry,
      kind: category.type,
      categoryId,
      tag: await ifStillOpen(writer.db, tagId),
      lines: [{ id: entry.id, amount }],
    });
  else await writer.put('entries', [{ ...entry, kind: 'transfer', toAccountId: toAccountId ?? '', amount }]);
}

/** Skips every unpaid day up to and with this one. */
export async function skipRepeat(writer: Writer, id: string, until: Day): Promise<void> {
  const repeat = await getRepeat(writer.db, id);
  const days = repeat ? daysDue(repeat, until) : [];
  if (days.length === 0) throw new ValidationError('alreadySettled');
  await writer.update('repeats', id, { skipped: [...(await writer.get('repeats', id)).skipped, ...days] });
}
