import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import type { Quote } from '@/books/records/account';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import type { Bound } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';

const QUOTED = ['month', 'year', 'payment'] as const;
const EXTRAS = ['fee', 'grace', 'deposit', 'savings'] as const;

/** A quote as a form holds it. `rate` is by the month or the year, as `quoted` says. */
export type QuoteValues = Pick<Quote, 'every' | 'method' | 'graceInterest'> & {
  quoted: (typeof QUOTED)[number];
} & Record<'months' | 'rate' | 'payment' | (typeof EXTRAS)[number], number | null>;

/** For a form's `fieldFor`. */
export const QUOTE_FIELDS = { yearlyRate: 'rate' } as const;

export function quoteValues(quote: Quote | null): QuoteValues {
  const { yearlyRate = null, payment = null } = quote ?? {};
  return {
    months: quote?.months ?? null,
    every: quote?.every ?? 'month',
    quoted: payment !== null ? 'payment' : yearlyRate === null ? 'month' : 'year',
    rate: payment === null ? (yearlyRate ?? quote?.rate ?? null) : null,
    payment,
    method: quote?.method ?? 'flat',
    fee: quote?.fee || null,
    deposit: quote?.deposit || null,
    savings: quote?.savings || null,
    grace: quote?.grace || null,
    graceInterest: quote?.graceInterest ?? 'paid',
  };
}

/** Not yet checked. A figure that the chosen way of quoting needs stays empty, so that it is asked for. */
export function typedQuote(values: QuoteValues): Quote {
  const { months, every, quoted, method, graceInterest } = values;
  const given = quoted === 'payment' ? values.payment : values.rate;
  return {
    ...{ months: months as number, every, method, graceInterest },
    rate: quoted === 'month' || (quoted === 'year' && given === null) ? (given as number) : 0,
    yearlyRate: quoted === 'year' ? given : null,
    payment: quoted === 'payment' ? (given ?? 0) : null,
    fee: values.fee ?? 0,
    deposit: values.deposit ?? 0,
    savings: values.savings ?? 0,
    grace: values.grace ?? 0,
  };
}

export function isQuoteBlank(values: QuoteValues): boolean {
  return (['months', 'rate', 'payment', ...EXTRAS] as const).every((name) => values[name] === null);
}

export type QuoteField = <Name extends keyof QuoteValues>(name: Name) => Bound<QuoteValues[Name]>;

/** A loan's terms, in whichever way the lender gives them. Each field has the test id `loan-<name>`. */
export function QuoteFields({ values, field }: { values: QuoteValues; field: QuoteField }): ReactElement {
  const { t } = useTranslator();
  const [opened, setOpened] = useState(false);
  const { every, quoted, grace } = values;
  const hasExtras = EXTRAS.some((name) => values[name] !== null);
  if (hasExtras && !opened) setOpened(true);
  const bound: QuoteField = (name) => ({ ...field(name), testID: `loan-${field(name).testID}` });
  return (
    <>
      <Choice
        label={t('loan.every')}
        options={(['month', 'week'] as const).map((value) => ({ value, label: t(`loan.everyOne.${value}`) }))}
        {...bound('every')}
      />
      <Choice
        label={t('loan.quoted')}
        options={QUOTED.map((value) => ({ value, label: t(`loan.quotedAs.${value}`) }))}
        {...bound('quoted')}
      />
      <Inline wrap>
        <NumberField
          grow
          kind="whole"
          label={t(every === 'week' ? 'loan.weeks' : 'loan.months')}
          {...bound('months')}
        />
        {quoted === 'payment' ? (
          <NumberField key="payment" grow kind="amount" label={t('loan.eachPayment')} {...bound('payment')} />
        ) : (
          <NumberField
            key="rate"
            grow
            kind="quantity"
            unit="%"
            label={t(quoted === 'year' ? 'loan.ratePerYear' : 'loan.rate')}
            {...bound('rate')}
          />
        )}
      </Inline>
      {quoted !== 'payment' && (
        <Choice
          label={t('loan.method')}
          options={(['flat', 'declining'] as const).map((value) => ({
            value,
            label: t(`loan.methods.${value}`),
          }))}
          {...bound('method')}
        />
      )}
      {!opened && (
        <Button
          small
          kind="soft"
          icon={Plus}
          label={t('loan.more')}
          onPress={() => setOpened(true)}
          testID="loan-more"
        />
      )}
      {opened && (
        <>
          <NumberField kind="amount" placeholder="0" label={t('loan.fee')} {...bound('fee')} />
          <NumberField kind="amount" placeholder="0" label={t('loan.deposit')} {...bound('deposit')} />
          <NumberField kind="amount" placeholder="0" label={t('loan.savings')} {...bound('savings')} />
          <NumberField kind="whole" placeholder="0" label={t(`loan.grace.${every}`)} {...bound('grace')} />
        </>
      )}
      {!!grace && quoted !== 'payment' && (
        <Choice
          label={t('loan.inGrace')}
          options={(['paid', 'later'] as const).map((value) => ({
            value,
            label: t(`loan.graceInterest.${value}`),
          }))}
          {...bound('graceInterest')}
        />
      )}
    </>
  );
}
