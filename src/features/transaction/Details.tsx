import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { withDiscount } from '@/books/entries/basket';
import { isTrade, type Draft } from '@/books/entries/draft';
import { changeOf, givesChange, withPart } from '@/books/entries/draftPayment';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { AsCash } from '@/ui/figures/Cash';
import { Card, GAPS, Inline, Stack } from '@/ui/Layout';
import { Revealed } from '@/ui/Scroll';
import { Text } from '@/ui/Text';
import { SpeakButton } from '@/widgets/SpeakButton';
import { LinkedItem } from './LinkedItem';

/** The change as the notes and coins to give. Its figure stands above Save. */
function Change({ form }: { form: FormStore<Draft> }): ReactElement | null {
  const { t, labelled, spoken } = useTranslator();
  const change = useStore(form.state, ({ values }) => Math.max(0, changeOf(values) ?? 0));
  if (change === 0) return null;
  return (
    <Card>
      <Inline>
        <Stack grow gap="s">
          <Text type="strong">{t('form.change')}</Text>
          <AsCash amount={change} />
        </Stack>
        <SpeakButton text={() => labelled(t('form.change'), spoken(change))} testID="listen-change" />
      </Inline>
    </Card>
  );
}

const DETAILS = ['type', 'personId', 'walletId', 'parts', 'received', 'discount', 'note'] as const;

interface Props {
  calls: number;
  form: FormStore<Draft>;
  /** The category, where it is not above the keys. */
  children: ReactNode;
}

/** What most entries leave as it is. Each change of `calls` scrolls it into view. */
export function Details({ calls, form, children }: Props): ReactElement {
  const { t, digits } = useTranslator();
  const { values: draft, field } = useFields(form, DETAILS);
  return (
    <Revealed on={calls} style={GAPS.l}>
      {givesChange(draft) && <NumberField kind="amount" label={t('form.received')} {...field('received')} />}
      <Change form={form} />
      {draft.personId !== null && (
        <NumberField
          kind="amount"
          label={t('form.paidNow')}
          error={field('parts').error}
          value={draft.parts[draft.walletId] ?? null}
          onChange={(paid) => form.set(withPart(form.now(), draft.walletId, paid))}
          testID="paid"
        />
      )}
      {(isTrade(draft.type) || draft.discount !== null) && (
        <NumberField
          kind="amount"
          label={t('form.discount')}
          {...field('discount')}
          onChange={(discount) => form.set(withDiscount(form.now(), discount, digits))}
        />
      )}
      <TextField label={t('common.note')} maxLength={200} {...field('note')} />
      {children}
      <LinkedItem form={form} />
    </Revealed>
  );
}
