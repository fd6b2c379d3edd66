import Info from '@icons/info';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import type { EquipmentHistory } from '@/books/equipment/depreciation';
import { ITEM_KINDS } from '@/books/records/kinds';
import { isMeasured } from '@/books/records/measures';
import type { TagLink } from '@/books/records/tag';
import type { ItemWithStock } from '@/books/stock/movement';
import { useOnce, useProfile } from '@/hooks/book';
import { useRecordForm } from '@/hooks/forms/useRecordForm';
import { useParams, type Routes } from '@/hooks/navigation';
import { useToday } from '@/hooks/today';
import { useLeave } from '@/hooks/useLeave';
import { useTranslator } from '@/i18n/useTranslator';
import type { Db } from '@/store/database/book';
import { equipmentTag, unnamedEquipment } from '@/store/queries/equipment';
import { getItem } from '@/store/queries/lookups';
import { ifStillOpen } from '@/store/queries/tags';
import { ChoiceStrip, Toggle } from '@/ui/fields/Choice';
import { LookField } from '@/ui/fields/LookField';
import { NumberField } from '@/ui/fields/NumberField';
import { TextField } from '@/ui/fields/TextField';
import { Card, Inline } from '@/ui/Layout';
import { lookOf } from '@/ui/pictures/looks';
import { Screen } from '@/ui/Screen';
import { Callout } from '@/ui/Status';
import { DateField } from '@/widgets/DateField';
import { SaveButtons } from '@/widgets/SaveButtons';
import { TagField } from '@/widgets/TagPicker';
import { ArrivalFields } from './ArrivalFields';
import { itemValues, mayUseNoGoods, saveItem } from './itemValues';
import { ShelfFields } from './ShelfFields';

interface Loaded {
  item: ItemWithStock | null;
  /** The purchase that new equipment came with. */
  bought?: EquipmentHistory;
  tag: TagLink | null;
}

async function load(db: Db, params: Routes['ItemForm']): Promise<Loaded> {
  const unnamed = params?.purchaseId === undefined ? [] : await unnamedEquipment(db);
  const item = await getItem(db, params?.itemId ?? '');
  const bought = unnamed.find(({ id }) => id === params?.purchaseId);
  const tag = item?.kind === 'asset' ? await equipmentTag(db, item.id) : await ifStillOpen(db, bought?.tagId);
  return { item, bought, tag };
}

function ItemForm({ item, bought, tag }: Loaded): ReactElement {
  const translator = useTranslator();
  const { t } = translator;
  const params = useParams<'ItemForm'>();
  const today = useToday();
  const { startDate } = useProfile();
  const price = useRef<TextInput>(null);
  const form = useRecordForm(itemValues(item, bought, params?.newId, tag), {
    'pack.name': 'packName',
    'pack.size': 'packSize',
    date: item ? 'purchaseDate' : 'since',
  });
  const leave = useLeave(form.isDirty);
  const { values } = form;
  const { quantity, arrival } = values;
  const [stock, asset] = [values.kind === 'stock', values.kind === 'asset'];
  const asksAboutGoods = mayUseNoGoods(values, item);
  const addsMany = !item && !bought && params?.newId === undefined;

  async function save(another: boolean): Promise<void> {
    const done = t('stock.saved', { item: values.name.trim() });
    if (!(await form.save((writer) => saveItem(writer, translator, values, item), { done }))) return;
    if (another) form.reset({ ...itemValues(null), kind: values.kind, groupName: values.groupName });
    else leave();
  }

  return (
    <Screen
      title={item?.name ?? t('stock.addItem')}
      footer={<SaveButtons withAnother={addsMany} onSave={save} />}
    >
      {!item && (
        <ChoiceStrip
          label={t('stock.kind')}
          options={ITEM_KINDS.map((kind) => ({
            value: kind,
            label: t(`stock.kinds.${kind}`),
            icon: lookOf({ kind }).shape,
          }))}
          {...form.field('kind')}
        />
      )}
      <TextField
        key={values.id}
        label={t('common.name')}
        maxLength={60}
        autoFocus={addsMany}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => price.current?.focus()}
        {...form.field('name')}
      />
      <Inline wrap>
        {!asset && (
          <NumberField
            ref={price}
            grow
            kind="price"
            label={t('stock.salePrice')}
            submitBehavior="submit"
            onSubmitEditing={() => void save(addsMany)}
            {...form.field('salePrice')}
          />
        )}
        {(stock || asset || asksAboutGoods) && (
          <NumberField
            grow
            kind="price"
            label={t(asksAboutGoods ? 'recipe.oneCosts' : 'stock.unitCost')}
            {...form.field('unitCost')}
          />
        )}
      </Inline>
      <Inline wrap>
        <LookField grow thing={values} onChange={form.set} />
        <TextField
          grow
          label={t('stock.unit')}
          placeholder={t('stock.unitExample')}
          hint={stock && isMeasured(values.unit) ? t('stock.byAmount') : undefined}
          maxLength={30}
          autoCapitalize="none"
          {...form.field('unit')}
        />
      </Inline>
      {(stock || asset) && (
        <Inline wrap>
          <NumberField
            grow
            kind="quantity"
            unit={values.unit}
            label={t('stock.onHand')}
            placeholder={asset ? '1' : '?'}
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
      {asset && (
        <DateField
          label={t('stock.purchaseDate')}
          {...form.field('purchaseDate')}
          value={values.purchaseDate ?? (item ? null : today)}
        />
      )}
      {asset && <TagField activitiesOnly {...form.field('tag')} />}
      {!item && (asset || (stock && !!quantity)) && (
        <ArrivalFields {...form.field('arrival')} onLink={({ date }) => form.set({ purchaseDate: date })} />
      )}
      {!item && stock && !!quantity && arrival.how === 'had' && startDate < today && (
        <DateField label={t('stock.hadSince')} {...form.field('since')} value={values.since ?? today} />
      )}
      {!asset && (
        <ShelfFields
          group={form.field('groupName')}
          code={form.field('code')}
          pinned={form.field('pinned')}
        />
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
