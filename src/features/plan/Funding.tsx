import Gift from '@icons/gift';
import { useState, type ReactElement } from 'react';
import type { Thousandths } from '@/books/numbers/money';
import { fundingOf, SOURCES, type Prospects } from '@/books/plan/funding';
import { prospectsOf } from '@/books/plan/projection';
import type { PlanNumbers } from '@/books/plan/records';
import { BUILT_IN } from '@/books/records/kinds';
import { useRecordForm, type RecordForm } from '@/hooks/forms/useRecordForm';
import { useGo } from '@/hooks/navigation';
import { describeQuote } from '@/i18n/describeLoan';
import { useTranslator } from '@/i18n/useTranslator';
import { changePlan, type WholePlan } from '@/store/commands/plan';
import { receiveGrant } from '@/store/commands/startupCosts';
import type { Writer } from '@/store/database/writer';
import type { PlanOutlook } from '@/store/queries/outlook';
import { Toggle } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { Card } from '@/ui/Layout';
import { lookOf, MONEY_IN } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { WalletField } from '@/widgets/AccountPicker';
import { FormSheet } from '@/widgets/FormSheet';
import {
  isQuoteBlank,
  QUOTE_FIELDS,
  QuoteFields,
  quoteValues,
  typedQuote,
  type QuoteField,
  type QuoteValues,
} from '@/widgets/QuoteFields';
import { fundingSentence } from './sentences';

export type FundingValues = Pick<PlanNumbers, (typeof SOURCES)[number] | 'savingsInCash'> & QuoteValues;

export const FUNDING_FIELDS = { ...QUOTE_FIELDS, amount: 'loan' } as const;

export function fundingValues({
  ownSavings,
  savingsInCash,
  grant,
  loan,
  loanQuote,
}: PlanNumbers): FundingValues {
  return { ownSavings, savingsInCash, grant, loan, ...quoteValues(loanQuote) };
}

/** Leaving all three empty is an answer too: the cash balance pays. */
export function saveFunding(writer: Writer, values: FundingValues): Promise<unknown> {
  const { ownSavings, savingsInCash, grant, loan } = values;
  const loanQuote = loan && !isQuoteBlank(values) ? typedQuote(values) : null;
  return changePlan(writer, {
    numbers: {
      ownSavings: ownSavings ?? ((grant ?? loan) === null ? 0 : null),
      savingsInCash,
      grant,
      loan,
      loanQuote,
    },
  });
}

export function FundingFields({
  outlook: { funding, numbers },
  form: { values, field },
}: {
  outlook: PlanOutlook;
  form: Pick<RecordForm<FundingValues>, 'values' | 'field'>;
}): ReactElement {
  const { t, money } = useTranslator();
  const isTaken = funding.loanId !== null && values.loan === numbers.loan;
  const source = (name: (typeof SOURCES)[number], hint?: string): ReactElement => (
    <NumberField
      kind="amount"
      label={t(`plan.sources.${name}`)}
      hint={hint}
      placeholder="0"
      {...field(name)}
    />
  );
  return (
    <>
      {source('ownSavings')}
      {!!values.ownSavings && funding.cashBefore > 0 && (
        <Card flush>
          <Toggle
            title={t('plan.savingsInCash')}
            detail={t('plan.savingsInCashIs', {
              amount: money(Math.min(funding.cashBefore, values.ownSavings)),
            })}
            {...field('savingsInCash')}
          />
        </Card>
      )}
      {source('grant', values.grant && !funding.grantReceived ? t('plan.grantIs') : undefined)}
      {source('loan', isTaken ? t('plan.received') : undefined)}
      {!!values.loan && !isTaken && <QuoteFields values={values} field={field as QuoteField} />}
    </>
  );
}

function SourcesSheet({ outlook, onClose }: { outlook: PlanOutlook; onClose: () => void }): ReactElement {
  const form = useRecordForm(fundingValues(outlook.numbers), FUNDING_FIELDS);
  return (
    <FormSheet
      title={useTranslator().t('guide.ask.funding')}
      form={form}
      command={(writer) => saveFunding(writer, form.values)}
      onClose={onClose}
    >
      <FundingFields outlook={outlook} form={form} />
    </FormSheet>
  );
}

function GrantSheet({ amount, onClose }: { amount: Thousandths; onClose: () => void }): ReactElement {
  const { t } = useTranslator();
  const form = useRecordForm(
    { amount: amount as number | null, walletId: BUILT_IN.wallet as string },
    { 'numbers.grant': 'amount' },
  );
  const grant = { ...form.values, amount: form.values.amount ?? 0, note: t('plan.sources.grant') };
  return (
    <FormSheet
      title={t('plan.receiveGrant')}
      form={form}
      command={(writer) => receiveGrant(writer, grant)}
      onClose={onClose}
    >
      <NumberField kind="amount" label={t('common.amount')} {...form.field('amount')} />
      <WalletField label={t('money.toAccountId')} {...form.field('walletId')} />
    </FormSheet>
  );
}

export function FundingSummary({
  whole: { plan, costs },
  prospects,
  onPress,
}: {
  whole: WholePlan;
  prospects: Prospects | null;
  onPress?: () => void;
}): ReactElement {
  const translator = useTranslator();
  const funding = fundingOf(plan.numbers, costs, prospects);
  return (
    <Row
      title={translator.t('plan.found', { amount: translator.money(funding.found) })}
      detail={fundingSentence(translator, funding)}
      look={{ shape: PICTURES.coins, tint: funding.missing > 0 ? 'warning' : 'in' }}
      onPress={onPress}
      testID="funding"
    />
  );
}

/** Where the start-up money comes from, and each part of it that is not in the books yet. */
export function FundingRows({ outlook }: { outlook: PlanOutlook }): ReactElement | null {
  const translator = useTranslator();
  const { t, money } = translator;
  const go = useGo();
  const [sheet, setSheet] = useState<'sources' | 'grant'>();
  const { whole, numbers, toCome } = outlook;
  const close = (): void => setSheet(undefined);
  if (whole.costs.length === 0 && !SOURCES.some((source) => numbers[source])) return null;
  return (
    <>
      <FundingSummary whole={whole} prospects={prospectsOf(outlook)} onPress={() => setSheet('sources')} />
      {toCome.savings > 0 && (
        <Row
          title={t('plan.sources.ownSavings')}
          detail={t('plan.notPutIn')}
          look={MONEY_IN}
          figure={money(toCome.savings)}
          onPress={() =>
            go.navigate('TransferForm', {
              fromId: BUILT_IN.owner,
              toId: BUILT_IN.wallet,
              amount: toCome.savings,
            })
          }
          testID="put-in-savings"
        />
      )}
      {toCome.grant > 0 && (
        <Row
          title={t('plan.sources.grant')}
          detail={t('plan.notReceived')}
          look={{ shape: Gift }}
          figure={money(toCome.grant)}
          onPress={() => setSheet('grant')}
          testID="receive-grant"
        />
      )}
      {toCome.loan && (
        <Row
          title={t('plan.plannedLoan')}
          detail={toCome.loan.quote ? describeQuote(translator, toCome.loan.quote) : t('loan.noTerms')}
          look={lookOf({ kind: 'loan' })}
          figure={money(toCome.loan.amount)}
          onPress={() => go.navigate('PlanLoan')}
          testID="planned-loan"
        />
      )}
      {sheet === 'sources' && <SourcesSheet outlook={outlook} onClose={close} />}
      {sheet === 'grant' && <GrantSheet amount={numbers.grant ?? 0} onClose={close} />}
    </>
  );
}
