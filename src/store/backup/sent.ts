import { preferences } from '@/platform/preferences';
import type { Db } from '../database/book';
import { prepared } from '../database/prepared';
import { state } from '../database/schema';

const KEY = 'sent';
const stateNow = prepared((db) => db.select().from(state));

export interface Revision {
  revision: number;
  lastSeq: number;
}

/** Notes that the book, as it was at this revision, exists outside the app. */
export function markSent({ revision, lastSeq }: Revision): Promise<void> {
  return preferences.set(KEY, `${revision} ${lastSeq}`);
}

export async function lastSent(): Promise<Revision> {
  const [revision = 0, lastSeq = 0] = (await preferences.get(KEY))?.split(' ').map(Number) ?? [];
  return { revision, lastSeq };
}

/** How many changes exist only in the app. An import is one action but many records, so the larger count is taken. */
export async function unsentChanges(db: Db): Promise<number> {
  const { revision, lastSeq } = await lastSent();
  const [now] = await stateNow(db);
  return Math.max((now?.revision ?? 0) - revision, (now?.lastSeq ?? 0) - lastSeq);
}
