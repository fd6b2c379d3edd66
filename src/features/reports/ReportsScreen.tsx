import CalendarDays from '@icons/calendar-days';
import ChartBar from '@icons/chart-bar';
import FileText from '@icons/file-text';
import Trend from '@icons/trending-up';
import { useState, type ReactElement } from 'react';
import { periodAround, PERIODS, type Period } from '@/books/calendar/period';
import { encoded } from '@/files/streams';
import { useBook, useLive, useProfile } from '@/hooks/book';
import { giveFile } from '@/hooks/giveFile';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { moneyAccounts } from '@/store/queries/wallets';
import { journalText } from '@/store/sheets/journal';
import { Chip, Strip } from '@/ui/Chip';
import { Stepper } from '@/ui/fields/Stepper';
import { Card, Divider, Stack } from '@/ui/Layout';
import type { IconShape } from '@/ui/pictures/Icon';
import { lookOf } from '@/ui/pictures/looks';
import type { Look } from '@/ui/pictures/Picture';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { RangeFields } from '@/widgets/DateField';
import type { ReportName } from './builders';
import { ShareSummaryRow } from './ShareSummaryRow';
import { useOpen } from './useOpen';

export function ReportsScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const open = useOpen();
  const book = useBook();
  const today = useToday();
  const { name: business, startDate } = useProfile();
  const [{ period, steps }, setPeriod] = useState<{ period: Period | 'other'; steps: number }>({
    period: 'month',
    steps: 0,
  });
  const [ends, setEnds] = useState({ from: startDate, to: today });
  const wallets = useLive(moneyAccounts)?.filter(({ kind }) => kind === 'wallet') ?? [];
  const range = period === 'other' ? ends : periodAround(today, period, steps, translator.locale);

  const row = (name: ReportName, shape: IconShape): ReactElement => (
    <Row
      title={t(`reports.names.${name}`)}
      look={{ shape }}
      onPress={() => open.report(name, range)}
      testID={`report-${name}`}
    />
  );
  const question = (asked: 'earned' | 'went' | 'have', name: ReportName, look: Look): ReactElement => (
    <Row
      title={t(`reports.questions.${asked}`)}
      detail={t(`reports.answers.${asked}`)}
      look={look}
      onPress={() => open.report(name, range)}
      testID={`report-${name}`}
    />
  );
  const giveJournal = (): Promise<unknown> =>
    giveFile({
      title: business,
      type: 'journal',
      chunks: (report) => encoded(journalText(book, translator, today, report)),
    });
  return (
    <Screen title={t('common.reports')}>
      <Stack gap="s">
        <Strip>
          {([...PERIODS, 'other'] as const).map((each) => (
            <Chip
              key={each}
              label={t(`reports.periods.${each}`)}
              selected={each === period}
              onPress={() => setPeriod({ period: each, steps: 0 })}
              testID={`period-${each}`}
            />
          ))}
        </Strip>
        {period === 'other' ? (
          <RangeFields value={ends} onChange={setEnds} />
        ) : (
          <Card flush>
            <Stepper
              label={translator.days(range)}
              first={range.from <= startDate}
              last={steps >= 0}
              onStep={(by) => setPeriod({ period, steps: steps + by })}
            />
          </Card>
        )}
      </Stack>
      <Card flush>
        {question('earned', 'story', { shape: PICTURES.star, tint: 'in' })}
        <Divider />
        {question('went', 'cashFlow', { shape: PICTURES.wallet, tint: 'out' })}
        <Divider />
        {question('have', 'worth', { shape: PICTURES.store, tint: 'accent' })}
      </Card>
      <Section title={t('reports.toShow')}>
        <ShareSummaryRow />
        {row('summary', PICTURES.handshake)}
        {row('profitAndLoss', PICTURES.coins)}
        {wallets.map((wallet) => (
          <Row
            key={wallet.id}
            title={t('reports.cashBook')}
            detail={translator.nameOf(wallet)}
            look={lookOf(wallet)}
            onPress={() => open.cashBook(wallet.id, range)}
            testID={`cash-book-${wallet.id}`}
          />
        ))}
        <Row
          title={t('reports.journal')}
          detail={t('reports.journalIs')}
          look={{ shape: FileText }}
          onPress={giveJournal}
          testID="export-journal"
        />
      </Section>
      <Section title={t('reports.closer')}>
        {row('categories', ChartBar)}
        {row('items', PICTURES.tag)}
        {row('weekdays', CalendarDays)}
        {row('trend', Trend)}
        {row('tags', PICTURES.boxes)}
      </Section>
    </Screen>
  );
}
