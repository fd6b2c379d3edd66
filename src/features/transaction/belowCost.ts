import { firstBelowCost, type Draft } from '@/books/entries/draft';
import type { Translator } from '@/i18n/translator';

export function belowCostWarning({ t, money, digits }: Translator, draft: Draft): string | undefined {
  const found = firstBelowCost(draft, digits);
  if (!found) return undefined;
  return draft.lines.length > 1
    ? t('form.lineBelowCost', { item: found.item.name })
    : t('form.belowCost', { cost: money(found.cost) });
}
