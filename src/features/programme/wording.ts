import type { Month } from '@/books/calendar/day';
import type { Figure, Group, Measure } from '@/books/programme/group';
import { isEstimate, type MonthSummary } from '@/books/programme/summary';
import type { Reason, Visit } from '@/books/programme/visits';
import { ACTIVITIES } from '@/books/records/kinds';
import type { TextKey } from '@/i18n/translate';
import { Translator } from '@/i18n/translator';

const translators = new Map<string, Translator>();

/** The same language, with amounts in another currency. */
export function inCurrency({ language, region, locale }: Translator, currency: string): Translator {
  const key = `${locale} ${currency}`;
  const translator = translators.get(key) ?? new Translator(language, region, currency);
  translators.set(key, translator);
  return translator;
}

export const LABELS = {
  sales: 'summary.sales',
  costs: 'common.expenses',
  earned: 'reports.earned',
  takenHome: 'summary.takenHome',
  owedToMe: 'summary.owedToIt',
  iOwe: 'summary.itOwes',
  loans: 'home.loans',
  overdue: 'summary.overdue',
} as const satisfies Record<Measure, TextKey>;

export function marked({ amount, estimate }: Figure, show: Translator['money']): string {
  return `${estimate ? '≈\u00a0' : ''}${show(amount)}`;
}

/** A restored book may name its activity in its own words. */
export function activityName({ t }: Translator, activity: string): string {
  const known = ACTIVITIES.find((each) => each === activity);
  return known ? t(`activities.${known}`) : activity;
}

export interface MonthFact {
  field: keyof MonthSummary;
  label: string;
  figure: string;
}

/** Every field of a month in words. `show` writes an amount, for the eye or for a voice. */
export function monthFacts(
  translator: Translator,
  month: MonthSummary,
  show = translator.money,
): MonthFact[] {
  const { t, whole, day } = translator;
  const money = (label: TextKey, amount: number | null): [TextKey, string | null] => [
    label,
    amount === null ? null : show(amount),
  ];
  // The type makes sure that nothing can be added to a summary and not be shown.
  const facts: Record<Exclude<keyof MonthSummary, 'month'>, [TextKey, string | null]> = {
    sales: money(LABELS.sales, month.sales),
    otherIncome: money('types.otherIncome', month.otherIncome),
    costs: money(LABELS.costs, month.costs),
    earned: money(isEstimate(month) ? 'reports.earnedAbout' : LABELS.earned, month.earned),
    known: ['reports.howKnown', t(`reports.basis.${month.known}`)],
    takenHome: money(month.takenHome < 0 ? 'summary.putIn' : LABELS.takenHome, Math.abs(month.takenHome)),
    owedToMe: money(LABELS.owedToMe, month.owedToMe),
    iOwe: money(LABELS.iOwe, month.iOwe),
    loans: money(LABELS.loans, month.loans),
    overdue: money(LABELS.overdue, month.overdue),
    overdueInstalments: [
      'summary.overdueInstalments',
      month.overdueInstalments > 0 ? whole(month.overdueInstalments) : null,
    ],
    plannedIncome: money('summary.plannedIncome', month.plannedIncome),
    plannedCosts: money('summary.plannedCosts', month.plannedCosts),
    daysRecorded: ['summary.daysRecorded', whole(month.daysRecorded)],
    lastRecorded: ['summary.lastRecorded', month.lastRecorded && day(month.lastRecorded)],
  };
  return Object.entries(facts).flatMap(([field, [label, figure]]) =>
    figure === null ? [] : { field: field as keyof MonthSummary, label: t(label), figure },
  );
}

function describeMonths({ month }: Translator, from: Month, to: Month): string {
  return [...new Set([from, to])].map((end) => month(end, 'shortMonth')).join(' – ');
}

export function describeGroup(translator: Translator, { businesses, months }: Group): string {
  const count = translator.t('overview.businesses', {
    count: businesses,
    number: translator.whole(businesses),
  });
  return `${count} · ${describeMonths(translator, months[0]?.[0] ?? '', months[months.length - 1]?.[0] ?? '')}`;
}

/** The translator is in the business's currency. */
export function describeReason(translator: Translator, reason: Reason): string {
  const { t, money, day, whole } = translator;
  switch (reason.kind) {
    case 'stopped':
      return reason.lastRecorded
        ? t('overview.why.stopped', { day: day(reason.lastRecorded) })
        : t('overview.why.neverRecorded');
    case 'behind':
      return t('overview.why.behind', {
        count: reason.instalments,
        number: whole(reason.instalments),
        amount: money(reason.amount),
      });
    case 'silent':
      return t('overview.why.silent', { day: day(reason.since) });
    case 'losing':
    case 'takingHome': {
      const when = describeMonths(translator, reason.from, reason.to);
      const { earned, takenHome } = reason;
      return reason.kind === 'losing'
        ? t('overview.why.losing', { when, amount: marked({ ...earned, amount: -earned.amount }, money) })
        : t('overview.why.takingHome', {
            when,
            taken: marked(takenHome, money),
            earned: marked(earned, money),
          });
    }
  }
}

export function describeReasons(translator: Translator, { business, reasons }: Visit): string[] {
  return reasons.map((reason) => describeReason(inCurrency(translator, business.currency), reason));
}

export function describeVisits({ t, whole }: Translator, visits: readonly Visit[]): string {
  const number = whole(visits.filter(({ reasons }) => reasons.length > 0).length);
  return t('overview.toVisit', { number, all: whole(visits.length) });
}
