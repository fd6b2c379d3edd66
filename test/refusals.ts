import { groupBy } from '@/books/collections';
import { discountedLines } from '@/books/entries/amounts';

// What the books must refuse, worked out apart from the app's own checks, so that the simulation can expect it.

const total = (things) => things.reduce((sum, { amount }) => sum + amount, 0);

function refundFaults(original, refunds) {
  if (!original) return ['brokenLink'];
  const fits = (refund) =>
    original.kind === (refund.kind === 'refund' ? 'sale' : 'purchase') &&
    original.lines.some(({ id }) => id === refund.lineId);
  if (!refunds.every(fits)) return ['hasRefund'];
  const faults = refunds.some(({ date }) => date < original.date) ? ['refundTooEarly'] : [];
  for (const line of discountedLines(original)) {
    const own = refunds.filter(({ lineId }) => lineId === line.id);
    if (total(own) > line.amount) faults.push('refundTooLarge');
    if (own.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0) > (line.quantity ?? 0))
      faults.push('returnTooLarge');
  }
  return faults;
}

function ownFaults(entry) {
  if (entry.kind === 'transfer' && entry.accountId === entry.toAccountId) return ['sameAccount'];
  if (entry.inputs?.some(({ itemId }) => itemId === entry.itemId)) return ['sameItemTwice'];
  const items = entry.lines?.flatMap(({ itemId }) => itemId ?? []) ?? [];
  if (new Set(items).size < items.length) return ['sameItemTwice'];
  const whole = entry.lines ? total(entry.lines) - (entry.discount ?? 0) : entry.amount;
  if (entry.lines && whole <= 0) return ['discountTooLarge'];
  return entry.payments && total(entry.payments) > whole ? ['paidTooMuch'] : [];
}

/** An order cannot hand back or keep more than its deposits. */
function depositFaults(entries) {
  const held = new Map();
  const add = (id, amount) => id?.startsWith('order-') && held.set(id, (held.get(id) ?? 0) + amount);
  for (const { kind, accountId, toAccountId, amount, lines } of entries) {
    add(accountId, kind === 'transfer' ? amount : -total(lines ?? []));
    add(toAccountId, -amount);
  }
  return [...held.values()].some((amount) => amount < 0) ? ['aboveDeposit'] : [];
}

/** The codes of all the faults that a book with these entries would have. */
export function faultsOf(entries) {
  const own = entries.flatMap(ownFaults);
  if (own.length > 0) return own;
  const overdrawn = depositFaults(entries);
  const refunds = groupBy(
    entries.filter(({ originalId }) => originalId),
    ({ originalId }) => originalId,
  );
  const ofRefunds = [...refunds].flatMap(([id, some]) =>
    refundFaults(
      entries.find((entry) => entry.id === id),
      some,
    ),
  );
  return [...ofRefunds, ...overdrawn];
}
