import { useState, type ReactElement } from 'react';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Choice } from '@/ui/fields/Choice';

/** A customer's language may not be the owner's. Gives its words, and the field that chooses it. */
export function useMessageLanguage(): { translator: Translator; choice: ReactElement } {
  const own = useTranslator();
  const [language, setLanguage] = useState(own.language);
  return {
    translator: new Translator(language, own.region, own.currency),
    choice: (
      <Choice
        label={own.t('settings.language')}
        value={language}
        options={LANGUAGE_OPTIONS}
        onChange={setLanguage}
        testID="message-language"
      />
    ),
  };
}
