import EyeOff from '@icons/eye-off';
import type { ReactElement } from 'react';
import { dayOf, type BookSummary, type MonthSummary } from '@/books/programme/summary';
import { clipped } from '@/books/text';
import { summaryFile } from '@/files/programme/summaryFile';
import { useOnce } from '@/hooks/book';
import { useBookName } from '@/hooks/bookName';
import { useToday } from '@/hooks/today';
import { capitalised, type Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import { bookSummary } from '@/store/programme/bookSummary';
import { Fact } from '@/ui/figures/Fact';
import { Card, Inline } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { Heading, Text } from '@/ui/Text';
import { SpeakButton } from '@/widgets/SpeakButton';
import { MonthFacts } from './MonthFacts';
import { ShareFileButton } from './ShareFileButton';
import { activityName, monthFacts } from './wording';

function businessFacts(translator: Translator, summary: BookSummary): [label: string, value: string][] {
  const { t, day } = translator;
  return [
    [t('common.name'), summary.name],
    [t('summary.activity'), activityName(translator, summary.activity)],
    [t('settings.currency'), summary.currency],
    [t('common.date'), `${day(dayOf(summary.madeAt))}, ${summary.madeAt.slice(11, 16)}`],
  ];
}

function spokenMonth(translator: Translator, month: MonthSummary): string {
  const facts = monthFacts(translator, month, translator.spoken);
  return [
    translator.month(month.month),
    ...facts.map(({ label, figure }) => translator.labelled(label, figure)),
  ].join('. ');
}

/** A phone's voice takes only so much at once, so the earlier months have buttons of their own. */
function spokenStart(translator: Translator, summary: BookSummary): string {
  const { t, labelled } = translator;
  return [
    `${t('summary.choice')} ${t('summary.notIn')}`,
    ...businessFacts(translator, summary).map(([label, value]) => `${labelled(label, value)}.`),
    ...summary.months.slice(-1).map((month) => `${spokenMonth(translator, month)}.`),
    summary.months.length > 1 ? t('summary.earlierToo') : '',
  ].join(' ');
}

/** Shows all that a summary holds, and shares that very summary once the owner agrees. */
export function ShareSummaryScreen(): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const practice = useBookName() === 'practice';
  const figures = useOnce(bookSummary, useToday());
  if (!figures)
    return (
      <Screen title={t('summary.title')}>
        <Text colour="muted">{t('common.working')}</Text>
      </Screen>
    );
  // Invented figures must not pass for a business's in the overview.
  const name = practice ? clipped(translator.labelled(t('practice.title'), figures.name), 60) : figures.name;
  const summary = { ...figures, name };
  return (
    <Screen
      title={t('summary.title')}
      actions={<SpeakButton text={() => spokenStart(translator, summary)} />}
      footer={
        <ShareFileButton
          label={t('summary.agree')}
          title={`${summary.name} ${t('summary.fileName')}`}
          text={() => summaryFile.write(summary)}
        />
      }
    >
      <Text>{t('summary.choice')}</Text>
      <Callout tone="in" icon={EyeOff} text={t('summary.notIn')} />
      <Card gap="xs">
        {businessFacts(translator, summary).map(([label, value]) => (
          <Fact key={label} label={label} figure={value} />
        ))}
        <Text type="caption" colour="muted">
          {translator.labelled(t('summary.bookId'), summary.bookId)}
        </Text>
      </Card>
      {[...summary.months].reverse().map((month) => (
        <Card key={month.month} gap="xs">
          <Inline apart>
            <Heading>{capitalised(translator.month(month.month))}</Heading>
            <SpeakButton text={() => spokenMonth(translator, month)} testID={`listen-${month.month}`} />
          </Inline>
          <MonthFacts month={month} translator={translator} />
        </Card>
      ))}
    </Screen>
  );
}
