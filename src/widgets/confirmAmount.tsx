import type { Thousandths } from '@/books/numbers/money';
import { currentTranslator } from '@/i18n/useTranslator';
import { AsCash } from '@/ui/figures/Cash';
import { Card, Inline, Stack } from '@/ui/Layout';
import { confirm } from '@/ui/overlays/overlays';
import { Fitted, Text } from '@/ui/Text';
import { SpeakButton } from './SpeakButton';

/** Shows an amount that looks like a slipped zero beside the usual one, both as notes, and asks if it is meant. */
export function confirmAmount(amount: Thousandths, usual: Thousandths, what?: string): Promise<boolean> {
  const { t, money, spoken } = currentTranslator();
  return confirm({
    title: t('form.unusual.title'),
    label: t('form.unusual.yes'),
    dismiss: t('form.unusual.no'),
    content: (
      <>
        <Card gap="s">
          {!!what && <Text colour="muted">{what}</Text>}
          <Inline>
            <Stack grow>
              <Fitted type="amount">{money(amount)}</Fitted>
            </Stack>
            <SpeakButton text={() => spoken(amount)} />
          </Inline>
          <AsCash amount={amount} />
        </Card>
        <Stack gap="s">
          <Text colour="muted">{t('form.unusual.usual', { amount: money(usual) })}</Text>
          <AsCash amount={usual} />
        </Stack>
      </>
    ),
  });
}
