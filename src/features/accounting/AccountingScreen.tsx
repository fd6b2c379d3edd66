import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Screen } from '@/ui/Screen';

export default function AccountingScreen(): ReactElement {
  return <Screen title={useWords().t('tabs.accounting')} />;
}
