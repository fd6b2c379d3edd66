import type { ReactElement } from 'react';
import { transactionTotal } from '@/books/entries/amounts';
import { amountPaid } from '@/books/figures/settlement';
import { totalOf } from '@/books/numbers/money';
import { useLive } from '@/hooks/book';
import { lineTitle, partTitle } from '@/i18n/describeEntry';
import { useTranslator } from '@/i18n/useTranslator';
import { getHistory } from '@/store/queries/receipts';
import { Card } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Row } from '@/ui/Row';
import { EntryRow } from '@/widgets/EntryRow';

/** The refunds of a sale or purchase, and what has been paid of it since. Nothing, if nothing has happened. */
export function SinceThen({ entryId }: { entryId: string }): ReactElement | null {
  const translator = useTranslator();
  const { t, money, day } = translator;
  const history = useLive(getHistory, entryId);
  if (!history) return null;
  const { entry, refunds, settlement } = history;
  const settled = settlement && settlement.owed !== transactionTotal(entry) - totalOf(entry.payments);
  if (refunds.length === 0 && !settled) return null;
  return (
    <Card flush testID="since-then">
      {refunds.map((refund) => (
        <EntryRow
          key={refund.id}
          entry={refund}
          title={partTitle(translator, refund)}
          detail={[
            ...refund.lines.map((line) => line.quantity && lineTitle(translator, line, '')),
            day(refund.date, 'short'),
          ]
            .filter(Boolean)
            .join(' · ')}
          testID="refund-row"
        />
      ))}
      {settled && (
        <Row
          title={t(settlement.owed === 0 ? 'money.standing.settled' : 'form.stillToPay')}
          detail={`${t('receipt.paid')} ${money(amountPaid(history))}`}
          look={lookOf(history.listed.account)}
          figure={settlement.owed === 0 ? undefined : money(settlement.owed)}
          testID="still-owed"
        />
      )}
    </Card>
  );
}
