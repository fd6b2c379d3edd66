import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { Screen } from '@/ui/Screen';

export default function PlanScreen(): ReactElement {
  return <Screen title={useWords().t('tabs.plan')} />;
}
