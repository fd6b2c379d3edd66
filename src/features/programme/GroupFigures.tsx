import { useState, type ReactElement } from 'react';
import { monthOf } from '@/books/calendar/day';
import { clamp } from '@/books/estimate/statistics';
import { FLOWS, groupMonth, MEASURES, type Group } from '@/books/programme/group';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Card, Divider, Stack } from '@/ui/Layout';
import { Figure, Text } from '@/ui/Text';
import { MonthCard } from './MonthCard';
import { describeGroup, inCurrency, LABELS, marked } from './wording';

export function GroupSign({ group }: { group: Group }): ReactElement {
  const translator = inCurrency(useTranslator(), group.currency);
  return (
    <SignFigure
      label={translator.t('overview.allSales')}
      figure={marked(group.totals.sales, translator.money)}
      testID="overview-sales"
    >
      <Text type="caption" colour="onSignMuted" testID="overview-count">
        {describeGroup(translator, group)}
      </Text>
    </SignFigure>
  );
}

/** The totals of all months, and each month's totals and medians. */
export function GroupFigures({ group }: { group: Group }): ReactElement {
  const { t, money, whole, labelled } = inCurrency(useTranslator(), group.currency);
  const now = monthOf(useToday());
  const [picked, pick] = useState<number>();
  const begun = group.months.filter(([each]) => each <= now).length;
  const place = clamp(picked ?? begun - 1, 0, group.months.length - 1);
  const [month = '', held = []] = group.months[place] ?? [];
  const { businesses, recording, figures } = groupMonth(month, held);
  return (
    <>
      <Card gap="xs">
        <Text type="strong">{t('overview.allMonths')}</Text>
        {FLOWS.map((flow) => (
          <Fact
            key={flow}
            label={t(LABELS[flow])}
            figure={marked(group.totals[flow], money)}
            testID={`all-${flow}`}
          />
        ))}
      </Card>
      <MonthCard
        months={group.months.map(([each]) => each)}
        place={place}
        onChange={pick}
        testID="group-month"
      >
        <Fact
          label={t('overview.recording')}
          figure={`${whole(recording)} / ${whole(businesses)}`}
          testID="recording"
        />
        {MEASURES.map((measure) => {
          const { total, median } = figures[measure];
          return (
            <Stack key={measure} gap="none">
              <Fact label={t(LABELS[measure])} figure={marked(total, money)} testID={`total-${measure}`} />
              {median && (
                <Figure type="caption" colour="muted" align="right" testID={`median-${measure}`}>
                  {labelled(t('overview.median'), marked(median, money))}
                </Figure>
              )}
            </Stack>
          );
        })}
        <Divider />
        <Text type="caption" colour="muted">
          {t('overview.notes')}
        </Text>
      </MonthCard>
    </>
  );
}
