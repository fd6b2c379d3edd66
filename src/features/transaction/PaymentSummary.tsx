import type { ReactElement } from 'react';
import { excessOf } from '@/books/entries/basket';
import { discountOf, type Draft } from '@/books/entries/draft';
import { changeOf, partsTotal, restOf, stillToPay } from '@/books/entries/draftPayment';
import { amountOrZero, type Thousandths } from '@/books/numbers/money';
import type { Account } from '@/books/records/account';
import type { FormStore } from '@/hooks/forms/useFormStore';
import { useFields } from '@/hooks/forms/useRecordForm';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline } from '@/ui/Layout';
import { Figure, Text } from '@/ui/Text';

interface Props {
  form: FormStore<Draft>;
  wallets: readonly Account[];
  /** The parts are on show already. */
  splitting: boolean;
}

/** Stands above Save whenever the amount alone does not tell what will be saved. */
export function PaymentSummary({ form, wallets, splitting }: Props): ReactElement | null {
  const { t, money, nameOf } = useTranslator();
  const draft = useFields(form).values;
  const ifAny = (label: string, amount: Thousandths | null): string[] =>
    amount ? [`${label} ${money(amount)}`] : [];
  const facts = [
    ...ifAny(t('form.discount'), discountOf(draft)),
    ...ifAny(t('form.excess.above'), draft.lines.length > 1 ? excessOf(draft) : 0),
    ...(splitting ? [] : wallets).flatMap((wallet) =>
      ifAny(nameOf(wallet), amountOrZero(draft.parts[wallet.id] ?? null)),
    ),
  ];
  const [unpaid, change] = [stillToPay(draft), changeOf(draft)];
  const outcome =
    unpaid > 0
      ? { label: t('form.stillToPay'), amount: unpaid, testID: 'still-to-pay' }
      : change !== null
        ? { label: t('form.change'), amount: change, testID: 'change' }
        : draft.personId !== null &&
          partsTotal(draft) > 0 && {
            label: t('receipt.onCredit'),
            amount: Math.max(0, restOf(draft)),
            testID: 'on-credit',
          };
  if (facts.length === 0 && !outcome) return null;
  return (
    <Inline wrap apart gap="none" testID="reckoning">
      <Figure type="caption" colour="muted" maxFontSizeMultiplier={1.15}>
        {facts.join(' · ')}
      </Figure>
      {outcome && (
        <Text
          type="strong"
          colour={unpaid > 0 ? 'out' : 'text'}
          maxFontSizeMultiplier={1.15}
          style={{ marginLeft: 'auto' }}
        >
          {`${outcome.label} `}
          <Figure colour={unpaid > 0 ? 'out' : 'text'} maxFontSizeMultiplier={1.15} testID={outcome.testID}>
            {money(outcome.amount)}
          </Figure>
        </Text>
      )}
    </Inline>
  );
}
