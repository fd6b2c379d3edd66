import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/money';
import { describeEntry } from '@/i18n/describeEntry';
import { useWords } from '@/i18n/useWords';
import type { Words } from '@/i18n/words';
import type { ListedEntry } from '@/store/entryList';
import { directionOf, lookOf } from '@/ui/looks';
import type { Look } from '@/ui/Picture';
import { Row, type RowProps } from '@/ui/Row';
import { steady } from '@/ui/steady';
import { useOpenEntry } from './navigation';
import { useToday } from './today';

function lookOfEntry({ type, item, category, account, toAccount }: ListedEntry): Look {
  const other = [account, toAccount].find((side) => side && side.kind !== 'wallet');
  return lookOf(item ?? category ?? other ?? { type });
}

/** Money in with a plus and money out with a minus, in their colours. */
export function signedFigure(
  { signed }: Words,
  change: Thousandths,
): Pick<RowProps, 'figure' | 'figureColour'> {
  return {
    figure: signed(change),
    figureColour: change < 0 ? 'out' : 'in',
  };
}

/** An entry in any list; tapping opens its form. A list may give its own figure, such as a running balance. */
export const EntryRow = steady(function EntryRow({
  entry,
  dated,
  without,
  ...row
}: { entry: ListedEntry; dated?: boolean; without?: string } & Partial<RowProps>): ReactElement {
  const words = useWords();
  const today = useToday();
  const open = useOpenEntry();
  const { title, detail } = describeEntry(words, entry, without);
  const { tint } = directionOf(entry.type);
  const figure =
    tint === 'accent'
      ? { figure: words.money(entry.amount), figureColour: 'muted' as const }
      : signedFigure(words, tint === 'in' ? entry.amount : -entry.amount);
  return (
    <Row
      title={title}
      detail={
        dated
          ? [words.day(entry.date, entry.date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'), detail]
              .filter(Boolean)
              .join(' · ')
          : detail
      }
      look={lookOfEntry(entry)}
      onPress={() => open(entry)}
      testID="entry"
      {...figure}
      {...row}
    />
  );
});
