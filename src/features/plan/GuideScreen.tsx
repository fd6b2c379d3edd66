import { useState, type ReactElement } from 'react';
import { useLive, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo } from '@/hooks/navigation';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { activityOf } from '@/presets/starterKits';
import { changePlan, getPlan, type WholePlan } from '@/store/commands/plan';
import type { Writer } from '@/store/database/writer';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Inline } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Screen } from '@/ui/Screen';
import { Callout, ProgressBar } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { IdeaAnswer } from './Idea';
import { breakEvenSentence } from './sentences';
import { SourceFields, Startup } from './Startup';
import { IDEA, isAnswered, NO_PRODUCT, STEPS, type Step } from './steps';

/** Each answer is saved on the way to the next question, so the path can be left and taken up again. */
function Question({
  whole,
  step,
  onStep,
}: {
  whole: WholePlan;
  step: Step;
  onStep: (by: number) => void;
}): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const activity = activityOf(useProfile().activityType);
  const { numbers } = whole.plan;
  const idea = IDEA.find((name) => name === step);
  const ofProduct = step === 'price' || step === 'cost' || step === 'perDay' ? step : undefined;
  const monthly = step === 'fixedCosts' || step === 'ownerPay' ? step : undefined;
  const [first = NO_PRODUCT, ...others] = numbers.products;
  const form = useRecordForm(
    {
      answer: idea ? whole.plan[idea] : '',
      figure: ofProduct ? first[ofProduct] : monthly ? numbers[monthly] : null,
      ownSavings: numbers.ownSavings,
      grant: numbers.grant,
      loan: numbers.loan,
    },
    Object.fromEntries([`numbers.products.0.${step}`, `numbers.${step}`].map((path) => [path, 'figure'])),
  );
  const leave = useLeave(form.isDirty);
  const { answer, figure, ...sources } = form.values;

  function write(writer: Writer): Promise<unknown> {
    if (idea) return changePlan(writer, { [idea]: answer });
    return changePlan(writer, {
      numbers: ofProduct
        ? { products: [{ ...first, [ofProduct]: figure }, ...others] }
        : monthly
          ? { [monthly]: figure }
          : sources,
    });
  }
  const thenSaved = async (next: () => void): Promise<unknown> =>
    (!form.isDirty() || (await form.save(write, { done: t('common.saved') }))) && next();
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
        label={t('common.next')}
        onPress={() =>
          thenSaved(() => (step === 'forecast' ? leave(() => go.replace('PlanFill')) : onStep(1)))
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
        {t(`guide.ask.${step}`)}
      </Heading>
      {idea && <IdeaAnswer name={idea} {...form.field('answer')} />}
      {ofProduct && (
        <NumberField
          kind={ofProduct === 'perDay' ? 'quantity' : 'price'}
          label={t(`price.${ofProduct}`)}
          {...form.field('figure')}
        />
      )}
      {monthly && <NumberField kind="amount" label={t(`price.${monthly}`)} {...form.field('figure')} />}
      {step === 'startup' && <Startup whole={whole} withFunding={false} />}
      {step === 'funding' && <SourceFields field={form.field} />}
      {step === 'forecast' && (
        <Callout icon={PICTURES.tag} text={breakEvenSentence(translator, numbers)} testID="break-even" />
      )}
      {!idea && (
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
  const whole = useLive(getPlan);
  const [place, setPlace] = useState<number>();
  if (whole && place === undefined)
    setPlace(
      Math.max(
        0,
        STEPS.findIndex((step) => !isAnswered(whole, step)),
      ),
    );
  const step = STEPS[place ?? -1];
  return whole && step ? (
    <Question key={step} whole={whole} step={step} onStep={(by) => setPlace(STEPS.indexOf(step) + by)} />
  ) : null;
}
