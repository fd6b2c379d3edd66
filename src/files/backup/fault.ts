import { ValidationError } from '@/books/errors';
import { clipped } from '@/books/text';

type Cause =
  | 'notABackup'
  | 'cutShort'
  | 'tooBig'
  | 'tooDeep'
  | 'newer'
  | 'missing'
  | 'badValue'
  | 'sameId'
  | 'noSuch'
  | 'inconsistent';

/** What the owner would call each list of a backup. Any other is part of the plan. */
const PARTS: Record<string, string> = {
  profile: 'business',
  memos: 'business',
  categories: 'categories',
  accounts: 'accounts',
  items: 'items',
  movements: 'items',
  stockEvents: 'entries',
  entries: 'entries',
  transactions: 'entries',
  transfers: 'entries',
};

/** Why a file is not recognised. `list` is where the fault is, and `which` the name or date of its record. */
export class BadFile extends ValidationError {
  constructor(cause: Cause, list = '', which = '') {
    const part = PARTS[list.split(' ')[0] ?? ''] ?? 'plan';
    super(`file.${cause}`, undefined, { part, which: which && ` (${clipped(which, 120)})` });
  }
}
