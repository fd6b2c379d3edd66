import type { ReactElement } from 'react';
import { newId } from '@/books/id';
import { BUILT_IN } from '@/books/kinds';
import type { Entry, StockEvent } from '@/books/records';
import { useWords } from '@/i18n/useWords';
import type { Db } from '@/store/book';
import { deleteEntry } from '@/store/entries';
import { disposeOf, getDisposal, type Disposal } from '@/store/items';
import { getEntryGroup, getItem, type ItemOnShelf } from '@/store/lookups';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { WalletField } from '@/widgets/AccountPicker';
import { AmountPad } from '@/widgets/AmountPad';
import { useOnce } from '@/widgets/book';
import { DateField } from '@/widgets/DateField';
import { useParams, type Routes } from '@/widgets/navigation';
import { presetCategory } from '@/widgets/presetCategory';
import { DeleteButton } from '@/widgets/RemoveButton';
import { useToday } from '@/widgets/today';
import { useLeave } from '@/widgets/useLeave';
import { useRecordForm } from '@/widgets/useRecordForm';

interface Loaded {
  item: ItemOnShelf;
  event: StockEvent | null;
  entry?: Entry;
}

async function load(db: Db, params: Routes['DisposalForm']): Promise<Loaded | null> {
  const id = 'entryId' in params ? params.entryId : '';
  const [event, [entry]] = [await getDisposal(db, id), await getEntryGroup(db, id)];
  const item = await getItem(db, 'itemId' in params ? params.itemId : (event?.itemId ?? entry?.itemId ?? ''));
  return item && { item, event, entry };
}

function DisposalForm({ item, event, entry }: Loaded): ReactElement {
  const words = useWords();
  const { t } = words;
  const today = useToday();
  const form = useRecordForm({
    id: event?.groupId ?? entry?.id ?? newId(),
    date: event?.date ?? today,
    quantity: (event?.quantity ?? item.quantity) as number | null,
    amount: entry?.amount ?? null,
    accountId: entry?.accountId ?? BUILT_IN.wallet,
  });
  const leave = useLeave(form.dirty);
  const disposal = {
    ...form.values,
    itemId: item.id,
    category: presetCategory(words, 'otherIncome', 'equipmentSold', 'handCoins'),
  } as Disposal;
  const save = async (): Promise<unknown> =>
    (await form.save((writer) => disposeOf(writer, disposal), { done: t('common.saved') })) && leave();
  return (
    <Screen
      title={`${t('disposal.title')} · ${item.name}`}
      footer={
        <Button label={t(disposal.amount ? 'common.save' : 'disposal.scrap')} onPress={save} testID="save" />
      }
    >
      <Text colour="muted">{t('disposal.how')}</Text>
      <AmountPad label={t('disposal.soldFor')} colour="in" {...form.field('amount')} />
      <NumberField
        kind="quantity"
        unit={item.unit}
        label={t('common.quantity')}
        {...form.field('quantity')}
      />
      {!!disposal.amount && <WalletField label={t('common.wallet')} {...form.field('accountId')} />}
      <DateField label={t('common.date')} {...form.field('date')} />
      {(event ?? entry) && (
        <DeleteButton command={(writer) => deleteEntry(writer, disposal.id)} onGone={leave} />
      )}
    </Screen>
  );
}

export default function DisposalScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'DisposalForm'>());
  return loaded ? <DisposalForm {...loaded} /> : null;
}
