import Info from '@icons/info';
import type { ReactElement } from 'react';
import { monthOf, monthRange, type DayRange } from '@/books/calendar/day';
import { scaleOf, type Scale } from '@/books/figures/chart';
import { useBook, useLive, useProfile } from '@/hooks/book';
import { useGo, useParams, type Routes } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { BarShape } from '@/ui/figures/Bars';
import { SignFigure } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Callout, EmptyState } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { buildReport } from './builders';
import { figureOf, toPrintable, type Line, type Link } from './report';
import { useOpen } from './useOpen';

function LineRow({ line, scale, range }: { line: Line; scale: Scale; range: DayRange }): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const go = useGo();
  const { report, cashBook } = useOpen();
  const { label, detail, look, amount, signed, strong, tone, link, testID } = line;
  function open(to: Link): void {
    if ('itemId' in to) return go.push('Item', to);
    const days = to.range ?? range;
    if ('entries' in to) go.push('Entries', { ...to.entries, title: label, range: days });
    else if ('movements' in to) go.push('Movements', { ...to.movements, range: days });
    else if ('report' in to) void report(to.report, days, to.about && { ...to.about, title: label });
    else void cashBook(to.accountId, days);
  }
  return (
    <Stack gap="none" style={strong && styles.total}>
      <Row
        title={label}
        detail={detail}
        look={look}
        figure={figureOf(translator, line)}
        figureColour={amount < 0 ? 'out' : signed ? 'in' : 'text'}
        figureTestID={testID}
        onPress={link && (() => open(link))}
        testID="line"
      />
      {tone && (
        <Stack style={styles.bar}>
          <BarShape bar={{ value: amount, tone }} scale={scale} />
        </Stack>
      )}
    </Stack>
  );
}

/** Any report. With none named, it is the story of this month's Profit. */
export function ReportScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles();
  const book = useBook();
  const go = useGo();
  const today = useToday();
  const { name: business } = useProfile();
  const { name, range, about } = (useParams<'Report'>() as Routes['Report'] | undefined) ?? {
    name: 'story',
    range: monthRange(monthOf(today)),
  };
  const report = useLive(buildReport, name, { translator, range, today, about });
  const title = about?.title ?? t(`reports.names.${name}`);
  if (!report) return <Screen list title={title} />;

  const { headline, notes, needsCount, sections } = report;
  const period = report.period ?? translator.days(range);
  const rows = sections.flatMap(({ title: heading, lines }) => {
    const scale = scaleOf(lines.map(({ amount }) => amount));
    return lines.length === 0
      ? []
      : [...(heading ? [heading] : []), ...lines.map((line) => ({ line, scale }))];
  });
  const header = (
    <Stack gap="s" style={styles.header}>
      <Text colour="muted">{period}</Text>
      {headline && (
        <SignFigure label={headline.label} figure={figureOf(translator, headline)} testID={headline.testID} />
      )}
      {notes?.map((note) => (
        <Callout key={note} tone="warning" icon={Info} text={note} testID="report-note">
          {needsCount && (
            <Button
              label={t('count.title')}
              onPress={() => go.navigate('StockCount', { afterPlainSales: true })}
              testID="open-count"
            />
          )}
        </Callout>
      ))}
    </Stack>
  );
  async function printIt(): Promise<void> {
    const whole = await book.read((db) =>
      buildReport(db, name, { translator, range, today, about, forPaper: true }),
    );
    await print(toPrintable(translator, whole, { business, title, subtitle: period }, today));
  }
  const footer = (
    <Button icon={PICTURES.printer} label={t('common.print')} onPress={printIt} testID="print" />
  );
  return (
    <Screen list title={title} footer={footer}>
      <List
        data={rows}

        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Heading style={styles.heading}>{item}</Heading>
          ) : (
            <LineRow {...item} range={range} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState look={{ shape: PICTURES.bookOpen }} text={t('entries.noneInPeriod')} />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { paddingHorizontal: space.l, paddingBottom: space.s },
  heading: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.xs },
  total: {
    backgroundColor: colours.surface,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  bar: { marginTop: -space.s, paddingHorizontal: space.l, pointerEvents: 'none' },
}));
