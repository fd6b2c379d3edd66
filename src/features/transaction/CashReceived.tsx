import type { ReactElement } from 'react';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { NumberField } from '@/ui/fields/NumberField';
import { AsCash } from '@/ui/figures/Cash';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { Figure, Text } from '@/ui/Text';
import { CashButton } from '@/widgets/CashButton';
import { SpeakButton } from '@/widgets/SpeakButton';
import { draftTotal, type Draft } from '@/books/entries/draft';
import { isNumber } from '@/books/entries/draftLine';

function Change({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const draft = useFields(form).values;
  const { t, money, spoken } = useTranslator();
  if (!isNumber(draft.received)) return null;
  const change = draft.received - draftTotal(draft);
  const label = t(change < 0 ? 'form.stillToPay' : 'form.change');
  return (
    <Card gap="s">
      <Fact label={t('common.total')} figure={money(draftTotal(draft))} />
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

/** What the customer handed over, typed or counted in notes, and the change to give. */
export function CashReceived({ form }: { form: FormStore<Draft> }): ReactElement {
  const { t } = useTranslator();
  const received = useFields(form, ['received']).field('received');
  return (
    <>
      <NumberField
        kind="amount"
        label={t('form.received')}
        {...received}
        end={<CashButton value={received.value} onChange={received.onChange} testID="received-in-notes" />}
      />
      {received.value !== null && <Change form={form} />}
    </>
  );
}
