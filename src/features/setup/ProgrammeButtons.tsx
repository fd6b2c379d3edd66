import type { ReactElement } from 'react';
import { openAside } from '@/hooks/aside';
import { useBook } from '@/hooks/book';
import { pickAndRestore } from '@/hooks/restoring';
import { useTranslator } from '@/i18n/useTranslator';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

export function ProgrammeButtons(): ReactElement {
  const { t } = useTranslator();
  const book = useBook();
  return (
    <Section title={t('overview.section')}>
      <Row
        title={t('starter.open')}
        look={{ shape: PICTURES.sprout }}
        onPress={() => pickAndRestore(book)}
        testID="open-starter"
      />
      <Row
        title={t('overview.title')}
        look={{ shape: PICTURES.users }}
        onPress={() => openAside({ screen: 'overview' })}
        testID="open-overview"
      />
    </Section>
  );
}
