import type { ReactElement } from 'react';
import { toText, type Printable } from '@/files/document';
import { customerTitle, ledgerTable } from '@/files/statement';
import { useLive, useProfile } from '@/hooks/book';
import { useToday } from '@/hooks/today';
import { useTranslator } from '@/i18n/useTranslator';
import type { Debt } from '@/store/queries/debtAges';
import { statementPage } from '@/store/queries/statements';
import { Sheet } from '@/ui/overlays/Sheet';
import { DocumentCard } from '@/widgets/DocumentCard';
import { ShareOrPrintButtons } from '@/widgets/ShareOrPrintButtons';
import { useMessageLanguage } from './useMessageLanguage';

/** Older lines are in the balance that the statement starts from. */
const MAX_LINES = 40;

/** A statement, in the customer's language, to read before it is shared. */
export function StatementSheet({ debt, onClose }: { debt: Debt; onClose: () => void }): ReactElement {
  const own = useTranslator();
  const today = useToday();
  const { name: business } = useProfile();
  const { translator, choice } = useMessageLanguage();
  const { t, money, day } = translator;
  const { name, balance } = debt;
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
  return (
    <Sheet
      title={own.t('statement.title')}
      onClose={onClose}
      footer={<ShareOrPrintButtons text={toText(statement)} document={statement} translator={translator} />}
    >
      {choice}
      <DocumentCard document={statement} testID="message" />
    </Sheet>
  );
}
