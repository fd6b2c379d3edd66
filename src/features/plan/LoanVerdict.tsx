import Scale from '@icons/scale';
import type { ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import type { LoanCheck, Missing } from '@/books/plan/affordability';
import type { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Fact } from '@/ui/figures/Fact';
import { Divider } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Callout } from '@/ui/Status';
import { debtName, joined, shortageSentence } from './sentences';

export const VERDICT_TONES = { easy: 'in', tight: 'warning', unsure: 'warning', tooMuch: 'out' } as const;

function missingSentence(translator: Translator, missing: Missing): string {
  const { t } = translator;
  if (missing.kind === 'months') return t('loan.missing.months', { count: missing.count });
  if (missing.kind === 'terms') return t('loan.missing.terms', { name: debtName(translator, missing.debt) });
  return t(`loan.missing.${missing.kind}`);
}

/** The verdict with its reasons, and the sum behind it. */
export function LoanVerdict({
  check,
  household,
}: {
  check: LoanCheck;
  household: Thousandths;
}): ReactElement {
  const translator = useTranslator();
  const { t, money, signed } = translator;
  const { verdict, room, others, payment, missing, risks, shortage } = check;
  const reasons =
    verdict === 'tooMuch'
      ? [room?.basis === 'plan' && t('loan.onlyForecast')]
      : [
          ...missing.map((each) => missingSentence(translator, each)),
          ...risks.map((risk) =>
            risk === 'shortage'
              ? shortage && shortageSentence(translator, shortage)
              : t(`loan.risks.${risk}`),
          ),
          !room && household >= 0 && t('loan.cannotTell'),
        ];
  const left = (label: string, amount: Thousandths, testID: string): ReactElement => (
    <Fact label={label} figure={signed(amount)} colour={amount < 0 ? 'out' : 'in'} testID={testID} />
  );
  return (
    <>
      <Callout
        icon={Scale}
        tone={VERDICT_TONES[verdict]}
        text={joined([t(`loan.verdicts.${verdict}`), ...reasons])}
        testID="loan-verdict"
      />
      {room && (
        <Section padded title={t('loan.aMonth')}>
          <Fact label={t(`loan.earned.${room.basis}`)} figure={money(room.earned)} testID="loan-earned" />
          <Fact label={t('loan.forHome')} figure={signed(-household)} />
          {others.map((debt) => (
            <Fact
              key={debt.id}
              label={debtName(translator, debt)}
              figure={signed(-debt.perMonth)}
              testID="loan-other"
            />
          ))}
          <Fact label={t('loan.thisLoan')} figure={signed(-payment)} />
          <Divider />
          {left(t('loan.left'), room.usual, 'loan-left')}
          {room.worst &&
            left(
              t(room.basis === 'plan' ? 'loan.leftSlowest' : 'loan.leftWorst', {
                month: translator.month(room.worst.month, 'monthName'),
              }),
              room.worst.left,
              'loan-left-worst',
            )}
          {left(t('loan.leftLower'), room.lowerSales, 'loan-left-lower')}
        </Section>
      )}
    </>
  );
}
