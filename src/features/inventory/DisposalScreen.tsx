import type { ReactElement } from 'react';
import type { Day } from '@/books/calendar/day';
import { share, type Thousandths } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { BUILT_IN } from '@/books/records/kinds';
import type { TagLink } from '@/books/records/tag';
import type { ItemWithStock } from '@/books/stock/movement';
import { useOnce } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useGo, useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { presetCategory } from '@/presets/presetCategory';
import { disposeOf, type NewDisposal } from '@/store/commands/equipment';
import type { Db } from '@/store/database/book';
import { getEntry } from '@/store/queries/entries';
import { equipmentTag } from '@/store/queries/equipment';
import { getAccount, getItem } from '@/store/queries/lookups';
import { stillInUse } from '@/store/queries/wallets';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/fields/NumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { WalletField } from '@/widgets/AccountPicker';
import { AgainButton } from '@/widgets/AgainButton';
import { AmountPad } from '@/widgets/AmountPad';
import { DateField } from '@/widgets/DateField';
import { DeleteEntryButton } from '@/widgets/DeleteEntry';
import { TagField } from '@/widgets/TagPicker';

interface Loaded {
  item: ItemWithStock;
  saved: boolean;
  values: { id: string; date: Day; accountId: string; tag: TagLink | null } & Record<
    'quantity' | 'amount',
    Thousandths | null
  >;
}

async function load(db: Db, params: Routes['DisposalForm'], today: Day): Promise<Loaded | null> {
  const id = 'entryId' in params ? params.entryId : 'againId' in params ? params.againId : '';
  const found = await getEntry(db, id);
  const event = found?.kind === 'dispose' ? found : undefined;
  const sale = event?.sale;
  const item = await getItem(db, 'itemId' in params ? params.itemId : (event?.itemId ?? ''));
  const wallet = await getAccount(db, sale?.accountId ?? BUILT_IN.wallet);
  if (!item || !wallet) return null;
  const [had, amount] = [event?.quantity ?? item.quantity, sale?.amount ?? null];
  if ('entryId' in params)
    return {
      item,
      saved: true,
      values: {
        id,
        date: event?.date ?? today,
        quantity: had,
        amount,
        accountId: wallet.id,
        tag: event?.tag ?? null,
      },
    };
  const quantity = Math.min(had, item.quantity);
  return {
    item,
    saved: false,
    values: {
      id: newId(),
      date: today,
      quantity,
      amount: sale && quantity < had ? share(sale.amount, quantity, had, event.digits) : amount,
      accountId: (await stillInUse(db, wallet)).id,
      tag: await equipmentTag(db, item.id),
    },
  };
}

function DisposalForm({ item, saved, values }: Loaded): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const go = useGo();
  const form = useRecordForm(values);
  const leave = useLeave(form.isDirty);
  const disposal = {
    ...form.values,
    itemId: item.id,
    category: presetCategory(translator, 'otherIncome', 'equipmentSold', 'handCoins'),
  } as NewDisposal;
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
      <TagField activitiesOnly {...form.field('tag')} />
      <DateField label={t('common.date')} {...form.field('date')} />
      {saved && item.quantity > 0 && (
        <AgainButton onPress={() => go.replace('DisposalForm', { againId: values.id })} />
      )}
      {saved && <DeleteEntryButton entryId={disposal.id} onGone={leave} />}
    </Screen>
  );
}

export default function DisposalScreen(): ReactElement | null {
  const loaded = useOnce(load, useParams<'DisposalForm'>(), useToday());
  return loaded ? <DisposalForm {...loaded} /> : null;
}
