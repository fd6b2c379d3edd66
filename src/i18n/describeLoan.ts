import type { Quote } from '@/books/records/account';
import type { Translator } from './translator';

export function yearlyRateText({ t, quantity }: Translator, percent: number): string {
  return t('common.percent', { value: quantity(Math.round(percent * 1000)) });
}

/** A loan's terms in a line: `12 monthly payments · 2% a month, flat · fee 10`. */
export function describeQuote({ t, money, quantity }: Translator, quote: Quote): string {
  const { months, every, rate, yearlyRate, payment, method, fee, deposit, savings, grace } = quote;
  return [
    t(`loan.says.payments.${every}`, { count: months }),
    payment === null &&
      t(`loan.says.rate.${yearlyRate === null ? 'month' : 'year'}`, {
        rate: t('common.percent', { value: quantity(yearlyRate ?? rate) }),
        method: t(`loan.says.${method}`),
      }),
    grace > 0 && t(`loan.says.grace.${every}`, { count: grace }),
    fee > 0 && t('loan.says.fee', { amount: money(fee) }),
    deposit > 0 && t('loan.says.deposit', { amount: money(deposit) }),
    savings > 0 && t('loan.says.savings', { amount: money(savings) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
