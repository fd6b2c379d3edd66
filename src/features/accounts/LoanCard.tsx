import CalendarClock from '@icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { addPeriods, amountOf } from '@/books/plan/loan';
import { overdueOf } from '@/books/plan/repayment';
import { asDebt } from '@/books/postings/debts';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { describeQuote } from '@/i18n/describeLoan';
import { useTranslator } from '@/i18n/useTranslator';
import { setLoanTerms } from '@/store/commands/loans';
import { standingOf } from '@/store/queries/loans';
import type { AccountWithBalance } from '@/store/queries/lookups';
import { NumberField } from '@/ui/fields/NumberField';
import { Card, Divider } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { DateField } from '@/widgets/DateField';
import { FormSheet } from '@/widgets/FormSheet';
import { QUOTE_FIELDS, QuoteFields, quoteValues, typedQuote, type QuoteField } from '@/widgets/QuoteFields';

function TermsSheet({ loan, onClose }: { loan: AccountWithBalance; onClose: () => void }): ReactElement {
  const { t, digits } = useTranslator();
  const today = useToday();
  const { id, terms, balance } = loan;
  const form = useRecordForm(
    {
      ...quoteValues(terms),
      amount: terms?.amount ?? (Math.max(0, asDebt('loan', balance)) || null),
      firstPayment: terms?.firstPayment ?? null,
    },
    QUOTE_FIELDS,
  );
  const { values } = form;
  const quote = typedQuote(values);
  const firstPayment = values.firstPayment ?? addPeriods(today, values.every, 1);
  const typed = { ...quote, amount: values.amount, firstPayment, digits: terms?.digits ?? digits };
  return (
    <FormSheet
      title={t('loan.terms')}
      form={form}
      command={(writer) => setLoanTerms(writer, id, typed)}
      onClose={onClose}
    >
      <NumberField
        kind="amount"
        label={t('loan.repaidAmount')}
        hint={t('loan.repaidAmountIs')}
        {...form.field('amount')}
      />
      <DateField label={t('loan.firstPayment')} {...form.field('firstPayment')} value={firstPayment} />
      <QuoteFields values={values} field={form.field as QuoteField} />
    </FormSheet>
  );
}

/** Where a loan stands: what is late, what comes next, and what it has cost. */
export function LoanCard({ loan }: { loan: AccountWithBalance }): ReactElement | null {
  const translator = useTranslator();
  const { t, money, day } = translator;
  const today = useToday();
  const [editing, setEditing] = useState(false);
  const standing = useLive(standingOf, loan.id);
  if (!standing) return null;
  const overdue = overdueOf(standing.left, today);
  const next = standing.left.find(({ date }) => date >= today);
  return (
    <Card flush>
      {overdue && (
        <Row
          title={t('loan.overdue')}
          detail={t('loan.wasDue', { day: day(overdue.date) })}
          figure={money(amountOf(overdue))}
          figureColour="out"
          figureTestID="loan-overdue"
        />
      )}
      {next && (
        <Row
          title={t('loan.next')}
          detail={day(next.date)}
          figure={money(amountOf(next))}
          figureTestID="loan-next"
        />
      )}
      <Row
        title={t('loan.interestPaid')}
        figure={money(standing.interestPaid)}
        figureTestID="loan-interest-paid"
      />
      <Divider />
      <Row
        title={t('loan.terms')}
        detail={loan.terms ? describeQuote(translator, loan.terms) : t('loan.noTerms')}
        look={{ shape: CalendarClock }}
        onPress={() => setEditing(true)}
        testID="loan-terms"
      />
      {editing && <TermsSheet loan={loan} onClose={() => setEditing(false)} />}
    </Card>
  );
}
