import { usualIfFarFrom } from '@/books/usual';
import { currentWords } from '@/i18n/useWords';
import type { Book } from '@/store/book';
import { isPaidFor, recentAmounts } from '@/store/recent';
import { AsCash } from '@/ui/Cash';
import { Card, Inline, Stack } from '@/ui/Layout';
import { lookOf } from '@/ui/looks';
import { ask, confirm } from '@/ui/overlays';
import { PICTURES } from '@/ui/pictures';
import { Fitted, Text } from '@/ui/Text';
import { SpeakButton } from '@/widgets/speech';
import { isNumber, type Draft, type DraftLine } from './draft';

function confirmAmount(line: DraftLine, amount: number, usual: number): Promise<boolean> {
  const { t, money, spoken } = currentWords();
  return confirm({
    title: t('form.unusual.title'),
    label: t('form.unusual.yes'),
    dismiss: t('form.unusual.no'),
    content: (
      <>
        <Card gap="s">
          {line.item && <Text colour="muted">{line.item.name}</Text>}
          <Inline>
            <Stack grow>
              <Fitted type="amount">{money(amount)}</Fitted>
            </Stack>
            <SpeakButton text={() => spoken(amount)} />
          </Inline>
          <AsCash amount={amount} />
        </Card>
        <Stack gap="s">
          <Text colour="muted">{t('form.unusual.usual', { amount: money(usual) })}</Text>
          <AsCash amount={usual} />
        </Stack>
      </>
    ),
  });
}

/** Asks about each amount that looks like a slipped zero. `accepted` holds those that need no asking again. */
export async function amountsAreMeant(
  book: Book,
  draft: Draft,
  categoryId: string,
  accepted: Set<string>,
): Promise<boolean> {
  for (const line of draft.lines) {
    const { amount, item } = line;
    if (!isNumber(amount) || amount <= 0 || accepted.has(amountKey(line))) continue;
    const alike = {
      type: draft.type,
      origin: draft.dayTotal ? 'dayTotal' : 'transaction',
      categoryId,
      itemId: item?.id ?? null,
    } as const;
    const usual = usualIfFarFrom(amount, await book.read((db) => recentAmounts(db, alike)));
    if (usual !== null && !(await confirmAmount(line, amount, usual))) return false;
    accepted.add(amountKey(line));
  }
  return true;
}

export function amountKey({ id, amount }: DraftLine): string {
  return `${id} ${amount}`;
}

/** Equipment is paid for once, so a second purchase is a repair or another one. Gives `first` if it is neither. */
export async function askAboutEquipment(
  book: Book,
  { type, lines }: Draft,
): Promise<{ answer: 'first' | 'repair' | 'another' | null; name?: string }> {
  const ids = lines.map(({ id }) => id);
  for (const { item } of type === 'purchase' ? lines : []) {
    if (item?.kind !== 'asset' || !(await book.read((db) => isPaidFor(db, item.id, ids)))) continue;
    const { t } = currentWords();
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
