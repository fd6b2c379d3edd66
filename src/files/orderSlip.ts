import { isTransaction, type Entry } from '@/books/entries/entry';
import type { Settlement } from '@/books/figures/settlement';
import { totalOf, type Thousandths } from '@/books/numbers/money';
import {
  lineAmount,
  linesTotal,
  restOf,
  roleIn,
  stateOf,
  type Order,
  type OrderFacts,
} from '@/books/promises/order';
import { statedAmount } from '@/books/entries/amounts';
import type { Translator } from '@/i18n/translator';
import type { Printable, TableRow } from './document';

interface Slipped extends Order, OrderFacts {
  customer: { name: string; preset: string | null };
  entries: readonly Entry[];
  settlement: Settlement | null;
}

/** What the customer takes away: what was ordered, for when, and what is paid. */
export function orderSlip(translator: Translator, business: string, order: Slipped): Printable {
  const { t, money, day, quantity, nameOf } = translator;
  const { id, description, lines, price, digits, note, settlement } = order;
  const row = (label: string, amount: Thousandths, sign = ''): TableRow => ({
    cells: [label, sign + money(amount)],
  });
  const state = stateOf(order);
  const beyondLines = price - linesTotal(lines, digits);
  const payments = order.entries.flatMap((entry) => {
    const role = roleIn(id, entry);
    const amount =
      'payments' in entry && role === 'delivery' ? totalOf(entry.payments) : (statedAmount(entry) ?? 0);
    return role && amount > 0 ? row(`${t(`orders.slip.${role}`)} · ${day(entry.date, 'short')}`, amount) : [];
  });
  const left = state === 'open' ? restOf(order) : (settlement?.owed ?? 0);
  const sale = order.entries.find((entry) => roleIn(id, entry) === 'delivery');
  const since = sale && isTransaction(sale) ? restOf(order) - totalOf(sale.payments) - left : 0;
  const rows: TableRow[] = [
    ...(description && beyondLines <= 0 ? [{ cells: [description, ''] }] : []),
    ...lines.map((line) => row(`${quantity(line.quantity)} × ${line.name}`, lineAmount(line, digits))),
    ...(beyondLines > 0 ? [row(description || t('orders.slip.other'), beyondLines)] : []),
    ...(beyondLines < 0 ? [row(t('form.discount'), -beyondLines, '−')] : []),
    { ...row(t('common.total'), price), strong: true },
    ...payments,
    ...(since > 0 ? [row(t('orders.slip.since'), since)] : []),
    ...(state === 'cancelled' ? [] : [{ ...row(t('orders.rest'), left), strong: true }]),
  ];
  const when = sale?.date ?? order.cancelledOn ?? order.dueDate;
  const noteLines = note.split('\n').filter((line) => line.trim() !== '');
  return {
    business,
    title: t('orders.numbered', { number: order.number }),
    subtitle: `${day(order.placedOn)} · ${nameOf(order.customer)}`,
    blocks: [
      { figures: [{ label: t(`orders.slip.${state}`), value: day(when) }] },
      { rows },
      ...(noteLines.length > 0 ? [{ rows: noteLines.map((line) => ({ cells: [line] })) }] : []),
    ],
    footer: t('receipt.thanks'),
    narrow: true,
  };
}
