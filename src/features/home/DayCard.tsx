import Share from '@icons/share-2';
import X from '@icons/x';
import { useState, type ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import type { Thousandths } from '@/books/numbers/money';
import { useLive, useProfile } from '@/hooks/book';
import { share } from '@/hooks/shareOrPrint';
import { capitalised, type Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { daySummary, type DaySummary } from '@/store/queries/dayClosing';
import { Button, IconButton } from '@/ui/Button';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { EVENING } from '@/ui/pictures/looks';
import { Picture } from '@/ui/pictures/Picture';
import { Heading } from '@/ui/Text';
import { space } from '@/ui/theme';
import { SpeakButton } from '@/widgets/SpeakButton';

type Line = [label: string, amount: Thousandths, testID: string];

function linesOf(
  { t, nameOf }: Translator,
  { sales, income, outflow, takenHome, wallets }: DaySummary,
): Line[] {
  const ifAny: Line[] = [
    [t('types.otherIncome'), income - sales, 'day-other-income'],
    [t('common.expenses'), outflow, 'day-expenses'],
    [t(takenHome < 0 ? 'moves.putIn' : 'moves.tookHome'), Math.abs(takenHome), 'day-home'],
  ];
  return [
    [t('presets.sales'), sales, 'day-sales'],
    ...ifAny.filter(([, amount]) => amount !== 0),
    ...wallets.map((wallet): Line => [
      t('close.leftIn', { name: nameOf(wallet) }),
      wallet.balance,
      `day-left-${wallet.id}`,
    ]),
  ];
}

/** The day that has just been closed, to keep or to send. */
export function DayCard({ day }: { day: Day }): ReactElement | null {
  const translator = useTranslator();
  const { t, money, spoken, labelled } = translator;
  const { name } = useProfile();
  const summary = useLive(daySummary, day);
  const [hidden, setHidden] = useState(false);
  if (!summary || hidden) return null;

  const title = capitalised(translator.day(day, 'long'));
  const lines = linesOf(translator, summary);
  const said = (show: typeof money): string[] =>
    lines.map(([label, amount]) => labelled(label, show(amount)));
  return (
    <Card gap="xs" style={{ padding: space.m, paddingTop: 0 }} testID="day-card">
      <Inline style={{ marginRight: -space.m }}>
        <Picture {...EVENING} size={28} />
        <Heading type="strong" style={{ flex: 1 }}>
          {title}
        </Heading>
        <IconButton icon={X} label={t('common.close')} onPress={() => setHidden(true)} testID="hide-day" />
      </Inline>
      {lines.map(([label, amount, testID]) => (
        <Fact key={testID} label={label} figure={money(amount)} testID={testID} />
      ))}
      <Inline style={{ marginTop: space.xs }}>
        <Button
          grow
          kind="soft"
          icon={Share}
          label={t('common.share')}
          onPress={() => share([name, title, ...said(money)].join('\n'))}
          testID="share"
        />
        <SpeakButton text={() => said(spoken).join('. ')} />
      </Inline>
    </Card>
  );
}
