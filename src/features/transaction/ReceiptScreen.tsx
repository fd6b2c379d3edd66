import type { ReactElement } from 'react';
import { toText } from '@/files/document';
import { receiptOf } from '@/files/receipt';
import { useLive, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { getReceipt } from '@/store/queries/receipts';
import { Screen } from '@/ui/Screen';
import { DocumentCard } from '@/widgets/DocumentCard';
import { ShareOrPrintButtons } from '@/widgets/ShareOrPrintButtons';

export default function ReceiptScreen(): ReactElement {
  const translator = useTranslator();
  const { name } = useProfile();
  const history = useLive(getReceipt, useParams<'Receipt'>().entryId);
  if (!history) return <Screen title={translator.t('receipt.title')} />;
  const receipt = receiptOf(translator, name, history);
  return (
    <Screen title={receipt.title} footer={<ShareOrPrintButtons text={toText(receipt)} document={receipt} />}>
      <DocumentCard document={receipt} testID="receipt-text" />
    </Screen>
  );
}
