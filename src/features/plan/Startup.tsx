import Check from '@icons/check';
import Plus from '@icons/plus';
import { useState, type ReactElement } from 'react';
import { newId } from '@/books/id';
import { BUILT_IN } from '@/books/kinds';
import type { PlanNumbers } from '@/books/plan/records';
import { fundingOf } from '@/books/plan/targets';
import { useWords } from '@/i18n/useWords';
import { changePlan, saveStartupCost, type WholePlan } from '@/store/plan';
import { buyStartupCost } from '@/store/startup';
import type { Writer } from '@/store/write/writer';
import { Choice } from '@/ui/Choice';
import type { Bound } from '@/ui/Field';
import { Divider } from '@/ui/Layout';
import { NumberField } from '@/ui/NumberField';
import { PICTURES } from '@/ui/pictures';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { TextField } from '@/ui/TextField';
import { WalletField } from '@/widgets/AccountPicker';
import { FormSheet } from '@/widgets/FormSheet';
import { equipmentCategory } from '@/widgets/presetCategory';
import { DeleteButton } from '@/widgets/RemoveButton';
import { useRecordForm } from '@/widgets/useRecordForm';
import { fundingSentence } from './sentences';

type Cost = WholePlan['costs'][number];
const STATES = ['notYet', 'purchase', 'equipment'] as const;
export const SOURCES = ['ownSavings', 'grant', 'loan'] as const;

function CostSheet({ cost, onClose }: { cost?: Cost; onClose: () => void }): ReactElement {
  const words = useWords();
  const { t } = words;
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
      state === 'equipment' ? { usefulLifeMonths, category: equipmentCategory(words) } : undefined;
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
  const { t } = useWords();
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
      title={useWords().t('guide.ask.funding')}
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
  const words = useWords();
  const { t, money } = words;
  const [sheet, setSheet] = useState<Cost | 'new' | 'sources'>();
  const funding = fundingOf(plan.numbers, costs, words.digits);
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
          detail={fundingSentence(words, funding)}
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
