import type { ReactElement } from 'react';
import type { Db } from '@/store/book';
import { receiptOf, type Sale } from '@/files/receipt';
import { toText } from '@/files/document';
import { useWords } from '@/i18n/useWords';
import { withNames } from '@/store/entryList';
import { getEntryGroup } from '@/store/lookups';
import { Screen } from '@/ui/Screen';
import { useLive, useProfile } from '@/widgets/book';
import { DocumentCard } from '@/widgets/DocumentCard';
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
  const receipt = receiptOf(words, name, sale);
  return (
    <Screen title={receipt.title} footer={<HandOverButtons text={toText(receipt)} document={receipt} />}>
      <DocumentCard document={receipt} testID="receipt-text" />
    </Screen>
  );
}
