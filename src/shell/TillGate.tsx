import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useBook, useLive } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { forgetLending, useLentShift } from '@/hooks/lending';
import { DamagedBook, type Db } from '@/store/database/book';
import { guardBook } from '@/store/database/guard';
import { findRecords } from '@/store/database/writer';
import { shiftGuard } from '@/store/commands/shifts';
import { TroubleScreen } from './TroubleScreen';

async function hasShift(db: Db, shiftId: string): Promise<boolean> {
  return (await findRecords(db, 'shifts', [shiftId])).length > 0;
}

const LOST = new DamagedBook('The books that were lent are gone');

function Guarded({ shiftId, children }: { shiftId: string; children: ReactNode }): ReactNode {
  const book = useBook();
  const found = useLive(hasShift, shiftId);
  useLayoutEffect(() => guardBook(book, shiftGuard(shiftId)), [book, shiftId]);
  return found === false ? <TroubleScreen error={LOST} /> : found && children;
}

/** While the till is lent, the book takes only what may be done then, and a lost book does not lead to set-up.
 * Lending and taking back each start the app inside it afresh, so no screen is left from the other side. */
export function TillGate({ children }: { children: ReactNode }): ReactNode {
  const name = useBookName();
  const shiftId = useLentShift();
  useEffect(() => (name === 'practice' ? () => void forgetLending(name) : undefined), [name]);
  return shiftId === undefined ? children : <Guarded shiftId={shiftId}>{children}</Guarded>;
}
