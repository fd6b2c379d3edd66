import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { useOpenEntry } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { describeEntry } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { ListedEntry } from '@/store/queries/entryList';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import type { Look } from '@/ui/pictures/Picture';
import { Row, type RowProps } from '@/ui/Row';

function lookOfEntry({ type, item, category, account, toAccount }: ListedEntry): Look {
  const other = [account, toAccount].find((side) => side && side.kind !== 'wallet');
  return lookOf(item ?? category ?? other ?? { type });
}

/** Money in with a plus and money out with a minus, in their colours. */
export function signedFigure(
  { signed }: Translator,
  change: Thousandths,
): Pick<RowProps, 'figure' | 'figureColour'> {
  return {
    figure: signed(change),
    figureColour: change < 0 ? 'out' : 'in',
  };
}

/** An entry in any list; tapping opens its form. A list may give its own figure, such as a running balance. */
export function EntryRow({
  entry,
  dated,
  without,
  ...row
}: { entry: ListedEntry; dated?: boolean; without?: string } & Partial<RowProps>): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const open = useOpenEntry();
  const { title, detail } = describeEntry(translator, entry, without);
  const { tint } = directionOf(entry.type);
  const figure =
    tint === 'accent'
      ? { figure: translator.money(entry.amount), figureColour: 'muted' as const }
      : signedFigure(translator, tint === 'in' ? entry.amount : -entry.amount);
  return (
    <Row
      title={title}
      detail={
        dated
          ? [
              translator.day(entry.date, entry.date.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'),
              detail,
            ]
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
}
