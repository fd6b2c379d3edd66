import { newId } from '@/books/records/id';
import { ACTIVITIES, type Activity, type ItemKind, type TransactionType } from '@/books/records/kinds';
import type { NewRecord } from '@/books/records/tables';
import { NO_GOODS } from '@/books/stock/recipe';
import type { TextKey } from '@/i18n/translate';
import type { Translator } from '@/i18n/translator';
import type { PictureName } from '@/ui/pictures/pictures';
import type { Paint } from '@/ui/theme';
import { presetCategory, type PresetName } from './presetCategory';

const CATEGORIES = {
  sales: ['sale', 'shoppingBag'],
  meals: ['sale', 'utensils'],
  drinks: ['sale', 'cupSoda'],
  sewing: ['sale', 'shirt'],
  crops: ['sale', 'maize'],
  animals: ['sale', 'bird'],
  services: ['sale', 'handshake'],
  fares: ['sale', 'motorbike'],
  goods: ['purchase', 'shoppingCart'],
  ingredients: ['purchase', 'carrot'],
  cloth: ['purchase', 'spool'],
  seeds: ['purchase', 'sprout'],
  supplies: ['purchase', 'package'],
  equipment: ['purchase', 'hammer'],
  transport: ['expense', 'bus'],
  fuel: ['expense', 'fuel'],
  cookingFuel: ['expense', 'flame'],
  rent: ['expense', 'store'],
  phone: ['expense', 'smartphone'],
  utilities: ['expense', 'lightbulb'],
  wages: ['expense', 'users'],
  repairs: ['expense', 'wrench'],
  otherCosts: ['expense', 'receipt'],
  otherIncome: ['otherIncome', 'coins'],
  taxes: ['otherOutflow', 'landmark'],
  otherOutflow: ['otherOutflow', 'banknote'],
} as const satisfies Partial<Record<PresetName, [TransactionType, PictureName]>>;
type CategoryName = keyof typeof CATEGORIES;

const FOR_ALL: CategoryName[] = [
  'equipment',
  'transport',
  'rent',
  'phone',
  'utilities',
  'wages',
  'otherCosts',
  'otherIncome',
  'taxes',
  'otherOutflow',
];

type After<Prefix extends string, Key = TextKey> = Key extends `${Prefix}${infer Name}` ? Name : never;
type Suggestion = [icon: PictureName, colour: Paint, unit?: After<'units.'>];

/** An item with no unit is a service. */
const ITEMS = {
  soap: ['soapBar', 'teal', 'piece'],
  rice: ['sack', 'yellow', 'kg'],
  oil: ['oilBottle', 'orange', 'litre'],
  eggs: ['egg', 'brown', 'piece'],
  soda: ['cupSoda', 'pink', 'piece'],
  bread: ['croissant', 'orange', 'piece'],
  flour: ['wheat', 'brown', 'kg'],
  meal: ['soup', 'orange'],
  coffee: ['coffee', 'brown'],
  fabric: ['spool', 'purple', 'metre'],
  dress: ['dress', 'pink'],
  mending: ['scissors', 'blue'],
  maize: ['maize', 'yellow', 'kg'],
  vegetables: ['carrot', 'green', 'kg'],
  milk: ['milk', 'blue', 'litre'],
  haircut: ['scissors', 'purple'],
  repair: ['wrench', 'blue'],
  charging: ['batteryFull', 'green'],
  ride: ['motorbike', 'blue'],
  delivery: ['package', 'orange'],
} as const satisfies Record<After<'goods.'>, Suggestion>;
export type ItemName = keyof typeof ITEMS;

/** Their costs are expenses, such as power and fuel. */
const USE_NO_GOODS: readonly ItemName[] = ['charging', 'ride', 'delivery'];

export const KITS: Record<Activity, { icon: PictureName; categories: CategoryName[]; items: ItemName[] }> = {
  shop: {
    icon: 'store',
    categories: ['sales', 'goods'],
    items: ['soap', 'rice', 'oil', 'eggs', 'soda', 'bread'],
  },
  food: {
    icon: 'cookingPot',
    categories: ['meals', 'drinks', 'ingredients', 'cookingFuel'],
    items: ['meal', 'coffee', 'soda', 'bread', 'flour', 'oil'],
  },
  tailor: {
    icon: 'scissors',
    categories: ['sewing', 'sales', 'cloth', 'repairs'],
    items: ['dress', 'mending', 'fabric'],
  },
  farm: {
    icon: 'sprout',
    categories: ['crops', 'animals', 'seeds'],
    items: ['maize', 'vegetables', 'eggs', 'milk'],
  },
  services: {
    icon: 'wrench',
    categories: ['services', 'sales', 'supplies'],
    items: ['haircut', 'repair', 'charging'],
  },
  transport: {
    icon: 'motorbike',
    categories: ['fares', 'supplies', 'fuel', 'repairs'],
    items: ['ride', 'delivery'],
  },
  other: { icon: 'star', categories: ['sales', 'goods'], items: [] },
};

/** A restored book may name an activity that the app has no kit for. */
export function activityOf(activityType: string): Activity {
  return ACTIVITIES.find((activity) => activity === activityType) ?? 'other';
}

/** Each has its preset's name as its id. */
export function starterCategories(translator: Translator, activity: Activity): NewRecord<'categories'>[] {
  return [...KITS[activity].categories, ...FOR_ALL].map((name, order) => {
    const [type, icon] = CATEGORIES[name];
    return { ...presetCategory(translator, type, name, icon), id: name, order };
  });
}

export function starterItem({ t }: Translator, name: ItemName): NewRecord<'items'> & { kind: ItemKind } {
  const [icon, colour, unit]: Suggestion = [...ITEMS[name]];
  return {
    id: newId(),
    name: t(`goods.${name}`),
    kind: unit ? 'stock' : 'service',
    unit: unit ? t(`units.${unit}`) : '',
    recipe: USE_NO_GOODS.includes(name) ? NO_GOODS : null,
    icon,
    colour,
  };
}
