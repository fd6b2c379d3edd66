import Minus from '@icons/minus';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { ONE } from '@/books/numbers/money';
import type { PlanNumbers } from '@/books/plan/records';
import { breakEven, usualMonth, whatIf, type Changes } from '@/books/plan/targets';
import { useTranslator } from '@/i18n/useTranslator';
import { IconButton } from '@/ui/Button';
import { BarShape } from '@/ui/figures/Bars';
import { Fact } from '@/ui/figures/Fact';
import { Card, Divider, Inline, Sign, Stack } from '@/ui/Layout';
import { Figure, Heading, Text } from '@/ui/Text';
import { breakEvenSentence } from './sentences';

const STEP = 5;
const LEAST = -95;

/** The answer as a sentence and a picture, which move as the user tries other prices, costs and sales. */
export function WhatIf({ numbers: given }: { numbers: PlanNumbers }): ReactElement {
  const translator = useTranslator();
  const { t, money, whole, quantity } = translator;
  const [percents, setPercents] = useState<Changes>({ price: 0, cost: 0, perDay: 0 });
  const numbers = whatIf(given, percents);
  const answer = breakEven(numbers);
  const month = usualMonth(numbers, translator.digits);
  const needed = answer.kind === 'units' ? answer.perDay : 0;
  const expected = (month?.unitsPerDay ?? 0) / ONE;
  const scale: [number, number] = [0, Math.max(1, needed, expected)];
  const move = (figure: keyof Changes, by: number) => (): void =>
    setPercents({ ...percents, [figure]: Math.max(LEAST, percents[figure] + by) });
  return (
    <>
      <Sign>
        <Text
          type="heading"
          colour="onSign"
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          testID="break-even"
        >
          {breakEvenSentence(translator, numbers)}
        </Text>
      </Sign>
      {answer.kind !== 'unknown' && (
        <Card gap="xs">
          {needed > 0 && <Fact label={t('price.needed')} figure={whole(needed)} />}
          {needed > 0 && <BarShape bar={{ value: needed, tone: 'accent' }} scale={scale} />}
          {month && <Fact label={t('price.perDay')} figure={quantity(month.unitsPerDay)} />}
          {month && (
            <BarShape bar={{ value: expected, tone: month.leftAfterPay < 0 ? 'out' : 'in' }} scale={scale} />
          )}
          {month && (
            <Fact
              label={t('price.left')}
              figure={money(month.leftAfterPay)}
              colour={month.leftAfterPay < 0 ? 'out' : 'in'}
              testID="left-after-pay"
            />
          )}
          <Divider />
          <Heading type="strong">{t('price.whatIf')}</Heading>
          {(['price', 'cost', 'perDay'] as const).map((figure) => (
            <Inline key={figure} wrap apart gap="none">
              <Text>{t(`price.${figure}`)}</Text>
              <Inline gap="none">
                <IconButton
                  icon={Minus}
                  colour="accent"
                  label={t('price.lower', { what: t(`price.${figure}`) })}
                  onPress={move(figure, -STEP)}
                  testID={`lower-${figure}`}
                />
                <Stack style={{ minWidth: 52 }}>
                  <Figure align="center">{`${percents[figure] < 0 ? '−' : percents[figure] > 0 ? '+' : ''}${t('common.percent', { value: Math.abs(percents[figure]) })}`}</Figure>
                </Stack>
                <IconButton
                  icon={Plus}
                  colour="accent"
                  label={t('price.raise', { what: t(`price.${figure}`) })}
                  onPress={move(figure, STEP)}
                  testID={`raise-${figure}`}
                />
              </Inline>
            </Inline>
          ))}
        </Card>
      )}
    </>
  );
}
