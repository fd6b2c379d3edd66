import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Screen } from '@/ui/Screen';
import { BackupSection } from './BackupSection';
import { PinSection } from './PinSection';
import { SpreadsheetSection } from './SpreadsheetSection';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title={useWords().t('tabs.settings')}>
      <BackupSection />
      <SpreadsheetSection />
      <PinSection />
    </Screen>
  );
}
