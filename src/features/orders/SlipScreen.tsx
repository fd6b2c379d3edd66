import type { ReactElement } from 'react';
import { toText } from '@/files/document';
import { orderSlip } from '@/files/orderSlip';
import { useLive, useProfile } from '@/hooks/book';
import { useParams } from '@/hooks/navigation';
import { useTranslator } from '@/i18n/useTranslator';
import { getOrder } from '@/store/queries/orders';
import { Screen } from '@/ui/Screen';
import { DocumentCard } from '@/widgets/DocumentCard';
import { ShareOrPrintButtons } from '@/widgets/ShareOrPrintButtons';

export default function SlipScreen(): ReactElement {
  const translator = useTranslator();
  const { name } = useProfile();
  const order = useLive(getOrder, useParams<'OrderSlip'>().orderId);
  if (!order) return <Screen title={translator.t('orders.slip.title')} />;
  const slip = orderSlip(translator, name, order);
  return (
    <Screen title={slip.title} footer={<ShareOrPrintButtons text={toText(slip)} document={slip} />}>
      <DocumentCard document={slip} testID="slip-text" />
    </Screen>
  );
}
