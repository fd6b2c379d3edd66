import { fitsExactly } from '@/books/numbers/money';
import { atUnitCost, unitCostOf } from '@/books/stock/movement';
import type { Translator } from '@/i18n/translator';
import { subtotalOf, totalOf, type Draft } from './draft';
import { isNumber, toLine } from './line';

/** Warns of the first line that brings in less than its goods cost, its share of the discount counted. */
export function belowCostWarning({ t, money, digits }: Translator, draft: Draft): string | undefined {
  if (draft.type !== 'sale') return undefined;
  const kept = totalOf(draft) / subtotalOf(draft);
  for (const line of draft.lines) {
    const { quantity = null, amount } = toLine(line);
    if (line.item?.kind !== 'stock' || !isNumber(quantity) || !amount) continue;
    if (!fitsExactly(quantity, unitCostOf(line.item))) continue;
    const cost = atUnitCost(line.item, quantity, digits);
    if (amount * kept >= cost) continue;
    return draft.lines.length > 1
      ? t('form.lineBelowCost', { item: line.item.name })
      : t('form.belowCost', { cost: money(cost) });
  }
  return undefined;
}
