import Share from '@icons/share-2';
import type { ReactElement } from 'react';
import type { Printable } from '@/files/document';
import { useWords } from '@/i18n/useWords';
import type { Words } from '@/i18n/words';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures';
import { print, share } from './handOver';

/** Shares a text, and prints its document if it has one. `words` is the document's language. */
export function HandOverButtons({
  text,
  document,
  words,
}: {
  text: string;
  document?: Printable;
  words?: Words;
}): ReactElement {
  const { t } = useWords();
  return (
    <Inline wrap>
      {document && (
        <Button
          grow
          kind="soft"
          icon={PICTURES.printer}
          label={t('common.print')}
          onPress={() => print(document, words)}
          testID="print"
        />
      )}
      <Button grow icon={Share} label={t('common.share')} onPress={() => share(text)} testID="share" />
    </Inline>
  );
}
