import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ownMonths, tellingMonths } from '@/books/programme/business';
import { totalOver } from '@/books/programme/group';
import type { Visit } from '@/books/programme/visits';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { textWide } from '@/platform/font';
import { Card, Inline, Stack } from '@/ui/Layout';
import { Figure, Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { MonthColumns } from './MonthColumns';
import { Reasons } from './Reasons';
import { activityName, inCurrency, LABELS, marked } from './wording';

export function BusinessCard({ visit, onPress }: { visit: Visit; onPress: () => void }): ReactElement {
  const { business } = visit;
  const translator = inCurrency(useTranslator(), business.currency);
  const { t, money, labelled } = translator;
  const months = ownMonths(business);
  const latest = [...months, ...tellingMonths(business)].slice(-1);
  const detail = [
    activityName(translator, business.activity),
    ...latest.map(({ month }) => capitalised(translator.month(month, 'shortMonth'))),
  ];
  const figure = (measure: 'sales' | 'earned'): string =>
    labelled(t(LABELS[measure]), marked(totalOver(latest, measure), money));
  return (
    <Touchable onPress={onPress} testID="business" style={styles.place}>
      <Card gap="s" style={styles.card}>
        <Text type="strong" testID="business-name">
          {business.name}
        </Text>
        <Reasons visit={visit} />
        <Inline wrap>
          <Stack gap="none" style={styles.figures}>
            <Text type="caption" colour="muted">
              {detail.filter(Boolean).join(' · ')}
            </Text>
            <Figure type="label" colour="in">
              {figure('sales')}
            </Figure>
            <Figure type="label" colour={latest.some(({ earned }) => earned < 0) ? 'out' : 'accent'}>
              {figure('earned')}
            </Figure>
          </Stack>
          <MonthColumns months={months} />
        </Inline>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  place: { marginHorizontal: space.l, marginTop: space.s },
  card: { padding: space.m },
  figures: { flexGrow: 1, flexShrink: 1, flexBasis: textWide(170) },
});
