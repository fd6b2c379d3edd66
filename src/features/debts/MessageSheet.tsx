import { useMemo, useState, type ReactElement } from 'react';
import { toText, type Printable } from '@/files/document';
import { customerTitle, ledgerTable } from '@/files/statement';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { useWords } from '@/i18n/useWords';
import { Words } from '@/i18n/words';
import { statementPage, type Debt } from '@/store/debts';
import { Choice } from '@/ui/Choice';
import { Card } from '@/ui/Layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useLive, useProfile } from '@/widgets/book';
import { DocumentCard } from '@/widgets/DocumentCard';
import { HandOverButtons } from '@/widgets/HandOverButtons';
import { useToday } from '@/widgets/today';

/** Older lines are in the balance that the statement starts from. */
const MOST_LINES = 40;

/** A reminder or a statement, in the customer's language, to read before it is shared. */
export function MessageSheet({
  kind,
  debt,
  onClose,
}: {
  kind: 'reminder' | 'statement';
  debt: Debt;
  onClose: () => void;
}): ReactElement {
  const own = useWords();
  const today = useToday();
  const { name: business } = useProfile();
  const [language, setLanguage] = useState(own.language);
  const words = useMemo(() => new Words(language, own.region, own.currency), [language, own]);
  const { t, money, day } = words;
  const { name, balance, since } = debt;
  const lines = useLive(statementPage, { accountId: debt.id }, null, MOST_LINES)?.rows ?? [];
  const statement: Printable = {
    business,
    title: t('statement.title'),
    subtitle: `${name} · ${day(today)}`,
    blocks: [
      {
        figures: [
          {
            label: t(balance < 0 ? 'money.standing.inAdvance' : 'statement.toPay'),
            value: money(Math.abs(balance)),
          },
        ],
      },
      ledgerTable(words, lines, balance, (line) => customerTitle(words, line)),
    ],
  };
  const text =
    kind === 'statement'
      ? toText(statement)
      : t('reminder.text', { name, business, amount: money(balance), day: day(since ?? today) });
  return (
    <Sheet
      title={own.t(`${kind}.title`)}
      onClose={onClose}
      footer={
        <HandOverButtons text={text} document={kind === 'statement' ? statement : undefined} words={words} />
      }
    >
      <Choice
        label={own.t('settings.language')}
        value={language}
        options={LANGUAGE_OPTIONS}
        onChange={setLanguage}
        testID="message-language"
      />
      {kind === 'statement' ? (
        <DocumentCard document={statement} testID="message" />
      ) : (
        <Card testID="message">
          <Text>{text}</Text>
        </Card>
      )}
    </Sheet>
  );
}
