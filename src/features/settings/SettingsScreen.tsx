import ChartColumn from '@icons/chart-column';
import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import { TRANSACTION_TYPES } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import { useProfile } from '@/hooks/book';
import { switchBook, useBookName } from '@/hooks/bookName';
import { useGo } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { currentTranslator, setLanguage, useTranslator } from '@/i18n/useTranslator';
import { activityOf, KITS } from '@/presets/starterKits';
import { Choice, Toggle } from '@/ui/fields/Choice';
import { Later } from '@/ui/Later';
import { Card } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { directionOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { CurrencyField, LanguageField, ModulesField } from '@/widgets/profileFields';
import { BackupSection } from './BackupSection';
import { EraseButton } from './EraseButton';
import { LendRow } from './LendRow';
import { PinSection } from './PinSection';
import { ProgrammeSection } from './ProgrammeSection';
import { SpreadsheetSection } from './SpreadsheetSection';

export default function SettingsScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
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
        if (fields.language) setLanguage(fields.language);
        return currentTranslator().t('common.saved');
      },
      onInvalid: (problem) => {
        if (problem.field === 'modules') setModulesError(translator.problem(problem));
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
      <LendRow />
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
      <Later>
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
        <ProgrammeSection />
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
      </Later>
    </Screen>
  );
}
