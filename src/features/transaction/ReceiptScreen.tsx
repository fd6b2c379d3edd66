import type { ReactElement } from 'react';
import { toText } from '@/files/document';
import { receiptOf, type Sale } from '@/files/receipt';
import { useLive, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { withNames } from '@/store/queries/entryList';
import { getEntryGroup } from '@/store/queries/lookups';
import { Screen } from '@/ui/Screen';
import { DocumentCard } from '@/widgets/DocumentCard';
import { ShareOrPrintButtons } from '@/widgets/ShareOrPrintButtons';

async function saleOf(db: Db, entryId: string): Promise<Sale> {
  return withNames(db, await getEntryGroup(db, entryId));
}

export default function ReceiptScreen(): ReactElement {
  const translator = useTranslator();
  const { name } = useProfile();
  const sale = useLive(saleOf, useParams<'Receipt'>().entryId);
  if (!sale?.length) return <Screen title={translator.t('receipt.title')} />;
  const receipt = receiptOf(translator, name, sale);
  return (
    <Screen title={receipt.title} footer={<ShareOrPrintButtons text={toText(receipt)} document={receipt} />}>
      <DocumentCard document={receipt} testID="receipt-text" />
    </Screen>
  );
}
