import type { ReactElement } from 'react';
import type { Db } from '@/store/book';
import { receiptOf, type Sale } from '@/files/receipt';
import { toText } from '@/files/document';
import { useWords } from '@/i18n/useWords';
import { withNames } from '@/store/entryList';
import { getEntryGroup } from '@/store/lookups';
import { Fact } from '@/ui/Fact';
import { Card, Divider } from '@/ui/Layout';
import { Screen } from '@/ui/Screen';
import { Heading, Text } from '@/ui/Text';
import { useLive, useProfile } from '@/widgets/book';
import { HandOverButtons } from '@/widgets/HandOverButtons';
import { useParams } from '@/widgets/navigation';

async function saleOf(db: Db, entryId: string): Promise<Sale> {
  return withNames(db, await getEntryGroup(db, entryId));
}

export default function ReceiptScreen(): ReactElement {
  const words = useWords();
  const { name } = useProfile();
  const sale = useLive(saleOf, useParams<'Receipt'>().entryId);
  if (!sale?.length) return <Screen title={words.t('receipt.title')} />;
  const { receipt, rows } = receiptOf(words, name, sale);
  return (
    <Screen title={receipt.title} footer={<HandOverButtons text={toText(receipt)} document={receipt} />}>
      <Card gap="s" testID="receipt-text">
        <Heading>{receipt.business}</Heading>
        <Text type="caption" colour="muted">
          {receipt.subtitle}
        </Text>
        <Divider />
        {rows.map(({ cells: [label = '', figure = ''], strong }, place) => (
          <Fact key={place} label={label} figure={figure} colour={strong ? 'accent' : 'text'} />
        ))}
        <Divider />
        <Text colour="muted" align="center">
          {receipt.footer}
        </Text>
      </Card>
    </Screen>
  );
}
