import type { Day } from '@/books/calendar/day';
import type { Typed } from '@/books/entries/draftLine';
import type { EquipmentHistory } from '@/books/equipment/depreciation';
import { ONE } from '@/books/numbers/money';
import { newId } from '@/books/records/id';
import type { Item } from '@/books/records/item';
import { BUILT_IN } from '@/books/records/kinds';
import type { TagLink } from '@/books/records/tag';
import { unitCostOf, type ItemWithStock } from '@/books/stock/movement';
import { NO_GOODS } from '@/books/stock/recipe';
import type { Translator } from '@/i18n/translator';
import { equipmentCategory } from '@/presets/presetCategory';
import { assignEquipment } from '@/store/commands/equipment';
import { arrivalOfEquipment } from '@/store/commands/equipmentPurchases';
import { editItem } from '@/store/commands/itemCorrections';
import { addItem, askIfItemNameTaken, checkShelfPlace, pinItem, type Arrival } from '@/store/commands/items';
import type { Writer } from '@/store/database/writer';
import { equipmentTag } from '@/store/queries/equipment';
import type { ArrivalValues } from './ArrivalFields';

type AsStored =
  'id' | 'name' | 'kind' | 'unit' | 'salePrice' | 'reorderLevel' | 'usefulLifeMonths' | 'icon' | 'colour';

/** What the item form holds. */
export interface ItemValues extends Pick<Item, AsStored> {
  unitCost: Typed;
  quantity: Typed;
  noGoods: boolean;
  packName: string;
  packSize: Typed;
  groupName: string;
  code: string;
  pinned: boolean;
  /** For a new item, a null day is the one on which it is saved. */
  purchaseDate: Day | null;
  since: Day | null;
  arrival: ArrivalValues;
  /** The activity that equipment is for. */
  tag: TagLink | null;
}

export function itemValues(
  item: ItemWithStock | null,
  bought?: EquipmentHistory,
  id: string = newId(),
  tag: TagLink | null = null,
): ItemValues {
  return {
    id: item?.id ?? id,
    name: item?.name ?? bought?.name.slice(0, 60) ?? '',
    kind: item?.kind ?? (bought ? 'asset' : 'stock'),
    unit: item?.unit ?? '',
    unitCost: item && (unitCostOf(item) || null),
    noGoods: item?.recipe?.inputs.length === 0,
    salePrice: item?.salePrice ?? null,
    quantity: item && (item.counted || item.kind === 'asset') ? item.quantity : null,
    reorderLevel: item?.reorderLevel ?? null,
    purchaseDate: (item ?? bought)?.purchaseDate ?? null,
    usefulLifeMonths: (item ?? bought)?.usefulLifeMonths ?? null,
    packName: item?.pack?.name ?? '',
    packSize: item?.pack?.size ?? null,
    groupName: item?.groupName ?? '',
    code: item?.code ?? '',
    pinned: (item?.pin ?? null) !== null,
    icon: item?.icon ?? null,
    colour: item?.colour ?? null,
    since: null,
    tag,
    arrival: { how: bought ? 'bought' : 'had', walletId: BUILT_IN.wallet, entryId: bought?.id ?? null },
  };
}

/** A service with no recipe can be said to use no goods. */
export function mayUseNoGoods({ kind }: ItemValues, item: Item | null): boolean {
  return kind === 'service' && !item?.recipe?.inputs.length;
}

/** Adds the item, or corrects the one that the form opened with. */
export async function saveItem(
  writer: Writer,
  translator: Translator,
  all: ItemValues,
  item: ItemWithStock | null,
): Promise<void> {
  const { quantity, packName, packSize, arrival, since, noGoods, pinned, tag, ...values } = all;
  const [stock, asset] = [values.kind === 'stock', values.kind === 'asset'];
  const draft = {
    ...values,
    ...(mayUseNoGoods(all, item) && { recipe: noGoods ? NO_GOODS : null }),
    ...(values.salePrice !== item?.salePrice && { priceFrom: null }),
    unitCost: values.unitCost ?? 0,
    salePrice: asset ? null : values.salePrice,
    reorderLevel: stock ? values.reorderLevel : null,
    purchaseDate: asset ? (values.purchaseDate ?? (item ? null : writer.today)) : null,
    usefulLifeMonths: asset ? values.usefulLifeMonths : null,
    pack:
      stock && (packName.trim() !== '' || packSize !== null)
        ? { name: packName, size: packSize as number }
        : null,
    groupName: (!asset && values.groupName.trim()) || null,
    code: (!asset && values.code.trim()) || null,
  };

  const paid = { walletId: arrival.walletId, category: asset ? equipmentCategory(translator) : undefined };
  const came: Arrival =
    arrival.how === 'had'
      ? { had: true, since: since ?? writer.today }
      : arrival.entryId === null
        ? paid
        : { entryId: arrival.entryId };
  if (item) {
    const was = asset ? await equipmentTag(writer.db, item.id) : null;
    await editItem(writer, draft, quantity ?? 0);
    if (asset) await assignEquipment(writer, item.id, was, tag);
  } else if (asset) {
    const how = await arrivalOfEquipment(writer, draft, quantity ?? ONE, came);
    await addItem(writer, draft, quantity ?? ONE, how);
    // With none chosen, a purchase that is in the books keeps its own.
    const was = 'entryId' in how ? (await writer.get('entries', how.entryId)).tag : null;
    if (tag) await assignEquipment(writer, draft.id, was, tag);
  } else await addItem(writer, draft, quantity ?? 0, came);
  if (!asset && pinned !== ((item?.pin ?? null) !== null)) await pinItem(writer, draft.id, pinned);
  await checkShelfPlace(writer, draft.id);
  await askIfItemNameTaken(writer, draft.id, translator.nameOf);
}
