import Trash from '@icons/trash';
import { useState, type ReactElement } from 'react';
import { scaleOf } from '@/books/figures/chart';
import { ownMonths } from '@/books/programme/business';
import { totalOver } from '@/books/programme/group';
import { dayOf } from '@/books/programme/summary';
import type { Visit } from '@/books/programme/visits';
import { capitalised } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { Button } from '@/ui/Button';
import { BarShape } from '@/ui/figures/Bars';
import { Fact } from '@/ui/figures/Fact';
import { Stack } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { MonthCard } from './MonthCard';
import { MonthFacts } from './MonthFacts';
import { Reasons } from './Reasons';
import { inCurrency, LABELS, marked } from './wording';

interface Props {
  visit: Visit;
  onRemove: () => void;
  onClose: () => void;
}

export function BusinessSheet({ visit, onRemove, onClose }: Props): ReactElement {
  const { business } = visit;
  const translator = inCurrency(useTranslator(), business.currency);
  const { t, money, labelled } = translator;
  const [place, setPlace] = useState(business.months.length - 1);
  const shown = business.months[place];
  const months = ownMonths(business).reverse();
  const scale = scaleOf(months.map(({ sales }) => sales));
  return (
    <Sheet title={business.name} onClose={onClose}>
      <Text type="caption" colour="muted">
        {t('overview.lastSummary', { day: translator.day(dayOf(business.madeAt)) })}
      </Text>
      <Reasons visit={visit} />
      <MonthCard
        months={business.months.map(({ month }) => month)}
        place={place}
        onChange={setPlace}
        testID="business-month"
      >
        {shown && <MonthFacts month={shown} translator={inCurrency(translator, shown.currency)} />}
      </MonthCard>
      <Section padded title={t(LABELS.sales)}>
        {months.map((month) => (
          <Stack key={month.month} gap="none">
            <Fact
              label={capitalised(translator.month(month.month, 'shortMonth'))}
              figure={money(month.sales)}
            />
            <BarShape bar={{ value: month.sales, tone: 'in' }} scale={scale} />
            <Text type="caption" colour={month.earned < 0 ? 'out' : 'muted'}>
              {labelled(t(LABELS.earned), marked(totalOver([month], 'earned'), money))}
            </Text>
          </Stack>
        ))}
      </Section>
      <Button
        kind="danger"
        icon={Trash}
        label={t('overview.remove')}
        onPress={onRemove}
        testID="remove-business"
      />
    </Sheet>
  );
}
