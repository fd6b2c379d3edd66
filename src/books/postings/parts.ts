import { sum, type Thousandths } from '../numbers/money';
import type { EntryType } from '../records/kinds';
import { typeOfFlow } from './flows';
import type { EntryPosting, Posting, Role } from './posting';

/** The postings of one part of an entry, read as a list or a paper shows them. */
export interface Part {
  part: number;
  role: Role;
  flow: string;
  type: EntryType;
  amount: Thousandths;
  categoryId: string | null;
  /** A transaction's lines. */
  lines: Pick<Posting, 'itemId' | 'quantity' | 'amount'>[];
  /** By how much each account changed. For a transfer, where it came from is first. */
  accounts: { id: string; change: Thousandths }[];
}

export type PartPosting = Omit<EntryPosting, 'seq' | 'date' | 'leg' | 'kind' | 'goods' | 'tagId'>;

/** The postings are one entry's, in order. */
export function partsOf(postings: readonly PartPosting[]): Part[] {
  const parts: Part[] = [];
  let last: Part | undefined;
  for (const { part, role, flow, amount, accountId, categoryId, itemId, quantity } of postings) {
    if (last?.part !== part)
      parts.push(
        (last = {
          part,
          role,
          flow,
          type: typeOfFlow(flow),
          amount: 0,
          categoryId: null,
          lines: [],
          accounts: [],
        }),
      );
    last.amount += Math.max(0, amount);
    last.categoryId ??= categoryId;
    if (accountId === null) last.lines.push({ itemId, quantity, amount: Math.abs(amount) });
    else last.accounts.push({ id: accountId, change: amount });
  }
  return parts;
}

export function changeIn({ accounts }: Pick<Part, 'accounts'>, accountId: string): Thousandths {
  return sum(accounts.map(({ id, change }) => (id === accountId ? change : 0)));
}
