import type { ReactElement } from 'react';
import type { Draft } from '@/books/entries/draft';
import { restGoesTo, restOf, withPart } from '@/books/entries/draftPayment';
import type { Account } from '@/books/records/account';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { FieldError } from '@/ui/fields/Field';
import { PadInput } from '@/ui/fields/PadInput';
import type { Pad } from '@/ui/fields/usePad';
import { Inline } from '@/ui/Layout';

export const partName = (walletId: string): string => `part-${walletId}`;

interface Props {
  form: FormStore<Draft>;
  wallets: readonly Account[];
  pad: Pad;
  onSubmit: () => unknown;
}

/** What goes through each wallet. The one that takes the rest shows it as the others are typed. */
export function Split({ form, wallets, pad, onSubmit }: Props): ReactElement {
  const { t, nameOf } = useTranslator();
  const { values: draft, field } = useFields(form);
  const { error } = field('parts');
  const restId = restGoesTo(draft);
  return (
    <>
      <Inline wrap gap="xs" style={{ alignItems: 'stretch' }}>
        {wallets.map((wallet) => (
          <Inline key={wallet.id} style={{ flexGrow: 1, flexShrink: 1, flexBasis: textWide(130) }}>
            <PadInput
              {...pad.aim(partName(wallet.id))}
              kind="amount"
              label={wallet.id === restId ? t('form.theRest', { wallet: nameOf(wallet) }) : nameOf(wallet)}
              value={wallet.id === restId ? Math.max(0, restOf(draft)) : (draft.parts[wallet.id] ?? null)}
              onChange={(amount) => form.set(withPart(form.now(), wallet.id, amount))}
              error={draft.parts[wallet.id] === null ? undefined : error}
              onSubmit={onSubmit}
              testID={partName(wallet.id)}
            />
          </Inline>
        ))}
      </Inline>
      <FieldError error={error} testID="parts" />
    </>
  );
}
