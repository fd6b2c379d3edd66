import { useEffect, useState, type ReactElement } from 'react';
import type { Source } from '@/books/bytes';
import { ValidationError } from '@/books/errors';
import type { Starter } from '@/books/programme/starter';
import { starterFile } from '@/files/programme/starterFile';
import { openAside, useAside } from '@/hooks/aside';
import { showBadFile } from '@/hooks/backups';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { LANGUAGES } from '@/i18n/languages';
import type { Translator } from '@/i18n/translator';
import { currentTranslator, setLanguage, useTranslator } from '@/i18n/useTranslator';
import { setUpFromStarter } from '@/store/commands/setUp';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Screen } from '@/ui/Screen';
import { StarterContents } from './StarterContents';
import { useBackButton } from './useBackButton';

interface Opened {
  starter: Starter;
  /** Set-up's language and currency, to go back to. */
  before: Translator;
}

/** Puts the screen in the file's language, if the app has it. Gives nothing after saying what is wrong with the file. */
async function openStarter(source: Source): Promise<Opened | undefined> {
  const before = currentTranslator();
  try {
    const { profile, ...lists } = await starterFile.read(source);
    const language = Object.hasOwn(LANGUAGES, profile.language) ? profile.language : before.language;
    setLanguage(language, profile.currency);
    return { before, starter: { ...lists, profile: { ...profile, language } } };
  } catch (error) {
    openAside(null);
    void showBadFile(error instanceof ValidationError ? error : new ValidationError('couldNotPick'));
    return undefined;
  }
}

function StarterForm({ starter, before }: Opened): ReactElement {
  const { t } = useTranslator();
  const form = useRecordForm({ name: '', openingCash: null as number | null });
  const { name, openingCash } = form.values;

  function goBack(): void {
    setLanguage(before.language, before.currency);
    openAside(null);
  }
  useBackButton(goBack);
  const save = (): Promise<unknown> =>
    form.save((writer) => setUpFromStarter(writer, starter, name, openingCash ?? 0), {
      onDone: () => openAside(null),
    });

  return (
    <Screen
      title={t('starter.title')}
      onBack={goBack}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      <TextField
        label={t('settings.businessName')}
        maxLength={60}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <NumberField
        kind="amount"
        label={t('settings.openingCash')}
        placeholder="0"
        {...form.field('openingCash')}
      />
      <StarterContents starter={starter} />
    </Screen>
  );
}

/** Set-up from a starter file. */
export function StarterScreen(): ReactElement | undefined {
  const aside = useAside();
  const [opened, setOpened] = useState<Opened>();
  useEffect(() => {
    if (aside?.screen === 'starter') void openStarter(aside.source).then(setOpened);
  }, [aside]);
  return opened && <StarterForm {...opened} />;
}
