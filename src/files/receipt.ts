import { changeGiven, transactionTotal } from '@/books/entries/amounts';
import { amountPaid, type TransactionHistory } from '@/books/figures/settlement';
import type { Thousandths } from '@/books/numbers/money';
import { lineTitle } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import type { Printable, TableRow } from './document';
import { customerTitle } from './statement';

/** A sale as it stands today, with its refunds and what has been paid since. The owner's own note stays out of it. */
export function receiptOf(
  translator: Translator,
  business: string,
  history: TransactionHistory & { number: number },
): Printable {
  const { t, money, day, nameOf } = translator;
  const { entry, listed, refunds, settlement } = history;
  const row = (label: string, amount: Thousandths, sign = ''): TableRow => ({
    cells: [label, sign + money(amount)],
  });
  const ifAny = (label: string, amount = 0, sign = ''): TableRow[] =>
    amount > 0 ? [row(label, amount, sign)] : [];
  const category = listed.category ? nameOf(listed.category) : '';
  const change = changeGiven(entry);
  const rows: TableRow[] = [
    ...listed.lines.map((line, place) =>
      row(lineTitle(translator, line, category), entry.lines[place]?.amount ?? 0),
    ),
    ...ifAny(t('form.discount'), entry.discount, '−'),
    { ...row(t('common.total'), transactionTotal(entry)), strong: true },
    ...refunds.map((refund) =>
      row(`${customerTitle(translator, refund)} · ${day(refund.date, 'short')}`, refund.amount, '−'),
    ),
    row(t('receipt.paid'), amountPaid(history)),
    ...ifAny(t('receipt.handedOver'), change && (entry.received ?? 0)),
    ...ifAny(t('receipt.change'), change),
    ...ifAny(t('statement.adjustment'), settlement?.writtenOff, '−'),
    ...ifAny(t('receipt.onCredit'), settlement?.owed),
  ];
  const customer = settlement && !listed.account.preset && listed.account.name;
  return {
    business,
    title: t('receipt.title'),
    subtitle: [day(entry.date), t('receipt.number', { number: history.number }), customer]
      .filter(Boolean)
      .join(' · '),
    blocks: [{ rows }],
    footer: t('receipt.thanks'),
    narrow: true,
  };
}
