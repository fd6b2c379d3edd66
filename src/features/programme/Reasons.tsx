import CalendarX from '@icons/calendar-x';
import CircleCheck from '@icons/circle-check';
import Clock from '@icons/clock';
import TrendingDown from '@icons/trending-down';
import type { ReactElement } from 'react';
import type { Reason, Visit } from '@/books/programme/visits';
import { useTranslator } from '@/i18n/useTranslator';
import { Inline, Stack } from '@/ui/Layout';
import { PICTURES } from '@/ui/pictures/pictures';
import { Picture, type Look } from '@/ui/pictures/Picture';
import { Text } from '@/ui/Text';
import { describeReason, inCurrency } from './wording';

const LOOKS: Record<Reason['kind'], Look> = {
  stopped: { shape: CalendarX, tint: 'out' },
  losing: { shape: TrendingDown, tint: 'out' },
  takingHome: { shape: PICTURES.house, tint: 'warning' },
  behind: { shape: PICTURES.landmark, tint: 'warning' },
  silent: { shape: Clock, tint: 'neutral' },
};

export function Reasons({ visit: { business, reasons } }: { visit: Visit }): ReactElement {
  const translator = inCurrency(useTranslator(), business.currency);
  const line = (name: string, look: Look, text: string): ReactElement => (
    <Inline key={name} testID={`why-${name}`}>
      <Picture {...look} size={26} />
      <Text type="caption">{text}</Text>
    </Inline>
  );
  return (
    <Stack gap="xs">
      {reasons.map((reason) => line(reason.kind, LOOKS[reason.kind], describeReason(translator, reason)))}
      {reasons.length === 0 &&
        line('none', { shape: CircleCheck, tint: 'in' }, translator.t('overview.fine'))}
    </Stack>
  );
}
