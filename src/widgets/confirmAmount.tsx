import type { Thousandths } from '@/books/money';
import { currentWords } from '@/i18n/useWords';
import { AsCash } from '@/ui/Cash';
import { Card, Inline, Stack } from '@/ui/Layout';
import { confirm } from '@/ui/overlays';
import { Fitted, Text } from '@/ui/Text';
import { SpeakButton } from './speech';

/** Shows an amount that looks like a slipped zero beside the usual one, both as notes, and asks if it is meant. */
export function confirmAmount(amount: Thousandths, usual: Thousandths, what?: string): Promise<boolean> {
  const { t, money, spoken } = currentWords();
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
