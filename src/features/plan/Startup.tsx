import Check from '@icons/check';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import type { PlanNumbers } from '@/books/plan/records';
import { fundingOf } from '@/books/plan/targets';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { equipmentCategory } from '@/presets/presetCategory';
import { changePlan, saveStartupCost, type WholePlan } from '@/store/commands/plan';
import { buyStartupCost } from '@/store/commands/startupCosts';
import type { Writer } from '@/store/database/writer';
import { Choice } from '@/ui/fields/Choice';
import type { Bound } from '@/ui/fields/Field';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Divider } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { WalletField } from '@/widgets/AccountPicker';
import { FormSheet } from '@/widgets/FormSheet';
import { DeleteButton } from '@/widgets/RemoveButton';
import { fundingSentence } from './sentences';

type Cost = WholePlan['costs'][number];
const STATES = ['notYet', 'purchase', 'equipment'] as const;
export const SOURCES = ['ownSavings', 'grant', 'loan'] as const;

function CostSheet({ cost, onClose }: { cost?: Cost; onClose: () => void }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const form = useRecordForm(
    {
      id: cost?.id ?? newId(),
      label: cost?.label ?? '',
      amount: cost?.amount ?? null,
      state: 'notYet' as (typeof STATES)[number],
      walletId: BUILT_IN.wallet as string,
      usefulLifeMonths: null as number | null,
      boughtId: newId(),
    },
    { unitCost: 'amount' },
  );
  const { id, label, state, walletId, usefulLifeMonths, boughtId } = form.values;
  const amount = form.values.amount as number;

  function save(writer: Writer): Promise<void> {
    if (state === 'notYet') return saveStartupCost(writer, { id, label, amount, entryId: cost?.entryId });
    const equipment =
      state === 'equipment' ? { usefulLifeMonths, category: equipmentCategory(translator) } : undefined;
    return buyStartupCost(writer, { id, label, amount }, { id: boughtId, walletId, equipment });
  }
  return (
    <FormSheet title={cost?.label ?? t('plan.addCost')} form={form} command={save} onClose={onClose}>
      <TextField label={t('plan.whatFor')} maxLength={200} {...form.field('label')} />
      <NumberField kind="amount" label={t('common.amount')} {...form.field('amount')} />
      {!cost?.bought && (
        <Choice
          label={t('plan.isBought')}
          hint={state === 'notYet' ? undefined : t('stock.means.bought')}
          options={STATES.map((value) => ({ value, label: t(`plan.states.${value}`) }))}
          {...form.field('state')}
        />
      )}
      {state === 'equipment' && (
        <NumberField kind="whole" label={t('stock.life')} {...form.field('usefulLifeMonths')} />
      )}
      {state !== 'notYet' && <WalletField label={t('common.wallet')} {...form.field('walletId')} />}
      {cost && <DeleteButton command={(writer) => writer.remove('startupCosts', [id])} onGone={onClose} />}
    </FormSheet>
  );
}

export function SourceFields({
  field,
}: {
  field: (source: (typeof SOURCES)[number]) => Bound<number | null>;
}): ReactElement[] {
  const { t } = useTranslator();
  return SOURCES.map((source) => (
    <NumberField
      key={source}
      kind="amount"
      label={t(`plan.sources.${source}`)}
      placeholder="0"
      {...field(source)}
    />
  ));
}

function SourcesSheet({
  numbers: { ownSavings, grant, loan },
  onClose,
}: {
  numbers: PlanNumbers;
  onClose: () => void;
}): ReactElement {
  const form = useRecordForm({ ownSavings, grant, loan });
  return (
    <FormSheet
      title={useTranslator().t('guide.ask.funding')}
      form={form}
      command={(writer) => changePlan(writer, { numbers: form.values })}
      onClose={onClose}
    >
      <SourceFields field={form.field} />
    </FormSheet>
  );
}

export function Startup({
  whole: { plan, costs },
  withFunding = true,
}: {
  whole: WholePlan;
  withFunding?: boolean;
}): ReactElement {
  const translator = useTranslator();
  const { t, money } = translator;
  const [sheet, setSheet] = useState<Cost | 'new' | 'sources'>();
  const funding = fundingOf(plan.numbers, costs, translator.digits);
  const opens = (what: NonNullable<typeof sheet>): (() => void) | undefined =>
    plan.closedOn ? undefined : () => setSheet(what);
  const close = (): void => setSheet(undefined);
  return (
    <Section title={t('plan.startup')}>
      {costs.map((cost) => (
        <Row
          key={cost.id}
          title={cost.label}
          detail={cost.bought ? t('plan.bought') : undefined}
          look={cost.bought ? { shape: Check, tint: 'in' } : { shape: PICTURES.shoppingCart }}
          figure={money(cost.amount)}
          onPress={opens(cost)}
          testID="startup-cost"
        />
      ))}
      {!plan.closedOn && (
        <Row
          title={t('plan.addCost')}
          look={{ shape: Plus, tint: 'neutral' }}
          onPress={opens('new')}
          testID="add-startup-cost"
        />
      )}
      <Divider />
      <Row title={t('common.total')} figure={money(funding.needed)} figureTestID="startup-total" />
      {withFunding && costs.length > 0 && (
        <Row
          title={t('plan.found', { amount: money(funding.found) })}
          detail={fundingSentence(translator, funding)}
          look={{ shape: PICTURES.piggyBank, tint: funding.missing > 0 ? 'warning' : 'in' }}
          onPress={opens('sources')}
          testID="funding"
        />
      )}
      {sheet === 'sources' && <SourcesSheet numbers={plan.numbers} onClose={close} />}
      {sheet && sheet !== 'sources' && (
        <CostSheet cost={sheet === 'new' ? undefined : sheet} onClose={close} />
      )}
    </Section>
  );
}
