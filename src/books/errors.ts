import type { Account } from './records/account';

/**
 * A refusal that the user can understand and mend. `code` names its message (`problems.<code>` in the
 * language files) and `field` the form field that it stands beside.
 */
export class ValidationError extends Error {
  constructor(
    readonly code: string,
    readonly field?: string,
    /** Fills the message. A `day` is shown as a date and an `amount` as money. */
    readonly details: Record<string, string | number> = {},
  ) {
    super(field ? `${code} (${field})` : code);
  }
}

export type QuestionTopic =
  | {
      kind: 'shortfall';
      itemId: string;
      itemName: string;
      left: number;
      missing: number;
      direct: boolean;
      /** Every item that the saved entry itself runs short of. */
      all: { itemName: string; left: number }[];
    }
  | { kind: 'sameDay'; itemId: string; itemName: string }
  /** Goods came or went on a day whose count found more, or fewer, than the books had. */
  | { kind: 'inCount'; itemName: string; arrived: boolean }
  /** A new cost would change what was earned since this day. */
  | { kind: 'pastCost'; itemName: string; since: string }
  /** Equipment is added while this purchase of equipment names no item. */
  | { kind: 'sameEquipment'; itemName: string; day: string; amount: number; paying?: boolean }
  /** A sale on a day that has a total. */
  | { kind: 'inDayTotal'; total: number }
  /** Something on credit is now said to be paid at once, and this much of it was paid separately. */
  | { kind: 'sameMoney'; person: Account; amount: number }
  | { kind: 'overpaidLoan'; owed: number; excess: number }
  | { kind: 'overpaidDebt'; person: Account; owed: number; excess: number }
  /** A sale would leave a customer owing more than their limit. */
  | { kind: 'overLimit'; person: Account; limit: number; owed: number }
  | { kind: 'sameName'; name: string };

/** Nothing was saved, because only the user can settle this. Try the action again with their answer. */
export class Question extends Error {
  constructor(readonly topic: QuestionTopic) {
    super(topic.kind);
  }
}

export interface Answers {
  allowShortfall?: boolean;
  /** Whether what is entered now came before the same day's count, or its sales that ran short. */
  coversSameDay?: boolean;
  correctsPast?: boolean;
  sameEquipment?: boolean;
  inDayTotal?: boolean;
  sameMoney?: boolean;
  /** Whether what is paid above a loan's balance is interest. */
  excessIsInterest?: boolean;
  allowAdvance?: boolean;
  allowOverLimit?: boolean;
  allowSameName?: boolean;
}
