import {
  DATES,
  holdsNumbers,
  mayRepeat,
  COLUMNS,
  type Column,
  type Columns,
  type Nature,
  type Subject,
} from './columns';
import { looksLikeDate } from './dates';
import { settleMoney } from './guessMoney';
import { PARTLY, sensesOf, type Sense } from './headers';
import type { Senses, Shape } from './openColumns';
import type { Profile } from './profile';
import type { Cell } from './table';
import type { Meaning } from './vocabulary';
import {
  ACCOUNT_KIND_WORDS,
  exactPayment,
  isTypeWord,
  ITEM_KIND_WORDS,
  natureIn,
  paymentIn,
  topicsIn,
} from './words';

export interface Guess {
  columns: Columns;
  /** The columns that hold amounts which no other column takes in. One that is not used is pointed out. */
  amounts: number[];
}

const MONEY_SENSES: readonly Sense[] = ['debit', 'creditSide', 'cost', 'wallet', 'topic', 'derived'];

function fitsCells({ value, rank }: Meaning<Sense>, place: number, profile: Profile): boolean {
  if (DATES.includes(value)) return profile.possibleDates(place) >= 0.3;
  // "Variable" and the like stand for a price in a list of items.
  if (value === 'salePrice' && rank < PARTLY) return true;
  if (holdsNumbers(value) || MONEY_SENSES.includes(value)) return profile.numbers(place, 1) >= 0.3;
  if (value === 'kind') return profile.share(place, (cell) => ITEM_KIND_WORDS.exactly(cell), 1) >= 0.5;
  if (value === 'accountKind')
    return profile.share(place, (cell) => ACCOUNT_KIND_WORDS.exactly(cell), 1) >= 0.5;
  if (value === 'reference') return profile.share(place, (cell) => /\d/.test(String(cell)), 1) >= 0.5;
  if (/^(number|group|refundOf|month|year|other)$/.test(value)) return true;
  return (
    profile.numbers(place) <
    (rank < PARTLY && /^(name|person|item|note|customer|supplier)$/.test(value) ? 2 : 0.5)
  );
}

/** The first meaning of each header that its cells bear out. Of two columns with one meaning, the likelier keeps it. */
function byHeaders(
  subject: Subject,
  { headers }: Shape,
  places: readonly number[],
  profile: Profile,
): Senses {
  const chosen = places.map((place) => {
    const senses = sensesOf(headers[place] ?? '', subject);
    // A column of small sums under "Phone" is a cost, and not telephone numbers.
    const isCost = senses.some(({ value }) => value === 'topic') && profile.holdsAmounts(place);
    const meaning = senses.find(
      (sense) => !(isCost && sense.value === 'other') && fitsCells(sense, place, profile),
    );
    const fallback = senses.find(
      ({ value, rank }) => rank < PARTLY && (DATES.includes(value) || value === 'amount'),
    );
    return { place, meaning: meaning ?? (fallback && { value: fallback.value, rank: 2 * PARTLY }) };
  });
  const isColumn = (sense: Sense): sense is Column => (COLUMNS[subject] as readonly Sense[]).includes(sense);
  const rankOf = ({ place, meaning }: (typeof chosen)[number]): number =>
    (meaning?.rank ?? Infinity) + (profile.cells(place).length === 0 ? 3 * PARTLY : 0);
  const senses: Senses = [];
  for (const { place, meaning } of [...chosen].sort(
    (a, b) => Math.min(rankOf(a), 1e6) - Math.min(rankOf(b), 1e6),
  )) {
    const sense = meaning?.value;
    const once = sense && isColumn(sense) && (sense === 'amount' || !mayRepeat(sense));
    if (sense && !(once && senses.includes(sense))) senses[place] = sense;
    else if (sense && !holdsNumbers(sense))
      senses[place] = sense === 'payment' || sense === 'status' ? undefined : 'other';
  }
  return senses;
}

