import type { ReactElement } from 'react';
import { useWords } from '@/i18n/useWords';
import { AsCash } from '@/ui/Cash';
import { Choice } from '@/ui/Choice';
import { Fact } from '@/ui/Fact';
import { Field } from '@/ui/Field';
import { Card, GAPS, Inline } from '@/ui/Layout';
import { NumberField } from '@/ui/NumberField';
import { Revealed } from '@/ui/Scroll';
import { steady } from '@/ui/steady';
import { Figure, Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { WalletField } from '@/widgets/AccountPicker';
import { SpeakButton } from '@/widgets/speech';
import type { FormStore } from '@/widgets/useFormStore';
import { useFields } from '@/widgets/useRecordForm';
import { inPacksOrNot, isNumber, totalOf, type Draft } from './draft';
import { LinkedItem } from './LinkedItem';
import { CategoryChips, useStartsFromItems, type CategoryProps } from './Tiles';

function Change({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const draft = useFields(form).values;
  const { t, money, spoken } = useWords();
  if (!isNumber(draft.received) || draft.personId !== null) return null;
  const change = draft.received - totalOf(draft);
  const label = t(change < 0 ? 'form.stillToPay' : 'form.change');
  return (
    <Card gap="s">
      <Fact label={t('common.total')} figure={money(totalOf(draft))} />
      <Inline>
        <Inline grow wrap apart>
          <Text type="strong">{label}</Text>
          <Figure
            type="title"
            colour={change < 0 ? 'out' : 'text'}
            maxFontSizeMultiplier={1.4}
            testID="change"
          >
            {money(Math.abs(change))}
          </Figure>
        </Inline>
        <SpeakButton text={() => `${label}: ${spoken(Math.abs(change))}`} testID="listen-change" />
      </Inline>
      {change > 0 && <AsCash amount={change} />}
    </Card>
  );
}

export function PackChoice({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, quantity, digits } = useWords();
  const { lines, type } = useFields(form).values;
  const [line, second] = lines;
  if (!line?.item?.pack || second) return null;
  const { pack, unit } = line.item;
  return (
    <Choice
      label={t('form.countedIn')}
      value={line.inPacks ? 'packs' : 'units'}
      options={[
        { value: 'units', label: unit || t('form.units') },
        { value: 'packs', label: `${pack.name} (${quantity(pack.size, unit)})` },
      ]}
      onChange={(way) => form.set({ lines: [inPacksOrNot(line, way === 'packs', type, digits)] })}
      testID="counted-in"
    />
  );
}

const CategoryField = steady(function CategoryField(props: CategoryProps): ReactElement {
  return (
    <Field label={useWords().t('common.category')}>
      <Inline wrap>
        <CategoryChips {...props} />
      </Inline>
    </Field>
  );
});

const DETAILS = ['type', 'dayTotal', 'personId', 'walletId', 'paid', 'received', 'discount', 'note'] as const;

/** What most entries leave as it is. Each change of `calls` scrolls it into view. */
export function Details({
  calls,
  form,
  ...props
}: CategoryProps & { calls: number; form: FormStore<Draft> }): ReactElement {
  const { t } = useWords();
  const { values: draft, field } = useFields(form, DETAILS);
  const startsFromItems = useStartsFromItems(draft);
  const onCredit = draft.personId !== null;
  const haggled =
    !draft.dayTotal && (draft.type === 'sale' || draft.type === 'purchase' || draft.discount !== null);
  return (
    <Revealed on={calls} style={GAPS.l}>
      {(haggled || onCredit) && (
        <Inline wrap>
          {onCredit && <NumberField grow kind="amount" label={t('form.paidNow')} {...field('paid')} />}
          {haggled && !onCredit && draft.type === 'sale' && (
            <NumberField grow kind="amount" label={t('form.received')} {...field('received')} />
          )}
          {haggled && <NumberField grow kind="amount" label={t('form.discount')} {...field('discount')} />}
        </Inline>
      )}
      {draft.received !== null && <Change form={form} />}
      {onCredit && !!draft.paid && <WalletField label={t('common.wallet')} {...field('walletId')} />}
      <TextField label={t('common.note')} maxLength={200} {...field('note')} />
      {(startsFromItems || draft.dayTotal) && <CategoryField {...props} />}
      <LinkedItem form={form} />
    </Revealed>
  );
}
