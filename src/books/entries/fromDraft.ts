import { ValidationError } from '../errors';
import { amountOrZero, type Thousandths } from '../numbers/money';
import { draftTotal, subtotalOf, type Draft } from './draft';
import { faultOf, toLine } from './draftLine';
import { changeOf, givesChange, restGoesTo, restOf, walletsUsed } from './draftPayment';
import type { NewTransaction } from './entry';

function checkTotal(draft: Draft): void {
  const { lines, total } = draft;
  const faulty = lines.length > 1 ? lines.find(faultOf) : undefined;
  if (faulty) throw new ValidationError('lineNeedsAmount', 'amount', { item: faulty.item?.name ?? '' });
  if (total === undefined) return;
  if (draftTotal(draft) > 0)
    throw new ValidationError('aboveBasket', 'amount', { amount: subtotalOf(draft) });
  throw new ValidationError(Number.isNaN(total) ? 'notANumber' : total ? 'tooLarge' : 'aboveZero', 'amount');
}

function checkPayment(draft: Draft): void {
  const isMistyped = (typed: number | null): boolean => typed !== null && typed !== amountOrZero(typed);
  if (Object.values(draft.parts).some(isMistyped)) throw new ValidationError('notANumber', 'parts');
  if (draftTotal(draft) > 0 && restOf(draft) < 0) throw new ValidationError('paidTooMuch', 'parts');
  if (givesChange(draft) && isMistyped(draft.received)) throw new ValidationError('notANumber', 'received');
}

/** The entry of a draft whose total is in its lines, and whose payment leaves nothing unexplained. */
export function toTransaction(draft: Draft, categoryId: string | undefined): NewTransaction {
  const { id, type, date, note, personId, walletId, parts, dueDate, lines, tag } = draft;
  checkTotal(draft);
  checkPayment(draft);
  if (categoryId === undefined) throw new ValidationError('noCategory', 'categoryId');
  const used = walletsUsed(draft);
  const accountId = personId ?? used.find((each) => each === restGoesTo(draft)) ?? used[0] ?? walletId;
  return {
    id,
    kind: type,
    date,
    note,
    tag,
    categoryId,
    accountId,
    lines: lines.map(toLine),
    discount: draft.discount ?? 0,
    payments: used.flatMap((each) =>
      each === accountId ? [] : { walletId: each, amount: parts[each] as Thousandths },
    ),
    dueDate: personId === null || dueDate === null ? null : dueDate < date ? date : dueDate,
    received: accountId === walletId && changeOf(draft) ? draft.received : null,
  };
}
