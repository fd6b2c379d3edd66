import Scale from '@icons/scale';
import { useState, type ReactElement } from 'react';
import { addMonthsToDay } from '@/books/calendar/day';
import { ValidationError } from '@/books/errors';
import { affordability } from '@/books/plan/forecast';
import { scheduleOf, totalInterest, type Instalment } from '@/books/plan/loan';
import { usualMonth } from '@/books/plan/targets';
import { loanTermsSchema, type LoanTerms } from '@/books/records/account';
import { check } from '@/books/records/fields';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { getPlan } from '@/store/commands/plan';
import { takeLoan } from '@/store/commands/transfers';
import type { Writer } from '@/store/database/writer';
import { goalOf } from '@/store/queries/goal';
import { recentMonth } from '@/store/queries/outlook';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Fact, SignFigure } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Callout } from '@/ui/Status';
import { WalletField } from '@/widgets/AccountPicker';
import { DateField } from '@/widgets/DateField';
import { FormSheet } from '@/widgets/FormSheet';

const TONES = { easy: 'in', tight: 'warning', tooMuch: 'out' } as const;

/** Sets the instalment, with any that is being paid already, against what the business really earns. */
function Verdict({ instalment }: { instalment: number }): ReactElement | null {
  const { t, money, digits } = useTranslator();
  const today = useToday();
  const [recent, whole, goal] = [
    useLive(recentMonth, today, digits),
    useLive(getPlan),
    useLive(goalOf, today),
  ];
  if (recent === undefined || !whole || !goal) return null;
  const planned = usualMonth(whole.plan.numbers, digits);
  const month =
    recent ??
    (planned && { earned: planned.income - planned.costs, takenHome: whole.plan.numbers.ownerPay ?? 0 });
  if (!month) return <Callout icon={Scale} text={t('loan.cannotTell')} testID="loan-verdict" />;
  const verdict = affordability(instalment + goal.monthlyPayments, month.earned, month.takenHome);
  const left = month.earned - Math.max(0, month.takenHome) - instalment - goal.monthlyPayments;
  const sentences = [
    t(`loan.verdicts.${verdict}`),
    t(recent ? 'loan.youEarn' : 'loan.youPlan', {
      earned: money(month.earned),
      home: money(Math.max(0, month.takenHome)),
    }),
    goal.monthlyPayments > 0 && t('loan.already', { amount: money(goal.monthlyPayments) }),
    left > 0 && t('loan.leaves', { left: money(left) }),
  ];
  return (
    <Callout
      icon={Scale}
      tone={TONES[verdict]}
      text={sentences.filter(Boolean).join(' ')}
      testID="loan-verdict"
    />
  );
}

function TakeSheet({
  terms,
  onClose,
  onTaken,
}: {
  terms: LoanTerms;
  onClose: () => void;
  onTaken: () => void;
}): ReactElement {
  const { t } = useTranslator();
  const form = useRecordForm({
    id: newId(),
    name: t('money.kind.loan'),
    walletId: BUILT_IN.wallet as string,
    firstPayment: terms.firstPayment,
  });
  const { firstPayment, ...loan } = form.values;
  const take = (writer: Writer): Promise<void> =>
    takeLoan(writer, { ...loan, terms: { ...terms, firstPayment } });
  return (
    <FormSheet title={t('loan.take')} form={form} command={take} onClose={onClose} onSaved={onTaken}>
      <TextField label={t('loan.lender')} maxLength={60} {...form.field('name')} />
      <WalletField label={t('money.toAccountId')} {...form.field('walletId')} />
      <DateField label={t('loan.firstPayment')} {...form.field('firstPayment')} />
    </FormSheet>
  );
}

function workOut(typed: unknown): { terms: LoanTerms; schedule: Instalment[] } | ValidationError {
  try {
    const terms = check(loanTermsSchema, typed);
    return { terms, schedule: scheduleOf(terms) };
  } catch (error) {
    if (error instanceof ValidationError) return error;
    throw error;
  }
}

export default function LoanScreen(): ReactElement {
  const translator = useTranslator();
  const { t, money, day, digits } = translator;
  const go = useGo();
  const today = useToday();
  const [taking, setTaking] = useState(false);
  const [typed, setTyped] = useState({ amount: null, months: null, rate: null, method: 'flat' } as Record<
    'amount' | 'months' | 'rate',
    number | null
  > &
    Pick<LoanTerms, 'method'>);
  const answer = workOut({ ...typed, digits, firstPayment: addMonthsToDay(today, 1) });
  const loan = answer instanceof ValidationError ? null : answer;
  const [first] = loan?.schedule ?? [];
  const field = (name: 'amount' | 'months' | 'rate'): Parameters<typeof NumberField>[0] => ({
    kind: ({ amount: 'amount', months: 'whole', rate: 'quantity' } as const)[name],
    label: t(`loan.${name}`),
    value: typed[name],
    onChange: (value) => setTyped({ ...typed, [name]: value }),
    error:
      answer instanceof ValidationError && (answer.field ?? 'amount') === name && typed[name] !== null
        ? translator.problem(answer)
        : undefined,
    testID: `loan-${name}`,
  });
  return (
    <Screen
      title={t('loan.title')}
      footer={loan && <Button label={t('loan.take')} onPress={() => setTaking(true)} testID="take-loan" />}
    >
      <NumberField {...field('amount')} />
      <Inline wrap>
        <NumberField grow {...field('months')} />
        <NumberField grow unit="%" {...field('rate')} />
      </Inline>
      {loan && first && (
        <SignFigure
          label={t('loan.instalment')}
          figure={money(first.principal + first.interest)}
          testID="loan-instalment"
        />
      )}
      {first && <Verdict instalment={first.principal + first.interest} />}
      <Choice
        label={t('loan.method')}
        value={typed.method}
        options={(['flat', 'declining'] as const).map((value) => ({
          value,
          label: t(`loan.methods.${value}`),
        }))}
        onChange={(method) => setTyped({ ...typed, method })}
        testID="loan-method"
      />
      {loan && (
        <>
          <Card gap="s">
            <Fact
              label={t('loan.interest')}
              figure={money(totalInterest(loan.schedule))}
              colour="out"
              testID="loan-interest"
            />
            <Fact label={t('loan.total')} figure={money(loan.terms.amount + totalInterest(loan.schedule))} />
          </Card>
          <Section padded title={t('loan.schedule')}>
            {loan.schedule.map(({ date, principal, interest }) => (
              <Fact key={date} label={day(date)} figure={money(principal + interest)} />
            ))}
          </Section>
          {taking && <TakeSheet terms={loan.terms} onClose={() => setTaking(false)} onTaken={go.goBack} />}
        </>
      )}
    </Screen>
  );
}
