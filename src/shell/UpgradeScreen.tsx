import type { ReactElement } from 'react';
import { useTranslator } from '@/i18n/useTranslator';
import { JobProgress } from '@/ui/JobProgress';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';

/** Shown while books from an earlier version are brought up to date. */
export function UpgradeScreen({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslator();
  return (
    <Screen title={t('upgrade.title')}>
      <EmptyState look={{ shape: PICTURES.bookOpen }} text={t('upgrade.text')} />
      <JobProgress percent={progress * 100} label={t('upgrade.title')} testID="upgrade-progress" />
    </Screen>
  );
}
