import { isRefund, type Refund } from '@/books/entries/entry';
import { BUILT_IN } from '@/books/records/kinds';
import type { Routes } from '@/hooks/navigation';
import type { Db } from '@/store/database/book';
import { getEntry } from '@/store/queries/entries';
import { getAccounts, type AccountWithBalance } from '@/store/queries/lookups';
import { getRefundable, type Refundable, type RefundableLine } from '@/store/queries/receipts';
import { stillInUse, walletsWith } from '@/store/queries/wallets';

export interface LoadedRefund extends Refundable {
  /** The refund that is edited. */
  refund?: Refund;
  /** The refund that is made again. */
  model?: Refund;
  first: RefundableLine;
  /** Where money goes through, unless the user says otherwise. */
  wallet: AccountWithBalance;
  /** The person whose debt it can come off, then the wallets. */
  accounts: AccountWithBalance[];
}

export async function loadRefund(db: Db, params: Routes['RefundForm']): Promise<LoadedRefund | null> {
  const found =
    'originalId' in params ? null : await getEntry(db, 'entryId' in params ? params.entryId : params.againId);
  const earlier = found && isRefund(found) ? found : undefined;
  const refund = 'entryId' in params ? earlier : undefined;
  const refundable = await getRefundable(
    db,
    'originalId' in params ? params.originalId : (earlier?.originalId ?? ''),
    refund,
  );
  if (!refundable) return null;
  const { original, lines } = refundable;
  const open = lines.filter(({ amount }) => amount > 0);
  const first = open.find(({ id }) => id === earlier?.lineId) ?? open[0] ?? lines[0];

  const ids = [
    earlier?.payments[0]?.walletId,
    earlier?.accountId,
    original.accountId,
    original.payments[0]?.walletId,
    BUILT_IN.wallet,
  ];
  const known = await getAccounts(
    db,
    ids.flatMap((id) => id ?? []),
  );
  const inOrder = ids.flatMap((id) => known.filter((account) => account.id === id));
  const used = inOrder.find(({ kind }) => kind === 'wallet');
  if (!first || !used) return null;
  const wallet = refund ? used : await stillInUse(db, used);
  const accounts = [
    ...inOrder.filter(({ kind }) => kind !== 'wallet').slice(0, 1),
    ...(await walletsWith(db, wallet.id)),
  ];
  return { ...refundable, refund, model: refund ? undefined : earlier, first, wallet, accounts };
}
