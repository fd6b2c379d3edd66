import type { Draft } from '@/books/entries/draft';
import type { Thousandths } from '@/books/numbers/money';
import { currentTranslator } from '@/i18n/useTranslator';
import type { Book } from '@/store/database/book';
import { isPaidFor } from '@/store/queries/recent';
import { ask } from '@/ui/overlays/overlays';
import { lookOf } from '@/ui/pictures/looks';
import { PICTURES } from '@/ui/pictures/pictures';

/** The cash received is less than the total. */
export function askAboutRest(rest: Thousandths): Promise<'owed' | 'letOff' | null> {
  const { t, labelled, money } = currentTranslator();
  return ask({
    title: labelled(t('form.stillToPay'), money(rest)),
    options: [
      { value: 'owed', label: t('form.restOwed'), kind: 'soft', icon: PICTURES.user, testID: 'rest-owed' },
      {
        value: 'letOff',
        label: t('form.restLetOff'),
        kind: 'soft',
        icon: PICTURES.tag,
        testID: 'rest-let-off',
      },
    ] as const,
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

/** Equipment is paid for once, so a second purchase is a repair or another one. Gives `first` if it is neither. */
export async function askAboutEquipment(
  book: Book,
  { id, type, lines }: Draft,
): Promise<{ answer: 'first' | 'repair' | 'another' | null; name?: string }> {
  for (const { item } of type === 'purchase' ? lines : []) {
    if (item?.kind !== 'asset' || !(await book.read((db) => isPaidFor(db, item.id, id)))) continue;
    const { t } = currentTranslator();
    const answer = await ask({
      title: t('form.equipment.title'),
      message: t('form.equipment.paidAlready', { item: item.name }),
      look: lookOf(item),
      options: [
        {
          value: 'repair',
          label: t('form.equipment.repair'),
          kind: 'soft',
          icon: PICTURES.wrench,
          testID: 'a-repair',
        },
        {
          value: 'another',
          label: t('form.equipment.another'),
          kind: 'soft',
          icon: PICTURES.shoppingCart,
          testID: 'another-one',
        },
      ] as const,
    });
    return { answer, name: item.name };
  }
  return { answer: 'first' };
}
