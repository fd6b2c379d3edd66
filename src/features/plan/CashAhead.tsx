import Info from '@icons/info';
import type { ReactElement } from 'react';
import type { Bar } from '@/books/figures/chart';
import { isUnderWay, project, type Outlook, type Projection } from '@/books/plan/projection';
import { useTranslator } from '@/i18n/useTranslator';
import { Bars } from '@/ui/figures/Bars';
import { Section } from '@/ui/Section';
import { Callout } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { cashNotes, cashSentence, joined, monthName } from './sentences';

export function CashCallout({
  projection,
  testID,
}: {
  projection: Projection;
  testID: string;
}): ReactElement {
  const tone = projection.shortage ? 'out' : projection.lasts ? 'in' : 'warning';
  return <Callout icon={Info} tone={tone} text={cashSentence(useTranslator(), projection)} testID={testID} />;
}

/** The projection: each month's cash, with its result and what is still owed. */
export function CashAhead({ outlook }: { outlook: Outlook }): ReactElement | null {
  const translator = useTranslator();
  const { t, money, labelled } = translator;
  const projection = project(outlook);
  if (projection.months.length === 0) return null;
  const bars = projection.months.map(({ month, cash, result, debts }): Bar => ({
    label: monthName(translator, month),
    value: cash,
    tone: cash < 0 ? 'out' : 'accent',
    detail: [
      labelled(t(isUnderWay(outlook, month) ? 'plan.resultToCome' : 'plan.result'), money(result)),
      ...(debts > 0 ? [labelled(t('plan.debts'), money(debts))] : []),
    ].join(' · '),
    testID: `cash-${month}`,
  }));
  return (
    <Section padded title={t('plan.cash')}>
      <CashCallout projection={projection} testID="cash-outlook" />
      <Bars bars={bars} />
      <Text type="caption" colour="muted" testID="cash-notes">
        {joined(cashNotes(translator, outlook, projection))}
      </Text>
    </Section>
  );
}
