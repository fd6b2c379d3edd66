import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { addMonths, monthOf, monthRange, type DayRange } from '@/books/calendar/day';
import { scaleOf, type Scale } from '@/books/figures/chart';
import { useBook, useLive, useProfile } from '@/hooks/book';
import { useGo, useOpenEntry, useParams, type Routes } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Button, IconButton } from '@/ui/Button';
import { Stepper } from '@/ui/fields/Stepper';
import { BarShape } from '@/ui/figures/Bars';
import { SignFigure } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { List } from '@/ui/List';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { EmptyState } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { buildReport, type ReportName } from './builders';
import { CountButton, EstimateCard, ShelfButton } from './EstimateCard';
import { figureOf, toPrintable, type Line, type Link } from './report';
import { AddTagButton, TagActions, TagEntryButtons } from './TagActions';
import { useOpen } from './useOpen';

function LineRow({ line, scale, range }: { line: Line; scale: Scale; range: DayRange }): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const go = useGo();
  const openEntry = useOpenEntry();
  const { report, cashBook } = useOpen();
  const { label, detail, look, amount, signed, strong, tone, link, testID } = line;
  function open(to: Link): void {
    if ('itemId' in to) return go.push('Item', to);
    if ('entry' in to) return void openEntry(to.entry);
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

/** These go from month to month on their own screen. */
const STEPPING: readonly ReportName[] = ['story', 'tags', 'tag'];

/** Any report. With none named, it is this month's story of Profit, or its lots and activities. */
export function ReportScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const styles = useStyles();
  const book = useBook();
  const today = useToday();
  const { name: business, startDate } = useProfile();
  const unnamed = useRoute().name === 'Tags' ? 'tags' : 'story';
  const {
    name,
    range: first,
    about,
  } = (useParams<'Report'>() as Routes['Report'] | undefined) ?? {
    name: unnamed,
    range: monthRange(monthOf(today)),
  };
  const [stepped, setStepped] = useState<DayRange>();
  const range = stepped ?? first;
  const report = useLive(buildReport, name, { translator, range, today, about });
  const title = report?.tag?.name ?? about?.title ?? t(`reports.names.${name}`);
  if (!report) return <Screen list title={title} />;

  const { headline, notes = [], estimateOf, askShelf, tag, sections } = report;
  const month = monthOf(range.from);
  const steps =
    STEPPING.includes(name) && !report.period && range.from.endsWith('-01') && monthOf(range.to) === month;
  const period = report.period ?? translator.days(range);
  const rows = sections.flatMap(({ title: heading, lines }) => {
    const scale = scaleOf(lines.map(({ amount }) => amount));
    return lines.length === 0
      ? []
      : [...(heading ? [heading] : []), ...lines.map((line) => ({ line, scale }))];
  });
  const header = (
    <Stack gap="s" style={styles.header}>
      {steps ? (
        <Stepper
          label={period}
          first={range.from <= startDate}
          last={month >= monthOf(today)}
          onStep={(by) => setStepped(monthRange(addMonths(month, by)))}
        />
      ) : (
        <Text colour="muted">{period}</Text>
      )}
      {headline && (
        <SignFigure label={headline.label} figure={figureOf(translator, headline)} testID={headline.testID} />
      )}
      {estimateOf && <EstimateCard range={estimateOf} askShelf={askShelf} />}
    </Stack>
  );
  const end = (
    <Stack gap="s" style={styles.end}>
      {!estimateOf &&
        notes.map((note) => (
          <Text key={note} colour="muted" testID="report-note">
            {note}
          </Text>
        ))}
      {name === 'estimate' && askShelf?.byItem && <CountButton />}
      {tag && <TagActions tag={tag} />}
    </Stack>
  );

  async function printIt(): Promise<void> {
    const whole = await book.read((db) =>
      buildReport(db, name, { translator, range, today, about, forPaper: true }),
    );
    await print(toPrintable(translator, whole, { business, title, subtitle: period }, today));
  }
  const printing = { icon: PICTURES.printer, label: t('common.print'), onPress: printIt, testID: 'print' };
  const main =
    name === 'estimate' ? (
      <ShelfButton />
    ) : name === 'tags' ? (
      <AddTagButton />
    ) : tag?.closedOn === null ? (
      <TagEntryButtons tag={tag} />
    ) : null;
  return (
    <Screen
      list
      title={title}
      actions={main && <IconButton {...printing} />}
      footer={main ?? <Button {...printing} />}
    >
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
        ListFooterComponent={end}
        ListEmptyComponent={
          <EmptyState look={{ shape: PICTURES.bookOpen }} text={report.empty ?? t('entries.noneInPeriod')} />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { paddingHorizontal: space.l, paddingBottom: space.s },
  end: { paddingHorizontal: space.l, paddingTop: space.m },
  heading: { paddingHorizontal: space.l, paddingTop: space.l, paddingBottom: space.xs },
  total: {
    backgroundColor: colours.surface,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  bar: { marginTop: -space.s, paddingHorizontal: space.l, pointerEvents: 'none' },
}));
