import AlarmClock from '@icons/alarm-clock';
import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { useToday } from '@/hooks/today';
import { dueWords } from '@/i18n/describeDue';
import { useTranslator } from '@/i18n/useTranslator';
import { Badge } from '@/ui/Status';
import { Text } from '@/ui/Text';

/** The day of a row. It stands out once it has passed. `amount` is the part that is due, where that is not all. */
export function DueLabel({ date, amount }: { date: Day; amount?: string }): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const words = dueWords(translator, date, today);
  const label = amount ? translator.labelled(words, amount) : words;
  return date < today ? (
    <Badge icon={AlarmClock} label={label} testID="due" />
  ) : (
    <Text type="label" colour="accent" testID="due">
      {label}
    </Text>
  );
}
