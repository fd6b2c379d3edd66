import Spreadsheet from '@icons/file-spreadsheet';
import type { ReactElement } from 'react';
import type { Progress } from '@/books/bytes';
import type { Group } from '@/books/programme/group';
import type { Visit } from '@/books/programme/visits';
import { writeXlsx, type Pages } from '@/files/sheets/writeSheet';
import { giveFile } from '@/hooks/giveFile';
import { print } from '@/hooks/shareOrPrint';
import { currentDay } from '@/hooks/today';
import { useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { pausing } from '@/platform/pausing';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { overviewPage } from './overviewPage';
import { businessPages, groupPages } from './overviewSheets';

export function OverviewReports({ groups, visits }: { groups: Group[]; visits: Visit[] }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const once = useOneAtATime();
  const workbook = (title: string, pages: (report: Progress) => Pages, testID: string): ReactElement => (
    <Row
      title={title}
      detail={t('overview.workbook')}
      look={{ shape: Spreadsheet }}
      onPress={() =>
        once(() => giveFile({ title, type: 'xlsx', chunks: (report) => writeXlsx(pages(report), pausing()) }))
      }
      testID={testID}
    />
  );
  return (
    <Section title={t('overview.forReport')}>
      <Row
        title={t('common.print')}
        look={{ shape: PICTURES.printer }}
        onPress={() => print(overviewPage(translator, groups, visits, currentDay()))}
        testID="print"
      />
      {workbook(
        t('overview.businessSheet'),
        (report) => businessPages(translator, visits, report),
        'export-overview',
      )}
      {workbook(t('overview.groupSheet'), () => groupPages(translator, groups), 'export-group')}
    </Section>
  );
}
