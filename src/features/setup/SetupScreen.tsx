import { useEffect, type ReactElement } from 'react';
import { createStore } from 'zustand';
import type { Day } from '@/books/calendar/day';
import { currencyOfRegion } from '@/books/numbers/currency';
import { newId } from '@/books/records/id';
import type { Activity } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import { switchBook } from '@/hooks/bookName';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { setLanguage, useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { KITS, starterCategories, starterItem, type ItemName } from '@/presets/starterKits';
import { setUpBook } from '@/store/commands/setUp';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Inline, Sign } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { DateField } from '@/widgets/DateField';
import { ActivityField, CurrencyField, LanguageField, ModulesField } from '@/widgets/profileFields';
import { CopyOffer } from './CopyOffer';
import { ProgrammeButtons } from './ProgrammeButtons';
import { RestoreButton } from './RestoreButton';

const HALF = { flexGrow: 1, flexBasis: textWide(140) };

interface Values extends Pick<Profile, 'name' | 'currency' | 'startDate' | 'modules'> {
  activityType: Activity;
  openingCash: number | null;
  ticked: ItemName[];
}

function blank(region: string | null, startDate: Day): Values {
  return {
    name: '',
    activityType: 'shop',
    currency: currencyOfRegion(region) ?? '',
    startDate,
    modules: { accounting: true, inventory: true, plan: true },
    openingCash: null,
    ticked: [],
  };
}

/** What was filled in waits here while the practice book is open. */
const setAside = createStore<Values | null>(() => null);

export default function SetupScreen(): ReactElement {
  const translator = useTranslator();
  const { t, language, region } = translator;
  const today = useToday();
  const form = useRecordForm(setAside.getState() ?? blank(region, today));
  useEffect(() => setAside.setState(null, true), []);
  const { openingCash, ticked, ...profile } = form.values;
  const suggested = profile.modules.inventory ? KITS[profile.activityType].items : [];
  const currency = form.field('currency');

  const save = (): Promise<unknown> =>
    form.save((writer) =>
      setUpBook(writer, {
        profile: { ...profile, id: newId(), language },
        openingCash: openingCash ?? 0,
        categories: starterCategories(translator, profile.activityType),
        items: suggested.filter((name) => ticked.includes(name)).map((name) => starterItem(translator, name)),
      }),
    );
  return (
    <Screen title={t('appName')} footer={<Button label={t('common.save')} onPress={save} testID="save" />}>
      <Sign>
        <Text type="heading" colour="onSign">
          {t('setup.welcome')}
        </Text>
        <Text type="caption" colour="onSignMuted">
          {t('setup.promise')}
        </Text>
      </Sign>
      <CopyOffer />
      <LanguageField onChange={(next) => setLanguage(next)} />
      <Inline wrap style={{ alignItems: 'stretch' }}>
        <RestoreButton style={HALF} />
        <Button
          small
          kind="soft"
          icon={PICTURES.graduationCap}
          label={t('practice.open')}
          onPress={() => {
            setAside.setState(form.values, true);
            switchBook('practice');
          }}
          testID="open-practice"
          style={HALF}
        />
      </Inline>
      <TextField
        label={t('settings.businessName')}
        maxLength={60}
        autoCapitalize="words"
        onSubmitEditing={save}
        {...form.field('name')}
      />
      <CurrencyField
        {...currency}
        onChange={(code) => {
          currency.onChange(code);
          setLanguage(language, code);
        }}
      />
      <ActivityField {...form.field('activityType')} />
      {suggested.length > 0 && (
        <Field label={t('setup.items')} hint={t('setup.itemsHint')}>
          <Inline wrap>
            {suggested.map((name) => (
              <Chip
                key={name}
                icon={lookOf(starterItem(translator, name)).shape}
                label={t(`goods.${name}`)}
                selected={ticked.includes(name)}
                onPress={() =>
                  form.set({
                    ticked: ticked.includes(name)
                      ? ticked.filter((other) => other !== name)
                      : [...ticked, name],
                  })
                }
                testID={`suggested-${name}`}
              />
            ))}
          </Inline>
        </Field>
      )}
      <NumberField
        kind="amount"
        label={t('settings.openingCash')}
        placeholder="0"
        {...form.field('openingCash')}
      />
      <DateField label={t('settings.startDate')} {...form.field('startDate')} />
      <ModulesField {...form.field('modules')} />
      <ProgrammeButtons />
    </Screen>
  );
}
