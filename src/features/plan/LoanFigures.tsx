import { useState, type ReactElement } from 'react';
import { amountOf } from '@/books/plan/loan';
import type { LoanCost } from '@/books/plan/offer';
import { yearlyRateText } from '@/i18n/describeLoan';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Card } from '@/ui/Layout';
import { Section } from '@/ui/Section';

/** What a loan costs: in money first, then as a yearly rate. */
export function LoanFigures({ cost }: { cost: LoanCost }): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const { terms, received, savingsBack } = cost;
  return (
    <>
      <SignFigure label={t('loan.interest')} figure={money(cost.cost)} testID="loan-interest" />
      <Card gap="s">
        <Fact
          label={t('loan.yearlyRate')}
          figure={yearlyRateText(translator, cost.yearlyRate)}
          testID="loan-yearly-rate"
        />
        {received < terms.amount && (
          <Fact label={t('loan.received')} figure={money(received)} testID="loan-received" />
        )}
        <Fact label={t('loan.total')} figure={money(cost.paid)} testID="loan-total" />
        {savingsBack > 0 && (
          <Fact label={t('loan.savingsBack')} figure={money(savingsBack)} testID="loan-savings-back" />
        )}
      </Card>
    </>
  );
}

const FIRST_PAYMENTS = 12;

export function Payments({ schedule }: Pick<LoanCost, 'schedule'>): ReactElement {
  const { t, money, day } = useTranslator();
  const [all, setAll] = useState(false);
  const shown = all ? schedule : schedule.slice(0, FIRST_PAYMENTS);
  return (
    <Section padded title={t('loan.schedule')}>
      {shown.map((due) => (
        <Fact key={due.date} label={day(due.date)} figure={money(amountOf(due))} />
      ))}
      {shown.length < schedule.length && (
        <Button
          small
          kind="plain"
          label={t('loan.allPayments', { all: schedule.length })}
          onPress={() => setAll(true)}
          testID="all-payments"
        />
      )}
    </Section>
  );
}
