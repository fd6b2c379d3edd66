import { and, eq, sql } from 'drizzle-orm';
import type { Day } from '@/books/calendar/day';
import type { Entry } from '@/books/entries/entry';
import { Question, ValidationError } from '@/books/errors';
import { opposite, sum } from '@/books/numbers/money';
import type { ItemWithStock, Movement } from '@/books/stock/movement';
import type { Db } from '../database/book';
import { statement, type Param } from '../database/prepared';
import { items, movements } from '../database/schema';
import { isOneOf } from '../database/sql';
import type { Writer } from '../database/writer';
import { getItems } from '../queries/lookups';
import type { Refolded } from './stock';

/** Stops the action if the stock it changed needs an answer that the user has not given. */
export async function askAboutStock(
  writer: Writer,
  { shortfalls, sameDayQuestions }: Refolded,
): Promise<void> {
  if (shortfalls.size === 0 && sameDayQuestions.length === 0) return;
  const { changes, answers, db } = writer;
  const saved = new Set([...changes.entries.values()].map(({ after }) => after?.seq));

  const question = sameDayQuestions.find(({ change }) => saved.has(change.seq));
  if (question && answers.coversSameDay === undefined && !writer.undoing) {
    const { itemId, kind, quantity } = question.change;
    const itemName = (await writer.get('items', itemId)).name;
    const arrived = kind === 'adjust' ? quantity > 0 : kind === 'purchase' || kind === 'make';
    throw new Question(
      question.about === 'count'
        ? { kind: 'inCount', itemName, arrived }
        : { kind: 'sameDay', itemId, itemName },
    );
  }

  // A customer does not wait while the cook is asked about her salt.
  const grown = [...shortfalls.values()].filter(
    ({ growth, movement }) => growth > 0 && movement.leftAs !== 'ingredient',
  );
  if (grown.length === 0) return;
  const short = await getItems(
    db,
    grown.map(({ movement }) => movement.itemId),
  );
  const itemOf = ({ itemId }: Movement): ItemWithStock =>
    short.find(({ id }) => id === itemId) as ItemWithStock;
  const isOwn = ({ kind, seq }: Movement): boolean => kind === 'shortfall' && saved.has(seq);
  // Nothing is known to run out of an item whose stock was never given.
  const known = grown
    .map(({ movement }) => movement)
    .filter((movement) => !isOwn(movement) || itemOf(movement).counted || itemOf(movement).kind !== 'stock');
  const own = known.filter(isOwn);
  const first = own[0] ?? known[0];
  if (!first) return;
  if (own.some((movement) => itemOf(movement).kind === 'asset') && !writer.undoing)
    throw new ValidationError('moreThanHad', 'quantity');
  if (answers.allowShortfall) return;

  const left = new Map<ItemWithStock, number>();
  for (const movement of own)
    if (!left.has(itemOf(movement))) left.set(itemOf(movement), await leftFor(db, movement));
  const { itemId } = first;
  throw new Question({
    kind: 'shortfall',
    itemId,
    itemName: itemOf(first).name,
    direct: own.length > 0,
    left: left.get(itemOf(first)) ?? 0,
    missing: grown.reduce((total, other) => total + (other.movement.itemId === itemId ? other.growth : 0), 0),
    all: [...left].map(([{ name }, quantity]) => ({ itemName: name, left: quantity })),
  });
}

/** How much was on the shelf for a record that ran short. */
async function leftFor(db: Db, { itemId, seq }: Movement): Promise<number> {
  const moved = await db
    .select()
    .from(movements)
    .where(and(eq(movements.itemId, itemId), eq(movements.seq, seq)));
  return opposite(sum(moved.map(({ delta }) => delta)));
}

const goneBeforeItCame = statement(
  (
    ids: Param<string[]>,
  ) => sql`select date from (select date, sum(sum(delta)) over (partition by itemId order by date) as had
    from items cross join movements on itemId = items.id where ${isOneOf(items.id, ids)} and items.kind = 'asset' and effect <> 'shortfall'
    group by itemId, date) where had < 0 order by date limit 1`,
);

/** Refuses a change that has equipment leave before it came. */
export async function checkEquipmentDates(db: Db, changed: readonly Entry[]): Promise<void> {
  const ids = changed.filter((entry) => 'itemId' in entry).map(({ itemId }) => itemId);
  const [[day] = []] = ids.length === 0 ? [] : await goneBeforeItCame<[Day]>(db, ids);
  if (day === undefined) return;
  throw changed.some(({ kind }) => kind === 'opening')
    ? new ValidationError('goneBeforeItCame', 'date', { day })
    : new ValidationError('moreThanHad', 'quantity');
}
