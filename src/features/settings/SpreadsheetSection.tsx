import Spreadsheet from '@icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import type { Subject } from '@/files/sheets/columns';
import { useGo } from '@/hooks/navigation';
import { usePickedFile } from '@/hooks/pickedFile';
import { takeFile } from '@/hooks/takeFile';
import { useTranslator } from '@/i18n/useTranslator';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { ExportSheet, SUBJECTS } from './ExportSheet';

export function SpreadsheetSection(): ReactElement {
  const { t } = useTranslator();
  const go = useGo();
  const [exporting, setExporting] = useState(false);

  async function pick(subject: Subject): Promise<void> {
    const source = await takeFile();
    if (!source) return;
    usePickedFile.setState({ source });
    go.navigate('Import', { subject });
  }
  return (
    <Section title={t('sheets.title')}>
      {(Object.keys(SUBJECTS) as Subject[]).map((subject) => (
        <Row
          key={subject}
          title={t(`sheets.import.${subject}`)}
          look={{ shape: SUBJECTS[subject] }}
          onPress={() => pick(subject)}
          testID={`import-${subject}`}
        />
      ))}
      <Row
        title={t('sheets.export')}
        look={{ shape: Spreadsheet }}
        onPress={() => setExporting(true)}
        testID="export-sheet"
      />
      {exporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Section>
  );
}
