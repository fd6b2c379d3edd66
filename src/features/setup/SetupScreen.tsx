import type { ReactElement } from 'react';
import { currencyOfRegion } from '@/books/currency';
import { newId } from '@/books/id';
import type { Activity } from '@/books/kinds';
import { setWords, useWords } from '@/i18n/useWords';
import { setUpBook } from '@/store/setUp';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { textWide } from '@/ui/font';
import { Inline, Sign } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { NumberField } from '@/ui/NumberField';
import { PICTURES } from '@/ui/pictures';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { switchBook } from '@/widgets/bookName';
import { DateField } from '@/widgets/DateField';
import { ActivityField, CurrencyField, LanguageField, ModulesField } from '@/widgets/profileFields';
import { KITS, starterCategories, starterItem, type ItemName } from '@/widgets/starterKits';
import { useToday } from '@/widgets/today';
import { useRecordForm } from '@/widgets/useRecordForm';
import { CopyOffer } from './CopyOffer';
import { RestoreButton } from './RestoreButton';

const HALF = { flexGrow: 1, flexBasis: textWide(140) };

export default function SetupScreen(): ReactElement {
  const words = useWords();
  const { t, language, region } = words;
  const form = useRecordForm({
    name: '',
    activityType: 'shop' as Activity,
    currency: currencyOfRegion(region) ?? '',
    startDate: useToday(),
    modules: { accounting: true, inventory: true, plan: true },
    openingCash: null as number | null,
    ticked: [] as ItemName[],
  });
  const { openingCash, ticked, ...profile } = form.values;
  const suggested = profile.modules.inventory ? KITS[profile.activityType].items : [];
  const currency = form.field('currency');

  const save = (): Promise<unknown> =>
    form.save((writer) =>
      setUpBook(writer, {
        profile: { ...profile, id: newId(), language },
        openingCash: openingCash ?? 0,
        categories: starterCategories(words, profile.activityType),
        items: suggested.filter((name) => ticked.includes(name)).map((name) => starterItem(words, name)),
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
      <LanguageField onChange={(next) => setWords(next)} />
      <Inline wrap style={{ alignItems: 'stretch' }}>
        <RestoreButton style={HALF} />
        <Button
          small
          kind="soft"
          icon={PICTURES.graduationCap}
          label={t('practice.open')}
          onPress={() => switchBook('practice')}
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
          setWords(language, code);
        }}
      />
      <ActivityField {...form.field('activityType')} />
      {suggested.length > 0 && (
        <Field label={t('setup.items')} hint={t('setup.itemsHint')}>
          <Inline wrap>
            {suggested.map((name) => (
              <Chip
                key={name}
                icon={lookOf(starterItem(words, name)).shape}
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
    </Screen>
  );
}
