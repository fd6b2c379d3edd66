import Trash from '@icons/trash';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { useState, type ReactElement } from 'react';
import { useBook } from '@/hooks/book';
import { removePin } from '@/hooks/lock';
import { open } from '@/hooks/opening';
import { notifyFailure, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { emptyBook, eraseBook } from '@/store/backup/erase';
import type { Book } from '@/store/database/book';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { notify } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/Sheet';
import { Callout } from '@/ui/Status';

/** It works in every language, beside the language's own word. */
const WORD = 'ERASE';

/** The practice book may hold real records, from an import. */
async function eraseAll(book: Book): Promise<void> {
  // One that cannot be opened must not keep the real book from being erased.
  await open('practice').then(emptyBook, () => undefined);
  await eraseBook(book);
  await removePin();
}

export function EraseButton(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  const once = useOneAtATime();
  const [typed, setTyped] = useState<string | null>(null);
  async function erase(): Promise<void> {
    notify(null);
    await eraseAll(book).catch(notifyFailure);
  }
  return (
    <>
      <Button
        kind="danger"
        icon={Trash}
        label={t('backup.erase')}
        onPress={() => setTyped('')}
        testID="erase"
      />
      {typed !== null && (
        <Sheet
          title={t('backup.erase')}
          onClose={() => setTyped(null)}
          footer={
            <Button
              kind="out"
              label={t('backup.erase')}
              disabled={![WORD, t('backup.eraseWord')].includes(typed.trim().toUpperCase())}
              onPress={() => once(erase)}
              testID="confirm"
            />
          }
        >
          <Callout tone="out" icon={TriangleAlert} text={t('backup.eraseWhat')} />
          <TextField
            label={t('backup.typeWord', { word: t('backup.eraseWord') })}
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            onChange={setTyped}
            testID="erase-word"
          />
        </Sheet>
      )}
    </>
  );
}
