import type { Draft } from '@/books/entries/draft';
import { firstAbovePrice, firstBelowCost } from '@/books/entries/margins';
import type { Translator } from '@/i18n/translator';

/** All that a sale's form ever tells of what goods cost. */
export function belowCostWarning({ t, money, digits }: Translator, draft: Draft): string | undefined {
  const dear = firstAbovePrice(draft);
  if (dear)
    return t(draft.lines.length > 1 ? 'form.lineAbovePrice' : 'form.abovePrice', {
      item: dear.name,
      price: money(dear.salePrice ?? 0),
    });
  const found = firstBelowCost(draft, digits);
  if (!found) return undefined;
  return draft.lines.length > 1
    ? t('form.lineBelowCost', { item: found.item.name })
    : t('form.belowCost', { cost: money(found.cost) });
}
