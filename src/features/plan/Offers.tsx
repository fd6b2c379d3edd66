import X from '@icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LoanCheck } from '@/books/plan/affordability';
import { bestOffers, type LoanCost } from '@/books/plan/offer';
import { yearlyRateText } from '@/i18n/describeLoan';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { Button } from '@/ui/Button';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Fitted, Heading, Text } from '@/ui/Text';
import { space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { VERDICT_TONES } from './LoanVerdict';

export interface Weighed {
  id: string;
  name: string;
  cost: LoanCost;
  check: LoanCheck;
  /** It is stored, and not only in the form. */
  kept: boolean;
}

interface Props {
  offers: readonly Weighed[];
  /** The one that the form holds. */
  openId: string;
  onOpen: (id: string) => unknown;
  onDrop: (id: string) => unknown;
}

/** Offers side by side, each with the same figures in the same places. */
export function Offers({ offers, openId, onOpen, onDrop }: Props): ReactElement {
  const translator = useTranslator();
  const { t, money, signed } = translator;
  const colours = useColours();
  const { leastCost, lowestRate } = bestOffers(offers.map(({ cost }) => cost));
  const figure = (label: string, text: string, testID: string, colour?: 'in' | 'out'): ReactElement => (
    <Stack gap="none">
      <Text type="caption" colour="muted">
        {label}
      </Text>
      <Fitted type="strong" colour={colour} testID={testID}>
        {text}
      </Fitted>
    </Stack>
  );
  return (
    <Stack gap="s">
      <Heading type="strong">{t('loan.offers')}</Heading>
      <Inline wrap style={{ alignItems: 'stretch' }}>
        {offers.map(({ id, name, cost, check: { room, verdict }, kept }, place) => (
          <Card
            flush
            key={id}
            style={[
              { flexGrow: 1, flexShrink: 1, flexBasis: textWide(140) },
              id === openId && { borderColor: colours.accent },
            ]}
          >
            <Touchable onPress={() => onOpen(id)} testID={`offer-${place}`} style={styles.body}>
              <Text type="strong" colour="accent">
                {name}
              </Text>
              {figure(t('loan.borrowed'), money(cost.terms.amount), `offer-${place}-amount`)}
              {figure(
                t('loan.costs'),
                money(cost.cost),
                `offer-${place}-cost`,
                place === leastCost ? 'in' : undefined,
              )}
              {figure(
                t('loan.aYear'),
                yearlyRateText(translator, cost.yearlyRate),
                `offer-${place}-rate`,
                place === lowestRate ? 'in' : undefined,
              )}
              {figure(
                t(`loan.everyOne.${cost.terms.every}`),
                `${money(cost.payment)} × ${cost.terms.months}`,
                `offer-${place}-payment`,
              )}
              {room &&
                figure(
                  t('loan.leftShort'),
                  signed(room.usual),
                  `offer-${place}-left`,
                  room.usual < 0 ? 'out' : undefined,
                )}
              <Text type="label" colour={VERDICT_TONES[verdict]}>
                {t(`loan.inShort.${verdict}`)}
              </Text>
              {place === leastCost && (
                <Text type="label" colour="in">
                  {t('loan.leastCost')}
                </Text>
              )}
              {place === lowestRate && (
                <Text type="label" colour="in">
                  {t('loan.lowestRate')}
                </Text>
              )}
            </Touchable>
            {kept && (
              <Button
                small
                kind="plain"
                icon={X}
                label={t('common.delete')}
                aria-label={t('recipe.remove', { item: name })}
                onPress={() => onDrop(id)}
                testID={`offer-${place}-drop`}
              />
            )}
          </Card>
        ))}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'flex-start', gap: space.xs, padding: space.m },
});
