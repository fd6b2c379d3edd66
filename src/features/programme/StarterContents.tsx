import type { ReactElement } from 'react';
import type { Starter } from '@/books/programme/starter';
import { MODULES } from '@/books/records/kinds';
import { LANGUAGES } from '@/i18n/languages';
import { useTranslator } from '@/i18n/useTranslator';
import { Fact } from '@/ui/figures/Fact';
import { Section } from '@/ui/Section';

export function StarterContents({ starter }: { starter: Starter }): ReactElement {
  const { t, whole, nameOf } = useTranslator();
  const { profile, categories, wallets, items } = starter;
  const modules = MODULES.filter((name) => profile.modules[name]).map((name) => t(`tabs.${name}`));
  return (
    <Section padded title={t('starter.holds')}>
      <Fact label={t('settings.language')} figure={LANGUAGES[profile.language]?.languageName ?? ''} />
      <Fact label={t('settings.currency')} figure={profile.currency} />
      <Fact label={t('settings.modules')} figure={modules.join(', ')} />
      <Fact label={t('starter.wallets')} figure={wallets.map(nameOf).join(', ')} testID="starter-wallets" />
      <Fact label={t('categories.title')} figure={whole(categories.length)} />
      <Fact
        label={t('starter.items')}
        figure={whole(items.filter(({ archived }) => !archived).length)}
        testID="starter-items"
      />
    </Section>
  );
}
