import ChevronsLeft from '@icons/chevrons-left';
import ChevronsRight from '@icons/chevrons-right';
import { getDayOfWeek, parseDate } from '@internationalized/date';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { addDays, addMonths, monthOf, type Day } from '@/books/calendar/day';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '../Button';
import { Inline, Stack } from '../Layout';
import { Fitted } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { Touchable } from '../Touchable';
import { Stepper } from './Stepper';

const WEEK = [0, 1, 2, 3, 4, 5, 6];
/** Always six, so that the sheet keeps its height from month to month. */
const WEEKS = [0, 1, 2, 3, 4, 5];

/** A month of days, each with the test id `day-YYYY-MM-DD`. */
export function Calendar({
  value,
  today,
  onPick,
}: {
  value: Day | null;
  today: Day;
  onPick: (day: Day) => void;
}): ReactElement {
  const translator = useTranslator();
  const styles = useStyles();
  const [month, setMonth] = useState(monthOf(value ?? today));
  const start = addDays(`${month}-01`, -getDayOfWeek(parseDate(`${month}-01`), translator.locale));

  function cell(day: Day): ReactElement {
    if (monthOf(day) !== month) return <View key={day} style={styles.day} />;
    return (
      <Touchable
        key={day}
        aria-label={translator.day(day, 'long')}
        onPress={() => onPick(day)}
        testID={`day-${day}`}
        style={[styles.day, day === today && styles.today, day === value && styles.chosen]}
      >
        <Fitted type="strong" characters={3} align="center" colour={day === value ? 'onAccent' : 'text'}>
          {String(Number(day.slice(8)))}
        </Fitted>
      </Touchable>
    );
  }

  return (
    <Stack gap="none" style={styles.calendar}>
      <Inline gap="none">
        <IconButton
          icon={ChevronsLeft}
          label={translator.t('common.previousYear')}
          onPress={() => setMonth(addMonths(month, -12))}
          testID="calendar-previous-year"
        />
        <Stack grow>
          <Stepper
            label={capitalised(translator.month(month, 'shortMonth'))}
            onStep={(by) => setMonth(addMonths(month, by))}
            testID="calendar"
          />
        </Stack>
        <IconButton
          icon={ChevronsRight}
          label={translator.t('common.nextYear')}
          onPress={() => setMonth(addMonths(month, 12))}
          testID="calendar-next-year"
        />
      </Inline>
      <Inline gap="none" aria-hidden>
        {WEEK.map((weekday) => (
          <Stack key={weekday} grow>
            <Fitted type="small" characters={4} colour="muted" align="center">
              {capitalised(translator.day(addDays(start, weekday), 'weekday')).slice(0, 3)}
            </Fitted>
          </Stack>
        ))}
      </Inline>
      {WEEKS.map((week) => (
        <Inline key={week} gap="none">
          {WEEK.map((weekday) => cell(addDays(start, week * 7 + weekday)))}
        </Inline>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  calendar: { marginHorizontal: -space.xs },
  day: { flex: 1, minWidth: 0, minHeight: 48, borderRadius: radius.m },
  today: { backgroundColor: colours.accentSoft },
  chosen: { backgroundColor: colours.accent },
}));