/** Finds by their cells the columns of words and dates that no header names, or that a vague one names wrongly. */
function byCells(senses: Senses, { headers }: Shape, places: readonly number[], profile: Profile): void {
  function claim(
    column: Column,
    from: readonly (Sense | undefined)[],
    test: (cell: Cell) => unknown,
    least: number,
  ): void {
    const place = places.find((each) => from.includes(senses[each]) && profile.share(each, test) >= least);
    if (place !== undefined && !senses.includes(column)) senses[place] = column;
  }
  const date = senses.indexOf('date');
  // "Day" beside a column of whole dates holds weekdays.
  if (
    date >= 0 &&
    profile.possibleDates(date) < 0.3 &&
    places.some((place) => profile.share(place, looksLikeDate) >= 0.6)
  )
    senses[date] = 'other';
  claim('date', [undefined, 'month'], looksLikeDate, 0.6);
  claim('date', ['other'], looksLikeDate, 0.6);
  if (senses.includes('refundOf')) return;

  const isWay = (cell: Cell): boolean => /^(cash|wallet|credit)$/.test(paymentIn(cell) ?? '');
  const isState = (cell: Cell): boolean => /^(failed|pending|settled|credit)$/.test(exactPayment(cell) ?? '');
  const type = senses.indexOf('type');
  const typed = type >= 0 && profile.share(type, (cell) => isTypeWord(cell) || natureIn(cell)) >= 0.7;
  // A statement is all one wallet, whatever its rows say of cards and transfers.
  const isStatement = senses.includes('balance');
  claim('payment', typed || isStatement ? [] : ['type'], isWay, 0.7);
  claim('type', [undefined], isTypeWord, 0.8);
  claim(
    'type',
    ['payment'],
    (cell) => isTypeWord(cell) && exactPayment(cell) !== 'credit' && (isStatement || !exactPayment(cell)),
    0.6,
  );
  claim('payment', isStatement ? [] : [undefined], isWay, 0.7);
  claim('payment', ['note'], (cell) => isWay(cell) && exactPayment(cell), 0.8);
  claim('status', [undefined, 'note'], isState, 0.8);
  claim('category', ['account'], (cell) => !isWay(cell) && (natureIn(cell) ?? topicsIn(cell)[0]), 0.5);
  // A bare "No." counts the rows, which is no reference.
  claim('reference', ['number'], (cell) => /[a-z].*\d|\d.*[a-z]/i.test(String(cell)), 0.8);
  const reference = senses.indexOf('reference');
  if (reference >= 0 && profile.countsUp(reference) && /^\W*(ref|id)\w*\W*$/i.test(headers[reference] ?? ''))
    senses[reference] = 'number';
  // The number of a telephone or a meter comes again on other days.
  if (reference >= 0 && profile.recursOnOtherDays(reference, senses.indexOf('date')))
    senses[reference] = 'other';

  const isText = (cell: Cell): boolean => /[a-z]{3}/i.test(String(cell)) && !looksLikeDate(cell);
  const unnamed = places.filter(
    (place) => !senses[place] && profile.numbers(place) < 0.3 && profile.share(place, isText) >= 0.5,
  );
  // "Expense" over words says what each row is for, wherever it stands.
  for (const place of unnamed)
    if (natureIn(headers[place] ?? '') && !senses.includes('item')) senses[place] = 'note';
  if (unnamed[0] !== undefined && !senses.includes('note') && !senses.includes('item'))
    senses[unnamed[0]] = 'note';
}

/** `heading` is what a title says that all the rows are. */
export function guessColumns(subject: Subject, shape: Shape, profile: Profile, heading?: Nature): Guess {
  const places = shape.sharedDate === undefined ? shape.places : [shape.sharedDate, ...shape.places];
  const senses = byHeaders(subject, shape, places, profile);
  let explained: number[] = [];
  if (subject === 'transactions') {
    byCells(senses, shape, places, profile);
    explained = settleMoney(senses, shape, profile, heading);
  }
  const known: readonly (Sense | undefined)[] = COLUMNS[subject];
  const isCount = (place: number): boolean =>
    /^(other|number|group|refundOf|reference|month|year|quantity|account|date|name|person|item)$/.test(
      senses[place] ?? '',
    );
  return {
    columns: Array.from({ length: Math.max(...places) + 1 }, (_, place) =>
      known.includes(senses[place]) ? (senses[place] as Column) : null,
    ),
    amounts: shape.places.filter(
      (place) => profile.holdsAmounts(place) && !isCount(place) && !explained.includes(place),
    ),
  };
}
