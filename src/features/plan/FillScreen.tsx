import Info from '@icons/info';
import Down from '@icons/trending-down';
import Up from '@icons/trending-up';
import type { ReactElement } from 'react';
import type { Month } from '@/books/calendar/day';
import { SEASON_PERCENT } from '@/books/plan/forecast';
import type { PlanNumbers } from '@/books/plan/records';
import { usualMonth } from '@/books/plan/targets';
import { usualTrade, type Base } from '@/books/plan/trade';
import { useOnceShared } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { checkUsual, fillFromUsual, openMonths } from '@/store/commands/forecasts';
import { cashOutlook } from '@/store/queries/outlook';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Choice } from '@/ui/fields/Choice';
import { Field } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';
import { ask } from '@/ui/overlays/overlays';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { monthName } from './sentences';
import { useSettled } from '@/hooks/useSettled';

type Source = 'answers' | 'recent';

function FillForm({
  numbers,
  months,
  byHand,
  bases,
}: {
  numbers: PlanNumbers;
  months: Month[];
  byHand: Month[];
  bases: Record<Source, Base | null>;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const sources = (['answers', 'recent'] as const).filter((source) => bases[source]);
  const from = (source?: Source): { source: Source | null } & Record<'income' | 'costs', number | null> => ({
    source: source ?? null,
    income: (source && bases[source]?.income) ?? null,
    costs: (source && bases[source]?.costs) ?? null,
  });
  const form = useRecordForm({
    ...from(sources[0]),
    goodMonths: numbers.goodMonths,
    slowMonths: numbers.slowMonths,
  });
  const leave = useLeave(form.isDirty);
  const settled = useSettled();
  const { source, income, costs, ...seasons } = form.values;

  /** A tap goes from usual to good to slow, and round again. */
  function turn(number: number): void {
    const without = (list: number[]): number[] => list.filter((other) => other !== number);
    const [good, slow] = [seasons.goodMonths.includes(number), seasons.slowMonths.includes(number)];
    form.set({
      goodMonths: good || slow ? without(seasons.goodMonths) : [...seasons.goodMonths, number],
      slowMonths: good ? [...seasons.slowMonths, number] : without(seasons.slowMonths),
    });
  }
  const usual = { income, costs: costs ?? 0, goods: (source && bases[source]?.goods) || 0 } as Base;

  /** Null if she backs out. */
  function monthsToKeep(): Promise<Month[] | null> {
    return ask({
      title: t('fill.byHand', { count: byHand.length }),
      message: byHand.map((month) => monthName(translator, month)).join(', '),
      options: [
        { value: byHand, label: t('fill.keepMine'), kind: 'main', testID: 'keep-months' },
        { value: [], label: t('fill.replaceMine'), kind: 'soft', testID: 'confirm' },
      ],
    });
  }
  async function save(): Promise<void> {
    // A fault in the figures is shown before any question.
    if (!(await form.save(async () => checkUsual(usual)))) return;
    const keep = byHand.length > 0 ? await monthsToKeep() : [];
    const done = (count: number): string => t('fill.done', { count });
    if (keep && (await form.save((writer) => fillFromUsual(writer, usual, seasons, keep), { done }))) leave();
  }
  if (months.length === 0) {
    return (
      <Screen title={t('fill.title')}>
        <Callout icon={Info} text={t('review.yearOver')} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('fill.title')}
      footer={
        <Button
          label={t('fill.go', { count: months.length })}
          onPress={save}
          disabled={!settled && !form.isDirty()}
          testID="save"
        />
      }
    >
      {sources.length > 1 && (
        <Choice
          label={t('fill.from')}
          value={source}
          options={sources.map((value) => ({ value, label: t(`fill.sources.${value}`) }))}
          onChange={(next) => form.set(from(next))}
          testID="source"
        />
      )}
      <Inline wrap>
        <NumberField grow kind="amount" label={t('fill.income')} {...form.field('income')} />
        <NumberField grow kind="amount" label={t('fill.costs')} {...form.field('costs')} />
      </Inline>
      <Field
        label={t('fill.seasons')}
        hint={t('fill.seasonsMean', { percent: t('common.percent', { value: SEASON_PERCENT }) })}
      >
        <Inline wrap>
          {months.map((month) => {
            const number = Number(month.slice(5));
            const season = seasons.goodMonths.includes(number)
              ? 'good'
              : seasons.slowMonths.includes(number)
                ? 'slow'
                : undefined;
            const name = capitalised(translator.month(month, 'monthOnly'));
            return (
              <Chip
                key={month}
                label={season ? `${name} · ${t(`fill.${season}`)}` : name}
                icon={season && { good: Up, slow: Down }[season]}
                selected={!!season}
                onPress={() => turn(number)}
                testID={`season-${month}`}
                style={{ flexGrow: 1, minWidth: '45%' }}
              />
            );
          })}
        </Inline>
      </Field>
    </Screen>
  );
}

export default function FillScreen(): ReactElement | null {
  const outlook = useOnceShared(cashOutlook, useToday());
  if (!outlook) return null;
  const { numbers, whole, ahead, recent, today, digits } = outlook;
  return (
    <FillForm
      numbers={numbers}
      months={openMonths(whole.months, today)}
      byHand={ahead.flatMap(({ month, origin }) => (origin === 'hand' ? month : []))}
      bases={{ answers: usualMonth(numbers, digits), recent: usualTrade(recent, digits) }}
    />
  );
}
