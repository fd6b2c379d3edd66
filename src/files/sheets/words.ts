import { isCurrency } from './numbers';
import { ACCOUNT_KINDS, ENTRY_TYPES, ITEM_KINDS } from '@/books/records/kinds';
import { wayOf, type Nature } from './columns';
import { monthNamed } from './dates';
import type { Cell } from './table';
import { inEveryLanguage, Vocabulary, wordsOf } from './vocabulary';

// What the words in a sheet's cells and titles say. The lists are `sheets.words` in the language files.

const listOf = (value: string, ...labels: string[]): string[][] =>
  inEveryLanguage(...labels, `sheets.words.${value}`);

export const ACCOUNT_KIND_WORDS = new Vocabulary(ACCOUNT_KINDS, (kind) =>
  inEveryLanguage(`money.kind.${kind}`),
);
export const ITEM_KIND_WORDS = new Vocabulary(ITEM_KINDS, (kind) => listOf(kind, `stock.kinds.${kind}`));

const TYPES = [...ENTRY_TYPES, 'in', 'out', 'refund', 'debtPayment', 'payment'] as const;
export type TypeWord = (typeof TYPES)[number];
const TYPE_WORDS = new Vocabulary(TYPES, (type) => listOf(type, `types.${type}`));
/** Words such as "in" and "credit", which give a direction only when they stand alone. */
const LONE_WORDS = new Vocabulary(['aloneIn', 'aloneOut'], listOf);

const NATURES: readonly Nature[] = [
  'otherIncome',
  'otherOutflow',
  'sale',
  'purchase',
  'expense',
  'in',
  'out',
];

/** What a text speaks of, unless that is both money in and money out. */
export function natureIn(text: Cell): Nature | undefined {
  const words = wordsOf(text);
  const { found } = TYPE_WORDS.within(words);
  const natures = NATURES.filter((nature) => found.includes(nature));
  const [first, second] = natures;
  if (!first)
    return words.length === 1 && words[0] === 'in' ? 'in' : words.join() === 'out' ? 'out' : undefined;
  if (natures.some((nature) => wayOf(nature) !== wayOf(first))) return undefined;
  return first === 'purchase' && second === 'expense' ? 'out' : first;
}

/** What a cell of a Type column says. */
export function typeIn(cell: Cell): TypeWord | undefined {
  const lone = LONE_WORDS.exactly(cell);
  if (lone) return lone === 'aloneIn' ? 'in' : 'out';
  const { found } = TYPE_WORDS.within(wordsOf(cell));
  return (
    TYPE_WORDS.exactly(cell) ??
    (['refund', 'debtPayment'] as const).find((type) => found.includes(type)) ??
    natureIn(cell)
  );
}

export function isTypeWord(cell: Cell): boolean {
  return (TYPE_WORDS.exactly(cell) ?? LONE_WORDS.exactly(cell)) !== undefined;
}

const WAYS = ['failed', 'credit', 'pending', 'wallet', 'cash', 'settled', 'yes', 'no'] as const;
export type PayWord = (typeof WAYS)[number];
const PAY_WORDS = new Vocabulary(WAYS, listOf);

/** What a text says of how, or whether, something was paid. */
export function paymentIn(text: Cell): PayWord | undefined {
  const { found } = PAY_WORDS.within(wordsOf(text));
  return PAY_WORDS.exactly(text) ?? WAYS.find((way) => way !== 'yes' && way !== 'no' && found.includes(way));
}

export function exactPayment(text: Cell): PayWord | undefined {
  return PAY_WORDS.exactly(text);
}

/** The bundled categories that a text can point to. */
export const TOPICS = {
  rent: 'expense',
  wages: 'expense',
  utilities: 'expense',
  phone: 'expense',
  cookingFuel: 'expense',
  fuel: 'expense',
  repairs: 'expense',
  interest: 'expense',
  fees: 'expense',
  transport: 'expense',
  taxes: 'otherOutflow',
  ownOrLent: 'otherOutflow',
  goods: 'purchase',
  notTrade: 'otherIncome',
} as const;
export type Topic = keyof typeof TOPICS;
const TOPIC_WORDS = new Vocabulary(Object.keys(TOPICS) as Topic[], listOf);

/** In the order in which the text names them, with goods last: "transport of goods" is transport. */
export function topicsIn(text: Cell): Topic[] {
  const { found } = TOPIC_WORDS.within(wordsOf(text));
  return [...found.filter((topic) => topic !== 'goods'), ...found.filter((topic) => topic === 'goods')];
}

const FILLERS = new Vocabulary(['filler'], listOf);

/** The name of the wallet in a text such as "Paid by M-Pesa" or "Bank in". */
export function walletNameIn(text: string): string {
  const isName = (word: string): boolean =>
    PAY_WORDS.exactly(word) === 'wallet' ||
    !(isTypeWord(word) || PAY_WORDS.exactly(word) || FILLERS.exactly(word) || isCurrency(word));
  return (
    (PAY_WORDS.exactly(text)
      ? text
      : text
          .split(/[\s()[\]]+/)
          .filter(isName)
          .join(' ')
          .trim()) || text
  );
}

/** Whether words hold no more than a direction, a wallet, a period and a currency, as in "of cash sales, March 2026". */
export function saysNothingElse(words: readonly string[]): boolean {
  const { rest } = FILLERS.within(PAY_WORDS.within(TYPE_WORDS.within(words).rest).rest);
  return rest.every((word) => /^\d/.test(word) || monthNamed(word) > 0 || isCurrency(word));
}

/** A heading such as "Expenses, March", which says what every row under it is. */
export function natureOfHeading(text: Cell): Nature | undefined {
  return saysNothingElse(wordsOf(text)) ? natureIn(text) : undefined;
}

/** A `maybeTotal`, such as "Total petrol station", is a total only if its figure is one. */
export type Label = 'balance' | 'total' | 'profit' | 'maybeTotal';
const LABEL_WORDS = new Vocabulary(['carried', 'balance', 'total', 'profit'], listOf);

/** Whether a text names a row that is no entry. */
export function labelIn(text: Cell): Label | undefined {
  const words = wordsOf(text);
  const { found, rest } = LABEL_WORDS.within(words);
  if (found.length === 0) return undefined;
  if (found.includes('carried')) return 'balance';
  // "Last month" is a balance, but not "Sales of last month".
  if (saysNothingElse(rest) && !(found.every((label) => label === 'balance') && natureIn(text)))
    return (['balance', 'profit', 'total'] as const).find((label) => found.includes(label));
  return found.includes('total') ? 'maybeTotal' : undefined;
}

const START_WORDS = new Vocabulary(['start'], listOf);

/** As "Petty cash at the start" does, and "Opening day sales" does not. */
export function speaksOfStart(text: Cell): boolean {
  return START_WORDS.within(wordsOf(text)).found.length > 0 && !natureIn(text);
}

const TAB_WORDS = new Vocabulary(['summaryTab', 'itemsTab', 'customersTab'], listOf);

/** What a tab's name says that it holds, where that is not transactions. */
export function tabHolds(name: string): 'summaryTab' | 'itemsTab' | 'customersTab' | undefined {
  const [found] = TAB_WORDS.within(wordsOf(name)).found;
  return found === 'summaryTab' || !natureIn(name) ? found : undefined;
}
