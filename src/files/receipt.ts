import { sum } from '@/books/numbers/money';
import type { Entry } from '@/books/records/records';
import type { DescribedEntry } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import type { Printable, TableRow } from './document';

/** The lines of a sale, with any part payment. */
export type Sale = readonly (Entry & Omit<DescribedEntry, 'lines'>)[];

/** The owner's own note stays out of it. */
export function receiptOf(
  { t, money, quantity, day, nameOf }: Translator,
  business: string,
  sale: Sale,
): Printable {
  const lines = sale.filter(({ type }) => type !== 'transfer');
  const [first] = lines;
  const [total, discount] = [sum(lines.map(({ amount }) => amount)), sum(lines.map((line) => line.discount))];
  const onCredit = first?.account.kind !== 'wallet';
  const paid = onCredit ? sum(sale.map(({ type, amount }) => (type === 'transfer' ? amount : 0))) : total;
  const rows: TableRow[] = [
    ...lines.map((line) => {
      const name = line.item?.name ?? (line.category ? nameOf(line.category) : '');
      return {
        cells: [
          line.quantity === null ? name : `${quantity(line.quantity, line.item?.unit)} × ${name}`,
          money(line.amount + line.discount),
        ],
      };
    }),
    ...(discount > 0 ? [{ cells: [t('form.discount'), `−${money(discount)}`] }] : []),
    { cells: [t('common.total'), money(total)], strong: true },
    { cells: [t('receipt.paid'), money(paid)] },
    ...(paid < total ? [{ cells: [t('receipt.onCredit'), money(total - paid)] }] : []),
  ];
  const customer = onCredit && !first?.account.preset && first?.account.name;
  const subtitle = [first && day(first.date), first && t('receipt.number', { number: first.seq }), customer]
    .filter(Boolean)
    .join(' · ');
  return {
    business,
    title: t('receipt.title'),
    subtitle,
    blocks: [{ rows }],
    footer: t('receipt.thanks'),
    narrow: true,
  };
}
