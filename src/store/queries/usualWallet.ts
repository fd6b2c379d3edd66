import { BUILT_IN } from '@/books/records/kinds';
import type { Db } from '../database/book';
import { walletsInUse } from './lookups';

/** The wallet that a form starts with: the till, unless that is archived. */
export async function usualWalletId(db: Db): Promise<string> {
  return (await walletsInUse(db))[0]?.id ?? BUILT_IN.wallet;
}
