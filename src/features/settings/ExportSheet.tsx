import { useState, type ReactElement } from 'react';
import type { DayRange } from '@/books/calendar/day';
import { periodAround } from '@/books/calendar/period';
import type { Subject } from '@/files/sheets/columns';
import { useBook, useProfile } from '@/hooks/book';
import { giveFile } from '@/hooks/giveFile';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { pausing } from '@/platform/pausing';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { Stepper } from '@/ui/fields/Stepper';
import { Card, Inline } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { PICTURES } from '@/ui/pictures/pictures';
import { RangeFields } from '@/widgets/DateField';

export const SUBJECTS = {
  transactions: PICTURES.bookOpen,
  items: PICTURES.package,
  customers: PICTURES.users,
} satisfies Record<Subject, unknown>;

const PERIODS = ['all', 'month', 'year', 'other'] as const;

function loadWriters(): Promise<
  [typeof import('@/store/sheets/export'), typeof import('@/files/sheets/writeSheet')]
> {
  return Promise.all([import('@/store/sheets/export'), import('@/files/sheets/writeSheet')]);
}

export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const book = useBook();
  const today = useToday();
  const { name, startDate } = useProfile();
  const [type, setType] = useState<'xlsx' | 'csv'>('xlsx');
  const [{ period, steps }, setPeriod] = useState<{ period: (typeof PERIODS)[number]; steps: number }>({
    period: 'all',
    steps: 0,
  });
  const [ends, setEnds] = useState({ from: startDate, to: today });
  const stepped =
    period === 'month' || period === 'year'
      ? periodAround(today, period, steps, translator.locale)
      : undefined;

  async function give(subject: Subject, range?: DayRange): Promise<void> {
    onClose();
    const [{ sheetPages }, { writeCsv, writeXlsx }] = await loadWriters();
    await giveFile({
      title: `${name} ${t(`sheets.subjects.${subject}`)} ${range ? translator.days(range) : ''}`,
      type,
      chunks(report) {
        const pages = sheetPages(book, subject, translator, report, range);
        return type === 'csv' ? writeCsv(pages, translator.decimalMark) : writeXlsx(pages, pausing());
      },
    });
  }
  const button = (subject: Subject, range?: DayRange): ReactElement => (
    <Button
      grow={subject !== 'transactions'}
      kind="soft"
      icon={SUBJECTS[subject]}
      label={t(`sheets.subjects.${subject}`)}
      onPress={() => give(subject, range)}
      testID={`export-${subject}`}
    />
  );
  return (
    <Sheet title={t('sheets.export')} onClose={onClose}>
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
      <Choice
        label={t('sheets.period')}
        value={period}
        options={PERIODS.map((value) => ({
          value,
          label: t(value === 'all' ? 'sheets.everything' : `reports.periods.${value}`),
        }))}
        onChange={(chosen) => setPeriod({ period: chosen, steps: 0 })}
        testID="export-period"
      />
      {stepped && (
        <Card flush>
          <Stepper
            label={translator.days(stepped)}
            first={stepped.from <= startDate}
            last={steps >= 0}
            onStep={(by) => setPeriod({ period, steps: steps + by })}
            testID="export-range"
          />
        </Card>
      )}
      {period === 'other' && <RangeFields value={ends} onChange={setEnds} />}
      {button('transactions', period === 'other' ? ends : stepped)}
      <Inline wrap>
        {button('items')}
        {button('customers')}
      </Inline>
    </Sheet>
  );
}
