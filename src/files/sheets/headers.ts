import { COLUMNS, type Column, type Subject } from './columns';
import { isCurrency } from './numbers';
import type { Cell } from './table';
import { inEveryLanguage, Vocabulary, wordsOf, type Meaning } from './vocabulary';
import { exactPayment, paymentIn, topicsIn } from './words';

// What a header may mean. Its column's cells then choose among the meanings: see `guessColumns.ts`.

/**
 * Meanings that the other columns have to settle. `debit` and `creditSide` go either way; a `cost` is money out or
 * only what the goods had cost; a `wallet` or a `topic` such as Rent holds money or is a part of another column.
 * `derived` is worked out from other columns, as tax and profit are, and `other` holds no money at all.
 */
const UNSETTLED = ['debit', 'creditSide', 'cost', 'derived', 'other'] as const;
export type Sense = Column | (typeof UNSETTLED)[number] | 'wallet' | 'topic';

/** Where a header has several known words, the first of these wins: "Sale price" is a price, "Sales tax" a tax. */
const STRONGEST: Record<Subject, readonly Sense[]> = {
  transactions: [
    'other',
    'date',
    'derived',
    'balance',
    'reference',
    'quantity',
    'unitPrice',
    'discount',
    'status',
    'category',
    'type',
    'fee',
    'otherIncome',
    'otherOutflow',
    'sales',
    'purchases',
    'expenses',
    'moneyIn',
    'moneyOut',
    'debit',
    'creditSide',
    'cost',
    'paid',
    'amount',
    'payment',
    'customer',
    'supplier',
    'item',
    'note',
  ],
  items: [
    'other',
    'derived',
    'purchaseDate',
    'reorderLevel',
    'unitCost',
    'salePrice',
    'quantity',
    'usefulLifeMonths',
    'name',
  ],
  customers: ['other', 'since', 'owes', 'person'],
};

function headerWords(subject: Subject): Vocabulary<Sense> {
  const senses = subject === 'transactions' ? UNSETTLED : (['derived', 'other'] as const);
  return new Vocabulary<Sense>([...COLUMNS[subject], ...senses], (sense) =>
    inEveryLanguage(
      `sheets.columns.${sense}`,
      `sheets.also.${sense}`,
      ...(subject === 'items' && sense === 'quantity' ? ['sheets.also.inStock'] : []),
    ),
  );
}

const HEADER_WORDS = {
  transactions: headerWords('transactions'),
  items: headerWords('items'),
  customers: headerWords('customers'),
};
/** Words that are too common to mean anything inside a longer header. */
const ALONE = new Vocabulary(['aloneOnly'], () => inEveryLanguage('sheets.also.aloneOnly'));

/** The rank of a meaning that is only a part of its header. */
export const PARTLY = 1000;

/** Without its currency, as in "Amount in KES". */
export function withoutCurrency(words: readonly string[]): string[] {
  const isUnit = (place: number): boolean =>
    place > 0 && place === words.length - 1 && isCurrency(words[place] ?? '');
  const kept = words.filter(
    (word, place) => !isUnit(place) && !(isUnit(place + 1) && place > 0 && /^[ie]n$/.test(word)),
  );
  return kept.length < words.length ? withoutCurrency(kept) : kept;
}

/** All that a header may mean, the likeliest first. */
export function sensesOf(header: Cell, subject: Subject): Meaning<Sense>[] {
  const vocabulary = HEADER_WORDS[subject];
  const all = withoutCurrency(wordsOf(header));
  const outside = withoutCurrency(
    wordsOf(
      String(header)
        .slice(0, 200)
        .replace(/\(.*?\)|\[.*?\]/g, ' '),
    ),
  );
  // "In" and "out" still tell at the end, as in "Bank in".
  const isCommon = (place: number): boolean =>
    ALONE.meanings(all.slice(place, place + 1)).length > 0 && !/^(in|out)$/.test(all.slice(place).join());
  const { found } = vocabulary.within(all, isCommon);
  const partly = STRONGEST[subject].flatMap((value, place) =>
    found.includes(value) ? { value, rank: PARTLY + place } : [],
  );
  const whole = vocabulary.meanings(all);
  // What stands in brackets is a unit or a shop's name, unless it gives an amount its direction.
  const plain = vocabulary
    .meanings(outside)
    .filter(({ value }) => !(value === 'amount' && /^(money|debit|credit)/.test(partly[0]?.value ?? '')));
  const senses = [...whole, ...plain, ...partly];
  if (subject !== 'transactions') return senses;

  const way = paymentIn(header);
  const wallet =
    way === 'wallet' || way === 'cash' || way === 'credit'
      ? [{ value: 'wallet', rank: exactPayment(header) ? 0 : PARTLY } as const]
      : [];
  const topic = topicsIn(header).length > 0 ? [{ value: 'topic', rank: PARTLY } as const] : [];
  // "Cash amount" and "Rent paid" say more than that they hold an amount.
  const vague = ({ value, rank }: Meaning<Sense>): boolean =>
    rank >= PARTLY && /^(amount|paid|cost)$/.test(value);
  return [...senses.filter((sense) => !vague(sense)), ...wallet, ...topic, ...senses.filter(vague)];
}

/** How many of a row's cells are headers that the app knows. */
export function knownHeaders(cells: readonly Cell[], subject: Subject): number {
  return cells.filter((cell) => cell !== '' && sensesOf(cell, subject).some(({ rank }) => rank < PARTLY))
    .length;
}
