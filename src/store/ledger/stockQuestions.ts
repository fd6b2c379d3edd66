import { and, eq } from 'drizzle-orm';
import { Question, ValidationError } from '@/books/errors';
import { opposite, sum } from '@/books/numbers/money';
import { movements } from '../database/schema';
import type { Writer } from '../database/writer';
import type { Refolded } from './stock';

/** Stops the action if the stock it changed needs an answer that the user has not given. */
export async function askAboutStock(
  writer: Writer,
  { shortfalls, sameDayQuestions }: Refolded,
): Promise<void> {
  if (shortfalls.size === 0 && sameDayQuestions.length === 0) return;
  const { changes, answers, db } = writer;
  const saved = new Set([...changes.entries.values()].map(({ after }) => after?.seq));

  const question = sameDayQuestions.find(({ seq }) => saved.has(seq));
  if (question && answers.coversSameDay === undefined && !writer.undoing) {
    throw new Question({
      kind: 'sameDay',
      itemId: question.itemId,
      itemName: (await writer.get('items', question.itemId)).name,
    });
  }

  const grown = [...shortfalls.values()].filter(({ growth }) => growth > 0);
  const own = grown.find(({ movement }) => movement.kind === 'shortfall' && saved.has(movement.seq));
  const { movement } = own ?? grown[0] ?? {};
  if (!movement) return;
  const { itemId, seq } = movement;
  const item = await writer.get('items', itemId);
  if (own && item.kind === 'asset' && !writer.undoing) throw new ValidationError('moreThanHad', 'quantity');
  if (answers.allowShortfall) return;
  const moved = await db
    .select()
    .from(movements)
    .where(and(eq(movements.itemId, itemId), eq(movements.seq, seq)));
  throw new Question({
    kind: 'shortfall',
    itemId,
    itemName: item.name,
    direct: own !== undefined,
    left: own ? opposite(sum(moved.map(({ delta }) => delta))) : 0,
    missing: grown.reduce((total, other) => total + (other.movement.itemId === itemId ? other.growth : 0), 0),
  });
}
