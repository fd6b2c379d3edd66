import type { ReactElement } from 'react';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';

export function ShareSummaryRow(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  return (
    <Row
      title={t('summary.title')}
      detail={t('summary.about')}
      look={{ shape: PICTURES.users }}
      onPress={() => go.navigate('ShareSummary')}
      testID="share-summary"
    />
  );
}
