import { useState, type ReactElement } from 'react';
import { toText, type Printable } from '@/files/document';
import { customerTitle, ledgerTable } from '@/files/statement';
import { useLive, useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { Translator } from '@/i18n/translator';
import { useTranslator } from '@/i18n/useTranslator';
import type { Debt } from '@/store/queries/debtAges';
import { statementPage } from '@/store/queries/statements';
import { Choice } from '@/ui/fields/Choice';
import { Card } from '@/ui/Layout';
import { Sheet } from '@/ui/overlays/Sheet';
import { Text } from '@/ui/Text';
import { DocumentCard } from '@/widgets/DocumentCard';
import { ShareOrPrintButtons } from '@/widgets/ShareOrPrintButtons';

/** Older lines are in the balance that the statement starts from. */
const MAX_LINES = 40;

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
  const own = useTranslator();
  const today = useToday();
  const { name: business } = useProfile();
  const [language, setLanguage] = useState(own.language);
  const translator = new Translator(language, own.region, own.currency);
  const { t, money, day } = translator;
  const { name, balance, since } = debt;
  const lines = useLive(statementPage, { accountId: debt.id }, null, MAX_LINES)?.rows ?? [];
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
      ledgerTable(translator, lines, balance, (line) => customerTitle(translator, line)),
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
        <ShareOrPrintButtons
          text={text}
          document={kind === 'statement' ? statement : undefined}
          translator={translator}
        />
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
