import Columns from '@icons/columns-2';
import { useState, type ReactElement } from 'react';
import { ValidationError } from '@/books/errors';
import { checkLoan, householdNeed } from '@/books/plan/affordability';
import { costOf, termsOf } from '@/books/plan/offer';
import { MAX_OFFERS, type Offer } from '@/books/plan/records';
import { check, zeroOrMore } from '@/books/records/fields';
import { useLive } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useAction } from '@/hooks/useAction';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { changePlan } from '@/store/commands/plan';
import { cashOutlook, type PlanOutlook } from '@/store/queries/outlook';
import { Button } from '@/ui/Button';
import { Toggle } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Revealed } from '@/ui/Scroll';
import { Figure, Text } from '@/ui/Text';
import { radius, space, useTint } from '@/ui/theme';
import { QuoteFields, type QuoteField } from '@/widgets/QuoteFields';
import { LoanFigures, Payments } from './LoanFigures';
import { LoanVerdict, VERDICT_TONES } from './LoanVerdict';
import { Offers, type Weighed } from './Offers';
import { TakeLoanSheet } from './TakeLoanSheet';
import { orRefusal, useOfferForm } from './useOfferForm';

/** The payment and the verdict, in view while the terms are typed. */
function InShort({ cost, check }: Pick<Weighed, 'cost' | 'check'>): ReactElement {
  const { t, money } = useTranslator();
  const { ink, ground } = useTint(VERDICT_TONES[check.verdict]);
  const capped = { maxFontSizeMultiplier: 1.2 };
  return (
    <Stack
      gap="none"
      style={{
        backgroundColor: ground,
        borderRadius: radius.m,
        padding: space.s,
        paddingHorizontal: space.m,
      }}
    >
      <Inline wrap apart gap="xs">
        <Text type="label" {...capped}>
          {t(`loan.instalments.${cost.terms.every}`)}
        </Text>
        <Figure type="heading" {...capped} testID="loan-instalment">
          {money(cost.payment)}
        </Figure>
      </Inline>
      <Text type="label" {...capped} aria-live="polite" style={{ color: ink }}>
        {t(`loan.inShort.${check.verdict}`)}
      </Text>
    </Stack>
  );
}

function LoanForm({ outlook }: { outlook: PlanOutlook }): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const act = useAction();
  const form = useOfferForm(outlook);
  const [household, setHousehold] = useState(householdNeed(outlook));
  const [isPlanned, setPlanned] = useState(true);
  const [taking, setTaking] = useState(false);
  const { numbers, toCome, funding, today, digits } = outlook;
  const { values, offer } = form;
  // Trying figures loses nothing, but an offer that is being compared was meant to stay.
  const leave = useLeave(() => numbers.offers.length > 0 && offer !== null && form.isDirty());
  const need = household === null ? null : orRefusal(() => check(zeroOrMore, household));

  const isKept = (id: string): boolean => numbers.offers.some((each) => each.id === id);
  const offers = [
    ...numbers.offers.map((each) => (each.id === offer?.id ? offer : each)),
    ...(offer && !isKept(offer.id) ? [offer] : []),
  ].map((each, place): Weighed => {
    const answer = checkLoan(outlook, each, need instanceof ValidationError ? null : need, isPlanned);
    return {
      id: each.id,
      name: each.name.trim() || t('loan.numbered', { place: place + 1 }),
      cost: costOf(termsOf(each.amount, each.quote, today, digits)),
      check: need instanceof ValidationError ? { ...answer, room: null } : answer,
      kept: isKept(each.id),
    };
  });
  const shown = offers.find(({ id }) => id === offer?.id);
  const plan = async ({ amount, quote }: Offer): Promise<unknown> =>
    (await act((writer) => changePlan(writer, { numbers: { loan: amount, loanQuote: quote } }), {
      done: t('common.saved'),
    })) && leave();

  return (
    <Screen title={t('loan.title')} footer={shown && <InShort {...shown} />}>
      <Revealed on={values.id}>
        <NumberField kind="amount" label={t('loan.amount')} {...form.field('amount')} testID="loan-amount" />
      </Revealed>
      <QuoteFields key={values.id} values={values} field={form.field as QuoteField} />
      {shown && <LoanFigures cost={shown.cost} />}
      <NumberField
        kind="amount"
        label={t('loan.household')}
        value={household}
        onChange={setHousehold}
        error={need instanceof ValidationError ? translator.problem(need) : undefined}
        testID="loan-household"
      />
      {shown && toCome.loan && (
        <Card flush>
          <Toggle
            title={t('loan.isPlanned')}
            detail={t('loan.isPlannedIs', { amount: money(toCome.loan.amount) })}
            value={isPlanned}
            onChange={setPlanned}
            testID="loan-is-planned"
          />
        </Card>
      )}
      {shown && <LoanVerdict check={shown.check} household={household ?? 0} />}
      {numbers.offers.length > 0 && (
        <Offers
          offers={offers}
          openId={values.id}
          onOpen={(id) => form.open(numbers.offers.find((each) => each.id === id) ?? offer ?? undefined)}
          onDrop={form.drop}
        />
      )}
      {shown && offer && (
        <>
          <TextField label={t('loan.lender')} maxLength={60} {...form.field('name')} testID="loan-name" />
          {offers.length <= MAX_OFFERS && (
            <Button
              kind="soft"
              icon={Columns}
              label={t('loan.another')}
              onPress={() => form.open()}
              testID="another-offer"
            />
          )}
          {funding.loanId === null && isPlanned && (
            <Button
              kind="soft"
              label={t('loan.putInPlan')}
              onPress={() => plan(offer)}
              testID="plan-this-loan"
            />
          )}
          <Button label={t('loan.take')} onPress={() => setTaking(true)} testID="take-loan" />
          <Payments schedule={shown.cost.schedule} />
          {taking && (
            <TakeLoanSheet
              name={values.name}
              terms={shown.cost.terms}
              planned={isPlanned && toCome.loan !== null}
              offerId={offer.id}
              onClose={() => setTaking(false)}
              onTaken={() => leave()}
            />
          )}
        </>
      )}
    </Screen>
  );
}

export default function LoanScreen(): ReactElement | null {
  const outlook = useLive(cashOutlook, useToday());
  return outlook ? <LoanForm outlook={outlook} /> : null;
}
