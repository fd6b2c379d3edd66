import { useState, type ReactElement } from 'react';
import { useLive, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { activityOf } from '@/presets/starterKits';
import { changePlan } from '@/store/commands/plan';
import type { Writer } from '@/store/database/writer';
import { cashOutlook, type PlanOutlook } from '@/store/queries/outlook';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Callout, ProgressBar } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { CountingFields } from './CountingFields';
import { FUNDING_FIELDS, FundingFields, fundingValues, saveFunding } from './Funding';
import { IdeaAnswer } from './Idea';
import { breakEvenSentence } from './sentences';
import { Startup } from './Startup';
import { IDEA, isAnswered, NO_PRODUCT, STEPS, type Step } from './steps';
import { useSettled } from '@/hooks/useSettled';

/** Each answer is saved on the way to the next question, so the path can be left and taken up again. */
function Question({
  outlook,
  step,
  onStep,
}: {
  outlook: PlanOutlook;
  step: Step;
  onStep: (by: number) => void;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const activity = activityOf(useProfile().activityType);
  const { whole, numbers } = outlook;
  const idea = IDEA.find((name) => name === step);
  const ofProduct = step === 'price' || step === 'cost' || step === 'perDay' ? step : undefined;
  const monthly = step === 'fixedCosts' || step === 'ownerPay' ? step : undefined;
  const [first = NO_PRODUCT, ...others] = numbers.products;
  const form = useRecordForm(
    {
      answer: idea ? whole.plan[idea] : '',
      figure: ofProduct ? first[ofProduct] : monthly ? numbers[monthly] : null,
      soldPer: numbers.soldPer,
      workingDays: numbers.workingDays,
      ...fundingValues(numbers),
    },
    {
      ...FUNDING_FIELDS,
      ...Object.fromEntries(
        [`numbers.products.0.${step}`, `numbers.${step}`].map((path) => [path, 'figure' as const]),
      ),
    },
  );
  const leave = useLeave(form.isDirty);
  const ready = useSettled() || form.isDirty();
  const { answer, figure, soldPer, workingDays } = form.values;

  function write(writer: Writer): Promise<unknown> {
    if (idea) return changePlan(writer, { [idea]: answer });
    if (step === 'funding') return saveFunding(writer, form.values);
    return changePlan(writer, {
      numbers: ofProduct
        ? { products: [{ ...first, [ofProduct]: figure }, ...others], soldPer, workingDays }
        : monthly
          ? { [monthly]: figure }
          : { nothingToBuy: true },
    });
  }
  const thenSaved = async (next: () => void, anyway = false): Promise<unknown> =>
    (!(anyway || form.isDirty()) || (await form.save(write, { done: t('common.saved') }))) && next();
  // Going on with nothing to buy, or with no money to find, is an answer.
  const answersNone = (step === 'startup' || step === 'funding') && !isAnswered(whole, step);
  const place = STEPS.indexOf(step);
  const progress = t('count.progress', { place: place + 1, all: STEPS.length });
  const footer = (
    <Inline>
      {place > 0 && (
        <Button
          grow
          kind="soft"
          label={t('common.previous')}
          onPress={() => thenSaved(() => onStep(-1))}
          testID="previous"
        />
      )}
      <Button
        grow
        label={t(answersNone && step === 'startup' ? 'guide.nothingToBuy' : 'common.next')}
        disabled={!ready}
        onPress={() =>
          thenSaved(
            () => (step === 'forecast' ? leave(() => go.replace('PlanFill')) : onStep(1)),
            answersNone,
          )
        }
        testID="next"
      />
    </Inline>
  );
  const example = (name: 'unit' | 'fixedCosts' | 'needs'): string =>
    t('guide.example', { example: t(`plan.examples.${activity}.${name}`) });
  return (
    <Screen title={progress} onBack={() => thenSaved(leave)} footer={footer}>
      <ProgressBar percent={(100 * place) / STEPS.length} label={progress} />
      <Heading type="title" maxFontSizeMultiplier={1.4}>
        {t(step === 'perDay' && soldPer === 'month' ? 'guide.ask.perMonth' : `guide.ask.${step}`)}
      </Heading>
      {idea && <IdeaAnswer name={idea} {...form.field('answer')} />}
      {ofProduct && (
        <NumberField
          kind={ofProduct === 'perDay' ? 'quantity' : 'price'}
          label={t(ofProduct === 'perDay' ? `price.sold.${soldPer}` : `price.${ofProduct}`)}
          {...form.field('figure')}
        />
      )}
      {step === 'perDay' && (
        <CountingFields soldPer={form.field('soldPer')} workingDays={form.field('workingDays')} />
      )}
      {monthly && <NumberField kind="amount" label={t(`price.${monthly}`)} {...form.field('figure')} />}
      {step === 'startup' && <Startup whole={whole} />}
      {step === 'funding' && <FundingFields outlook={outlook} form={form} />}
      {step === 'forecast' && (
        <Callout icon={PICTURES.tag} text={breakEvenSentence(translator, numbers)} testID="break-even" />
      )}
      {!idea && step !== 'perDay' && (
        <Text colour="muted">
          {ofProduct
            ? example('unit')
            : step === 'fixedCosts'
              ? example(step)
              : step === 'startup'
                ? example('needs')
                : t(`guide.hints.${step as 'ownerPay' | 'funding' | 'forecast'}`)}
        </Text>
      )}
    </Screen>
  );
}

export default function GuideScreen(): ReactElement | null {
  const outlook = useLive(cashOutlook, useToday());
  const [place, setPlace] = useState(useParams<'PlanGuide'>()?.fromStart ? 0 : undefined);
  if (outlook && place === undefined)
    setPlace(
      Math.max(
        0,
        STEPS.findIndex((step) => !isAnswered(outlook.whole, step)),
      ),
    );
  const step = STEPS[place ?? -1];
  return outlook && step ? (
    <Question key={step} outlook={outlook} step={step} onStep={(by) => setPlace(STEPS.indexOf(step) + by)} />
  ) : null;
}
