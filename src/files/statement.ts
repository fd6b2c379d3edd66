import type { ListedPart } from '@/books/entries/listed';
import type { Thousandths } from '@/books/numbers/money';
import { describeEntry, lineTitle } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import type { Block } from './document';

type Line = ListedPart & { change: Thousandths; balance: Thousandths };

/** An account's lines, the oldest first, between the balance before them and the balance after. */
export function ledgerTable(
  translator: Translator,
  newestFirst: readonly Line[],
  closing: Thousandths,
  titleOf?: (line: Line) => string,
): Block {
  const { t, day, money } = translator;
  const lines = newestFirst.filter(({ change }) => change !== 0).reverse();
  const opening = lines[0] ? lines[0].balance - lines[0].change : closing;
  const described = (line: Line): string =>
    Object.values(describeEntry(translator, line)).filter(Boolean).join(' · ');
  return {
    wordColumns: 2,
    columns: [t('common.date'), '', t('common.amount'), t('money.balance')],
    rows: [
      { cells: ['', t('money.before'), '', money(opening)] },
      ...lines.map((line) => ({
        cells: [
          day(line.date),
          (titleOf ?? described)(line),
          `${line.change < 0 ? '−' : '+'}${money(Math.abs(line.change))}`,
          money(line.balance),
        ],
      })),
      { cells: ['', t('money.balance'), '', money(closing)], strong: true },
    ],
  };
}

/** A line as the customer should read it: the owner's own notes stay out of it. */
export function customerTitle(translator: Translator, { role, type, account, lines }: ListedPart): string {
  const { t } = translator;
  if (role === 'writeOff' || role === 'recovery') return t('statement.adjustment');
  if (type === 'transfer') return t(account.kind === 'customer' ? 'statement.payment' : 'moves.handedBack');
  const goods = lines
    .filter(({ item, quantity }) => item ?? quantity)
    .map((line) => lineTitle(translator, line, t('statement.purchase')))
    .join(', ');
  if (role === 'refund')
    return goods ? translator.labelled(t('presets.refunds'), goods) : t('presets.refunds');
  return goods || t('statement.purchase');
}
