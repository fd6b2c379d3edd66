import type { ReactElement } from 'react';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { AsCash } from '@/ui/figures/Cash';
import { useFirstThenAll } from '@/ui/Later';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Fitted, Text } from '@/ui/Text';
import { SpeakButton } from '@/widgets/SpeakButton';

const IN_SIGHT = 2;

export default function AsCashScreen(): ReactElement {
  const { t, money, spoken } = useTranslator();
  const { lines } = useParams<'AsCash'>();
  const shown = useFirstThenAll(lines, IN_SIGHT);
  return (
    <Screen title={t('cash.title')}>
      {shown.map(({ label, amount }) => (
        <Card key={label} gap="s">
          <Inline>
            <Stack grow gap="none">
              <Text type="label" colour="muted">
                {label}
              </Text>
              <Fitted type="title" colour={amount < 0 ? 'out' : 'text'}>
                {money(amount)}
              </Fitted>
            </Stack>
            <SpeakButton text={() => `${label}: ${spoken(amount)}`} />
          </Inline>
          {amount > 0 && <AsCash amount={amount} />}
        </Card>
      ))}
    </Screen>
  );
}
