import Info from '@icons/info';
import Down from '@icons/trending-down';
import Up from '@icons/trending-up';
import type { ReactElement } from 'react';
import type { Month } from '@/books/calendar/day';
import { SEASON_PERCENT, type Base } from '@/books/plan/forecast';
import type { PlanNumbers } from '@/books/plan/records';
import { usualMonth } from '@/books/plan/targets';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { fillFromUsual, getPlan, openMonths } from '@/store/commands/plan';
import type { Writer } from '@/store/database/writer';
import { recentMonth } from '@/store/queries/outlook';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Choice } from '@/ui/fields/Choice';
import { Field } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';

type Source = 'answers' | 'recent';

function FillForm({
  numbers,
  months,
  bases,
}: {
  numbers: PlanNumbers;
  months: Month[];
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
  const write = (writer: Writer): Promise<void> => fillFromUsual(writer, months, usual, seasons);
  const save = async (): Promise<unknown> =>
    (await form.save(write, { done: t('fill.done', { count: months.length }) })) && leave();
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
      footer={<Button label={t('fill.go', { count: months.length })} onPress={save} testID="save" />}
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
  const { digits } = useTranslator();
  const today = useToday();
  const [whole, months, recent] = [
    useOnce(getPlan),
    useOnce(openMonths, today),
    useOnce(recentMonth, today, digits),
  ];
  if (!whole || !months || recent === undefined) return null;
  return (
    <FillForm
      numbers={whole.plan.numbers}
      months={months}
      bases={{ answers: usualMonth(whole.plan.numbers, digits), recent }}
    />
  );
}
