import Info from '@icons/info';
import type { ReactElement } from 'react';
import type { EquipmentHistory } from '@/books/equipment/depreciation';
import { ONE } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import { BUILT_IN, ITEM_KINDS } from '@/books/records/kinds';
import { unitCostOf, type ItemWithStock } from '@/books/stock/movement';
import { NO_GOODS } from '@/books/stock/recipe';
import { useOnce, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import { equipmentCategory } from '@/presets/presetCategory';
import { arrivalOfEquipment } from '@/store/commands/equipmentPurchases';
import { editItem } from '@/store/commands/itemCorrections';
import { addItem, askIfItemNameTaken, type Arrival } from '@/store/commands/items';
import type { Db } from '@/store/database/book';
import type { Writer } from '@/store/database/writer';
import { unnamedEquipment } from '@/store/queries/equipment';
import { getItem } from '@/store/queries/lookups';
import { Button } from '@/ui/Button';
import { Choice, Toggle } from '@/ui/fields/Choice';
import { LookField } from '@/ui/fields/LookField';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Card, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { DateField } from '@/widgets/DateField';
import { ArrivalFields, type ArrivalValues } from './ArrivalFields';

interface Loaded {
  item: ItemWithStock | null;
  /** The purchase that new equipment came with. */
  bought?: EquipmentHistory;
}

async function load(db: Db, params: Routes['ItemForm']): Promise<Loaded> {
  const unnamed = params?.purchaseId === undefined ? [] : await unnamedEquipment(db);
  return {
    item: await getItem(db, params?.itemId ?? ''),
    bought: unnamed.find(({ id }) => id === params?.purchaseId),
  };
}

function ItemForm({ item, bought }: Loaded): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const params = useParams<'ItemForm'>();
  const today = useToday();
  const { startDate } = useProfile();
  const form = useRecordForm(
    {
      id: item?.id ?? params?.newId ?? newId(),
      name: item?.name ?? bought?.name.slice(0, 60) ?? '',
      kind: item?.kind ?? (bought ? 'asset' : 'stock'),
      unit: item?.unit ?? '',
      unitCost: item && (unitCostOf(item) || null),
      noGoods: item?.recipe?.inputs.length === 0,
      salePrice: item?.salePrice ?? null,
      quantity: item?.quantity ?? null,
      reorderLevel: item?.reorderLevel ?? null,
      purchaseDate: item ? item.purchaseDate : (bought?.purchaseDate ?? today),
      usefulLifeMonths: (item ?? bought)?.usefulLifeMonths ?? null,
      packName: item?.pack?.name ?? '',
      packSize: item?.pack?.size ?? null,
      icon: item?.icon ?? null,
      colour: item?.colour ?? null,
      since: today,
      arrival: {
        how: bought ? 'bought' : 'had',
        walletId: BUILT_IN.wallet,
        entryId: bought?.id ?? null,
      } as ArrivalValues,
    },
    { 'pack.name': 'packName', 'pack.size': 'packSize', date: item ? 'purchaseDate' : 'since' },
  );
  const leave = useLeave(form.isDirty);
  const { quantity, packName, packSize, arrival, since, noGoods, ...values } = form.values;
  const [stock, asset] = [values.kind === 'stock', values.kind === 'asset'];

  const asksAboutGoods = values.kind === 'service' && !item?.recipe?.inputs.length;

  async function write(writer: Writer): Promise<void> {
    const draft = {
      ...values,
      ...(asksAboutGoods && { recipe: noGoods ? NO_GOODS : null }),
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

    const paid = {
      walletId: arrival.walletId,
      category: asset ? equipmentCategory(translator) : undefined,
    };
    const came: Arrival =
      arrival.how === 'had'
        ? { had: true, since }
        : arrival.entryId === null
          ? paid
          : { entryId: arrival.entryId };
    if (item) await editItem(writer, draft, quantity ?? 0);
    else if (asset)
      await addItem(
        writer,
        draft,
        quantity ?? ONE,
        await arrivalOfEquipment(writer, draft, quantity ?? ONE, came),
      );
    else await addItem(writer, draft, quantity ?? 0, came);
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
        {(stock || asset || asksAboutGoods) && (
          <NumberField
            grow
            kind="price"
            label={t(asksAboutGoods ? 'recipe.oneCosts' : 'stock.unitCost')}
            {...form.field('unitCost')}
          />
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
      {asset && item && values.unitCost !== (item.unitCost || null) && (
        <Callout icon={Info} text={t('stock.correctsEquipment')} testID="corrects-equipment" />
      )}
      {asksAboutGoods && (
        <Card flush>
          <Toggle title={t('stock.noGoods')} detail={t('stock.noGoodsMeans')} {...form.field('noGoods')} />
        </Card>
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
  const loaded = useOnce(load, useParams<'ItemForm'>());
  return loaded ? <ItemForm {...loaded} /> : null;
}
