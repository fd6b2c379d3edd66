import { useState, type ReactElement } from 'react';
import { CURRENCIES } from '@/books/numbers/currency';
import { ACTIVITIES, MODULES, type Activity } from '@/books/records/kinds';
import type { Profile } from '@/books/records/profile';
import { matching } from '@/books/search';
import { currencyName, currencyWords } from '@/i18n/currencies';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useTranslator } from '@/i18n/useTranslator';
import { KITS } from '@/presets/starterKits';
import { Choice, Toggle } from '@/ui/fields/Choice';
import { Field, type Bound } from '@/ui/fields/Field';
import { PickerField } from '@/ui/fields/PickerField';
import { Card, Inline } from '@/ui/Layout';
import { PickerSheet } from '@/ui/overlays/PickerSheet';
import { Picture } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { Text } from '@/ui/Text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

// The fields that set-up and Settings share.

export function LanguageField({ onChange }: { onChange: (language: string) => void }): ReactElement {
  const { t, language } = useTranslator();
  return (
    <Choice
      label={t('settings.language')}
      value={language}
      options={LANGUAGE_OPTIONS}
      onChange={onChange}
      testID="language"
    />
  );
}

export function CurrencyField({ value, onChange, ...field }: Bound<string>): ReactElement {
  const { t, language } = useTranslator();
  const [search, setSearch] = useState<string | null>(null);
  const nameOf = (code: string): string => currencyName(code, language);
  const codes = [
    ...CURRENCIES.filter((code) => code === value),
    ...CURRENCIES.filter((code) => code !== value),
  ];
  return (
    <>
      <PickerField
        {...field}
        label={t('settings.currency')}
        text={value ? `${value} · ${nameOf(value)}` : t('common.choose')}
        look={{ shape: PICTURES.coins }}
        onPress={() => setSearch('')}
      />
      {search !== null && (
        <PickerSheet
          title={t('settings.currency')}
          chosen={value}
          search={{ value: search, onChange: setSearch }}
          options={matching(codes, search, (code) => currencyWords(code, language)).map((code) => ({
            id: code,
            title: nameOf(code),
            detail: code,
          }))}
          onPick={(code) => {
            setSearch(null);
            onChange(code);
          }}
          onClose={() => setSearch(null)}
        />
      )}
    </>
  );
}

export function ActivityField({
  value,
  onChange,
}: {
  value: Activity;
  onChange: (activity: Activity) => void;
}): ReactElement {
  const { t } = useTranslator();
  const styles = useStyles();
  return (
    <Field label={t('settings.activity')}>
      <Inline wrap role="radiogroup" aria-label={t('settings.activity')} style={{ alignItems: 'stretch' }}>
        {ACTIVITIES.map((activity) => (
          <Touchable
            key={activity}
            role="radio"
            aria-checked={activity === value}
            onPress={() => onChange(activity)}
            testID={`activity-${activity}`}
            style={[styles.activity, activity === value && styles.chosen]}
          >
            <Picture
              shape={PICTURES[KITS[activity].icon]}
              tint={activity === value ? 'accent' : 'neutral'}
              size={38}
            />
            <Text type="small" align="center">
              {t(`activities.${activity}`)}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </Field>
  );
}

const MODULE_PICTURES = {
  accounting: PICTURES.bookOpen,
  inventory: PICTURES.package,
  plan: PICTURES.lightbulb,
};

export function ModulesField({ value, onChange, error }: Bound<Profile['modules']>): ReactElement {
  const { t } = useTranslator();
  return (
    <Field label={t('settings.modules')} error={error} testID="modules">
      <Card flush>
        {MODULES.map((module) => (
          <Toggle
            key={module}
            title={t(`tabs.${module}`)}
            detail={t(`settings.about.${module}`)}
            look={{ shape: MODULE_PICTURES[module] }}
            value={value[module]}
            onChange={(on) => onChange({ ...value, [module]: on })}
            testID={`module-${module}`}
          />
        ))}
      </Card>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  activity: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    padding: 6,
    borderRadius: radius.m,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
