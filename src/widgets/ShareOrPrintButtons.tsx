import Share from '@icons/share-2';
import type { ReactElement } from 'react';
import type { Printable } from '@/files/document';
import { print, share } from '@/hooks/shareOrPrint';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';

/** Shares a text, and prints its document if it has one. `translator` is the document's language. */
export function ShareOrPrintButtons({
  text,
  document,
  translator,
}: {
  text: string;
  document?: Printable;
  translator?: Translator;
}): ReactElement {
  const { t } = useTranslator();
  return (
    <Inline wrap>
      {document && (
        <Button
          grow
          kind="soft"
          icon={PICTURES.printer}
          label={t('common.print')}
          onPress={() => print(document, translator)}
          testID="print"
        />
      )}
      <Button grow icon={Share} label={t('common.share')} onPress={() => share(text)} testID="share" />
    </Inline>
  );
}
