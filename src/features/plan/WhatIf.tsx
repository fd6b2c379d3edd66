import Minus from '@icons/minus';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import isEqual from 'react-fast-compare';
import type { Scale } from '@/books/figures/chart';
import { ONE, type Thousandths } from '@/books/numbers/money';
import { leftOver, monthlyPayments, project, withAnswers, type Outlook } from '@/books/plan/projection';
import type { Product } from '@/books/plan/records';
import { breakEven, triedAt, usualMonth, type PriceAnswers, type Tried } from '@/books/plan/targets';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '@/ui/Button';
import { BarShape } from '@/ui/figures/Bars';
import { Fact } from '@/ui/figures/Fact';
import { Card, Divider, Inline, Sign, Stack } from '@/ui/Layout';
import { Figure, Heading, Text } from '@/ui/Text';
import { CashCallout } from './CashAhead';
import { breakEvenSentence, signedPercent, unlikeSentence } from './sentences';

const STEP = 5;
const LEAST = -95;
const FIGURES = ['price', 'cost', 'perDay'] as const;

/** A figure of every product, moved by so many percent from what was typed. */
interface Trial {
  percent: number;
  typed: (number | null)[];
}

/** The buttons change the form's own figures, so Save keeps what is shown. Typing a figure ends its trial. */
function Trials({ answers: { products, soldPer }, onTry }: Omit<Props, 'outlook'>): ReactElement {
  const translator = useTranslator();
  const { t, digits } = translator;
  const [trials, setTrials] = useState<Partial<Record<Tried, Trial>>>({});
  const valuesOf = (figure: Tried, { typed, percent }: Trial): (number | null)[] =>
    typed.map((value) => triedAt(value, figure, percent, digits));
  function trialOf(figure: Tried): Trial {
    const [trial, now] = [trials[figure], products.map((product) => product[figure])];
    return trial && isEqual(valuesOf(figure, trial), now) ? trial : { percent: 0, typed: now };
  }
  function move(figure: Tried, by: number): void {
    const { typed, percent } = trialOf(figure);
    const trial = { typed, percent: Math.max(LEAST, percent + by) };
    const values = valuesOf(figure, trial);
    setTrials({ ...trials, [figure]: trial });
    onTry(products.map((product, place) => ({ ...product, [figure]: values[place] ?? null })));
  }
  return (
    <>
      <Heading type="strong">{t('price.whatIf')}</Heading>
      {FIGURES.map((figure) => {
        const what = t(figure === 'perDay' ? `price.sold.${soldPer}` : `price.${figure}`);
        return (
          <Inline key={figure} wrap apart gap="none">
            <Text>{what}</Text>
            <Inline gap="none">
              <IconButton
                icon={Minus}
                colour="accent"
                label={t('price.lower', { what })}
                onPress={() => move(figure, -STEP)}
                testID={`lower-${figure}`}
              />
              <Stack style={{ minWidth: 52 }}>
                <Figure align="center" testID={`tried-${figure}`}>
                  {signedPercent(translator, trialOf(figure).percent)}
                </Figure>
              </Stack>
              <IconButton
                icon={Plus}
                colour="accent"
                label={t('price.raise', { what })}
                onPress={() => move(figure, STEP)}
                testID={`raise-${figure}`}
              />
            </Inline>
          </Inline>
        );
      })}
      {FIGURES.some((figure) => trialOf(figure).percent !== 0) && (
        <Text type="caption" colour="muted">
          {t('price.saveKeeps')}
        </Text>
      )}
    </>
  );
}

interface Props {
  outlook: Outlook;
  answers: PriceAnswers;
  onTry: (products: Product[]) => void;
}

/** The answer as a sentence and a picture, and the plan's cash, which move as the user tries other figures. */
export function WhatIf({ outlook, answers, onTry }: Props): ReactElement {
  const translator = useTranslator();
  const { t, money, whole, quantity } = translator;
  const answer = breakEven(answers);
  const month = usualMonth(answers, translator.digits);
  const tried = month && withAnswers(outlook, answers);
  const projection = tried && project(tried);
  const per = answer.kind === 'units' ? answer.per : answers.soldPer;
  const needed = answer.kind === 'units' ? answer.units : 0;
  const expected = Math.round((month?.unitsPerMonth ?? 0) / (per === 'day' ? answers.workingDays : 1));
  const scale: Scale = [0, Math.max(1, needed, expected / ONE)];
  const left = (label: string, amount: Thousandths, testID: string): ReactElement => (
    <Fact label={label} figure={money(amount)} colour={amount < 0 ? 'out' : 'in'} testID={testID} />
  );
  const unlike = tried && unlikeSentence(translator, tried);
  return (
    <>
      <Sign>
        <Text
          type="strong"
          colour="onSign"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          testID="break-even"
        >
          {breakEvenSentence(translator, answers)}
        </Text>
      </Sign>
      {answer.kind !== 'unknown' && answer.kind !== 'unreadable' && (
        <Card gap="xs">
          {needed > 0 && <Fact label={t(`price.neededIn.${per}`)} figure={whole(needed)} />}
          {needed > 0 && <BarShape bar={{ value: needed, tone: 'accent' }} scale={scale} />}
          {month && projection && (
            <>
              <Fact label={t(`price.sold.${per}`)} figure={quantity(expected)} />
              <BarShape
                bar={{ value: expected / ONE, tone: month.leftAfterPay < 0 ? 'out' : 'in' }}
                scale={scale}
              />
              {left(t('price.left'), leftOver(month, projection.pay, { debts: [] }), 'left-after-pay')}
              {monthlyPayments(projection) > 0 &&
                left(
                  t('price.leftAfterDebts'),
                  leftOver(month, projection.pay, projection),
                  'left-after-debts',
                )}
            </>
          )}
          <Divider />
          <Trials answers={answers} onTry={onTry} />
          {projection && tried.ahead.some(({ origin }) => origin === 'answers') && (
            <CashCallout projection={projection} testID="tried-cash" />
          )}
          {!!unlike && (
            <Text type="caption" colour="warning">
              {unlike}
            </Text>
          )}
        </Card>
      )}
    </>
  );
}
