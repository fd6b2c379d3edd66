import ChartColumn from '@icons/chart-column';
import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import { TRANSACTION_TYPES } from '@/books/kinds';
import type { Profile } from '@/books/records';
import { currentWords, setWords, useWords } from '@/i18n/useWords';
import { Choice, Toggle } from '@/ui/Choice';
import { Card } from '@/ui/Layout';
import { directionOf } from '@/ui/looks';
import { confirm } from '@/ui/overlays';
import { PICTURES } from '@/ui/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useProfile } from '@/widgets/book';
import { switchBook, useBookName } from '@/widgets/bookName';
import { useGo } from '@/widgets/navigation';
import { CurrencyField, LanguageField, ModulesField } from '@/widgets/profileFields';
import { activityOf, KITS } from '@/widgets/starterKits';
import { useAction } from '@/widgets/useAction';
import { BackupSection } from './BackupSection';
import { EraseButton } from './EraseButton';
import { PinSection } from './PinSection';
import { SpreadsheetSection } from './SpreadsheetSection';

export default function SettingsScreen(): ReactElement {
  const words = useWords();
  const { t } = words;
  const profile = useProfile();
  const real = useBookName() === 'book';
  const go = useGo();
  const act = useAction();
  const [modulesError, setModulesError] = useState<string>();
  const activity = activityOf(profile.activityType);

  function change(fields: Partial<Profile>): void {
    setModulesError(undefined);
    void act((writer) => writer.update('profiles', profile.id, fields), {
      done: () => {
        // The notice and its Undo are worded before the new profile reaches the screen.
        if (fields.language) setWords(fields.language);
        return currentWords().t('common.saved');
      },
      onProblem: (problem) => {
        if (problem.field === 'modules') setModulesError(words.problem(problem));
        return problem.field === 'modules';
      },
    });
  }
  async function changeCurrency(currency: string): Promise<void> {
    if (currency === profile.currency) return;
    const message = t('settings.currencyOnlyLabel', { from: profile.currency, to: currency });
    if (
      await confirm({
        title: t('settings.changeCurrency'),
        message,
        label: t('settings.useCurrency', { to: currency }),
      })
    )
      change({ currency });
  }

  return (
    <Screen title={t('tabs.settings')}>
      <Card flush>
        <Row
          title={profile.name}
          detail={t(`activities.${activity}`)}
          look={{ shape: PICTURES[KITS[activity].icon] }}
          onPress={() => go.navigate('Business')}
          testID="open-business"
        />
        <Row
          title={t('money.title')}
          look={{ shape: PICTURES.wallet }}
          onPress={() => go.navigate('Money')}
          testID="open-money"
        />
        <Row
          title={t('common.reports')}
          look={{ shape: ChartColumn }}
          onPress={() => go.navigate('Reports')}
          testID="open-reports"
        />
      </Card>
      <LanguageField onChange={(language) => change({ language })} />
      <CurrencyField
        value={profile.currency}
        onChange={(code) => void changeCurrency(code)}
        testID="currency"
      />
      <BackupSection />
      <ModulesField
        value={profile.modules}
        onChange={(modules) => change({ modules })}
        error={modulesError}
      />
      <Section title={t('settings.entering')}>
        <Toggle
          title={t('settings.askQuantity')}
          look={{ shape: PICTURES.boxes }}
          value={profile.askQuantity}
          onChange={(askQuantity) => change({ askQuantity })}
          testID="ask-quantity"
        />
        <Row
          title={t('categories.title')}
          look={{ shape: PICTURES.tag }}
          onPress={() => go.navigate('Categories')}
          testID="open-categories"
        />
        <Row
          title={t('deleted.title')}
          look={{ shape: Trash }}
          onPress={() => go.navigate('RecentlyDeleted')}
          testID="open-deleted"
        />
      </Section>
      <Choice
        label={t('settings.defaultType')}
        value={profile.defaultType}
        options={TRANSACTION_TYPES.map((value) => ({
          value,
          label: t(`types.${value}`),
          icon: directionOf(value).shape,
        }))}
        onChange={(defaultType) => change({ defaultType })}
        testID="default-type"
      />
      <SpreadsheetSection />
      {real && <PinSection />}
      {real && (
        <Card flush>
          <Row
            title={t('practice.open')}
            detail={t('practice.about')}
            look={{ shape: PICTURES.graduationCap }}
            onPress={() => switchBook('practice')}
            testID="open-practice"
          />
        </Card>
      )}
      {real && <EraseButton />}
    </Screen>
  );
}
