import { useEffect, useState, type ReactElement } from 'react';
import { draftTotal } from '@/books/entries/draft';
import { useBook } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { hasDrafts, keptDrafts, watchDrafts, type KeptDraft } from '@/store/drafts';
import { Button } from '@/ui/Button';
import { PICTURES } from '@/ui/pictures/pictures';
import { TARGET } from '@/ui/theme';

/** Leads back to the entry that was being typed when the app was closed. */
export function UnfinishedEntry(): ReactElement | null {
  const { t, labelled, money } = useTranslator();
  const book = useBook();
  const go = useGo();
  const [draft, setDraft] = useState<KeptDraft>();
  // It is read at the start, and again only when the one on show has been dealt with.
  const shownId = draft?.id;
  useEffect(() => {
    const read = (): void =>
      void book
        .read((db) => keptDrafts(db, book.name))
        .then(
          ([first]) => setDraft(first),
          () => undefined,
        );
    if (shownId === undefined) return void hasDrafts(book.name).then((any) => any && read());
    return watchDrafts((id) => id === shownId && read());
  }, [book, shownId]);
  if (!draft) return null;
  const [what, total] = [t('form.unfinished', { type: t(`types.${draft.type}`) }), draftTotal(draft)];
  return (
    <Button
      small
      kind="soft"
      icon={PICTURES.pencil}
      label={total > 0 ? labelled(what, money(total)) : what}
      onPress={() => go.navigate('TransactionForm', { draftId: draft.id })}
      testID="unfinished"
      style={{ minHeight: TARGET }}
    />
  );
}
