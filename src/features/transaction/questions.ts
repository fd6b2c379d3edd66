import { excessOf } from '@/books/entries/basket';
import { draftTotal, subtotalOf, type Draft } from '@/books/entries/draft';
import { stillToPay } from '@/books/entries/draftPayment';
import type { Thousandths } from '@/books/numbers/money';
import type { Category } from '@/books/records/category';
import { isIncome } from '@/books/records/kinds';
import { currentTranslator } from '@/i18n/useTranslator';
import type { Book } from '@/store/database/book';
import { equipmentStanding } from '@/store/queries/recent';
import { ask, type Option } from '@/ui/overlays/overlays';
import type { IconShape } from '@/ui/pictures/Icon';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';

/** Less was paid than the total. If nothing was, it cannot be a discount. */
export function askAboutRest(draft: Draft): Promise<'owed' | 'letOff' | null> {
  const { t, labelled, money } = currentTranslator();
  const rest = stillToPay(draft);
  const options: Option<'owed' | 'letOff'>[] = [
    {
      value: 'owed',
      label: t(isIncome(draft.type) ? 'form.restOwed' : 'form.restIOwe'),
      kind: 'soft',
      icon: PICTURES.user,
      testID: 'rest-owed',
    },
    {
      value: 'letOff',
      label: t('form.restLetOff'),
      kind: 'soft',
      icon: PICTURES.tag,
      testID: 'rest-let-off',
    },
  ];
  return ask({
    title: labelled(t('form.stillToPay'), money(rest)),
    options: rest < draftTotal(draft) ? options : options.slice(0, 1),
  });
}

/** A basket's total was typed above its lines. */
export function askAboutExcess(draft: Draft): Promise<'otherThings' | 'higherPrices' | null> {
  const { t, money } = currentTranslator();
  return ask({
    title: t('form.excess.title', { amount: money(excessOf(draft)) }),
    message: t('form.excess.text', { amount: money(subtotalOf(draft)) }),
    look: { shape: PICTURES.shoppingBasket, tint: 'warning' },
    options: [
      {
        value: 'otherThings',
        label: t('form.excess.otherThings'),
        kind: 'soft',
        icon: PICTURES.boxes,
        testID: 'other-things',
      },
      {
        value: 'higherPrices',
        label: t('form.excess.higherPrices'),
        kind: 'soft',
        icon: PICTURES.tag,
        testID: 'higher-prices',
      },
    ] as const,
  });
}

/** Save was tapped with no category. What began as an expense may turn out to be goods, which are a purchase. */
export function askWhatFor(
  offered: readonly Category[],
  goods: Category | undefined,
): Promise<Category | null> {
  const { t, nameOf } = currentTranslator();
  return ask({
    title: t('form.whatFor'),
    options: [...(goods ? [goods] : []), ...offered].map((category) => ({
      value: category,
      label: category === goods ? `${nameOf(category)} (${t('types.purchase')})` : nameOf(category),
      kind: 'soft',
      icon: lookOf(category).shape,
      testID: `for-${category.preset ?? category.id}`,
    })),
  });
}

/** A wallet was tapped for something on credit that is paid in part. */
export function askIfPaidInFull(part: Thousandths, total: Thousandths): Promise<boolean | null> {
  const { t, money } = currentTranslator();
  return ask({
    title: t('form.howMuchPaid'),
    options: [
      {
        value: false,
        label: t('form.paidPart', { amount: money(part) }),
        kind: 'soft',
        icon: PICTURES.coins,
        testID: 'paid-part',
      },
      {
        value: true,
        label: t('form.paidAll', { amount: money(total) }),
        kind: 'soft',
        icon: PICTURES.banknote,
        testID: 'paid-all',
      },
    ],
  });
}

export type EquipmentAnswer = 'itsPrice' | 'repair' | 'another';

/** A purchase names equipment that the books have already. Gives null if the user backs out. */
export async function askAboutEquipment(
  book: Book,
  { type, lines }: Draft,
  initial: Draft | null,
): Promise<Map<string, EquipmentAnswer> | null> {
  const { t } = currentTranslator();
  const answers = new Map<string, EquipmentAnswer>();
  for (const { item } of type === 'purchase' ? lines : []) {
    const asBefore = initial?.type === type && initial.lines.some((line) => line.item?.id === item?.id);
    if (item?.kind !== 'asset' || asBefore) continue;
    const { had, paid } = await book.read((db) => equipmentStanding(db, item.id));
    if (!had) continue;
    const option = (value: EquipmentAnswer, icon: IconShape, testID: string): Option<EquipmentAnswer> => ({
      value,
      icon,
      testID,
      kind: 'soft',
      label: t(`form.equipment.${value}`),
    });
    const answer = await ask({
      title: t('form.equipment.title'),
      message: t(paid ? 'form.equipment.paidAlready' : 'form.equipment.hadAlready', { item: item.name }),
      look: lookOf(item),
      options: [
        option('another', PICTURES.shoppingCart, 'another-one'),
        option('repair', PICTURES.wrench, 'a-repair'),
        ...(paid ? [] : [option('itsPrice', PICTURES.coins, 'its-price')]),
      ],
    });
    if (answer === null) return null;
    answers.set(item.id, answer);
  }
  return answers;
}
