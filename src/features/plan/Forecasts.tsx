import Plus from '@icons/plus';
import Wand from '@icons/wand-sparkles';
import { useState, type ReactElement } from 'react';
import { addMonths, monthOf } from '@/books/calendar/day';
import { isPartMonth } from '@/books/plan/pace';
import { MAX_FORECASTS, type Forecast } from '@/books/plan/records';
import { newId } from '@/books/records/id';
import { useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { saveForecast } from '@/store/commands/plan';
import type { PlanOutlook } from '@/store/queries/outlook';
import { Field } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { Stepper } from '@/ui/fields/Stepper';
import { Card, Divider, Inline } from '@/ui/Layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { FormSheet } from '@/widgets/FormSheet';
import { DeleteButton } from '@/widgets/RemoveButton';
import { monthName, unlikeSentence } from './sentences';

function ForecastSheet({
  row,
  month,
  onClose,
}: {
  row?: Forecast;
  month: string;
  onClose: () => void;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const { startDate } = useProfile();
  const form = useRecordForm({
    id: row?.id ?? newId(),
    month: row?.month ?? month,
    expectedIncome: row?.expectedIncome ?? null,
    expectedCosts: row?.expectedCosts ?? null,
  });
  const { values } = form;
  const forecast = {
    ...values,
    expectedIncome: values.expectedIncome ?? 0,
    expectedCosts: values.expectedCosts ?? 0,
  };
  return (
    <FormSheet
      title={t('plan.forecast')}
      form={form}
      command={(writer) => saveForecast(writer, forecast)}
      onClose={onClose}
    >
      <Field
        label={t('reports.periods.month')}
        hint={
          isPartMonth(values.month, startDate)
            ? t('plan.partMonth', { day: translator.day(startDate, 'short') })
            : undefined
        }
        error={form.field('month').error}
        testID="month"
      >
        <Card flush>
          <Stepper
            label={capitalised(translator.month(values.month))}
            onStep={(by) => form.set({ month: addMonths(values.month, by) })}
            testID="month"
          />
        </Card>
      </Field>
      <NumberField kind="amount" label={t('plan.expectedIncome')} {...form.field('expectedIncome')} />
      <NumberField kind="amount" label={t('plan.expectedCosts')} {...form.field('expectedCosts')} />
      {row && <DeleteButton command={(writer) => writer.remove('forecasts', [row.id])} onGone={onClose} />}
    </FormSheet>
  );
}

const CELL = { minWidth: '30%', flexGrow: 1 } as const;
const LINE = { paddingHorizontal: space.l, paddingVertical: space.xs } as const;

export function Forecasts({ outlook }: { outlook: PlanOutlook }): ReactElement {
  const translator = useTranslator();
  const { t, amount } = translator;
  const go = useGo();
  const now = monthOf(useToday());
  const { months } = outlook.whole;
  const unlike = unlikeSentence(translator, outlook);
  const [edited, setEdited] = useState<Forecast | 'new'>();
  const free =
    Array.from({ length: MAX_FORECASTS + 1 }, (_, place) => addMonths(now, place)).find(
      (month) => !months.some((row) => row.month === month),
    ) ?? now;
  return (
    <Section title={t('plan.forecast')}>
      {months.length > 0 && (
        <Inline wrap gap="xs" style={[LINE, { paddingTop: space.m }]}>
          {[translator.symbol, t('common.income'), t('reports.costs')].map((heading, place) => (
            <Text
              key={place}
              type="label"
              colour="muted"
              align={place > 0 ? 'right' : undefined}
              style={CELL}
            >
              {heading}
            </Text>
          ))}
        </Inline>
      )}
      {months.map((row) => (
        <Touchable key={row.id} onPress={() => setEdited(row)} testID={`forecast-${row.month}`} style={LINE}>
          <Inline wrap gap="xs">
            <Text type={row.month === now ? 'strong' : 'body'} style={CELL}>
              {monthName(translator, row.month)}
            </Text>
            <Figure colour="in" align="right" style={CELL}>
              {amount(row.expectedIncome)}
            </Figure>
            <Figure colour="out" align="right" style={CELL}>
              {amount(row.expectedCosts)}
            </Figure>
          </Inline>
        </Touchable>
      ))}
      {!!unlike && (
        <Text type="caption" colour="warning" style={LINE} testID="unlike-answers">
          {unlike}
        </Text>
      )}
      {months.length > 0 && <Divider />}
      {months.length < MAX_FORECASTS && (
        <Row
          title={t('plan.addMonth')}
          look={{ shape: Plus, tint: 'neutral' }}
          onPress={() => setEdited('new')}
          testID="add-forecast"
        />
      )}
      <Row
        title={t('fill.title')}
        look={{ shape: Wand }}
        onPress={() => go.navigate('PlanFill')}
        testID="plan-fill"
      />
      {edited && (
        <ForecastSheet
          row={edited === 'new' ? undefined : edited}
          month={free}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Section>
  );
}
