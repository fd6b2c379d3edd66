import type { ReactElement } from 'react';
import type { Account } from '@/books/records/account';
import { useBook } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { mergePeople } from '@/store/commands/accounts';
import { getAccount } from '@/store/queries/lookups';
import { confirm } from '@/ui/overlays/overlays';
import { AccountSheet } from '@/widgets/AccountPicker';

/** Picks the person that this one really is, and makes one of the two. */
export function MergeSheet({ account, onClose }: { account: Account; onClose: () => void }): ReactElement {
  const { t, nameOf } = useTranslator();
  const go = useGo();
  const book = useBook();
  const act = useAction();
  const { id, kind } = account;

  async function merge(intoId: string): Promise<void> {
    const into = await book.read((db) => getAccount(db, intoId));
    if (
      !into ||
      !(await confirm({
        title: t('money.merge'),
        message: t('money.mergeWhat', { from: account.name, into: nameOf(into) }),
        label: t('money.merge'),
      }))
    )
      return;
    if (await act((writer) => mergePeople(writer, id, intoId), { done: t('common.saved') }))
      go.replace('Account', { accountId: intoId });
  }

  return (
    <AccountSheet
      title={t('money.samePerson')}
      kinds={[kind]}
      except={id}
      onPick={(intoId) => void merge(intoId)}
      onClose={onClose}
    />
  );
}
