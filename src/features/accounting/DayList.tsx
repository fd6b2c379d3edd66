import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { rowKey, type ListedPart } from '@/books/entries/listed';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { ListTotal } from '@/store/queries/entryTotals';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Figure, Heading } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { EntryRow, signedFigure } from '@/widgets/EntryRow';

interface Props {
  rows: readonly ListedPart[] | undefined;
  more: () => void;
  topOn?: string;
  totals?: Record<Day, ListTotal>;
  header?: ReactElement;
  empty: ReactElement;
}

function DayHeading({ day, total }: { day: Day; total?: ListTotal }): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const changes = total ? [total.income, -total.outflow].filter((change) => change !== 0) : [];
  return (
    <Inline wrap apart gap="xs" style={useStyles().day}>
      <Heading type="label" testID="day-heading">
        {translator.nearDay(day, today, day.slice(0, 4) === today.slice(0, 4) ? 'long' : 'medium')}
      </Heading>
      <Inline wrap style={{ flexShrink: 1 }}>
        {changes.map((change) => (
          <Figure key={change} type="label" colour={signedFigure(translator, change).figureColour}>
            {signedFigure(translator, change).figure}
          </Figure>
        ))}
      </Inline>
    </Inline>
  );
}

/** Entries under a heading for each day. */
export function DayList({ rows, more, topOn, totals, header, empty }: Props): ReactElement {
  const lines = rows?.flatMap((entry, place): (Day | ListedPart)[] =>
    entry.date === rows[place - 1]?.date ? [entry] : [entry.date, entry],
  );
  return (
    <List
      data={lines}
      topOn={topOn}
      extraData={totals}
      keyExtractor={(line) => (typeof line === 'string' ? line : rowKey(line))}
      renderItem={({ item: line }) =>
        typeof line === 'string' ? (
          <DayHeading day={line} total={totals?.[line]} />
        ) : (
          <EntryRow entry={line} />
        )
      }
      onEndReached={more}
      ListHeaderComponent={header}
      ListEmptyComponent={rows && empty}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  day: {
    marginTop: space.s,
    paddingHorizontal: space.l,
    paddingVertical: 6,
    backgroundColor: colours.sunken,
  },
}));
