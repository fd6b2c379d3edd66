import type { ReactElement } from 'react';
import { openAside } from '@/hooks/aside';
import { useBookName } from '@/hooks/bookName';
import { useGo } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function ProgrammeSection(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const real = useBookName() === 'book';
  return (
    <Section title={t('overview.section')}>
      <Row
        title={t('starter.share')}
        detail={t('starter.about')}
        look={{ shape: PICTURES.sprout }}
        onPress={() => go.navigate('ShareStarter')}
        testID="share-starter"
      />
      {real && (
        <Row
          title={t('overview.title')}
          detail={t('overview.about')}
          look={{ shape: PICTURES.users }}
          onPress={() => openAside({ screen: 'overview' })}
          testID="open-overview"
        />
      )}
    </Section>
  );
}
