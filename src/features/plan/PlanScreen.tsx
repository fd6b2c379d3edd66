import Archive from '@icons/archive';
import FilePlus from '@icons/file-plus';
import type { ReactElement } from 'react';
import { useLive, useProfile } from '@/hooks/book';
import { useGo } from '@/hooks/navigation';
import { print } from '@/hooks/shareOrPrint';
import { useToday } from '@/hooks/today';
import { useAction, useOneAtATime } from '@/hooks/useAction';
import { useTranslator } from '@/i18n/useTranslator';
import { startNextPlan } from '@/store/commands/forecasts';
import { earlierPlans } from '@/store/commands/plan';
import { cashOutlook } from '@/store/queries/outlook';
import { Button, IconButton } from '@/ui/Button';
import { Later } from '@/ui/Later';
import { Card, Stack } from '@/ui/Layout';
import { ask, confirm } from '@/ui/overlays/overlays';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { ProgressBar } from '@/ui/Status';
import { Text } from '@/ui/Text';
import { CashAhead } from './CashAhead';
import { Comparison } from './Comparison';
import { Forecasts } from './Forecasts';
import { FundingRows } from './Funding';
import { Idea } from './Idea';
import { planDocument } from './planDocument';
import { Review } from './Review';
import { breakEvenSentence } from './sentences';
import { Startup } from './Startup';
import { percentDone } from './steps';

export default function PlanScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const today = useToday();
  const { name } = useProfile();
  const act = useAction();
  const once = useOneAtATime();
  const outlook = useLive(cashOutlook, today);
  const earlier = useLive(earlierPlans) ?? [];
  if (!outlook) return <Screen title={t('tabs.plan')} />;

  const { whole } = outlook;
  const { plan } = whole;
  const done = percentDone(whole);
  const printPlan = (): Promise<void> => print(planDocument(translator, name, whole, outlook, outlook));
  const startNext = (): Promise<unknown> => once(() => act(startNextPlan, { done: t('review.started') }));
  const askToStartNext = async (): Promise<unknown> =>
    (await confirm({
      title: t('review.newPlan'),
      message: t('review.newPlanIs'),
      label: t('review.newPlan'),
    })) && startNext();
  async function goThroughAgain(): Promise<void> {
    const anew = await ask({
      title: t('guide.which'),
      message: t('review.newPlanIs'),
      options: [
        { value: false, label: t('guide.changeThis'), kind: 'soft', testID: 'confirm' },
        { value: true, label: t('review.newPlan'), kind: 'soft', testID: 'guide-new-plan' },
      ],
    });
    if (anew === false || (anew && (await startNext()))) go.navigate('PlanGuide', { fromStart: true });
  }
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
      <Comparison whole={whole} />
      <Later>
        <Review outlook={outlook} onNextPlan={startNext} />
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
              onPress={goThroughAgain}
              testID="plan-guide"
            />
          )}
          {whole.months.length > 0 && (
            <Row
              title={t('review.newPlan')}
              look={{ shape: FilePlus }}
              onPress={askToStartNext}
              testID="new-plan"
            />
          )}
        </Card>
        <Idea plan={plan} />
        <Startup whole={whole}>
          <FundingRows outlook={outlook} />
        </Startup>
        <Forecasts outlook={outlook} />
        <CashAhead outlook={outlook} />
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
      </Later>
    </Screen>
  );
}
