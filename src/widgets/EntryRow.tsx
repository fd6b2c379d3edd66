import type { ReactElement } from 'react';
import type { ListedPart } from '@/books/entries/listed';
import type { Thousandths } from '@/books/numbers/money';
import { useOpenEntry } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { describeEntry } from '@/i18n/describeEntry';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { directionOf, lookOf } from '@/ui/pictures/looks';
import type { Look } from '@/ui/pictures/Picture';
import { Row, type RowProps } from '@/ui/Row';

function lookOfEntry({ type, role, amount, lines, category, account, toAccount }: ListedPart): Look {
  if (role === 'walletCount' && amount === 0) return lookOf(account);
  const other = [account, toAccount].find((side) => side && side.kind !== 'wallet');
  return lookOf(lines[0]?.item ?? category ?? other ?? { type });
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

function figureOf(
  translator: Translator,
  { type, role, amount, stated }: ListedPart,
): Pick<RowProps, 'figure' | 'figureColour'> {
  if (role === 'walletCount' && amount === 0)
    return { figure: translator.money(stated ?? 0), figureColour: 'muted' };
  const { tint } = directionOf(type);
  if (tint !== 'accent') return signedFigure(translator, tint === 'in' ? amount : -amount);
  // A write-off of a whole debt has no amount while it covers nothing.
  return {
    figure: amount === 0 && stated === null ? undefined : translator.money(amount),
    figureColour: 'muted',
  };
}

type Props = { entry: ListedPart; dated?: boolean; without?: string } & Partial<RowProps>;

/** An entry in any list; tapping opens its form. A list may give its own figure, such as a running balance. */
export function EntryRow(props: Props): ReactElement {
  const open = useOpenEntry();
  return <EntryLine onPress={() => open(props.entry)} testID="entry" {...props} />;
}

/** The same where it is only to be read. */
export function EntryLine({ entry, dated, without, ...row }: Props): ReactElement {
  const translator = useTranslator();
  const today = useToday();
  const { title, detail } = describeEntry(translator, entry, without);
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
      {...figureOf(translator, entry)}
      {...row}
    />
  );
}
