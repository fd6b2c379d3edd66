import Trash from '@icons/trash';
import TriangleAlert from '@icons/triangle-exclamation-point';
import { useState, type ReactElement } from 'react';
import { useBook } from '@/hooks/book';
import { removePin } from '@/hooks/lock';
import { notifyFailure, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { eraseBook } from '@/store/backup/erase';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/fields/TextField';
import { notify } from '@/ui/overlays/overlays';
import { Sheet } from '@/ui/overlays/Sheet';
import { Callout } from '@/ui/Status';

const WORD = 'ERASE';

export function EraseButton(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  const once = useOneAtATime();
  const [typed, setTyped] = useState<string | null>(null);
  async function erase(): Promise<void> {
    notify(null);
    await eraseBook(book).then(removePin).catch(notifyFailure);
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
              disabled={typed.trim().toUpperCase() !== WORD}
              onPress={() => once(erase)}
              testID="confirm"
            />
          }
        >
          <Callout tone="out" icon={TriangleAlert} text={t('backup.eraseWhat')} />
          <TextField
            label={t('backup.typeWord', { word: WORD })}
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
