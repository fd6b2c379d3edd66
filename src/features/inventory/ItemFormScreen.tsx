import type { ReactElement } from 'react';
import { ONE } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { BUILT_IN, ITEM_KINDS } from '@/books/records/kinds';
import { unitCostOf, type ItemWithStock } from '@/books/stock/movement';
import { useOnce, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { equipmentCategory } from '@/presets/presetCategory';
import { addItem, askIfItemNameTaken, editItem, type Arrival } from '@/store/commands/items';
import type { Writer } from '@/store/database/writer';
import { getItem } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Choice } from '@/ui/fields/Choice';
import { LookField } from '@/ui/fields/LookField';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { DateField } from '@/widgets/DateField';
import { ArrivalFields, type ArrivalValues } from './ArrivalFields';

function ItemForm({ item }: { item: ItemWithStock | null }): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const params = useParams<'ItemForm'>();
  const today = useToday();
  const { startDate } = useProfile();
  const form = useRecordForm(
    {
      id: item?.id ?? params?.newId ?? newId(),
      name: item?.name ?? params?.name ?? '',
      kind: item?.kind ?? params?.kind ?? 'stock',
      unit: item?.unit ?? '',
      unitCost: item && unitCostOf(item),
      salePrice: item?.salePrice ?? null,
      quantity: item?.quantity ?? null,
      reorderLevel: item?.reorderLevel ?? null,
      purchaseDate: item ? item.purchaseDate : today,
      usefulLifeMonths: item?.usefulLifeMonths ?? null,
      packName: item?.pack?.name ?? '',
      packSize: item?.pack?.size ?? null,
      icon: item?.icon ?? null,
      colour: item?.colour ?? null,
      since: today,
      arrival: {
        how: params?.name ? 'bought' : 'had',
        walletId: BUILT_IN.wallet,
        entryId: null,
      } as ArrivalValues,
    },
    { 'pack.name': 'packName', 'pack.size': 'packSize', date: 'since' },
  );
  const leave = useLeave(form.isDirty);
  const { quantity, packName, packSize, arrival, since, ...values } = form.values;
  const [stock, asset] = [values.kind === 'stock', values.kind === 'asset'];

  async function write(writer: Writer): Promise<void> {
    const draft = {
      ...values,
      unitCost: values.unitCost ?? 0,
      salePrice: asset ? null : values.salePrice,
      reorderLevel: stock ? values.reorderLevel : null,
      purchaseDate: asset ? values.purchaseDate : null,
      usefulLifeMonths: asset ? values.usefulLifeMonths : null,
      pack:
        stock && (packName.trim() !== '' || packSize !== null)
          ? { name: packName, size: packSize as number }
          : null,
    };

    const bought = {
      walletId: arrival.walletId,
      category: asset ? equipmentCategory(translator) : undefined,
    };
    const came: Arrival =
      arrival.how === 'had'
        ? { had: true, since }
        : arrival.entryId === null
          ? bought
          : { entryId: arrival.entryId };
    await (item
      ? editItem(writer, draft, quantity ?? 0)
      : addItem(writer, draft, quantity ?? (asset ? ONE : 0), came));
    await askIfItemNameTaken(writer, draft.id, translator.nameOf);
  }
  async function save(): Promise<void> {
    if (await form.save(write, { done: t('stock.saved', { item: values.name.trim() }) })) leave();
  }

  return (
    <Screen
      title={item?.name ?? t('stock.addItem')}
      footer={<Button label={t('common.save')} onPress={save} testID="save" />}
    >
      {!item && (
        <Choice
          label={t('stock.kind')}
          options={ITEM_KINDS.map((kind) => ({
            value: kind,
            label: t(`stock.kinds.${kind}`),
            icon: lookOf({ kind }).shape,
          }))}
          {...form.field('kind')}
        />
      )}
      <TextField label={t('common.name')} maxLength={60} {...form.field('name')} />
      <Inline wrap>
        <LookField grow thing={values} onChange={form.set} />
        <TextField
          grow
          label={t('stock.unit')}
          placeholder={t('stock.unitExample')}
          maxLength={30}
          autoCapitalize="none"
          {...form.field('unit')}
        />
      </Inline>
      <Inline wrap>
        {(stock || asset) && (
          <NumberField grow kind="price" label={t('stock.unitCost')} {...form.field('unitCost')} />
        )}
        {!asset && (
          <NumberField grow kind="price" label={t('stock.salePrice')} {...form.field('salePrice')} />
        )}
      </Inline>
      {(stock || asset) && (
        <Inline wrap>
          <NumberField
            grow
            kind="quantity"
            unit={values.unit}
            label={t('stock.onHand')}
            placeholder={asset ? '1' : '0'}
            {...form.field('quantity')}
          />
          {stock && (
            <NumberField
              grow
              kind="quantity"
              unit={values.unit}
              label={t('stock.reorderLevel')}
              {...form.field('reorderLevel')}
            />
          )}
          {asset && (
            <NumberField grow kind="whole" label={t('stock.life')} {...form.field('usefulLifeMonths')} />
          )}
        </Inline>
      )}
      {asset && <DateField label={t('stock.purchaseDate')} {...form.field('purchaseDate')} />}
      {!item && (asset || (stock && !!quantity)) && (
        <ArrivalFields {...form.field('arrival')} onLink={({ date }) => form.set({ purchaseDate: date })} />
      )}
      {!item && stock && !!quantity && arrival.how === 'had' && startDate < today && (
        <DateField label={t('stock.hadSince')} {...form.field('since')} />
      )}
      {stock && (
        <Inline wrap>
          <TextField
            grow
            label={t('stock.pack')}
            placeholder={t('common.forExample', { example: t('units.sack') })}
            maxLength={30}
            {...form.field('packName')}
          />
          <NumberField
            grow
            kind="quantity"
            unit={values.unit}
            label={t('stock.packSize')}
            {...form.field('packSize')}
          />
        </Inline>
      )}
    </Screen>
  );
}

export default function ItemFormScreen(): ReactElement | null {
  const item = useOnce(getItem, useParams<'ItemForm'>()?.itemId ?? '');
  return item === undefined ? null : <ItemForm item={item} />;
}
