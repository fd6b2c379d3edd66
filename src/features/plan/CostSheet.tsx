import type { ReactElement } from 'react';
import { amountOrZero } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import { useLive } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import { equipmentCategory } from '@/presets/presetCategory';
import type { WholePlan } from '@/store/commands/plan';
import { buyStartupCost, correctStartupCost, linkStartupCost } from '@/store/commands/startupCosts';
import type { Writer } from '@/store/database/writer';
import { purchasesLike } from '@/store/queries/startupPurchases';
import { Choice } from '@/ui/fields/Choice';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { WalletField } from '@/widgets/AccountPicker';
import { FormSheet } from '@/widgets/FormSheet';
import { DeleteButton } from '@/widgets/RemoveButton';

const STATES = ['notYet', 'purchase', 'equipment'];

/** Adds or corrects a start-up cost, and records its purchase or finds it in the books. */
export function CostSheet({
  cost,
  onClose,
}: {
  cost?: WholePlan['costs'][number];
  onClose: () => void;
}): ReactElement {
  const translator = useTranslator();
  const { t, money, day } = translator;
  const form = useRecordForm(
    {
      id: cost?.id ?? newId(),
      label: cost?.label ?? '',
      amount: cost?.amount ?? null,
      /** One of `STATES`, or the id of a purchase that is in the books. */
      state: 'notYet',
      walletId: BUILT_IN.wallet as string,
      usefulLifeMonths: null as number | null,
      boughtId: newId(),
    },
    { unitCost: 'amount', 'lines.0.amount': 'amount', payments: 'amount' },
  );
  const { id, label, walletId, usefulLifeMonths, boughtId } = form.values;
  const amount = form.values.amount as number;
  const recorded = useLive(purchasesLike, cost?.bought ? 0 : amountOrZero(amount), useToday()) ?? [];
  const options = [
    ...STATES.map((value) => ({
      value,
      label: t(`plan.states.${value as 'notYet' | 'purchase' | 'equipment'}`),
    })),
    ...recorded.map((each) => ({
      value: each.id,
      label: t('plan.recorded', { amount: money(each.amount), day: day(each.date, 'short') }),
    })),
  ];
  const state = options.some(({ value }) => value === form.values.state) ? form.values.state : 'notYet';
  const buys = state === 'purchase' || state === 'equipment';

  function save(writer: Writer): Promise<void> {
    if (state === 'notYet') return correctStartupCost(writer, { id, label, amount });
    if (!buys) return linkStartupCost(writer, { id, label, amount }, state);
    const equipment =
      state === 'equipment' ? { usefulLifeMonths, category: equipmentCategory(translator) } : undefined;
    return buyStartupCost(writer, { id, label, amount }, { id: boughtId, walletId, equipment });
  }
  return (
    <FormSheet title={cost?.label ?? t('plan.addCost')} form={form} command={save} onClose={onClose}>
      <TextField label={t('plan.whatFor')} maxLength={200} {...form.field('label')} />
      <NumberField
        kind="amount"
        label={t('common.amount')}
        hint={cost?.bought ? t('plan.correctsPurchase') : undefined}
        {...form.field('amount')}
      />
      {!cost?.bought && (
        <Choice
          label={t('plan.isBought')}
          hint={buys ? t('stock.means.bought') : undefined}
          options={options}
          {...form.field('state')}
          value={state}
        />
      )}
      {state === 'equipment' && (
        <NumberField kind="whole" label={t('stock.life')} {...form.field('usefulLifeMonths')} />
      )}
      {buys && <WalletField label={t('common.wallet')} {...form.field('walletId')} />}
      {cost && <DeleteButton command={(writer) => writer.remove('startupCosts', [id])} onGone={onClose} />}
    </FormSheet>
  );
}
