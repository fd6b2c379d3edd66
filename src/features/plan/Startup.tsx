import Check from '@icons/check';
import Plus from '@icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { totalOf } from '@/books/numbers/money';
import { useTranslator } from '@/i18n/useTranslator';
import type { WholePlan } from '@/store/commands/plan';
import { Divider } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { CostSheet } from './CostSheet';

type Cost = WholePlan['costs'][number];

export function Startup({
  whole: { plan, costs },
  children,
}: {
  whole: WholePlan;
  children?: ReactNode;
}): ReactElement {
  const { t, money } = useTranslator();
  const [sheet, setSheet] = useState<Cost | 'new'>();
  const opens = (what: Cost | 'new'): (() => void) | undefined =>
    plan.closedOn ? undefined : () => setSheet(what);
  return (
    <Section title={t('plan.startup')}>
      {costs.map((cost) => (
        <Row
          key={cost.id}
          title={cost.label}
          detail={cost.bought ? t('plan.bought') : undefined}
          look={cost.bought ? { shape: Check, tint: 'in' } : { shape: PICTURES.shoppingCart }}
          figure={money(cost.amount)}
          onPress={opens(cost)}
          testID="startup-cost"
        />
      ))}
      {!plan.closedOn && (
        <Row
          title={t('plan.addCost')}
          look={{ shape: Plus, tint: 'neutral' }}
          onPress={opens('new')}
          testID="add-startup-cost"
        />
      )}
      <Divider />
      <Row title={t('common.total')} figure={money(totalOf(costs))} figureTestID="startup-total" />
      {children}
      {sheet && <CostSheet cost={sheet === 'new' ? undefined : sheet} onClose={() => setSheet(undefined)} />}
    </Section>
  );
}
