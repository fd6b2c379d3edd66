import Spreadsheet from '@icons/file-spreadsheet';
import { useState, type ReactElement } from 'react';
import type { Subject } from '@/files/sheets/columns';
import { useBook, useProfile } from '@/hooks/book';
import { giveFile } from '@/hooks/giveFile';
import { useGo } from '@/hooks/navigation';
import { usePickedFile } from '@/hooks/pickedFile';
import { takeFile } from '@/hooks/takeFile';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { Sheet } from '@/ui/overlays/Sheet';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';

const SUBJECTS = {
  transactions: PICTURES.bookOpen,
  items: PICTURES.package,
  customers: PICTURES.users,
} satisfies Record<Subject, unknown>;
const NAMES = Object.keys(SUBJECTS) as Subject[];

function loadWriters(): Promise<
  [typeof import('@/store/sheets/export'), typeof import('@/files/sheets/writeSheet')]
> {
  return Promise.all([import('@/store/sheets/export'), import('@/files/sheets/writeSheet')]);
}

export function SpreadsheetSection(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const book = useBook();
  const { name } = useProfile();
  const [type, setType] = useState<'xlsx' | 'csv' | null>(null);

  async function pick(subject: Subject): Promise<void> {
    const source = await takeFile();
    if (!source) return;
    usePickedFile.setState({ source });
    go.navigate('Import', { subject });
  }
  async function give(subject: Subject, as: 'xlsx' | 'csv'): Promise<void> {
    setType(null);
    const [{ sheetPages }, { writeCsv, writeXlsx }] = await loadWriters();
    await giveFile({
      title: `${name} ${t(`sheets.subjects.${subject}`)}`,
      type: as,
      chunks: (report) =>
        (as === 'csv' ? writeCsv : writeXlsx)(
          sheetPages(book, subject, translator, report),
          translator.decimalMark,
        ),
    });
  }
  return (
    <Section title={t('sheets.title')}>
      {NAMES.map((subject) => (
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
        onPress={() => setType('xlsx')}
        testID="export-sheet"
      />
      {type && (
        <Sheet title={t('sheets.export')} onClose={() => setType(null)}>
          <Choice
            label={t('sheets.format')}
            value={type}
            options={[
              { value: 'xlsx', label: 'Excel (.xlsx)' },
              { value: 'csv', label: 'CSV' },
            ]}
            onChange={setType}
            testID="format"
          />
          {NAMES.map((subject) => (
            <Button
              key={subject}
              kind="soft"
              icon={SUBJECTS[subject]}
              label={t(`sheets.subjects.${subject}`)}
              onPress={() => give(subject, type)}
              testID={`export-${subject}`}
            />
          ))}
        </Sheet>
      )}
    </Section>
  );
}
