import Archive from '@icons/archive';
import Info from '@icons/info';
import type { ReactElement } from 'react';
import { sum } from '@/books/numbers/money';
import { cashByMonth } from '@/books/plan/forecast';
import { fundingOf } from '@/books/plan/targets';
import { useLive, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { earlierPlans, getPlan } from '@/store/commands/plan';
import { cashOutlook } from '@/store/queries/outlook';
import { Button, IconButton } from '@/ui/Button';
import { Bars } from '@/ui/figures/Bars';
import { Card, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Callout, ProgressBar } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { Comparison } from './Comparison';
import { Forecasts } from './Forecasts';
import { Idea } from './Idea';
import { planDocument } from './planDocument';
import { Review } from './Review';
import { breakEvenSentence, cashBars, cashSentence } from './sentences';
import { Startup } from './Startup';
import { percentDone } from './steps';

export default function PlanScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const go = useGo();
  const today = useToday();
  const { name } = useProfile();
  const whole = useLive(getPlan);
  const outlook = useLive(cashOutlook, today);
  const earlier = useLive(earlierPlans) ?? [];
  if (!whole || !outlook) return <Screen title={t('tabs.plan')} />;

  const { plan, months, costs } = whole;
  const done = percentDone(whole);
  // Start-up money pays for start-up costs. Only what it leaves unpaid falls on the cash.
  const unfunded = Math.min(
    fundingOf(plan.numbers, costs, translator.digits).missing,
    sum(costs.map(({ bought, amount }) => (bought ? 0 : amount))),
  );
  const cash = cashByMonth(months, {
    ...outlook,
    cash: outlook.cash - unfunded,
    ownerPay: plan.numbers.ownerPay ?? 0,
  });
  const printPlan = (): Promise<void> => print(planDocument(translator, name, whole, cash, today));
  const progress = t('guide.done', { percent: t('common.percent', { value: done }) });
  const footer =
    done < 100 ? (
      <Button
        label={t(done === 0 ? 'guide.start' : 'guide.continue')}
        onPress={() => go.navigate('PlanGuide')}
        testID="plan-guide"
      />
    ) : (
      <Button icon={PICTURES.printer} label={t('common.print')} onPress={printPlan} testID="print" />
    );
  return (
    <Screen
      title={t('tabs.plan')}
      actions={
        done > 0 &&
        done < 100 && (
          <IconButton icon={PICTURES.printer} label={t('common.print')} onPress={printPlan} testID="print" />
        )
      }
      footer={footer}
    >
      {done < 100 && (
        <Stack gap="xs">
          <Text type="caption" colour="muted">
            {progress}
          </Text>
          <ProgressBar percent={done} label={progress} testID="plan-done" />
        </Stack>
      )}
      <Comparison months={months} />
      <Review months={months} />
      <Card flush>
        <Row
          title={t('price.title')}
          detail={breakEvenSentence(translator, plan.numbers)}
          look={{ shape: PICTURES.tag, tint: 'teal' }}
          onPress={() => go.navigate('PlanPrice')}
          testID="plan-price"
        />
        <Row
          title={t('loan.title')}
          look={lookOf({ kind: 'loan' })}
          onPress={() => go.navigate('PlanLoan')}
          testID="plan-loan"
        />
        {done === 100 && (
          <Row
            title={t('guide.again')}
            look={{ shape: PICTURES.graduationCap }}
            onPress={() => go.navigate('PlanGuide')}
            testID="plan-guide"
          />
        )}
      </Card>
      <Idea plan={plan} />
      <Startup whole={whole} />
      <Forecasts whole={whole} />
      {cash.length > 0 && (
        <Section padded title={t('plan.cash')}>
          <Callout
            icon={Info}
            tone={cash.some((month) => month.cash < 0) ? 'out' : 'in'}
            text={cashSentence(translator, cash)}
            testID="cash-outlook"
          />
          <Bars bars={cashBars(translator, cash)} />
          <Text type="caption" colour="muted">
            {`${t('plan.cashFrom')} ${unfunded > 0 ? t('plan.cashUnfunded', { amount: money(unfunded) }) : ''}`}
          </Text>
        </Section>
      )}
      {earlier.length > 0 && (
        <Section title={t('plan.earlier')}>
          {earlier.map(({ id, closedOn }) => (
            <Row
              key={id}
              title={t('plan.until', { day: translator.day(closedOn ?? today) })}
              look={{ shape: Archive, tint: 'neutral' }}
              onPress={() => go.navigate('EarlierPlan', { planId: id })}
              testID="earlier-plan"
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
